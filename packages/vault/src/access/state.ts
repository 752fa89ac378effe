import type { Profile } from "@photo-vault/core";

import type { OpenVault } from "../open-vault.ts";
import type { Session } from "../session.ts";
import type { SecurityPreferences } from "./preferences.ts";

/** "busy" is the moment between two vaults, or a wipe: the app shows an empty page. */
export type Phase = "welcome" | "pinSetup" | "locked" | "busy" | "open";

/** What only an open vault knows. Locking clears all of it at once. */
interface Unlocked {
  /** Both are set exactly while the phase is "open", and are new objects after every unlock. */
  vault: OpenVault | null;
  session: Session | null;
  profile: Profile | null;
  hasDecoy: boolean;
  /** The demo's items were not moved to the account, and are still on this device. */
  hasKeptDemo: boolean;
}

export interface EngineState extends Unlocked {
  phase: Phase;
  /** Whose data this device holds. Never shown in the decoy. */
  owner: "account" | "demo" | null;
  security: SecurityPreferences;
  biometrics: boolean;
  /** How long until the next PIN may be tried. */
  waitMs: number;
  /** How many locks there have been since launch, and whether the last was for lying face down. */
  lock: { count: number; faceDown: boolean };
  /** The app is not in front, so an opaque cover hides it. */
  covered: boolean;
}

export const nothingOpen: Unlocked = {
  vault: null,
  session: null,
  profile: null,
  hasDecoy: false,
  hasKeptDemo: false,
};
