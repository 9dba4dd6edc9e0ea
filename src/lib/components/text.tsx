import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type TextVariant, textVariants } from "@/src/lib/theme/metrics";
import type { ColorName } from "@/src/lib/theme/palette";
import { useColors } from "@/src/lib/theme/theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isBold?: boolean;
  isCentered?: boolean;
}

/** The largest size that the system font scale may reach, so that a headword still fits a line. */
const MAX_SCALED_FONT_SIZE = 48;

export function Text({
  variant = "body",
  color = "text",
  isBold = false,
  isCentered = false,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / textVariants[variant].fontSize}
      // Both avoid a last line of one short word in centered text.
      textBreakStrategy={isCentered ? "balanced" : undefined}
      lineBreakStrategyIOS={isCentered ? "push-out" : undefined}
      style={[
        textVariants[variant],
        { color: colors[color] },
        isBold && styles.bold,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  bold: { fontWeight: "700" },
  centered: { textAlign: "center" },
});
