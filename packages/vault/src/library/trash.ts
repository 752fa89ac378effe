import { limits } from "@photo-vault/core";

import type { Session } from "../session.ts";
import { LIST, listOf } from "../storage/sql.ts";
import type { Items } from "./items.ts";
import type { ItemRow } from "./model.ts";
import type { Records } from "./records.ts";

const DAY_MS = 86_400_000;
const GRACE_MS = limits.trashDays * DAY_MS;

export class Trash {
  readonly #session: Session;
  readonly #records: Records;
  readonly #items: Items;

  constructor(session: Session, records: Records, items: Items) {
    this.#session = session;
    this.#records = records;
    this.#items = items;
  }

  /** Newest first. Protected items are among them: see `isProtected`. */
  list(): Promise<ItemRow[]> {
    return this.#items.rowsWhere("deleted_at IS NOT NULL ORDER BY deleted_at DESC", []);
  }

  daysLeft(deletedAt: number): number {
    const days = Math.ceil((deletedAt + GRACE_MS - this.#session.ports.clock.now()) / DAY_MS);
    return Math.min(limits.trashDays, Math.max(0, days));
  }

  add(ids: readonly string[]): Promise<void> {
    return this.#items.change(ids, { deletedAt: this.#session.ports.clock.now() });
  }

  restore(ids: readonly string[]): Promise<void> {
    return this.#items.change(ids, { deletedAt: null });
  }

  /** Deletes for good those of the items that are in the Trash. */
  async purge(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    // With an account the bytes stay until the server agrees, so that a restore elsewhere wins.
    if (!this.#session.account) return this.#records.erase(ids, "deleted_at IS NOT NULL");
    await this.#records.inTurn(() =>
      this.#records.commit([
        [
          `UPDATE records SET purging = 1 WHERE id IN ${LIST} AND deleted_at IS NOT NULL`,
          [listOf(ids)],
        ],
      ]),
    );
  }

  async purgeExpired(): Promise<void> {
    const expired = await this.#items.rowsWhere("deleted_at <= ?", [
      this.#session.ports.clock.now() - GRACE_MS,
    ]);
    await this.purge(expired.map(({ id }) => id));
  }
}
