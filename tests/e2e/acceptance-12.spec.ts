import { addDocuments, makePdfFile, setExpiryDate } from "./harness/documents.ts";
import { expect, startDemo, test, unlock } from "./harness/index.ts";

/** Notes each real notification as it is made. */
function watchNotifications() {
  const note = (title, options) => window.noteNotification(`${title}: ${options.body}`);
  window.Notification = new Proxy(Notification, {
    construct: (target, args) => (note(...args), new target(...args)),
  });
  const { prototype } = ServiceWorkerRegistration;
  prototype.showNotification = new Proxy(prototype.showNotification, {
    apply: (target, self, args) => (note(...args), target.apply(self, args)),
  });
}

test("a document that expires in 30 days, with a lead of 30, notifies at the next 09:00", async ({
  newDevice,
}) => {
  const shown = [];
  // The night in between is the one in which the clocks go forward.
  const device = await newDevice({
    timezoneId: "Europe/Berlin",
    async prepare(page) {
      await page.clock.install({ time: new Date("2027-03-27T15:00+01:00") });
      await page.exposeFunction("noteNotification", (text) => shown.push(text));
      await page.addInitScript(watchNotifications);
    },
  });
  const passTo = async (time) => {
    await device.page.clock.setSystemTime(new Date(time));
    await device.page.clock.fastForward(21_000);
  };
  await device.setPermission("notifications", "denied");
  await startDemo(device);
  await device.id("tab-documents").click();
  await addDocuments(device, [await makePdfFile("Passport.pdf")]);
  await device.id("file-row").click();
  await setExpiryDate(device, "2027-04-26");
  await expect(device.id("expiry")).toHaveText("Expires in 30 days");
  await expect(device.id("reminders-off")).toBeVisible();

  await device.setPermission("notifications", "granted");
  await device.page.reload();
  await expect(device.id("lock-screen")).toBeVisible();
  await expect.poll(() => device.page.evaluate(() => localStorage.alarms)).toBeDefined();
  await passTo("2027-03-28T08:55+02:00");
  expect(shown).toEqual([]);
  await passTo("2027-03-28T09:00+02:00");
  await expect.poll(() => shown).toEqual(["Reminder: An expiry date needs your attention."]);

  await unlock(device);
  await device.id("tab-documents").click();
  await expect(device.id("expiring-row")).toContainText("Expires in 29 days");
  await expect(device.id("reminders-off")).toBeHidden();
  await passTo("2027-03-29T09:00+02:00");
  expect(shown).toHaveLength(1);
});
