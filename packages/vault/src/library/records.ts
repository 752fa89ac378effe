import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { AppError } from "@photo-vault/core";
import type { SecretKey } from "@photo-vault/core";

import type { SqlValue, Statement } from "../ports/index.ts";
import type { Session } from "../session.ts";
import { batchesOf, LIST, listOf } from "../storage/sql.ts";
import { blobsOf, filesOf } from "./model.ts";
import type { Item, Part, VaultRecord } from "./model.ts";

const RECORDS_PER_COMMIT = 200;

/** The same sealed bytes rest on the device and on the server. */
export const recordContext = (id: string) => `record/${id}`;

/** Reads and writes sealed records, and tells whoever listens that something changed. */
export class Records {
  readonly changes = createStore(() => ({ revision: 0 }));
  /** The ids of the last small `change`, so that a long list can show it before reading itself again. */
  readonly edited = createStore(() => ({ ids: [] as readonly string[] }));
  /** Whatever reads a record in order to write it takes its turn here. Not re-entrant. */
  readonly inTurn = pLimit(1);
  /**
   * Whatever takes an item's bytes off the device runs here, and so does removing its original,
   * so the two never overlap. Taken before `inTurn`, never inside it.
   */
  readonly custody = pLimit(1);
  readonly #session: Session;
  readonly #localKey: SecretKey;

  constructor(session: Session, localKey: SecretKey) {
    this.#session = session;
    this.#localKey = localKey;
  }

  /** Records that are gone, or on their way out, are left out. */
  async read<Kind extends VaultRecord>(ids: readonly string[]): Promise<Kind[]> {
    return this.where(`id IN ${LIST} AND purging = 0`, [listOf(ids)]);
  }

  async where<Kind extends VaultRecord>(
    condition: string,
    values: SqlValue[] = [],
  ): Promise<Kind[]> {
    const rows = await this.#session.slot.db.query<{ id: string; sealed: Uint8Array }>(
      `SELECT id, sealed FROM records WHERE ${condition}`,
      values,
    );
    return Promise.all(rows.map(({ id, sealed }) => this.open<Kind>(id, sealed)));
  }

  open<Kind extends VaultRecord>(id: string, sealed: Uint8Array): Promise<Kind> {
    return this.#session.key.openJson(recordContext(id), sealed);
  }

  /** Equal for equal content, and meaningless without this device's key. */
  fingerprint(parts: readonly Pick<Part, "sha256">[]): string {
    return this.#localKey.blind(
      parts
        .map((part) => part.sha256)
        .sort()
        .join(),
    );
  }

  /** The statement that stores a local change. */
  async put(record: VaultRecord): Promise<Statement> {
    return this.putSealed(
      record,
      await this.#session.key.sealJson(recordContext(record.id), record),
      1,
    );
  }

  /** Leaves the sync columns of an existing row as they are, but for adding `edits`. */
  putSealed(record: VaultRecord, sealed: Uint8Array, edits: 0 | 1): Statement {
    const readable =
      record.kind === "item" ? this.#readable(record) : Array.from({ length: 7 }, () => null);
    return [
      `INSERT INTO records (id, kind, sealed, blobs, edits, album_id, type, favourite, sort_time, deleted_at, has_expiry, fingerprint)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET sealed = excluded.sealed, blobs = excluded.blobs, edits = edits + excluded.edits,
         album_id = excluded.album_id, favourite = excluded.favourite, deleted_at = excluded.deleted_at,
         has_expiry = excluded.has_expiry, purging = purging AND excluded.deleted_at IS NOT NULL`,
      [record.id, record.kind, sealed, JSON.stringify(blobsOf(record)), edits, ...readable],
    ];
  }

  async commit(statements: readonly Statement[]): Promise<void> {
    await this.#session.slot.db.commit(statements);
    this.announce();
  }

  announce(): void {
    this.changes.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  /** A changed copy, stamped later than all it has seen even if the clock was set back. */
  stamped<Kind extends VaultRecord>(record: Kind, change: Partial<Kind>): Kind {
    const stamp = Math.max(
      this.#session.ports.clock.now(),
      ...Object.values(record.stamps).map((at) => at + 1),
    );
    const stamps = Object.fromEntries(Object.keys(change).map((field) => [field, stamp]));
    return { ...record, ...change, stamps: { ...record.stamps, ...stamps } };
  }

  async change<Kind extends VaultRecord>(
    ids: readonly string[],
    change: Partial<Kind>,
  ): Promise<void> {
    for (const batch of batchesOf(ids, RECORDS_PER_COMMIT)) {
      await this.inTurn(async () => {
        const records = await this.read<Kind>(batch);
        if (records.length === 0) throw new AppError("notFound");
        await this.commit(
          await Promise.all(records.map((record) => this.put(this.stamped(record, change)))),
        );
      });
    }
    if (ids.length <= RECORDS_PER_COMMIT) this.edited.setState({ ids });
  }

  /** Deletes those of the records that meet `condition` when their turn comes, and their files. */
  async erase(ids: readonly string[], condition = "TRUE"): Promise<void> {
    const { files } = this.#session.slot;
    for (const batch of batchesOf(ids, RECORDS_PER_COMMIT)) {
      await this.custody(async () => {
        const released = await this.inTurn(async () => {
          const records = await this.where(`id IN ${LIST} AND (${condition})`, [listOf(batch)]);
          const fileIds = records
            .flatMap((record) => (record.kind === "item" ? filesOf(record) : []))
            .map(({ id }) => id);
          await this.commit([
            [`DELETE FROM records WHERE id IN ${LIST}`, [listOf(records.map(({ id }) => id))]],
            files.release(fileIds),
          ]);
          return fileIds;
        });
        await files.discard(released);
      });
    }
  }

  #readable(item: Item): SqlValue[] {
    return [
      item.albumId,
      item.type,
      Number(item.favourite),
      (item.takenAt && Date.parse(`${item.takenAt}Z`)) || 0,
      item.deletedAt,
      Number(item.expiresOn !== null),
      this.fingerprint(item.parts),
    ];
  }
}
