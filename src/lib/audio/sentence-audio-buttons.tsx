import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";

import type { Pronunciation } from "./play-pronunciation";
import { useAccentOrder } from "./use-accent-order";
import { usePronunciation } from "./use-pronunciation";

/** The small UK and US buttons that read the sentence `text` aloud. */
export function SentenceAudioButtons({ text }: { text: string }): ReactElement {
  const accents = useAccentOrder();
  return (
    <View style={styles.buttons}>
      {accents.map((accent) => (
        <AccentButton key={accent} text={text} accent={accent} />
      ))}
    </View>
  );
}

function AccentButton({ text, accent }: Pronunciation): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, startPlayback } = usePronunciation(text, accent);
  return (
    <Touchable
      aria-label={t(`audio.playSentence.${accent}`)}
      aria-busy={isPlaying}
      onPress={startPlayback}
      style={styles.button}
    >
      <Icon name={isPlaying ? "waveform" : "volume-high"} size={17} color="accent" />
      <Text variant="caption" color="accent">
        {t(`audio.accent.${accent}`)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row" },
  button: { flexDirection: "row", alignItems: "center", gap: 3, paddingHorizontal: 5 },
});
