import { expect, test, vi } from "vitest";

import { accountRoutes, AppError, deviceRoutes } from "@photo-vault/core";
import { accountOf, Device, startServer, TEST_PIN } from "@photo-vault/test-kit";

import { localBilling } from "./billing.ts";
import {
  changePassword,
  deleteAccount,
  markRecoveryKeySaved,
  replaceRecoveryKey,
  resetPassword,
  unsavedRecoveryKey,
} from "./passwords.ts";
import { checkIn } from "./sign-in.ts";
import { countUnsynced } from "./unsynced.ts";

const { email, password } = accountOf("ada");
const newPassword = "a different password";
const soon = (check) => vi.waitFor(check, { timeout: 30_000 });

async function withOnePhoto(server) {
  const device = await Device.signUp(server, "ada");
  const [id] = await device.importPhotos(1);
  await device.cloud.sync();
  return {
    device,
    id,
    link: device.engine.link,
    key: device.vault.key,
    photo: await device.read(id),
  };
}

async function readElsewhere(server, id) {
  const device = await Device.launch({ server });
  await expect(device.engine.signIn({ email, password })).rejects.toThrow("wrongPassword");
  await device.engine.signIn({ email, password: newPassword });
  await device.engine.setPin(TEST_PIN);
  await device.cloud.sync();
  await device.cloud.download(await device.vault.items.get(id));
  return device.read(id);
}

test("a changed password opens the same items, and other devices keep theirs", async () => {
  await using server = await startServer();
  const { link, key, id, photo } = await withOnePhoto(server);
  const other = await Device.signIn(server, "ada");
  await expect(changePassword(link, key, { password: "no", newPassword })).rejects.toThrow(
    "notYourPassword",
  );
  await changePassword(link, key, { password, newPassword });

  expect(await readElsewhere(server, id)).toEqual(photo);
  expect(await checkIn(other.engine.link)).toBe(false);
  expect(other.engine.link.status.getState().standing).toBe("signInNeeded");
  expect(await other.rows()).toHaveLength(1);
});

test("the recovery key shows until it is saved, and resets the password with every item intact", async () => {
  await using server = await startServer();
  const { link, key, id, photo } = await withOnePhoto(server);
  const retired = await unsavedRecoveryKey(link, key);
  await replaceRecoveryKey(link, key, password);
  const current = await unsavedRecoveryKey(link, key);
  expect(current).toMatch(/^(?:\w{4}-){12}\w{4}$/u);
  await markRecoveryKeySaved(link, current);
  expect(await unsavedRecoveryKey(link, key)).toBeNull();

  const reset = (recoveryKey) => resetPassword(link, { email, recoveryKey, newPassword });
  for (const wrong of [retired, current.slice(1), "nonsense"]) {
    await expect(reset(wrong)).rejects.toThrow("wrongRecoveryKey");
  }
  await reset(
    ` ${current.toLowerCase().replaceAll("-", " ").replaceAll("0", "o").replaceAll("1", "l")}\n`,
  );
  expect(await readElsewhere(server, id)).toEqual(photo);
});

test("deleting the account empties the server and wipes every device, even if the reply is lost", async () => {
  await using server = await startServer();
  const { device, link } = await withOnePhoto(server);
  const other = await Device.signIn(server, "ada");
  await expect(deleteAccount(link, "no")).rejects.toThrow("notYourPassword");
  expect(server.pieces.size).toBeGreaterThan(0);

  device.phone.network.intercept = async ({ path }, forward) => {
    const reply = await forward();
    if (path === accountRoutes.delete.path) throw new AppError("offline");
    return reply;
  };
  await expect(deleteAccount(link, password)).rejects.toThrow("offline");
  expect(server.pieces.size).toBe(0);
  for (const { engine, phone } of [device, other]) {
    await soon(() =>
      expect(engine.state.getState()).toMatchObject({ phase: "welcome", owner: null }),
    );
    expect(phone.disk.paths()).toEqual([]);
  }
});

test("items over quota are reported as unsynced, and upload by themselves after an upgrade", async () => {
  await using server = await startServer({ freeQuotaBytes: 10 });
  const device = await Device.signUp(server, "ada");
  const { link } = device.engine;
  const expectReported = (count) =>
    soon(async () => {
      await device.phone.clock.advance(2000);
      expect((await link.call(deviceRoutes.list, {})).devices[0].unsynced?.count).toBe(count);
    });
  await device.importPhotos(2);
  await device.cloud.sync();
  expect(await countUnsynced(device.vault.slot)).toEqual({ items: 2, changes: 0 });
  await expectReported(2);

  await localBilling(link, device.userId).purchase("plus", "year");
  await expectReported(0);
});
