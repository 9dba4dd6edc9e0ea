// Hermes has no Intl.PluralRules, which i18next needs to choose plural forms.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import { en } from "@/locales/en";
import { zh } from "@/locales/zh";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

// With bundled resources and initAsync off, initialization completes before init returns.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, zh: { translation: zh } },
  lng: "en",
  initAsync: false,
  interpolation: { escapeValue: false },
});
