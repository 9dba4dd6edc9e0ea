import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { listWords } from "@/src/lib/text/tokenizer";
import { useColors } from "@/src/lib/theme/theme";

import type { InterlinearWord } from "./interlinear";
import type { TranslationToken } from "./translation";

const CONTENT_PARTS_OF_SPEECH: TranslationToken["pos"][] = ["noun", "verb", "adjective", "adverb"];

interface TokenColumnProps {
  word: InterlinearWord;
  isSelected: boolean;
  onPress: (word: InterlinearWord) => void;
}

/** A word above its meaning and part of speech. Content words have the accent underline. */
export const TokenColumn = memo(function TokenColumn({
  word,
  isSelected,
  onPress,
}: TokenColumnProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { text, pos, entryId } = word.token;
  // Chinese has no articles.
  const meaningZh = pos === "article" ? "" : word.token.meaningZh;
  const partOfSpeech = t(`translation.partsOfSpeech.${pos}`);
  const isContentWord = entryId !== null && CONTENT_PARTS_OF_SPEECH.includes(pos);
  const borderColor = isContentWord ? colors.accentFill : colors.divider;

  const lines = (
    <>
      <View style={styles.wordLine}>
        {word.prefix !== "" && <Text variant="gloss">{word.prefix}</Text>}
        <Text
          variant="gloss"
          color={isSelected ? "accent" : "text"}
          style={[styles.word, { borderColor }]}
        >
          {text}
        </Text>
        {word.suffix !== "" && <Text variant="gloss">{word.suffix}</Text>}
      </View>
      <Text variant="label" isCentered>
        {meaningZh || "–"}
      </Text>
      <Text variant="tag" color="secondaryText">
        {partOfSpeech}
      </Text>
    </>
  );

  if (entryId === null && listWords(text).length === 0) {
    return <View style={styles.column}>{lines}</View>;
  }
  return (
    <Touchable
      aria-label={[text, partOfSpeech, meaningZh].filter(Boolean).join(", ")}
      onPress={() => onPress(word)}
      style={styles.column}
    >
      {lines}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  column: { maxWidth: "100%", alignItems: "center", justifyContent: "flex-start" },
  wordLine: { flexDirection: "row", maxWidth: "100%", marginBottom: 3 },
  word: { flexShrink: 1, borderBottomWidth: 2 },
});
