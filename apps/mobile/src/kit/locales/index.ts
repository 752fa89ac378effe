import { en } from "./en";

export interface Texts {
  [key: string]: string | Texts;
}

/** Each is named in its own words, so that it can be found from any other. */
export const languages = {
  en: { name: "English", load: async () => ({ default: en }) },
  de: { name: "Deutsch", load: () => import("./de.json") },
  es: { name: "Español", load: () => import("./es.json") },
  fr: { name: "Français", load: () => import("./fr.json") },
  it: { name: "Italiano", load: () => import("./it.json") },
  pt: { name: "Português", load: () => import("./pt.json") },
};

export type Language = keyof typeof languages;

export const isLanguage = (code: string | null): code is Language =>
  code !== null && Object.hasOwn(languages, code);

/** Adds each of `forms` that is not written out, as a copy of `_other`. */
function withForms(texts: Texts, forms: readonly string[]): Texts {
  const all: Texts = {};
  for (const [key, text] of Object.entries(texts)) {
    all[key] = typeof text === "string" ? text : withForms(text, forms);
    if (!key.endsWith("_other")) continue;
    for (const form of forms) all[key.replace(/other$/u, form)] ??= text;
  }
  return all;
}

/** By area. A browser fetches a language's file only here. */
export async function loadTexts(language: Language): Promise<Texts> {
  const { default: texts } = await languages[language].load();
  // `many` is for whole millions. The rules count 0 as singular in Portuguese, but people don't.
  return withForms(texts, language === "pt" ? ["many", "zero"] : ["many"]);
}
