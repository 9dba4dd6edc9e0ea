import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { SentenceAudioButtons } from "@/src/lib/audio/sentence-audio-buttons";
import { Text } from "@/src/lib/components/text";
import type { Example } from "@/src/lib/dictionary/entry-types";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import type { HeadwordForms } from "./headword-occurrences";
import type { TextSubject } from "./lookup-request";
import { ModelWrittenMark } from "./model-written-mark";
import { TappableText } from "./tappable-text";

interface ExampleBoxProps {
  example: Pick<Example, "en" | "zh"> & Partial<Example>;
  /** The entry that the example illustrates. */
  entry: HeadwordForms & TextSubject;
}

/** An example sentence with its translation and its UK and US buttons. */
export function ExampleBox({ example, entry }: ExampleBoxProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.box, { backgroundColor: colors.inset }]}>
      <TappableText text={example.en} highlight={entry} subject={entry} />
      <View style={styles.footer}>
        <Text variant="label" color="secondaryText" style={styles.translation}>
          {example.zh}
        </Text>
        <View style={styles.buttons}>
          {example.isModelWritten && <ModelWrittenMark />}
          <SentenceAudioButtons text={example.en} />
        </View>
      </View>
      {Boolean(example.attribution) && (
        <Text variant="tag" color="secondaryText">
          {example.attribution}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 4, paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.card },
  footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-end", gap: 4 },
  translation: { maxWidth: "100%" },
  // The touch targets extend into the box's padding.
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginVertical: -12,
    marginLeft: "auto",
    marginRight: -6,
  },
});
