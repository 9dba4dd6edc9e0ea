import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Chip } from "@/src/lib/components/chip";
import { SectionHeading } from "@/src/lib/components/section-heading";
import { TextField } from "@/src/lib/components/text-field";
import { countCodePoints } from "@/src/lib/text/code-points";

import { CATEGORIES, type Draft, type DraftErrors, MAX_TEXT_LENGTH } from "./draft";

interface DraftFieldsProps {
  draft: Draft;
  errors: DraftErrors | null;
  isReadOnly: boolean;
  onChange: (changes: Partial<Draft>) => void;
}

export function DraftFields({
  draft,
  errors,
  isReadOnly,
  onChange,
}: DraftFieldsProps): ReactElement {
  const { t } = useTranslation();
  const length = countCodePoints(draft.text.trim());
  return (
    <>
      <View>
        <SectionHeading title={t("feedback.category")} />
        <View role="radiogroup" aria-label={t("feedback.category")} style={styles.categories}>
          {CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              label={t(`feedback.categories.${category}`)}
              isSelected={category === draft.category}
              onPress={() => onChange({ category })}
            />
          ))}
        </View>
      </View>
      <Card style={styles.fields}>
        {draft.category === "content" && (
          <TextField
            label={t("feedback.headword")}
            autoCapitalize="none"
            autoCorrect={false}
            readOnly={isReadOnly}
            value={draft.headword}
            error={errors?.headword?.[0]}
            onChangeText={(headword) => onChange({ headword })}
          />
        )}
        <TextField
          multiline
          label={t("feedback.message")}
          placeholder={t(`feedback.placeholders.${draft.category}`)}
          readOnly={isReadOnly}
          value={draft.text}
          error={errors?.text?.[0]}
          counter={t("feedback.counter", { length, max: MAX_TEXT_LENGTH })}
          onChangeText={(text) => onChange({ text })}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginTop: 4 },
  fields: { gap: 14 },
});
