import type { SecretKey } from "@photo-vault/core";

import type { Api } from "./account/api.ts";
import type { Live } from "./account/live.ts";
import type { Ports } from "./ports/index.ts";
import type { Slot } from "./storage/slot.ts";

/** One stretch from unlock to lock. Locking aborts the signal and destroys the key. */
export interface Session {
  ports: Ports;
  kind: "account" | "demo" | "decoy";
  slot: Slot;
  /** The account key, or the demo's or the decoy's own. */
  key: SecretKey;
  signal: AbortSignal;
  /** Present exactly when `kind` is "account". */
  account?: { userId: string; username: string; api: Api; live: Live };
}
