import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Text } from "@/src/lib/components/text";
import { TextField } from "@/src/lib/components/text-field";
import { Touchable } from "@/src/lib/components/touchable";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { MAX_NEW_PER_DAY, MIN_NEW_PER_DAY, parseNewPerDay } from "../rules/plan-settings";

const PRESET_WORD_COUNTS = [10, 20, 30, 50, 100];

interface NewPerDayCardProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function NewPerDayCard({ text, onChangeText }: NewPerDayCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const newPerDay = parseNewPerDay(text);
  const range = { min: MIN_NEW_PER_DAY, max: MAX_NEW_PER_DAY };
  return (
    <Card style={styles.card}>
      <TextField
        label={t("study.plan.newPerDay")}
        error={newPerDay === null ? t("study.plan.newPerDayError", range) : undefined}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        value={text}
        onChangeText={onChangeText}
      />
      <View role="radiogroup" style={styles.presets}>
        {PRESET_WORD_COUNTS.map((preset) => {
          const isSelected = preset === newPerDay;
          return (
            <Touchable
              key={preset}
              role="radio"
              aria-checked={isSelected}
              aria-label={t("study.plan.quota", { newPerDay: preset })}
              onPress={() => onChangeText(String(preset))}
              style={[
                styles.preset,
                { backgroundColor: isSelected ? colors.accentTint : colors.inset },
              ]}
            >
              <Text color={isSelected ? "accent" : "text"} isBold={isSelected} isCentered>
                {preset}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  preset: { flexGrow: 1, paddingHorizontal: 6, borderRadius: radii.card },
});
