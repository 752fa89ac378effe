import type { StoreApi } from "zustand/vanilla";

import type { ErrorCode, Usage } from "@photo-vault/core";

import type { Item } from "../library/model.ts";

export interface CloudStatus {
  /** The last answer, kept across restarts. */
  usage: Usage | null;
  reachable: boolean;
  /** This device's own setting. */
  offload: boolean;
  /** What stopped the last round of downloading or offloading. */
  stalled: ErrorCode | null;
}

/** Backup and sync for one unlocked account vault. It works by itself as the library changes. */
export interface Cloud {
  status: StoreApi<CloudStatus>;
  /** Sends all that waits, failed items too, and takes in what changed. Resolves when no more can be done now. */
  sync(): Promise<void>;
  /** Takes in what the other devices changed, and throws if it cannot. */
  pull(): Promise<void>;
  /** Sends again every piece and the record of items whose server copy is lost or damaged. */
  resend(itemIds: readonly string[]): Promise<void>;
  /** Brings the item's originals to this device and checks their hashes. Throws `offline` or `damaged`. */
  download(item: Item): Promise<void>;
  /** Fetches previews, then downloads or offloads originals. It runs by itself after each sync. */
  placeFiles(): Promise<void>;
  /** Turning it off throws `diskFull` unless every original fits on this device. */
  setOffload(on: boolean): Promise<void>;
  /** The size of the originals that are only on the server. */
  offloadedBytes(): Promise<number>;
}
