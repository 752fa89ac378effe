import {
  newRecoveryKey,
  PASSWORD_COST,
  PASSWORD_SALT_BYTES,
  passwordCredential,
  recoveryCredential,
  toBase64,
} from "@photo-vault/core";
import type { CryptoPort, NewPassword, NewRecovery, SecretKey } from "@photo-vault/core";

export const UNSAVED_RECOVERY_CONTEXT = "unsaved-recovery-key";

export async function makePassword(
  crypto: CryptoPort,
  accountKey: SecretKey,
  password: string,
): Promise<NewPassword> {
  const stretch = { salt: toBase64(crypto.randomBytes(PASSWORD_SALT_BYTES)), cost: PASSWORD_COST };
  const credential = await passwordCredential(crypto, password, stretch);
  return { proof: credential.proof, stretch, wrappedKey: await credential.wrap(accountKey) };
}

export async function makeRecovery(
  crypto: CryptoPort,
  accountKey: SecretKey,
): Promise<NewRecovery> {
  const recoveryKey = newRecoveryKey(crypto);
  const credential = recoveryCredential(crypto, recoveryKey);
  return {
    proof: credential.proof,
    wrappedKey: await credential.wrap(accountKey),
    unsaved: toBase64(await accountKey.sealJson(UNSAVED_RECOVERY_CONTEXT, recoveryKey)),
  };
}
