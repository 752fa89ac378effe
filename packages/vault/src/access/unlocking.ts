import { AppError } from "@photo-vault/core";
import type { SecretKey } from "@photo-vault/core";

import { keyringFacts } from "./context.ts";
import type { AccessContext } from "./context.ts";
import type { Door } from "./door.ts";

const FAILURES_PER_PHOTO = 3;

/** The Lock screen's two ways in, and the second authentication inside an open vault. */
export function createUnlocking(context: AccessContext, door: Door) {
  const { state, keyring, tries, inTurn } = context;
  const intruderListeners = new Set<() => void>();

  /** Runs `work` in its turn, unless a lock or another unlock came first. */
  function whileIn(phase: "locked" | "open", work: (signal: AbortSignal) => Promise<void>) {
    const { signal } = door;
    return inTurn(async () => {
      if (signal.aborted) throw new AppError("locked");
      if (state.getState().phase !== phase) throw new AppError("cancelled");
      await work(signal);
    });
  }

  function refuse(): never {
    if (state.getState().security.intruderPhoto && tries.failures % FAILURES_PER_PHOTO === 0) {
      for (const listener of intruderListeners) listener();
    }
    throw new AppError("wrongPin");
  }

  async function keyFromBiometrics(prompt: string): Promise<SecretKey> {
    if (keyring.ring.biometric === null) throw new AppError("unavailable");
    const deviceKey = await keyring.tryBiometrics(prompt);
    if (!deviceKey) {
      await keyring.dropBiometrics();
      state.setState(keyringFacts(keyring));
      throw new AppError("biometricsChanged");
    }
    await tries.reset();
    return deviceKey;
  }

  return {
    /** Throws `wrongPin`, `mustWait` or `keyLost`. */
    unlock: (pin: string) =>
      whileIn("locked", async (signal) => {
        const match = (await tries.attempt(() => keyring.tryPin(pin))) ?? refuse();
        if (match.side === "spare") return door.openDecoy(match.key, signal);
        await tries.reset();
        return door.openReal(match.key, signal);
      }),

    unlockWithBiometrics: (prompt: string) =>
      whileIn("locked", async (signal) => door.openReal(await keyFromBiometrics(prompt), signal)),

    /** Takes only the open vault's own PIN, so the decoy behaves like any vault. Tries count as at the Lock screen. */
    confirmPin: (pin: string) =>
      whileIn("open", async () => {
        const side = state.getState().session?.kind === "decoy" ? "spare" : "main";
        const accepted = await tries.attempt(async () => {
          const match = await keyring.tryPin(pin);
          match?.key.destroy();
          return match?.side === side ? true : null;
        });
        if (!accepted) {
          if (state.getState().waitMs > 0) door.lock("locked");
          refuse();
        }
        if (side === "main") await tries.reset();
      }),

    confirmWithBiometrics: (prompt: string) =>
      whileIn("open", async () => {
        if (state.getState().session?.kind === "decoy") throw new AppError("forbidden");
        (await keyFromBiometrics(prompt)).destroy();
      }),

    /** Calls back at every third wrong PIN in a row, if the intruder photo is on. */
    onIntruder(listener: () => void): () => void {
      intruderListeners.add(listener);
      return () => intruderListeners.delete(listener);
    },
  };
}
