import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { formatGloss } from "@/src/lib/books/format-gloss";
import { Banner } from "@/src/lib/components/banner";
import { ListCardItem } from "@/src/lib/components/card";
import { CheckboxRow } from "@/src/lib/components/checkbox-row";
import { Chip } from "@/src/lib/components/chip";
import { ListRow } from "@/src/lib/components/list-row";
import { Text } from "@/src/lib/components/text";
import { spacing } from "@/src/lib/theme/metrics";

import type { FoundWord, MatchResult } from "./match-word-list";

interface PreviewListProps {
  result: MatchResult;
  excludedHeadwords: ReadonlySet<string>;
  onToggle: (headword: string) => void;
  onOpenPacks: () => void;
}

/** Lists either the words that were found, each with a checkbox, or the terms that were not. */
export function PreviewList({
  result,
  excludedHeadwords,
  onToggle,
  onOpenPacks,
}: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const { foundWords, unknownTerms, duplicateCount } = result;
  const [isShowingFound, setIsShowingFound] = useState(foundWords.length > 0);
  const rows: readonly (FoundWord | string)[] = isShowingFound ? foundWords : unknownTerms;

  const header = (
    <View style={styles.header}>
      <View role="radiogroup" style={styles.chips}>
        <Chip
          role="radio"
          label={t("favourites.import.found", { wordCount: foundWords.length })}
          isSelected={isShowingFound}
          disabled={foundWords.length === 0}
          onPress={() => setIsShowingFound(true)}
        />
        <Chip
          role="radio"
          label={t("favourites.import.notFound", { wordCount: unknownTerms.length })}
          isSelected={!isShowingFound}
          disabled={unknownTerms.length === 0}
          onPress={() => setIsShowingFound(false)}
        />
      </View>
      {isShowingFound && duplicateCount > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.duplicates}>
          {t("favourites.import.duplicates", { count: duplicateCount })}
        </Text>
      )}
      {!isShowingFound && (
        <Banner
          icon="help-circle-outline"
          tone="warning"
          message={t("favourites.import.notFoundMessage")}
          detail={t("favourites.import.notFoundHint")}
          action={{ label: t("shell.menu.packs"), onPress: onOpenPacks }}
        />
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      extraData={excludedHeadwords}
      contentContainerStyle={styles.list}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {typeof item === "string" ? (
            <ListRow title={item} />
          ) : (
            <FoundRow
              word={item}
              isChecked={!excludedHeadwords.has(item.headword)}
              onToggle={onToggle}
            />
          )}
        </ListCardItem>
      )}
    />
  );
}

interface FoundRowProps extends Pick<PreviewListProps, "onToggle"> {
  word: FoundWord;
  isChecked: boolean;
}

const FoundRow = memo(function FoundRow({ word, isChecked, onToggle }: FoundRowProps) {
  const { t } = useTranslation();
  const { headword, term } = word;
  const isRespelled = term.toLowerCase() !== headword.toLowerCase();
  return (
    <CheckboxRow
      title={headword}
      subtitle={formatGloss(word)}
      value={isRespelled ? t("favourites.import.listedAs", { term }) : undefined}
      isChecked={isChecked}
      onPress={() => onToggle(headword)}
    />
  );
});

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter },
  header: { gap: 4, paddingBottom: spacing.cardGap },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
  duplicates: { paddingHorizontal: 4 },
});
