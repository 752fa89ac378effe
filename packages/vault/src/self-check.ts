import {
  codeOf,
  fromText,
  hashSource,
  KEY_BYTES,
  NONCE_BYTES,
  openWithSeed,
  publicKeyOf,
  readAll,
  sealToPublicKey,
  sourceOf,
  toHex,
  withOpen,
} from "@photo-vault/core";

import { FACE_DOWN_G } from "./motion/gestures.ts";
import type { Ports } from "./ports/index.ts";

export type CheckResult = "passed" | "failed" | "unavailable" | "notFlat";

const SENSOR_MS = 2000;
const NOTHING = new Uint8Array();

const verdict = (right: boolean): CheckResult => (right ? "passed" : "failed");

/** Test case 14 of the GCM specification, which must not open with its tag cut short. */
async function encryption({ crypto }: Ports): Promise<CheckResult> {
  const [key, nonce] = [new Uint8Array(KEY_BYTES), new Uint8Array(NONCE_BYTES)];
  const sealed = await crypto.encrypt(key, nonce, new Uint8Array(16), NOTHING);
  const open = (bytes: Uint8Array) =>
    crypto.decrypt(key, nonce, bytes, NOTHING).then(toHex, codeOf);
  return verdict(
    toHex(sealed) === "cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919" &&
      (await open(sealed)) === "00".repeat(16) &&
      (await open(sealed.subarray(0, -1))) === "damaged",
  );
}

/** From FIPS 180-2. */
async function hashing({ crypto }: Ports): Promise<CheckResult> {
  const hash = await hashSource(crypto, sourceOf(fromText("abc")));
  return verdict(hash === "ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad");
}

/** From the tests of Argon2's reference implementation. */
async function stretching({ crypto }: Ports): Promise<CheckResult> {
  const cost = { memoryKiB: 65_536, passes: 2, lanes: 1 };
  const key = await crypto.argon2id(fromText("password"), fromText("somesalt"), cost);
  return verdict(toHex(key) === "09316115d5cf24ed5a15a31a3ba326e5cf32edc24702987c02b6566f61913cf7");
}

async function publicKeys({ crypto }: Ports): Promise<CheckResult> {
  const [seed, plain] = [crypto.randomBytes(KEY_BYTES), crypto.randomBytes(KEY_BYTES)];
  const box = await sealToPublicKey(await publicKeyOf(seed), "self-check", plain);
  return verdict(toHex(await openWithSeed(seed, "self-check", box)) === toHex(plain));
}

async function flushing({ crypto, files }: Ports): Promise<CheckResult> {
  const [path, bytes] = ["self-check/probe", crypto.randomBytes(4096)];
  try {
    await withOpen(files.create(path), (sink) => sink.write(bytes));
    await files.flush([path]);
    return verdict(toHex(await readAll(files.open(path))) === toHex(bytes));
  } finally {
    await files.remove("self-check");
  }
}

/** The user has laid the phone screen up, so z must read +1. */
async function sensor({ motion, clock }: Ports, signal: AbortSignal): Promise<CheckResult> {
  let z: number | undefined;
  const stop = motion.listen((sample) => {
    if (Number.isFinite(sample.z)) z = sample.z;
  });
  await new Promise<void>((resolve) => {
    clock.after(SENSOR_MS, resolve);
    signal.addEventListener("abort", () => resolve());
  });
  stop();
  if (z === undefined) return "unavailable";
  return Math.abs(z) > -FACE_DOWN_G ? verdict(z > 0) : "notFlat";
}

const checks = { encryption, hashing, stretching, publicKeys, flushing, sensor };

export type CheckName = keyof typeof checks;
export const checkNames = Object.keys(checks) as CheckName[];

/** Tries one of the things that the vault relies on, on this very device. Never throws. */
export function runCheck(ports: Ports, name: CheckName, signal: AbortSignal): Promise<CheckResult> {
  return checks[name](ports, signal).catch((error: unknown) =>
    codeOf(error) === "unavailable" ? "unavailable" : "failed",
  );
}
