import { AppError } from "@photo-vault/core";
import type { Argon2Cost, Profile, SecretKey, SignInForm, SignUpForm } from "@photo-vault/core";

import { signIn, signUp } from "../account/sign-in.ts";
import type { SignedIn } from "../account/sign-in.ts";
import type { AccessContext } from "./context.ts";
import type { Door } from "./door.ts";
import { checkNewPin } from "./pin.ts";
import { eraseMarked } from "./wipe.ts";

export interface PinExtras {
  decoyPin?: string;
  /** Turns biometrics on. The system shows this text where it asks. */
  biometricPrompt?: string;
}

interface Newcomer {
  key: SecretKey;
  profile: Profile | null;
  /** The key opens items that exist already, so leaving the app ends the setup. */
  opensItems: boolean;
}

/** From Welcome, or from a forgotten PIN, to an open vault. */
export function createEnrolment(context: AccessContext, door: Door, pinCost: Argon2Cost) {
  const { state, link, keyring, slots, tries, inTurn } = context;
  let newcomer: Newcomer | undefined;

  function expectPhase(...phases: string[]): void {
    if (!phases.includes(state.getState().phase)) throw new AppError("forbidden");
  }

  /** The server may answer after the user has gone `from` that screen, and into another vault. */
  function askForPin(next: Newcomer, from: string): void {
    if (state.getState().phase !== from) {
      next.key.destroy();
      throw new AppError("cancelled");
    }
    door.hold(next.key, door.signal);
    newcomer = next;
    state.setState({ phase: "pinSetup" });
  }

  /** Goes on to PIN Setup with an account key won by password or recovery key. */
  async function enterWith(authenticate: (ownerId?: string) => Promise<SignedIn>): Promise<void> {
    expectPhase("welcome", "locked");
    const ownerId = keyring.exists ? keyring.ring.ownerId : undefined;
    if (ownerId === null) throw new AppError("forbidden");
    const { signal } = door;
    const { phase } = state.getState();
    const entry = await authenticate(ownerId);
    door.hold(entry.key, signal);
    askForPin({ ...entry, opensItems: true }, phase);
  }

  async function wrapUnder(pin: string, { key, profile }: Newcomer): Promise<SecretKey> {
    if (!keyring.exists) {
      // A wipe that failed part-way must not be forgotten under a new vault.
      await eraseMarked(context);
      return keyring.create(pin, pinCost, key, profile);
    }
    const deviceKey = await keyring.rescue(key);
    await keyring.setPin(deviceKey, pin);
    return deviceKey;
  }

  async function finish(
    pin: string,
    { decoyPin, biometricPrompt }: PinExtras,
    signal: AbortSignal,
  ) {
    if (!newcomer || state.getState().phase !== "pinSetup") throw new AppError("locked");
    checkNewPin(pin);
    if (decoyPin !== undefined) checkNewPin(decoyPin);
    if (decoyPin === pin) throw new AppError("pinInUse");
    const deviceKey = await wrapUnder(pin, newcomer);
    // Both slots exist from the start, decoy or not.
    await slots.open(keyring.ring.slots.main);
    await slots.open(keyring.ring.slots.spare);
    await tries.reset();
    if (biometricPrompt !== undefined) await keyring.enrolBiometrics(deviceKey, biometricPrompt);
    if (decoyPin !== undefined) await keyring.setDecoyPin(deviceKey, decoyPin);
    await door.openReal(deviceKey, signal);
  }

  return {
    enterWith,
    isDemoSetup: () => newcomer?.profile === null,
    startDemo(): void {
      expectPhase("welcome");
      askForPin({ key: keyring.randomKey(), profile: null, opensItems: false }, "welcome");
    },
    async signUp(form: SignUpForm): Promise<void> {
      expectPhase("welcome");
      askForPin({ ...(await signUp(link, form)), opensItems: false }, "welcome");
    },
    /** On the Lock screen this is "Forgot PIN": only the device's own account is let in. */
    signIn: (form: SignInForm) => enterWith((ownerId) => signIn(link, form, ownerId)),
    /** After the server has refused the tokens without revoking the device. All data stays. */
    async signInAgain(form: SignInForm): Promise<void> {
      const { session, vault } = state.getState();
      if (!session?.account) throw new AppError("forbidden");
      (await signIn(link, form, session.account.userId)).key.destroy();
      // Sync reports its own failures, on the items and in its status.
      vault?.cloud?.sync().catch(() => {});
    },
    /** Ends PIN Setup and opens the vault. After an error it can be called again. */
    setPin(pin: string, extras: PinExtras = {}): Promise<void> {
      const { signal } = door;
      return inTurn(() => finish(pin, extras, signal)).finally(() => {
        // A lock that came while the keyring was being written could not know of it.
        if (state.getState().phase === "welcome" && keyring.exists) door.lock("locked");
      });
    },
    /** A first PIN for an empty vault guards nothing yet, so its setup survives a look at another app. */
    guardsNothing: () => !keyring.exists && newcomer?.opensItems === false,
  };
}
