import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactElement } from "react";
import type { StyleProp, TextStyle } from "react-native";

import type { ColorName } from "@/src/lib/theme/palette";
import { useColors } from "@/src/lib/theme/theme";

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative icon. The control around it carries the accessible label. */
export function Icon({ name, size = 24, color = "text", style }: IconProps): ReactElement {
  const colors = useColors();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} style={style} />
  );
}
