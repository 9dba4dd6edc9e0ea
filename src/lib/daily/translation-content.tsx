import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SentenceAudioButtons } from "@/src/lib/audio/sentence-audio-buttons";
import { Button } from "@/src/lib/components/button";
import { Text } from "@/src/lib/components/text";
import { TappableText } from "@/src/lib/lookup/tappable-text";

interface TranslationContentProps {
  sourceEn: string;
  targetZh: string;
  fieldId: string;
  /** Hidden together with the translation, which it may give away. */
  note: ReactNode;
}

/** The sentence of the day. Its translation is hidden at first, so that the user can try it. */
export function TranslationContent({
  sourceEn,
  targetZh,
  fieldId,
  note,
}: TranslationContentProps): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.content}>
      <TappableText text={sourceEn} subject={{ fieldId }} variant="gloss" />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          isCompact
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={t(isRevealed ? "daily.hideTranslation" : "daily.showTranslation")}
          onPress={() => setIsRevealed(!isRevealed)}
          style={styles.revealButton}
        />
        <SentenceAudioButtons text={sourceEn} />
      </View>
      {isRevealed && (
        <>
          <Text variant="gloss" selectable>
            {targetZh}
          </Text>
          {note}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12 },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    // Offsets the blank part of the touch targets.
    marginVertical: -5,
    marginRight: -5,
  },
  revealButton: { maxWidth: "100%" },
});
