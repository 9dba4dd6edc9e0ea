import { router } from "expo-router";
import { memo, type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { Banner } from "@/src/lib/components/banner";
import { Button } from "@/src/lib/components/button";
import { listSenses, type MergedEntry } from "@/src/lib/lookup/merged-entry";
import { MissingPacksBanner } from "@/src/lib/lookup/missing-packs-banner";
import { sendTextTo } from "@/src/lib/lookup/text-handoff";
import { spacing } from "@/src/lib/theme/metrics";

import { EntryFooter } from "./entry-footer";
import { groupByField } from "./field-groups";
import { FieldSection } from "./field-section";
import { FieldSwitcher } from "./field-switcher";
import { HeadwordCard } from "./headword-card";

// With more senses than this, the view of all fields expands only each field's first.
const MAX_EXPANDED_SENSE_COUNT = 4;
const STICKY_CHILD_INDICES = [1];

interface EntryContentProps {
  entry: MergedEntry;
  /** All fields are shown if the entry has no sense in this one. */
  fieldId: string | undefined;
  onFieldChange: (fieldId: string | undefined) => void;
  onHeadwordHiddenChange: (isHidden: boolean) => void;
}

// Memoized, so that the title appearing in the bar does not render every sense again.
export const EntryContent = memo(function EntryContent({
  entry,
  fieldId,
  onFieldChange,
  onHeadwordHiddenChange,
}: EntryContentProps): ReactElement {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const headerHeight = useRef(0);

  const { headword, entries } = entry;
  const groups = groupByField(entries);
  const selectedGroup = groups.find((group) => group.fieldId === fieldId);
  const visibleEntries = selectedGroup?.entries ?? entries;
  const isCondensed = !selectedGroup && listSenses(entries).length > MAX_EXPANDED_SENSE_COUNT;

  function selectField(nextFieldId?: string): void {
    onFieldChange(nextFieldId);
    // Puts the field's first sense directly below the chips.
    const y = Math.min(scrollOffset.current, headerHeight.current);
    scrollViewRef.current?.scrollTo({ y, animated: false });
  }

  function trackScroll(offset: number): void {
    scrollOffset.current = offset;
    onHeadwordHiddenChange(offset > headerHeight.current / 2);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      stickyHeaderIndices={STICKY_CHILD_INDICES}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => trackScroll(nativeEvent.contentOffset.y)}
    >
      <View
        onLayout={({ nativeEvent }) => (headerHeight.current = nativeEvent.layout.height)}
        style={styles.column}
      >
        <HeadwordCard entry={entry} />
        {entry.isSuspectedMisspelling && <MisspellingBanner headword={headword} />}
      </View>
      <View style={styles.switcher}>
        {groups.length > 1 && (
          <FieldSwitcher
            fieldIds={groups.map((group) => group.fieldId)}
            selectedFieldId={selectedGroup?.fieldId}
            onSelect={selectField}
            onCompare={() => router.navigate({ pathname: "/compare", params: { headword } })}
          />
        )}
      </View>
      <View style={[styles.column, styles.senses]}>
        {groupByField(visibleEntries).map((group) => (
          <FieldSection key={group.fieldId} group={group} isCondensed={isCondensed} />
        ))}
        {selectedGroup && groups.length > 1 && (
          <Button
            variant="tonal"
            label={t("entry.otherFields", { count: groups.length - 1 })}
            onPress={() => selectField()}
          />
        )}
        <MissingPacksBanner
          dictionaryIds={visibleEntries.map(({ dictionaryId }) => dictionaryId)}
        />
        <EntryFooter entry={entry} />
      </View>
    </ScrollView>
  );
});

function MisspellingBanner({ headword }: { headword: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon="spellcheck"
      tone="warning"
      message={t("entry.misspelling.message")}
      action={{
        label: t("entry.misspelling.action"),
        onPress: () => sendTextTo("search", headword),
      }}
    />
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.cardGap, paddingHorizontal: spacing.gutter },
  switcher: { minHeight: spacing.cardGap },
  senses: { paddingBottom: spacing.gutter },
});
