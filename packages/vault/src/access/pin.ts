import {
  AppError,
  concatBytes,
  deriveKey,
  fromBase64,
  fromText,
  KEY_BYTES,
  SecretKey,
  toBase64,
} from "@photo-vault/core";
import type { Argon2Cost } from "@photo-vault/core";

import type { Ports } from "../ports/index.ts";

export const pinLength = { min: 4, max: 8 } as const;
export const PIN_COST: Argon2Cost = { memoryKiB: 65_536, passes: 3, lanes: 1 };

const DEVICE_SECRET = "access.secret";

export interface PinStretch {
  salt: string;
  cost: Argon2Cost;
}

export function isPin(text: string): boolean {
  return /^[0-9]+$/u.test(text) && text.length >= pinLength.min && text.length <= pinLength.max;
}

export function checkNewPin(pin: string): void {
  if (!isPin(pin)) throw new AppError("badPin");
}

/** Eight digits are soon guessed, so a secret that stays in the phone's key store is mixed in. */
export async function keyFromPin(ports: Ports, pin: string, { salt, cost }: PinStretch) {
  const secret = await ports.secrets.get(DEVICE_SECRET);
  if (secret === null) throw new AppError("keyLost");
  const input = concatBytes([fromBase64(secret), fromText(pin)]);
  const stretched = await ports.crypto.argon2id(input, fromBase64(salt), cost);
  return new SecretKey(ports.crypto, deriveKey(stretched, "pin/1"));
}

export async function hasDeviceSecret(ports: Ports): Promise<boolean> {
  return (await ports.secrets.get(DEVICE_SECRET)) !== null;
}

/** Makes every earlier PIN wrap useless. Only for a caller that holds the keys to wrap again. */
export function makeDeviceSecret(ports: Ports): Promise<void> {
  return ports.secrets.set(DEVICE_SECRET, toBase64(ports.crypto.randomBytes(KEY_BYTES)));
}

export function destroyDeviceSecret(ports: Ports): Promise<void> {
  return ports.secrets.remove(DEVICE_SECRET);
}
