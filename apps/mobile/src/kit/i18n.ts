import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { en } from "./locales/en";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof en;
  }
}

const resources = { en };

export type Language = keyof typeof resources;

/** Each in its own words, so that it can be found from any other. */
export const languageNames: Record<Language, string> = { en: "English" };

const isLanguage = (code: string | null): code is Language => code !== null && code in resources;

const systemLanguage =
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? "en";

const useLanguageChoice = create(
  persist<{ chosen: Language | null }>(() => ({ chosen: null }), {
    name: "language",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setLanguage = (chosen: Language): void => void useLanguageChoice.setState({ chosen });

export const useLanguage = (): Language =>
  useLanguageChoice((choice) => choice.chosen ?? systemLanguage);

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: useLanguageChoice.getState().chosen ?? systemLanguage,
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  // React escapes what it draws. Text for HTML is escaped where the HTML is made.
  interpolation: { escapeValue: false },
});

useLanguageChoice.subscribe(({ chosen }) => void i18n.changeLanguage(chosen ?? systemLanguage));

export { useTranslation } from "react-i18next";
