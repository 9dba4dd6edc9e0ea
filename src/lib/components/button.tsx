import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { radii } from "@/src/lib/theme/metrics";
import type { ColorName } from "@/src/lib/theme/palette";
import { useColors } from "@/src/lib/theme/theme";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

type ButtonVariant = "filled" | "tonal" | "text" | "destructive";

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  /** A screen has at most one filled button. */
  variant?: ButtonVariant;
  /** A pill that fits inside a row or a card. */
  isCompact?: boolean;
  icon?: IconName;
  isPending?: boolean;
}

const variantColors: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  filled: { content: "onAccentFill", background: "accentFill" },
  tonal: { content: "accent", background: "accentTint" },
  text: { content: "accent" },
  destructive: { content: "error" },
};

export function Button({
  label,
  variant = "filled",
  isCompact = false,
  icon,
  isPending = false,
  disabled,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { content, background } = variantColors[variant];
  return (
    <Touchable aria-busy={isPending} disabled={disabled === true || isPending} {...props}>
      <View
        style={[
          styles.body,
          isCompact ? styles.compact : styles.regular,
          background && { backgroundColor: colors[background] },
        ]}
      >
        {isPending && <ActivityIndicator aria-hidden color={colors[content]} />}
        {icon && !isPending && <Icon name={icon} size={isCompact ? 18 : 22} color={content} />}
        <Text
          variant={isCompact ? "label" : "body"}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 6,
  },
  regular: { minHeight: 48, gap: 8, paddingHorizontal: 16, borderRadius: radii.card },
  compact: { minHeight: 34, gap: 5, paddingHorizontal: 13, borderRadius: radii.chip },
  label: { flexShrink: 1, fontWeight: "500" },
});
