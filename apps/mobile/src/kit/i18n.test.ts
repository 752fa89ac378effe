import { afterEach, expect, test, vi } from "vitest";

afterEach(() => {
  vi.unstubAllGlobals();
  vi.doUnmock("./locales/de.json");
});

async function launch(systemTags, stored = new Map()) {
  vi.resetModules();
  vi.doMock("expo-localization", () => ({
    getLocales: () =>
      systemTags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  }));
  vi.doMock("@react-native-async-storage/async-storage", () => ({
    default: {
      getItem: async (key) => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
    },
  }));
  const kit = { ...(await import("./i18n")), ...(await import("./format")) };
  await kit.restoreLanguage();
  return kit;
}

test("the first system language that the app has is used, until one is chosen", async () => {
  const stored = new Map();
  const first = await launch(["ja-JP", "it-CH", "en-US"], stored);
  expect(first.i18n.t("cancel")).toBe("Annulla");

  await first.setLanguage("es");

  expect((await launch(["it-CH"], stored)).i18n.t("cancel")).toBe("Cancelar");
  expect((await launch(["ja-JP"])).i18n.t("cancel")).toBe("Cancel");
});

test("a language that can't be fetched is not chosen, and doesn't stop the launch", async () => {
  vi.doMock("./locales/de.json", () => Promise.reject(new Error("No network")));
  const stored = new Map();
  const { i18n, setLanguage } = await launch(["de-DE"], stored);

  await expect(setLanguage("de")).rejects.toMatchObject({ code: "offline" });

  expect(i18n.t("cancel")).toBe("Cancel");
  expect(stored.size).toBe(0);
});

const plain = (text) => text.replace(/\s/gu, " ");

test.each([
  ["en-GB", "0 items|1 item|1,000,000 items", "1.23 GB", "30 Apr 2021"],
  ["de-DE", "0 Objekte|1 Objekt|1.000.000 Objekte", "1,23 GB", "30. Apr. 2021"],
  ["es-ES", "0 elementos|1 elemento|1.000.000 elementos", "1,23 GB", "30 abr 2021"],
  ["fr-FR", "0 élément|1 élément|1 000 000 éléments", "1,23 Go", "30 avr. 2021"],
  ["it-IT", "0 elementi|1 elemento|1.000.000 elementi", "1,23 GB", "30 apr 2021"],
  ["pt-BR", "0 itens|1 item|1.000.000 itens", "1,23 GB", "30 de abr. de 2021"],
])("%s has its own plurals, sizes and dates", async (tag, items, size, date) => {
  const { i18n, formatBytes, formatWallTime } = await launch([tag]);
  const counted = [0, 1, 1_000_000].map((count) => i18n.t("items", { ns: "vault", count }));

  expect(plain(counted.join("|"))).toBe(items);
  expect(plain(formatBytes(1_234_000_000))).toBe(size);
  expect(plain(formatWallTime(Date.UTC(2021, 3, 30)))).toBe(date);
});
