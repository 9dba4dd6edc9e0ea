import { useQuery } from "@tanstack/react-query";
import { memo, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { ListCardItem } from "@/src/lib/components/card";
import { ListRow } from "@/src/lib/components/list-row";
import { summarizeEntry } from "@/src/lib/dictionary/entry-summary";
import { findEntryById } from "@/src/lib/dictionary/find-entries";
import { openLookupSheet } from "@/src/lib/lookup/navigation";
import { useInstalledPacks } from "@/src/lib/packs/use-packs";
import { spacing } from "@/src/lib/theme/metrics";

import type { Word } from "./book";
import { formatGloss } from "./format-gloss";

interface WordListProps<Item> {
  words: readonly Item[];
  /** Returns the text at the trailing edge of a word's row. */
  describeWord?: (word: Item) => string;
  /** The cards that scroll above the words. */
  children: ReactNode;
}

/** Words with their glosses, where their packs are installed. A tap opens the lookup sheet. */
export function WordList<Item extends Word>({
  words,
  describeWord,
  children,
}: WordListProps<Item>): ReactElement {
  return (
    <FlatList
      data={words}
      keyExtractor={(word) => word.entryId}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === words.length - 1}>
          <WordRow headword={item.headword} entryId={item.entryId} detail={describeWord?.(item)} />
        </ListCardItem>
      )}
    />
  );
}

interface WordRowProps extends Word {
  detail: string | undefined;
}

const WordRow = memo(function WordRow({ headword, entryId, detail }: WordRowProps): ReactElement {
  const { packs, packsKey } = useInstalledPacks();
  const { data: summary } = useQuery({
    queryKey: ["word-summary", entryId, packsKey],
    queryFn: async () => {
      const entry = await findEntryById(packs, entryId);
      return entry && summarizeEntry(entry);
    },
    staleTime: Infinity,
  });
  return (
    <ListRow
      title={headword}
      subtitle={summary ? formatGloss(summary) : undefined}
      value={detail}
      onPress={() => openLookupSheet(headword, 0, { entryId })}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
});
