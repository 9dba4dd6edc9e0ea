import { useLocales } from "expo-localization";
import { DarkTheme, DefaultTheme, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { i18n } from "@/src/lib/i18n/i18n";
import { resolveLanguage } from "@/src/lib/i18n/language";
import { runInBackground } from "@/src/lib/log/log";
import { useServices } from "@/src/lib/platform/services";
import { useDeviceSettings } from "@/src/lib/settings/device-settings";
import { type ColorScheme, palettes } from "@/src/lib/theme/palette";
import { ColorSchemeContext } from "@/src/lib/theme/theme";

const navigationThemes: Record<ColorScheme, Theme> = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palettes.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: palettes.dark.page } },
};

/** Applies the theme and language settings, following the system where they say so. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const { setColorScheme } = useServices();
  const { settings } = useDeviceSettings();
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = settings.theme === "system" ? systemScheme : settings.theme;
  const language = resolveLanguage(settings.language, useLocales());

  useEffect(() => {
    if (language !== i18n.language) {
      runInBackground("change language", i18n.changeLanguage(language));
    }
  }, [language]);

  useEffect(() => {
    setColorScheme(settings.theme === "system" ? "unspecified" : settings.theme);
  }, [setColorScheme, settings.theme]);

  useEffect(() => {
    runInBackground("set window color", setBackgroundColorAsync(palettes[scheme].page));
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <ThemeProvider value={navigationThemes[scheme]}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
