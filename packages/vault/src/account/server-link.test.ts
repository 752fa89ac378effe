import { expect, test } from "vitest";

import { accountRoutes, AppError, blobRoutes, deviceRoutes } from "@photo-vault/core";
import { jsonReply, seededBytes, sha256Of } from "@photo-vault/test-kit";

import { parseAddress } from "./address.ts";
import { checkIn, signIn, signUp } from "./sign-in.ts";
import { ada, startAccounts } from "./testing/accounts.ts";

const HOUR = 3_600_000;
const usage = (link) => link.call(blobRoutes.usage, {});
const standing = (link) => link.status.getState().standing;

async function signedUp() {
  const accounts = await startAccounts();
  const device = await accounts.newDevice();
  await signUp(device.link, ada);
  return { ...accounts, ...device };
}

test("calls that meet an expired token share one refresh, and all succeed", async () => {
  const { clock, phone, link } = await signedUp();
  const [id, bytes] = ["a".repeat(32), seededBytes(1000, 1)];
  await link.call(blobRoutes.reserve, { blobs: [{ id, size: 1000, video: false }] });
  clock.now += HOUR;

  const [hash] = await Promise.all([link.putPiece(id, 0, bytes), usage(link), usage(link)]);
  expect(hash).toBe(sha256Of(bytes));
  expect(sha256Of(await link.getPiece(id, 0))).toBe(hash);
  expect(phone.network.log.filter((line) => line.endsWith("refresh"))).toHaveLength(1);
});

test("a lost refresh reply, and a kill before the new token is stored, sign nobody out", async () => {
  const { clock, phone, link, relaunch } = await signedUp();
  clock.now += HOUR;
  phone.network.intercept = async ({ path }, forward) => {
    const reply = await forward();
    if (path === accountRoutes.refresh.path) throw new AppError("offline");
    return reply;
  };
  await expect(usage(link)).rejects.toThrow("offline");
  expect(standing(link)).toBe("signedIn");

  phone.network.intercept = undefined;
  phone.process.killAt(1, /secrets.set/u);
  expect(await phone.process.survives(usage(link))).toBe(false);
  expect((await usage(await relaunch(phone))).usedBytes).toBe(0);
});

test.each([
  [
    { status: 401, body: new TextEncoder().encode("<h1>deviceRevoked</h1>") },
    "signInNeeded",
    "signInNeeded",
  ],
  [jsonReply({ error: "signInNeeded" }, 401), "signInNeeded", "signInNeeded"],
  [jsonReply({ error: "deviceRevoked" }, 403), "deviceRevoked", "signedIn"],
  [{ status: 502, body: Uint8Array.of(255) }, "offline", "signedIn"],
  [jsonReply("a hotel's page"), "badReply", "signedIn"],
])("an answer that is no revocation never reports one (%#)", async (reply, code, expected) => {
  const { phone, link } = await signedUp();
  phone.network.intercept = () => reply;
  await expect(usage(link)).rejects.toThrow(code);
  expect(standing(link)).toBe(expected);
});

test("a device that comes back after a year learns that it was signed out", async () => {
  const { clock, link, newDevice } = await signedUp();
  const other = (await newDevice()).link;
  await signIn(other, ada);
  await link.call(deviceRoutes.revoke, { id: other.access().deviceId });
  clock.now += 365 * 24 * HOUR;

  await Promise.all([checkIn(link), checkIn(other)]);
  expect([standing(link), standing(other)]).toEqual(["signedIn", "revoked"]);
});

test("tokens never go to another server", async () => {
  const { phone, link } = await signedUp();
  const { address } = link.status.getState();
  phone.network.intercept = () => jsonReply({ error: "deviceRevoked" }, 401);
  await link.setAddress("other.example.com");
  await expect(usage(link)).rejects.toThrow("signInNeeded");
  expect(link.access()).toBeNull();
  expect(link.formerToken()).toBeUndefined();

  phone.network.intercept = undefined;
  await link.setAddress(address);
  await usage(link);
  expect(standing(link)).toBe("signedIn");
});

test("plain HTTP is only for loopback and development", () => {
  expect(parseAddress(" Vault.Example.com/ ", false)).toBe("https://vault.example.com");
  expect(parseAddress("http://localhost:8787", false)).toBe("http://localhost:8787");
  expect(parseAddress("http://192.168.1.2:8787", true)).toBe("http://192.168.1.2:8787");
  for (const text of ["http://192.168.1.2", "http://127.0.0.1.example.com"]) {
    expect(() => parseAddress(text, false)).toThrow("insecureAddress");
  }
  for (const text of ["", "ftp://example.com", "http://localhost@example.com", "two words"]) {
    expect(() => parseAddress(text, false)).toThrow("badAddress");
  }
});
