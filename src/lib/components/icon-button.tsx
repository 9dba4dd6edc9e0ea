import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "@/src/lib/theme/palette";

import { Icon, type IconName } from "./icon";
import { Touchable, type TouchableProps } from "./touchable";

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize = 26,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
});
