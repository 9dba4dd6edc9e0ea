import { useTranslation } from "react-i18next";

export type Language = "zh" | "en";

/** Resolves "system" to the first of the device's languages that the app has, or to English. */
export function resolveLanguage(
  setting: Language | "system",
  deviceLocales: readonly { languageCode: string | null }[],
): Language {
  if (setting !== "system") return setting;
  const languageCodes = deviceLocales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === "zh" || code === "en") ?? "en";
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === "zh" ? "zh" : "en";
}

/** Returns a function that picks the current language's version of a bilingual value. */
export function useLocalize(): (zh: string, en: string) => string {
  return useLanguage() === "zh" ? selectChineseText : selectEnglishText;
}

function selectChineseText(zh: string): string {
  return zh;
}

function selectEnglishText(_zh: string, en: string): string {
  return en;
}
