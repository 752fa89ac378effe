import type { Library } from "../library/library.ts";
import { protectedAlbumIds } from "../library/model.ts";
import type { SqlValue, Statement } from "../ports/index.ts";
import { LIST, listOf } from "../storage/sql.ts";
import { openOriginal } from "./originals.ts";
import type { Original } from "./originals.ts";
import type { Outcome } from "./proof.ts";
import type { KeepReason } from "./reasons.ts";

/** Originals that are still in the gallery for one reason. */
export interface KeptGroup {
  reason: KeepReason;
  ids: string[];
  bytes: number;
}

const UNPROTECTED = `NOT EXISTS (SELECT 1 FROM records WHERE records.id = item_id AND album_id IN ${LIST})`;

/** The gallery originals of imported items that have not been removed, and why. */
export class Ledger {
  readonly #library: Library;

  constructor(library: Library) {
    this.#library = library;
  }

  /** Of the given items, or of all but the protected ones. Those being removed now are left out. */
  async kept(itemIds?: readonly string[]): Promise<KeptGroup[]> {
    const scope = itemIds ? `item_id IN ${LIST}` : UNPROTECTED;
    const rows = await this.#library.slot.db.query<{
      reason: KeepReason;
      ids: string;
      bytes: number;
    }>(
      `SELECT reason, group_concat(id) AS ids, total(size) AS bytes FROM originals
       WHERE wanted = 0 AND ${scope} GROUP BY reason ORDER BY count(*) DESC`,
      [listOf(itemIds ?? protectedAlbumIds)],
    );
    return rows.map((row) => ({ ...row, ids: row.ids.split(",") }));
  }

  async keptCount(): Promise<number> {
    const [row] = await this.#library.slot.db.query<{ count: number }>(
      `SELECT count(*) AS count FROM originals WHERE wanted = 0 AND ${UNPROTECTED}`,
      [listOf(protectedAlbumIds)],
    );
    return row?.count ?? 0;
  }

  read(ids: readonly string[]): Promise<Original[]> {
    return this.#open(`id IN ${LIST}`, [listOf(ids)]);
  }

  /** Stops listing the originals. They stay in the gallery. */
  forget(ids: readonly string[]): Promise<void> {
    return this.#library.records.commit([
      [`DELETE FROM originals WHERE id IN ${LIST}`, [listOf(ids)]],
    ]);
  }

  want(ids: readonly string[]): Promise<void> {
    return this.#library.records.commit([
      [`UPDATE originals SET wanted = 1 WHERE id IN ${LIST}`, [listOf(ids)]],
    ]);
  }

  async wantedIds(): Promise<string[]> {
    const rows = await this.#library.slot.db.query<{ id: string }>(
      "SELECT id FROM originals WHERE wanted = 1",
    );
    return rows.map(({ id }) => id);
  }

  wanted(ids: readonly string[]): Promise<Original[]> {
    return this.#open(`id IN ${LIST} AND wanted = 1`, [listOf(ids)]);
  }

  decline(): Promise<void> {
    return this.#library.records.commit([
      ["UPDATE originals SET wanted = 0, reason = 'declined' WHERE wanted = 1"],
    ]);
  }

  /** Needs no key, so a deletion that a lock overtook is still recorded. */
  settle(outcomes: ReadonlyMap<Original, Outcome>): Promise<void> {
    const statements = [...new Set(outcomes.values())].map((outcome): Statement => {
      const ids = listOf(
        [...outcomes].filter(([, each]) => each === outcome).map(([{ id }]) => id),
      );
      return outcome === "removed" || outcome === "gone"
        ? [`DELETE FROM originals WHERE id IN ${LIST}`, [ids]]
        : [`UPDATE originals SET wanted = 0, reason = ? WHERE id IN ${LIST}`, [outcome, ids]];
    });
    return this.#library.records.commit(statements);
  }

  async #open(condition: string, values: SqlValue[]): Promise<Original[]> {
    const rows = await this.#library.slot.db.query<{ id: string; sealed: Uint8Array }>(
      `SELECT id, sealed FROM originals WHERE ${condition} ORDER BY rowid`,
      values,
    );
    return Promise.all(rows.map((row) => openOriginal(this.#library, row)));
  }
}
