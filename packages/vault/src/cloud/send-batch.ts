import { codeOf, pieceCount, recordRoutes, toBase64 } from "@photo-vault/core";
import type { ServerRecord } from "@photo-vault/core";

import type { BlobEntry } from "../library/model.ts";
import type { Statement } from "../ports/index.ts";
import { LIST, listOf } from "../storage/sql.ts";
import type { Line } from "./line.ts";
import { isBackedUp, marks, readPending } from "./outbox.ts";
import type { Pending } from "./outbox.ts";
import { WrongReceipt } from "./pieces.ts";
import type { Reserver } from "./reserver.ts";

/** A conflict or a missing blob is mended and pushed again at once, this many times in all. */
const ROUNDS = 3;

interface OutgoingRow {
  id: string;
  version: number;
  edits: number;
  blobs: string;
  sealed: Uint8Array;
}

/** One batch on its way: room is reserved, the pieces go up, and only then the records. */
export class BatchSender {
  readonly #line: Line;
  readonly #reserver: Reserver;
  /** Previews that neither this device nor the server has. They must not keep an original back. */
  readonly #lostPreviews = new Set<string>();
  readonly failed: string[] = [];
  readonly accepted: string[] = [];

  constructor(line: Line, reserver: Reserver) {
    this.#line = line;
    this.#reserver = reserver;
  }

  async send(batch: readonly Pending[]): Promise<void> {
    let records = batch;
    let lacking = new Set<string>();
    for (let round = 0; round < ROUNDS && records.length > 0; round++) {
      const needBlobs = (record: Pending) =>
        record.kind === "item" && (!isBackedUp(record) || lacking.has(record.id));
      const uploaded = await this.#upload(records.filter(needBlobs));
      const ready = [...records.filter((record) => !needBlobs(record)), ...uploaded];
      if (ready.length === 0) return;
      const refused = await this.#line.exchange(() => this.#push(ready.map(({ id }) => id)));
      lacking = new Set(refused.lacking);
      records = await readPending(this.#line.db, [...refused.lacking, ...refused.merged]);
    }
    this.failed.push(...records.map(({ id }) => id));
  }

  /** Returns the records whose blobs are all on the server. */
  async #upload(records: readonly Pending[]): Promise<Pending[]> {
    if (records.length === 0) return [];
    const { missing, holds } = await this.#reserver.reserve(records);
    const granted = records.filter(({ id }) => !holds.has(id));
    const moving = granted.filter(
      (record) =>
        !isBackedUp(record) ||
        record.blobs.some((blob) => !blob.preview && missing.get(blob.id)?.length !== 0),
    );
    await this.#line.commit([
      marks.uploading(moving.map(({ id }) => id)),
      ...[...holds].map(([id, hold]) => marks.held([id], hold)),
    ]);
    const whole = await Promise.all(
      granted.map(async (record) => {
        const sent = await Promise.allSettled(
          record.blobs.map((blob) => this.#sendBlob(blob, missing.get(blob.id))),
        );
        if (sent.every(({ status }) => status === "fulfilled")) return [record];
        this.failed.push(record.id);
        return [];
      }),
    );
    return whole.flat();
  }

  async #sendBlob(blob: BlobEntry, missing: number[] | undefined): Promise<void> {
    const { distrusted, openSealed, sendPieces } = this.#line;
    const all = () => Array.from({ length: pieceCount(blob.size) }, (_, index) => index);
    const indexes = missing && !distrusted.has(blob.id) ? missing : all();
    try {
      await sendPieces(blob, indexes, () => openSealed(blob.id));
      distrusted.delete(blob.id);
    } catch (error) {
      if (error instanceof WrongReceipt) distrusted.add(blob.id);
      else if (blob.preview && ["notFound", "damaged"].includes(codeOf(error))) {
        if (missing?.length !== 0) this.#lostPreviews.add(blob.id);
        return;
      }
      throw error;
    }
  }

  async #push(ids: readonly string[]) {
    const { api, db } = this.#line;
    const rows = await db.query<OutgoingRow>(
      `SELECT id, version, edits, blobs, sealed FROM records
       WHERE id IN ${LIST} AND edits > 0 AND purging = 0`,
      [listOf(ids)],
    );
    const { results } = await api.call(recordRoutes.push, {
      changes: rows.map((row) => ({
        id: row.id,
        baseVersion: row.version,
        sealed: toBase64(row.sealed),
        blobIds: (JSON.parse(row.blobs) as BlobEntry[])
          .map(({ id }) => id)
          .filter((id) => !this.#lostPreviews.has(id)),
      })),
    });

    const answers = new Map(results.map((result) => [result.id, result]));
    const statements: Statement[] = [];
    const lacking: string[] = [];
    const newer: ServerRecord[] = [];
    for (const { id, edits } of rows) {
      const { outcome, record } = answers.get(id) ?? {};
      if (outcome === "accepted" && record) {
        statements.push(marks.accepted(id, record.version, edits));
        this.accepted.push(id);
      } else if (outcome === "conflict" && record) newer.push({ ...record, id });
      else {
        if (outcome === "conflict") statements.push(marks.version(id, 0), marks.unsent([id]));
        lacking.push(id);
      }
    }
    await this.#line.commit(statements);
    // Merging needs the key, so while locked a conflict waits.
    const { unlocked } = this.#line;
    await unlocked?.takeIn(newer);
    return { lacking, merged: unlocked ? newer.map(({ id }) => id) : [] };
  }
}
