import { expect, test, vi } from "vitest";

/** Android's launcher entries, switched as expo-alternate-app-icons switches them. */
async function launchBy(startedBy, enabled) {
  vi.resetModules();
  vi.doMock("react-native", () => ({ Platform: { OS: "android" } }));
  vi.doMock("expo-alternate-app-icons", () => ({
    getAppIconName: () => startedBy,
    async setAlternateAppIcon(name) {
      if (name === startedBy) return;
      enabled.add(name);
      enabled.delete(startedBy);
    },
  }));
  return (await import("./app-icon")).appIcon;
}

test("two changes in one run leave Android one icon, and the next launch the right one", async () => {
  const enabled = new Set([null]);
  const first = await launchBy(null, enabled);
  await first.show("notes");
  await first.show("clock");
  expect([...enabled]).toEqual(["Notes"]);

  await (await launchBy("Notes", enabled)).show("clock");
  expect([...enabled]).toEqual(["Clock"]);
  await (await launchBy("Clock", enabled)).show("default");
  expect([...enabled]).toEqual([null]);
});
