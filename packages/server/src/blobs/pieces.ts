import { createHash, subtle } from "node:crypto";
import { finished, Transform } from "node:stream";
import type { Readable } from "node:stream";

import type { Selectable } from "kysely";

import { AppError, CHUNK_BYTES, PIECE_BYTES, pieceCount, toHex } from "@photo-vault/core";

import type { Context } from "../context.ts";
import type { Db, Tables } from "../db/schema.ts";
import { transactLightly } from "../db/sqlite.ts";

export type Blob = Selectable<Tables["blobs"]>;

/** How long a blob that nothing holds is kept after its last sign of life. */
export const ABANDONED_MS = 7 * 24 * 3_600_000;

export const pieceKey = (blob: { storage_key: string }, index: number) =>
  `${blob.storage_key}.${index}`;

export const pieceIndexes = (size: number) => Array.from({ length: pieceCount(size) }, (_, n) => n);

export const pieceSize = (blob: Blob, index: number) =>
  Math.min(PIECE_BYTES, blob.size - index * PIECE_BYTES);

export function findBlob(db: Db, id: string): Promise<Blob | undefined> {
  return db.selectFrom("blobs").selectAll().where("id", "=", id).executeTakeFirst();
}

export async function missingPieces(db: Db, blob: { id: string; size: number }) {
  const query = db.selectFrom("pieces").select("position").where("blob_id", "=", blob.id);
  const present = new Set((await query.execute()).map((row) => row.position));
  return pieceIndexes(blob.size).filter((index) => !present.has(index));
}

/** Returns the SHA-256 of what was stored. A body of the wrong length replaces nothing. */
export async function storePiece(
  context: Context,
  blob: Blob,
  index: number,
  body: Readable,
): Promise<string> {
  const hash = createHash("sha256");
  let left = pieceSize(blob, index);
  // A stream, because iterating the body would copy its chunks once more.
  const measured = new Transform({
    highWaterMark: CHUNK_BYTES,
    transform(chunk: Uint8Array, _encoding, done) {
      left -= chunk.length;
      hash.update(chunk);
      done(left < 0 ? new AppError("badRequest") : null, chunk);
    },
    flush: (done) => done(left > 0 ? new AppError("badRequest") : null),
  });
  finished(body, (error) => error && measured.destroy(error));
  await context.store.put(pieceKey(blob, index), body.pipe(measured));

  if (!(await recordPiece(context, blob, index))) {
    await context.store.remove(pieceKey(blob, index));
    throw new AppError("notFound");
  }
  return hash.digest("hex");
}

/**
 * False where the blob was deleted while the piece was on its way. The bytes are flushed already.
 * If a power cut takes this note, no record names the blob yet, and the piece is asked for again.
 */
function recordPiece(context: Context, blob: Blob, index: number): Promise<boolean> {
  return transactLightly(context.db, async (transaction) => {
    const { numUpdatedRows } = await transaction
      .updateTable("blobs")
      .set((row) => ({
        expires_at: row
          .case()
          .when("expires_at", "is", null)
          .then(row.ref("expires_at"))
          .else(row.val(context.now() + ABANDONED_MS))
          .end(),
      }))
      .where("id", "=", blob.id)
      .where("storage_key", "=", blob.storage_key)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return false;
    await transaction
      .insertInto("pieces")
      .values({ blob_id: blob.id, position: index })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return true;
  });
}

/** Reads the piece from the store now. No stored hash stands in for it. */
export async function hashPiece(context: Context, blob: Blob, index: number) {
  const bytes = await context.store.get(pieceKey(blob, index)).catch(context.logFault);
  if (!bytes) return null;
  return toHex(new Uint8Array(await subtle.digest("SHA-256", bytes as Uint8Array<ArrayBuffer>)));
}
