import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { ListCard } from "@/src/lib/components/card";
import { Icon } from "@/src/lib/components/icon";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { Text } from "@/src/lib/components/text";
import { Touchable } from "@/src/lib/components/touchable";
import { useFieldAppearance } from "@/src/lib/theme/field-appearance";

const SAMPLE_SENTENCES = [
  { fieldId: "it", text: "The router forwards packets to the next hop." },
  { fieldId: "aerospace", text: "The wing stalls at a high angle of attack." },
  { fieldId: "biochemistry", text: "Enzymes lower the activation energy of a reaction." },
];

interface SampleSentencesProps {
  onSelect: (text: string) => void;
}

export function SampleSentences({ onSelect }: SampleSentencesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
      <SectionHeading title={t("translation.editor.samplesHeading")} />
      <ListCard>
        {SAMPLE_SENTENCES.map((sample) => (
          <SampleRow key={sample.fieldId} {...sample} onSelect={onSelect} />
        ))}
      </ListCard>
    </ScrollView>
  );
}

interface SampleRowProps extends SampleSentencesProps {
  fieldId: string;
  text: string;
}

function SampleRow({ fieldId, text, onSelect }: SampleRowProps): ReactElement {
  const { icon, color } = useFieldAppearance(fieldId);
  return (
    <Touchable onPress={() => onSelect(text)} style={styles.row}>
      <Icon name={icon} size={20} style={{ color }} />
      <Text accessibilityLanguage="en" variant="label" style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, maxHeight: "55%" },
  content: { gap: 8 },
  row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
