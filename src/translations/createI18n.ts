import "intl-pluralrules";

import { createInstance, type i18n } from "i18next";

import { de } from "./de";
import { en } from "./en";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

type Language = "en" | "de";

/** Returns the first of the phone's `languageCodes` that is bundled, or English. */
export function findSupportedLanguage(
  languageCodes: readonly string[],
): Language {
  return languageCodes.find((code) => code === "en" || code === "de") ?? "en";
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation: language === "de" ? de : en } },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
