import { vi } from "vitest";

vi.mock("expo-localization", () => ({
  getLocales: () => [{ languageCode: "en", languageTag: "en-GB" }],
}));

vi.mock("../device/ports", async () => {
  const { phone } = await import("./phone");
  return { openPorts: async () => phone.ports };
});
