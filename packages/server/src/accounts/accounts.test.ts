import { expect, test } from "vitest";

import { accountRoutes, deviceRoutes } from "@photo-vault/core";

import {
  base64,
  Client,
  DAY,
  everyRow,
  phone,
  signUpInput,
  startServer,
} from "../testing/harness.ts";

test("e-mail and username are trimmed and case-insensitive, and each is taken once", async () => {
  const { anyone, signUp } = await startServer();
  await signUp("ada");
  const attempt = (changes) =>
    anyone.call(accountRoutes.signUp, { ...signUpInput("bo_1"), ...changes });

  await expect(attempt({ email: " ADA@Example.com " })).rejects.toThrow("409 emailTaken");
  await expect(attempt({ username: " Ada " })).rejects.toThrow("409 usernameTaken");
  await expect(attempt({ username: "a b" })).rejects.toThrow("400 badUsername");
  await expect(attempt({ email: "nul\0@example.com" })).rejects.toThrow("400 badEmail");
  expect(await anyone.call(accountRoutes.checkUsername, { username: "ADA" })).toEqual({
    available: false,
  });
  expect((await attempt({ email: "Jürgen@Bücher.de" })).profile.email).toBe("jürgen@bücher.de");
});

test("of parallel sign-ups for one username, one wins", async () => {
  const { anyone } = await startServer();
  const results = await Promise.allSettled(
    [1, 2, 3, 4].map((n) =>
      anyone.call(accountRoutes.signUp, { ...signUpInput("ada"), email: `${n}@example.com` }),
    ),
  );
  expect(results.map((result) => result.reason?.message ?? "ok").sort()).toEqual([
    ...Array(3).fill("409 usernameTaken"),
    "ok",
  ]);
});

test("an unknown e-mail looks like a known one with a wrong password", async () => {
  const { anyone, signUp } = await startServer();
  await signUp("ada");
  const stretchOf = (email) => anyone.call(accountRoutes.stretch, { email });

  const madeUp = await stretchOf("nobody@example.com");
  expect(await stretchOf("Nobody@example.com")).toEqual(madeUp);
  expect(await stretchOf("other@example.com")).not.toEqual(madeUp);
  expect(madeUp.cost).toEqual((await stretchOf("ada@example.com")).cost);
  for (const email of ["ada@example.com", "nobody@example.com"]) {
    const signingIn = anyone.call(accountRoutes.signIn, {
      email,
      password: base64(),
      device: phone,
    });
    await expect(signingIn).rejects.toThrow("403 wrongPassword");
  }
});

test("the database holds no proof and no token", async () => {
  const { server, signUp } = await startServer();
  const ada = await signUp("ada");
  const rows = await everyRow(server);
  const { password, recovery } = ada.account;
  for (const secret of [password.proof, recovery.proof, ada.refreshToken, ada.token]) {
    expect(rows).not.toContain(secret.slice(-30));
  }
});

test("refresh tokens rotate, and a lost reply can be asked for again", async () => {
  const { anyone, clock, signUp } = await startServer();
  const ada = await signUp("ada");
  const refresh = (refreshToken) => anyone.call(accountRoutes.refresh, { refreshToken });
  clock.now += DAY;
  await expect(ada.usedBytes()).rejects.toThrow("401 signInNeeded");

  const lost = await refresh(ada.refreshToken);
  const second = await refresh(ada.refreshToken);
  expect(second.refreshToken).toBe(lost.refreshToken);
  expect(second.refreshToken).not.toBe(ada.refreshToken);

  ada.token = (await refresh(second.refreshToken)).accessToken;
  expect(await ada.usedBytes()).toBe(0);
  await expect(refresh(ada.refreshToken)).rejects.toThrow("401 signInNeeded");
});

test("only a genuine token is told of a revocation", async () => {
  const { server, anyone, signUp, signIn } = await startServer();
  const first = await signUp("ada");
  const second = await signIn(first);
  const [id, endsAt, signature] = second.token.split(".");
  const stretched = new Client(server, [id, Number(endsAt) + DAY, signature].join("."));
  await expect(stretched.usedBytes()).rejects.toThrow("401 signInNeeded");

  await first.call(deviceRoutes.revoke, { id: second.deviceId });
  const refresh = (refreshToken) => anyone.call(accountRoutes.refresh, { refreshToken });
  await expect(second.usedBytes()).rejects.toThrow("401 deviceRevoked");
  await expect(refresh(second.refreshToken)).rejects.toThrow("401 deviceRevoked");
  await expect(refresh(`${second.deviceId}.guess`)).rejects.toThrow("401 signInNeeded");
  await expect(stretched.usedBytes()).rejects.toThrow("401 signInNeeded");
});

test("devices are listed once each, with what they have not synced", async () => {
  const { clock, signUp, signIn } = await startServer();
  const first = await signUp("ada");
  const second = await signIn(first);
  const again = await signIn(first, second.refreshToken);
  await again.call(deviceRoutes.checkIn, { unsyncedCount: 7 });

  const { devices } = await first.call(deviceRoutes.list, {});
  expect(devices).toHaveLength(2);
  expect(devices.find((device) => !device.current)).toEqual({
    ...phone,
    id: second.deviceId,
    current: false,
    lastSeenAt: clock.now,
    unsynced: { count: 7, at: clock.now },
  });
  await expect(second.usedBytes()).rejects.toThrow("401 signInNeeded");
  await expect(first.call(deviceRoutes.revoke, { id: first.deviceId })).rejects.toThrow("403");

  await again.call(accountRoutes.signOut, {});
  expect((await first.call(deviceRoutes.list, {})).devices).toHaveLength(1);
});

test("a public server limits password guesses for a while, and a local one does not", async () => {
  const guess = (client) =>
    client
      .call(accountRoutes.signIn, { email: "ada@example.com", password: base64(), device: phone })
      .catch((error) => error.message);
  const hosted = await startServer({ publicUrl: "https://vault.example.com" });
  const local = await startServer();
  const ada = await hosted.signUp("ada");
  for (let n = 0; n < 20; n++) await Promise.all([guess(hosted.anyone), guess(local.anyone)]);

  expect(await guess(local.anyone)).toBe("403 wrongPassword");
  expect(await guess(hosted.anyone)).toBe("429 rateLimited");
  hosted.clock.now += 60_000;
  expect(await guess(hosted.anyone)).toBe("429 rateLimited");
  hosted.clock.now += 15 * 60_000;
  expect((await hosted.signIn(ada)).userId).toBe(ada.userId);
});
