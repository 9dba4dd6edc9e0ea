import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Text } from "@/src/lib/components/text";
import { Input } from "@/src/lib/components/text-field";
import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { CODE_LENGTH, extractCode } from "./sign-in-rules";

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChangeCode: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste and autofill work as in any field. */
export function CodeInput({ code, error, onChangeCode }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();

  function getBorderColor(index: number): string {
    if (index === code.length) return colors.accentFill;
    return error === undefined ? colors.divider : colors.error;
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.inset, borderColor: getBorderColor(index) },
              ]}
            >
              <Text variant="title" isBold isCentered>
                {code[index] ?? " "}
              </Text>
            </View>
          ))}
        </View>
        <Input
          aria-label={t("auth.code.label")}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          // A tap must not move the invisible caret into the middle of the code.
          selection={{ start: code.length, end: code.length }}
          selectionColor="transparent"
          value={code}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={(text) => onChangeCode(extractCode(text, code))}
        />
      </View>
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  boxes: { flexDirection: "row", gap: 6 },
  box: { flex: 1, paddingVertical: 12, borderWidth: 1.5, borderRadius: radii.card },
  // iOS gives no touches, and so no paste menu, to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
