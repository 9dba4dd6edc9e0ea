import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

import { Banner } from "@/src/lib/components/banner";
import { ListCardItem } from "@/src/lib/components/card";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { spacing } from "@/src/lib/theme/metrics";

import { buildInterlinearSentences } from "./interlinear";
import { SentenceRow } from "./sentence-row";
import { SourceCard, TargetCard } from "./text-cards";
import type { Translation } from "./translation";

/** About one screen: a sentence has some 25 tokens of four views each. */
const SENTENCES_PER_BATCH = 2;

interface TranslationResultProps {
  translation: Translation;
  onEdit?: () => void;
}

export function TranslationResult({ translation, onEdit }: TranslationResultProps): ReactElement {
  const { t } = useTranslation();
  const sentences = useMemo(() => buildInterlinearSentences(translation), [translation]);
  return (
    <FlatList
      data={sentences}
      initialNumToRender={SENTENCES_PER_BATCH}
      maxToRenderPerBatch={SENTENCES_PER_BATCH}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          <SourceCard text={translation.sourceEn} onEdit={onEdit} />
          {translation.isPartial && (
            <Banner
              icon="timer-sand"
              tone="warning"
              message={t("translation.result.partial")}
              detail={t("translation.result.partialHint")}
            />
          )}
          <TargetCard translation={translation} />
          {sentences.length > 0 && <SectionHeading title={t("translation.result.tokensHeading")} />}
        </View>
      }
      renderItem={({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === sentences.length - 1}>
          <SentenceRow
            sentence={item}
            fieldId={translation.fieldId ?? undefined}
            isTargetShown={sentences.length > 1}
          />
        </ListCardItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
  header: { gap: spacing.cardGap, paddingBottom: spacing.cardGap },
});
