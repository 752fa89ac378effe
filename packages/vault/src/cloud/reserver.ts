import { blobRoutes, codeOf } from "@photo-vault/core";

import type { Api } from "../account/api.ts";
import type { SyncHold } from "../library/model.ts";
import { bytesOf, isBackedUp } from "./outbox.ts";
import type { Pending } from "./outbox.ts";

export interface Reservation {
  /** For each reserved blob, the pieces that the server lacks. */
  missing: Map<string, number[]>;
  holds: Map<string, SyncHold>;
}

/** Asks for room during one pass. It learns from a refusal, so a full account costs few requests. */
export class Reserver {
  readonly #api: Api;
  #smallestRefused = Infinity;
  #videoRefused = false;

  constructor(api: Api) {
    this.#api = api;
  }

  async reserve(records: readonly Pending[]): Promise<Reservation> {
    const reservation: Reservation = { missing: new Map(), holds: new Map() };
    await this.#ask(records, reservation);
    return reservation;
  }

  async #ask(records: readonly Pending[], reservation: Reservation): Promise<void> {
    const hopeful = records.filter((record) => {
      const hold = this.#expectedHold(record);
      if (hold) reservation.holds.set(record.id, hold);
      return !hold;
    });
    const [first] = hopeful;
    if (!first) return;
    try {
      const blobs = hopeful.flatMap((record) => record.blobs);
      const reply = await this.#api.call(blobRoutes.reserve, { blobs });
      for (const { id, missing } of reply.blobs) reservation.missing.set(id, missing);
    } catch (error) {
      const hold = codeOf(error);
      if (hold !== "overQuota" && hold !== "videoNeedsPlan") throw error;
      if (hopeful.length === 1) return this.#refused(first, hold, reservation);
      // The server takes all or none, so the batch is halved until the refused ones stand alone.
      const middle = hopeful.length >> 1;
      await this.#ask(hopeful.slice(0, middle), reservation);
      await this.#ask(hopeful.slice(middle), reservation);
    }
  }

  #refused(record: Pending, hold: SyncHold, reservation: Reservation): void {
    reservation.holds.set(record.id, hold);
    if (hold === "videoNeedsPlan") this.#videoRefused = true;
    else this.#smallestRefused = Math.min(this.#smallestRefused, bytesOf(record));
  }

  #expectedHold(record: Pending): SyncHold | undefined {
    if (isBackedUp(record)) return undefined;
    if (record.blobs.some(({ video }) => video)) {
      return this.#videoRefused ? "videoNeedsPlan" : undefined;
    }
    return bytesOf(record) >= this.#smallestRefused ? "overQuota" : undefined;
  }
}
