import { useNavigation } from "expo-router";
import { memo, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { openLookupSheet } from "@/src/lib/lookup/navigation";
import { radii, spacing } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import type { InterlinearSentence, InterlinearWord } from "./interlinear";
import { TokenColumn } from "./token-column";

interface SentenceRowProps {
  sentence: InterlinearSentence;
  fieldId: string | undefined;
  isTargetShown: boolean;
}

/** One sentence, word by word. The tapped word stays highlighted while the lookup sheet is open. */
export const SentenceRow = memo(function SentenceRow({
  sentence: { text, targetZh, words },
  fieldId,
  isTargetShown,
}: SentenceRowProps) {
  const backgroundColor = useColors().inset;
  const [selectedOffset, setSelectedOffset] = useState<number | null>(null);
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("focus", () => setSelectedOffset(null)), [navigation]);

  const lookUpWord = useCallback(
    ({ token, offset }: InterlinearWord) => {
      setSelectedOffset(offset);
      const { meaningZh, entryId } = token;
      openLookupSheet(text, offset, { fieldId, meaningZh, entryId: entryId ?? undefined });
    },
    [text, fieldId],
  );

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {words.map((word) => (
          <TokenColumn
            key={word.offset}
            word={word}
            isSelected={word.offset === selectedOffset}
            onPress={lookUpWord}
          />
        ))}
      </View>
      {isTargetShown && targetZh !== "" && (
        <View style={[styles.target, { backgroundColor }]}>
          <Text accessibilityLanguage="zh" variant="label" color="secondaryText">
            {targetZh}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: 12, paddingVertical: spacing.cardPadding },
  words: { flexDirection: "row", flexWrap: "wrap", columnGap: 10, rowGap: 14 },
  target: { paddingHorizontal: 12, paddingVertical: 8, borderRadius: radii.card },
});
