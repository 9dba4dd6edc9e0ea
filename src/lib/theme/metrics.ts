import type { TextStyle } from "react-native";

export const spacing = { gutter: 12, cardGap: 10, cardPadding: 16 } as const;
export const radii = { tag: 5, card: 8, sheet: 16, chip: 18, search: 25 } as const;
export const MIN_TOUCH_TARGET = 44;

export const textVariants = {
  tag: { fontSize: 12, lineHeight: 16 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 23 },
  gloss: { fontSize: 18, lineHeight: 26 },
  title: { fontSize: 21, lineHeight: 28 },
  heading: { fontSize: 28, lineHeight: 35, fontWeight: "700" },
  headword: { fontSize: 34, lineHeight: 42, fontWeight: "700" },
  display: { fontSize: 42, lineHeight: 52, fontWeight: "700" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;
