import type { z } from "zod";

import { AppError } from "@photo-vault/core";
import type { recordRoutes, ServerRecord } from "@photo-vault/core";

import { lockUser, userOf } from "../accounts/users.ts";
import { usageOf } from "../billing/plan.ts";
import { deleteExpiredBlobs } from "../blobs/deletion.ts";
import { heldBlobs, holdBlobs, releaseBlobs } from "../blobs/holds.ts";
import { hashPiece, pieceIndexes } from "../blobs/pieces.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import { newId } from "../secrets.ts";

type Change = z.output<typeof recordRoutes.push.input>["changes"][number];
type Result = z.output<typeof recordRoutes.push.reply>["results"][number];

/** Records take no quota. This bound, far above any real vault's, stops their use as free storage. */
const recordAllowance = (quotaBytes: number) => 250_000_000 + quotaBytes / 20;
const ROW_BYTES = 100;
const weightOf = (record: ServerRecord | null) =>
  record ? ROW_BYTES + (record.sealed?.length ?? 0) : 0;

const holderOf = (userId: string, recordId: string) => `record/${userId}/${recordId}`;

async function findRecords(db: Db, userId: string, ids: string[]): Promise<ServerRecord[]> {
  if (ids.length === 0) return [];
  return db
    .selectFrom("records")
    .select(["id", "version", "sealed"])
    .where("user_id", "=", userId)
    .where("id", "in", ids)
    .execute();
}

/** The account's lock makes feed positions commit in order, so no reader can skip one. */
export function pushChanges(context: Context, userId: string, changes: Change[]) {
  return context.db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    const ids = changes.map((change) => change.id);
    const found = await findRecords(transaction, userId, ids);
    const current = new Map(found.map((record) => [record.id, record]));
    const accepted = new Map<string, ServerRecord & { position: number }>();
    let position = user.feed_position;
    let grown = 0;

    async function apply({ id, baseVersion, sealed, blobIds }: Change): Promise<Result> {
      const before = accepted.get(id) ?? current.get(id) ?? null;
      if ((before?.version ?? 0) !== baseVersion)
        return { id, outcome: "conflict", record: before };
      const holder = holderOf(userId, id);
      if (sealed === null) {
        await releaseBlobs(transaction, holder);
      } else if (!(await holdBlobs(transaction, { holder, ownerId: userId, blobIds }))) {
        return { id, outcome: "blobsMissing", record: before };
      }
      const record = { id, version: baseVersion + 1, sealed };
      accepted.set(id, { ...record, position: ++position });
      grown += weightOf(record) - weightOf(before);
      return { id, outcome: "accepted", record };
    }

    const results: Result[] = [];
    for (const change of changes) results.push(await apply(change));
    if (accepted.size === 0) return { results, freed: false };

    // Only now, since a later change in the batch may name a blob that an earlier one let go.
    await deleteExpiredBlobs(context, transaction, userId);

    const recordBytes = user.record_bytes + grown;
    if (grown > 0 && recordBytes > recordAllowance(usageOf(context, user).quotaBytes)) {
      throw new AppError("overQuota");
    }
    await transaction
      .insertInto("records")
      .values([...accepted.values()].map((record) => ({ ...record, user_id: userId })))
      .onConflict((conflict) =>
        conflict.columns(["user_id", "id"]).doUpdateSet((row) => ({
          version: row.ref("excluded.version"),
          sealed: row.ref("excluded.sealed"),
          position: row.ref("excluded.position"),
        })),
      )
      .execute();
    const mark = { user_id: userId, position, mark: newId() };
    await transaction.insertInto("feed_marks").values(mark).execute();
    await transaction
      .updateTable("users")
      .set({ feed_position: position, record_bytes: recordBytes })
      .where("id", "=", userId)
      .execute();
    const { used_bytes } = await userOf(transaction, userId);
    return { results, freed: used_bytes < user.used_bytes };
  });
}

export async function confirmRecords(context: Context, userId: string, ids: string[]) {
  const confirmed = [];
  for (const record of await findRecords(context.db, userId, ids)) {
    const blobs = [];
    for (const blob of await heldBlobs(context.db, holderOf(userId, record.id))) {
      const pieces = [];
      for (const index of pieceIndexes(blob.size))
        pieces.push(await hashPiece(context, blob, index));
      blobs.push({ id: blob.id, pieces });
    }
    confirmed.push({ ...record, blobs });
  }
  return confirmed;
}
