import { expect, test } from "vitest";

import { accountRoutes, deviceRoutes, passwordRoutes } from "@photo-vault/core";

import { base64, newPassword, newRecovery, startServer } from "../testing/harness.ts";

test("a new password retires the old one and asks other devices to sign in, not to wipe", async () => {
  const { anyone, signUp, signIn } = await startServer();
  const first = await signUp("ada");
  const second = await signIn(first);
  const next = newPassword();
  const change = (password) => first.call(passwordRoutes.change, { password, next });

  await expect(change(base64())).rejects.toThrow("403 notYourPassword");
  expect(await second.usedBytes()).toBe(0);
  await change(first.account.password.proof);

  expect(await first.usedBytes()).toBe(0);
  await expect(signIn(first)).rejects.toThrow("403 wrongPassword");
  await expect(second.usedBytes()).rejects.toThrow("401 signInNeeded");
  await expect(anyone.call(accountRoutes.refresh, second)).rejects.toThrow("401 signInNeeded");
  await first.call(deviceRoutes.revoke, { id: second.deviceId });
  await expect(second.usedBytes()).rejects.toThrow("401 deviceRevoked");
});

test("only the current recovery key resets the password", async () => {
  const { anyone, signUp, signIn } = await startServer();
  const ada = await signUp("ada");
  const { email, password, recovery } = ada.account;
  const [replacement, next] = [newRecovery(), newPassword()];
  const reset = (proof) => anyone.call(passwordRoutes.reset, { email, proof, next });
  const replace = (proof) =>
    ada.call(passwordRoutes.replaceRecoveryKey, { password: proof, next: replacement });

  await expect(replace(base64())).rejects.toThrow("403 notYourPassword");
  await replace(password.proof);
  await expect(ada.call(passwordRoutes.recoveryKeySaved, recovery)).rejects.toThrow("403");
  for (const proof of [recovery.proof, password.proof]) {
    await expect(anyone.call(passwordRoutes.startReset, { email, proof })).rejects.toThrow("403");
    await expect(reset(proof)).rejects.toThrow("403 wrongRecoveryKey");
  }

  await reset(replacement.proof);
  await expect(ada.usedBytes()).rejects.toThrow("401 signInNeeded");
  expect((await signIn({ account: { ...ada.account, password: next } })).userId).toBe(ada.userId);
});
