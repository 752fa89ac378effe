import { afterEach, expect, test, vi } from "vitest";

import { makeJpeg, Phone } from "@photo-vault/test-kit";

import { daysUntil, reminderTime, setExpiry } from "./expiry.ts";
import { Reminders } from "./reminders.ts";
import { decoyPin, fileOf, launch, pin } from "./testing/demo.ts";

const travelTo = (zone) => vi.stubEnv("TZ", zone);
afterEach(() => vi.unstubAllEnvs());

function alarmsFor(engine) {
  const system = { permission: "granted", times: [] };
  const reminders = new Reminders(engine, {
    access: async () => system.permission,
    replace: async (times) => void (system.times = times),
  });
  const scheduled = async () => {
    await reminders.refresh();
    return system.times.map((time) => new Date(time).toISOString().slice(0, 16));
  };
  return { system, scheduled };
}

async function start(now) {
  travelTo("Europe/Berlin");
  const app = await launch(new Phone());
  app.phone.clock.setNow(Date.parse(now));
  await app.setUp();
  let seed = 0;
  async function addDocument(expiresOn, reminderDays = 30, albumId = "documents") {
    const file = fileOf("Passport.jpg", makeJpeg({ seed: ++seed }));
    const id = await app.vault().imports.addMade(file, { albumId });
    await setExpiry(app.vault(), id, { expiresOn, reminderDays });
    return id;
  }
  return { ...app, ...alarmsFor(app.engine), addDocument };
}

test.each([
  ["Europe/Berlin", "2027-03-28", "2027-03-01T12:00Z", "2027-03-28T07:00Z"],
  ["Europe/Berlin", "2027-10-31", "2027-10-01T12:00Z", "2027-10-31T08:00Z"],
  ["Europe/Berlin", "2027-03-01", "2027-03-27T12:00Z", "2027-03-28T07:00Z"],
  ["Europe/Berlin", "2027-01-06", "2027-01-06T07:59Z", "2027-01-06T08:00Z"],
  ["Europe/Berlin", "2027-01-06", "2027-01-06T08:00Z", "2027-01-07T08:00Z"],
  // Midnight does not exist there on that day.
  ["America/Santiago", "2027-09-05", "2027-09-01T12:00Z", "2027-09-05T12:00Z"],
  ["Pacific/Kiritimati", "2027-01-07", "2027-01-06T12:00Z", "2027-01-06T19:00Z"],
])("in %s a reminder for %s, planned at %s, is at %s", (zone, day, now, at) => {
  travelTo(zone);
  expect(reminderTime(day, Date.parse(now))).toBe(Date.parse(at));
});

test("days are counted by the calendar, across daylight saving", () => {
  travelTo("Europe/Berlin");
  expect(daysUntil("2027-03-29", Date.parse("2027-03-27T22:59Z"))).toBe(2);
  expect(daysUntil("2027-03-26", Date.parse("2027-03-27T01:00Z"))).toBe(-1);
});

test("a reminder whose day has come rings at the next 09:00, and only once", async () => {
  const { addDocument, scheduled, phone } = await start("2027-01-06T14:00Z");
  await addDocument("2027-02-05");
  expect(await scheduled()).toEqual(["2027-01-07T08:00"]);

  phone.clock.setNow(Date.parse("2027-01-07T08:01Z"));
  expect(await scheduled()).toEqual([]);
  phone.restart();
  const again = await launch(phone);
  await again.engine.unlock(pin);
  expect(await alarmsFor(again.engine).scheduled()).toEqual([]);
});

test("a new time zone is followed while locked, and nothing stored names the document", async () => {
  const { addDocument, scheduled, engine, phone } = await start("2027-01-06T14:00Z");
  await addDocument("2027-07-31", 30, "idWallet");
  expect(await scheduled()).toEqual(["2027-07-01T07:00"]);

  engine.lock();
  travelTo("America/New_York");

  expect(await scheduled()).toEqual(["2027-07-01T13:00"]);
  expect(["Passport", "2027-07-31"].filter((text) => phone.holds(text))).toEqual([]);
});

test("a new date, the Trash and a wipe each move or end the reminder", async () => {
  const { addDocument, scheduled, vault, engine } = await start("2027-01-06T14:00Z");
  const id = await addDocument("2027-03-01", 0);
  await setExpiry(vault(), id, { expiresOn: "2027-03-01", reminderDays: 7 });
  expect(await scheduled()).toEqual(["2027-02-22T08:00"]);
  await vault().trash.add([id]);
  expect(await scheduled()).toEqual([]);
  await vault().trash.restore([id]);
  expect(await scheduled()).toEqual(["2027-02-22T08:00"]);
  await engine.wipe();
  expect(await scheduled()).toEqual([]);
});

test("nothing rings in the decoy, and what fell due there rings afterwards", async () => {
  const { addDocument, scheduled, engine, phone } = await start("2027-01-06T14:00Z");
  await addDocument("2027-02-05");
  await scheduled();
  engine.lock();
  await engine.unlock(decoyPin);
  await addDocument("2027-03-01", 0);
  expect(await scheduled()).toEqual([]);

  phone.clock.setNow(Date.parse("2027-01-07T10:00Z"));
  engine.lock();
  expect(await scheduled()).toEqual(["2027-01-08T08:00"]);
});

test("a reminder that had no permission rings once it has", async () => {
  const { addDocument, scheduled, system, phone } = await start("2027-01-06T14:00Z");
  system.permission = "denied";
  await addDocument("2027-02-05");
  expect(await scheduled()).toEqual([]);
  phone.clock.setNow(Date.parse("2027-01-20T10:00Z"));
  system.permission = "granted";
  expect(await scheduled()).toEqual(["2027-01-21T08:00"]);
});

test("more reminders than iOS keeps are handed over as the earlier ones pass", async () => {
  const { addDocument, scheduled, phone } = await start("2027-01-06T14:00Z");
  for (let lead = 0; lead < 70; lead++) await addDocument("2027-12-31", lead);
  expect(await scheduled()).toHaveLength(48);
  phone.clock.setNow(Date.parse("2027-12-01T10:00Z"));
  expect((await scheduled()).at(-1)).toBe("2027-12-31T08:00");
});

test.each([
  ["2027-02-30", 30],
  ["", 30],
  ["0202-01-01", 30],
  ["2027-03-01", -1],
  ["2027-03-01", 1.5],
])("the date %j with a lead of %d is refused", async (expiresOn, reminderDays) => {
  const { addDocument } = await start("2027-01-06T14:00Z");
  await expect(addDocument(expiresOn, reminderDays)).rejects.toMatchObject({ code: "badDate" });
});
