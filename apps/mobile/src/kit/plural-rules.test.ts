import { expect, test, vi } from "vitest";

vi.mock("expo-localization", () => ({ getLocales: () => [{ languageCode: "fr" }] }));
vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { getItem: async () => null },
}));

// In a file of its own, as the stand-in installs itself once a process.
test("plurals follow the language on an engine without Intl.PluralRules, as Hermes is", async () => {
  delete Intl.PluralRules;
  const { i18n, restoreLanguage } = await import("./i18n");
  await restoreLanguage();

  expect(i18n.t("items", { ns: "vault", count: 0 })).toBe("0 élément");
  expect(i18n.t("items", { ns: "vault", count: 2 })).toBe("2 éléments");
});
