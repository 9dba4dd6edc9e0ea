import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/src/lib/theme/metrics";
import { useColors } from "@/src/lib/theme/theme";

import { Text } from "./text";
import { Touchable, type TouchableProps } from "./touchable";

interface ChipProps extends Omit<TouchableProps, "children" | "role"> {
  label: string;
  /** "checkbox" for one of several selections, "radio" for a single one. */
  role?: "button" | "checkbox" | "radio";
  isSelected?: boolean;
}

/** A pill on the page background. */
export function Chip({
  label,
  role = "button",
  isSelected = false,
  style,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isSelected ? colors.accentFill : colors.surface;
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : isSelected}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.chip, { backgroundColor }]}>
        <Text
          variant="label"
          color={isSelected ? "onAccentFill" : "text"}
          isCentered
          numberOfLines={1}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: "100%" },
  chip: { paddingHorizontal: 13, paddingVertical: 7, borderRadius: radii.chip },
});
