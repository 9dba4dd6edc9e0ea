import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/src/lib/components/icon";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import type { Entry } from "@/src/lib/dictionary/entry-types";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import type { Pronunciation } from "./play-pronunciation";
import { useAccentOrder } from "./use-accent-order";
import { usePronunciation } from "./use-pronunciation";

interface PhoneticPillsProps {
  entry: Pick<Entry, "headword" | "ipaUk" | "ipaUs">;
  isCentered?: boolean;
}

/** A headword's UK and US phonetics. Each pill plays its accent, with or without a transcription. */
export function PhoneticPills({ entry, isCentered = false }: PhoneticPillsProps): ReactElement {
  const accents = useAccentOrder();
  const ipaByAccent = { uk: entry.ipaUk, us: entry.ipaUs };
  return (
    <View style={[styles.pills, isCentered && styles.centered]}>
      {accents.map((accent) => (
        <PhoneticPill
          key={accent}
          text={entry.headword}
          accent={accent}
          ipa={ipaByAccent[accent]}
        />
      ))}
    </View>
  );
}

function PhoneticPill({ text, accent, ipa }: Pronunciation & { ipa: string | null }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { isPlaying, startPlayback } = usePronunciation(text, accent);
  const backgroundColor = isPlaying ? colors.accentFill : colors.accentTint;
  const color = isPlaying ? "onAccentFill" : "accent";
  const accentName = t(`audio.accent.${accent}`);

  return (
    <Touchable
      aria-label={t(`audio.playWord.${accent}`)}
      aria-busy={isPlaying}
      onPress={startPlayback}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor }]}>
        <Text variant="label" color={color} style={styles.label}>
          {ipa === null ? accentName : `${accentName} /${ipa}/`}
        </Text>
        <Icon name={isPlaying ? "waveform" : "volume-high"} size={18} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, maxWidth: "100%" },
  centered: { justifyContent: "center" },
  target: { maxWidth: "100%", paddingVertical: 4 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 12,
    paddingVertical: 7,
    borderRadius: radii.chip,
  },
  label: { flexShrink: 1 },
});
