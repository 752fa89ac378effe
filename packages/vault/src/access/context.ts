import type { LimitFunction } from "p-limit";
import type { StoreApi } from "zustand/vanilla";

import type { ServerLink } from "../account/server-link.ts";
import type { Ports } from "../ports/index.ts";
import type { DeviceStore } from "./device-store.ts";
import type { Keyring } from "./keyring.ts";
import type { Slots } from "./slots.ts";
import type { EngineState } from "./state.ts";
import type { Sweeper } from "./sweeper.ts";
import type { Tries } from "./tries.ts";

/** The parts that the ways in and out share. */
export interface AccessContext {
  ports: Ports;
  state: StoreApi<EngineState>;
  link: ServerLink;
  store: DeviceStore;
  keyring: Keyring;
  tries: Tries;
  slots: Slots;
  sweeper: Sweeper;
  /** PIN checks, key changes and wipes run one after another. */
  inTurn: LimitFunction;
}

/** The part of the state that follows from the keyring. */
export function keyringFacts(keyring: Keyring): Pick<EngineState, "owner" | "biometrics"> {
  if (!keyring.exists) return { owner: null, biometrics: false };
  const { ownerId, biometric } = keyring.ring;
  return { owner: ownerId === null ? "demo" : "account", biometrics: biometric !== null };
}
