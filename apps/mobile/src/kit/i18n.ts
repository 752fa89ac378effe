// Hermes has no Intl.PluralRules, and without it i18next counts every language like English.
import "intl-pluralrules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";

import { AppError } from "@photo-vault/core";

import { isLanguage, loadTexts } from "./locales";
import type { Language } from "./locales";
import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

const STORAGE_KEY = "language";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en },
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React escapes what it draws. Text for HTML is escaped where the HTML is made.
  interpolation: { escapeValue: false },
});

async function switchTo(language: Language): Promise<void> {
  const texts = await loadTexts(language).catch((cause: unknown) => {
    throw new AppError("offline", { cause });
  });
  for (const [area, words] of Object.entries(texts)) i18n.addResourceBundle(language, area, words);
  await i18n.changeLanguage(language);
  // A browser's screen reader and hyphenation go by this.
  if ("document" in globalThis) document.documentElement.lang = language;
}

/** The chosen language, or else the first of the system's that the app has. Never fails. */
export async function restoreLanguage(): Promise<void> {
  try {
    const system = getLocales().map((locale) => locale.languageCode);
    await switchTo([await AsyncStorage.getItem(STORAGE_KEY), ...system].find(isLanguage) ?? "en");
  } catch {
    // A vault that opens in English is better than one that stays shut.
  }
}

export async function setLanguage(language: Language): Promise<void> {
  await switchTo(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}

export const useLanguage = () => useTranslation().i18n.language as Language;

export { useTranslation };
