import {
  accountRoutes,
  changePasswordForm,
  codeOf,
  fromBase64,
  parseInput,
  passwordCredential,
  passwordRoutes,
  recoveryCredential,
  resetPasswordForm,
} from "@photo-vault/core";
import type { ChangePasswordForm, ResetPasswordForm, SecretKey } from "@photo-vault/core";

import { makePassword, makeRecovery, UNSAVED_RECOVERY_CONTEXT } from "./credentials.ts";
import type { ServerLink } from "./server-link.ts";

async function proofOf(link: ServerLink, password: string): Promise<string> {
  const { stretch } = await link.call(accountRoutes.me, {});
  return (await passwordCredential(link.ports.crypto, password, stretch)).proof;
}

/** The account key stays the same, so no item changes. Other devices must sign in again. */
export async function changePassword(link: ServerLink, key: SecretKey, form: ChangePasswordForm) {
  const { password, newPassword } = parseInput(changePasswordForm, form);
  await link.call(passwordRoutes.change, {
    password: await proofOf(link, password),
    next: await makePassword(link.ports.crypto, key, newPassword),
  });
}

/** Sets a new password with the recovery key. Every device must then sign in with it. */
export async function resetPassword(link: ServerLink, form: ResetPasswordForm): Promise<void> {
  const { email, recoveryKey, newPassword } = parseInput(resetPasswordForm, form);
  const { crypto } = link.ports;
  const { proof, unwrap } = recoveryCredential(crypto, recoveryKey);
  const key = await unwrap(
    (await link.call(passwordRoutes.startReset, { email, proof })).wrappedKey,
  );
  const next = await makePassword(crypto, key, newPassword).finally(() => key.destroy());
  await link.call(passwordRoutes.reset, { email, proof, next });
}

/** Null once the user has saved it: nobody can show it after that. */
export async function unsavedRecoveryKey(link: ServerLink, key: SecretKey) {
  const { unsavedRecoveryKey: box } = await link.call(accountRoutes.me, {});
  return box === null ? null : key.openJson<string>(UNSAVED_RECOVERY_CONTEXT, fromBase64(box));
}

/** Throws `wrongRecoveryKey` where another device has replaced this key meanwhile. */
export async function markRecoveryKeySaved(link: ServerLink, recoveryKey: string): Promise<void> {
  const { proof } = recoveryCredential(link.ports.crypto, recoveryKey);
  await link.call(passwordRoutes.recoveryKeySaved, { proof });
}

/** The old key stops working at once, and the new one is unsaved. */
export async function replaceRecoveryKey(link: ServerLink, key: SecretKey, password: string) {
  await link.call(passwordRoutes.replaceRecoveryKey, {
    password: await proofOf(link, password),
    next: await makeRecovery(link.ports.crypto, key),
  });
}

/** Removes the account from the server. The caller then wipes this device. */
export async function deleteAccount(link: ServerLink, password: string): Promise<void> {
  try {
    await link.call(accountRoutes.delete, { password: await proofOf(link, password) });
  } catch (error) {
    // The reply to an earlier try was lost.
    if (codeOf(error) !== "accountDeleted") throw error;
  }
}
