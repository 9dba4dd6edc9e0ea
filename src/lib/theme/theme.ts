import { createContext, use } from "react";

import { type ColorScheme, type Palette, palettes } from "./palette";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Palette {
  return palettes[use(ColorSchemeContext)];
}
