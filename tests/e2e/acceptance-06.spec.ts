import {
  expect,
  openSecurity,
  setDecoyPin,
  shakeUntil,
  startDemo,
  test,
  unlock,
} from "./harness/index.ts";

test("a strong shake locks, or opens the decoy", async ({ device }) => {
  await startDemo(device);
  await openSecurity(device);
  await device.id("setting-shake").click();
  await device.id("shake-lock").click();
  await expect(device.id("setting-shake")).toContainText("Lock");

  await shakeUntil(device, () => device.id("lock-screen").isVisible());
  await expect(device.page.getByTestId("security-screen")).toHaveCount(0);

  await unlock(device);
  await openSecurity(device);
  await setDecoyPin(device);
  await device.id("setting-shake").click();
  await device.id("shake-decoy").click();
  await expect(device.id("setting-shake")).toContainText("Open decoy");

  await shakeUntil(device, () => device.id("vault-screen").isVisible());
  await device.id("tab-settings").click();
  await expect(device.id("setting-theme")).toBeVisible();
  await expect(device.id("setting-security")).toHaveCount(0);
});
