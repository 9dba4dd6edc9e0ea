import { type ReactElement, useState } from "react";
import { Keyboard, SectionList, StyleSheet, View } from "react-native";

import { ListCardItem } from "@/src/lib/components/card";
import { saveWithRetryToast } from "@/src/lib/components/toast";
import { openEntry } from "@/src/lib/lookup/navigation";
import { MissingPacksNotice } from "@/src/lib/search/pack-notices";
import { mergeRecentSearches, useRecentSearches } from "@/src/lib/search/use-recent-searches";
import { spacing } from "@/src/lib/theme/metrics";

import { buildSections } from "./build-sections";
import { EmptyResults } from "./empty-results";
import type { LocalResults } from "./local-results";
import { ResultNotices } from "./result-notices";
import { ResultRow } from "./result-row";
import { SectionHeader, ShowAllFooter } from "./section-parts";
import {
  appendLateResults,
  getSectionKey,
  hasHiddenRows,
  type ResultSection,
  type SectionRow,
} from "./sections";
import { useExpandedSections } from "./use-expanded-sections";
import { useLocalSuggestions } from "./use-local-results";
import { useRemoteResults } from "./use-remote-results";

/** Fills a tall screen. Headers and footers count as items. */
const INITIAL_ITEM_COUNT = 24;

/** The results of one query. Mount it anew for the next, to reset its scroll position and state. */
export function ResultList({ local }: { local: LocalResults }): ReactElement {
  const recentSearches = useRecentSearches();
  const localSuggestions = useLocalSuggestions(local).data?.suggestions ?? [];
  const remote = useRemoteResults(local);
  const latestContent = {
    sections: buildSections(local, { ...remote, localSuggestions }),
    remoteOtherFieldIds: remote.otherFieldIds,
  };

  // From the first touch on, a late reply may add rows but not move any.
  const [frozenContent, setFrozenContent] = useState<typeof latestContent>();
  const canFreeze = !frozenContent && latestContent.sections.length > 0;
  const { sections, expandDictionary } = useExpandedSections(
    local,
    frozenContent
      ? appendLateResults(frozenContent.sections, latestContent.sections)
      : latestContent.sections,
  );

  const isReverse = local.result.queryType === "reverse";
  const dictionaryIds = sections.flatMap((section) =>
    section.kind === "dictionary" ? [section.dictionaryId] : [],
  );

  function openRow(row: SectionRow, section: ResultSection) {
    // The chosen word is worth recalling; the prefix or misspelling that led to it is not.
    const text = isReverse ? local.query : row.headword;
    saveWithRetryToast(() => recentSearches.update((older) => mergeRecentSearches([text], older)));
    Keyboard.dismiss();
    openEntry(row.headword, section.kind === "dictionary" ? section.fieldId : undefined);
  }

  return (
    <SectionList<SectionRow, ResultSection>
      sections={sections.map((section) => ({
        ...section,
        key: getSectionKey(section),
        data: section.rows,
      }))}
      keyExtractor={(row) => row.entryId}
      renderSectionHeader={({ section }) => <SectionHeader section={section} />}
      renderItem={({ item, index, section }) => (
        <ListCardItem
          isFirst={index === 0}
          isLast={index === section.rows.length - 1 && !hasHiddenRows(section)}
        >
          <ResultRow
            row={item}
            query={local.query}
            matchTarget={isReverse ? "gloss" : "headword"}
            onPress={() => openRow(item, section)}
          />
        </ListCardItem>
      )}
      renderSectionFooter={({ section }) =>
        section.kind === "dictionary" && hasHiddenRows(section) ? (
          <ShowAllFooter section={section} onPress={() => expandDictionary(section.dictionaryId)} />
        ) : null
      }
      ListHeaderComponent={<ResultNotices local={local} {...(frozenContent ?? latestContent)} />}
      ListEmptyComponent={<EmptyResults local={local} remote={remote} />}
      ListFooterComponent={
        <View style={styles.footer}>
          <MissingPacksNotice dictionaryIds={dictionaryIds} />
        </View>
      }
      onTouchStart={canFreeze ? () => setFrozenContent(latestContent) : undefined}
      initialNumToRender={INITIAL_ITEM_COUNT}
      stickySectionHeadersEnabled={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
  footer: { paddingVertical: spacing.cardGap },
});
