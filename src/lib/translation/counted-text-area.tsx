import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/src/lib/components/card";
import { Text } from "@/src/lib/components/text";
import { Input } from "@/src/lib/components/text-field";
import { spacing, textVariants } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { getTextLength, MAX_TEXT_LENGTH } from "./translation";

interface CountedTextAreaProps {
  value: string;
  autoFocus: boolean;
  onChangeText: (text: string) => void;
}

/** It has no `maxLength`, which would silently truncate pasted text. */
export function CountedTextArea(props: CountedTextAreaProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const length = getTextLength(props.value);
  const isTooLong = length > MAX_TEXT_LENGTH;
  return (
    <Card style={[styles.card, { borderColor: isTooLong ? colors.error : colors.surface }]}>
      <Input
        multiline
        aria-label={t("translation.editor.label")}
        placeholder={t("translation.editor.placeholder")}
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
        {...props}
      />
      <View style={styles.footer}>
        <Text role="alert" variant="caption" color="error" style={styles.error}>
          {isTooLong && t("translation.editor.tooLong", { count: length - MAX_TEXT_LENGTH })}
        </Text>
        <Text variant="caption" color={isTooLong ? "error" : "secondaryText"}>
          {t("translation.editor.counter", { length, limit: MAX_TEXT_LENGTH })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: 0, paddingVertical: 0, borderWidth: 1, overflow: "hidden" },
  input: {
    ...textVariants.gloss,
    flex: 1,
    paddingHorizontal: spacing.cardPadding,
    paddingTop: 14,
    textAlignVertical: "top",
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  footer: {
    flexDirection: "row",
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
  error: { flex: 1 },
});
