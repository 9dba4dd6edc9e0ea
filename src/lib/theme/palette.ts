export type ColorScheme = "light" | "dark";

const lightPalette = {
  page: "#eeeef2",
  surface: "#ffffff",
  inset: "#f5f5f7",
  divider: "#e3e3e9",
  text: "#16161a",
  secondaryText: "#666666",
  accentFill: "#aa33ff",
  onAccentFill: "#ffffff",
  accent: "#8a1fd9",
  accentTint: "#f5e9ff",
  accentMuted: "#d9a8ff",
  error: "#bb1144",
  errorTint: "#fdecf0",
  warning: "#9a4b00",
  warningTint: "#fdf1e3",
  success: "#0b7a4b",
  inverseSurface: "#26262e",
  inverseText: "#ffffff",
  inverseAccent: "#d9a8ff",
  scrim: "#00000066",
};

export type ColorName = keyof typeof lightPalette;
export type Palette = Record<ColorName, string>;

const darkPalette: Palette = {
  page: "#09090b",
  surface: "#1a1a1f",
  inset: "#232329",
  divider: "#303035",
  text: "#e6e6ea",
  secondaryText: "#aaaaaa",
  accentFill: "#aa33ff",
  onAccentFill: "#ffffff",
  accent: "#c27aff",
  accentTint: "#2c1b3d",
  accentMuted: "#d9a8ff",
  error: "#ff7a96",
  errorTint: "#38181f",
  warning: "#ffb366",
  warningTint: "#33261a",
  success: "#5fd39b",
  inverseSurface: "#e6e6ea",
  inverseText: "#16161a",
  inverseAccent: "#7a14c4",
  scrim: "#000000a6",
};

export const palettes: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };
