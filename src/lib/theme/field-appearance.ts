import type { MaterialDesignIconsIconName } from "@react-native-vector-icons/material-design-icons";
import { use } from "react";

import type { ColorScheme } from "./palette";
import { ColorSchemeContext } from "./theme";

export interface FieldAppearance {
  icon: MaterialDesignIconsIconName;
  color: string;
  /** `color` with an alpha channel: the background of tags and tiles on a surface. */
  tint: string;
}

type FieldStyle = Pick<FieldAppearance, "icon"> & Record<ColorScheme, string>;

export const fieldStyles: Record<string, FieldStyle> = {
  it: { icon: "lan", light: "#1d5fd0", dark: "#82b1ff" },
  aerospace: { icon: "airplane", light: "#4547c4", dark: "#a5a8ff" },
  ships: { icon: "ferry", light: "#00718a", dark: "#5ccfe6" },
  biochemistry: { icon: "flask-outline", light: "#0b7a4b", dark: "#5fd39b" },
  environment: { icon: "leaf", light: "#43700f", dark: "#a3d468" },
  scientists: { icon: "account-school-outline", light: "#7d6000", dark: "#e6c85c" },
  quality: { icon: "ruler-square", light: "#00706a", dark: "#55d6c8" },
  law: { icon: "scale-balance", light: "#9a4b00", dark: "#ffb366" },
  mathematics: { icon: "function-variant", light: "#a81c8d", dark: "#f291de" },
  general: { icon: "book-open-variant", light: "#8a1fd9", dark: "#c27aff" },
  medicine: { icon: "medical-bag", light: "#b8233f", dark: "#ff8fa3" },
  economics: { icon: "chart-line", light: "#ad3b14", dark: "#ff9e7d" },
  engineering: { icon: "cog-outline", light: "#48607a", dark: "#a3bad1" },
};

const UNKNOWN_FIELD_STYLE: FieldStyle = { icon: "book-outline", light: "#5c5c66", dark: "#aaaaaa" };
const TINT_ALPHA: Record<ColorScheme, string> = { light: "1c", dark: "26" };

export function getFieldAppearance(fieldId: string, scheme: ColorScheme): FieldAppearance {
  const style = fieldStyles[fieldId] ?? UNKNOWN_FIELD_STYLE;
  return { icon: style.icon, color: style[scheme], tint: style[scheme] + TINT_ALPHA[scheme] };
}

export function useFieldAppearance(fieldId: string): FieldAppearance {
  return getFieldAppearance(fieldId, use(ColorSchemeContext));
}
