import { AppError, chatRoutes, limits } from "@photo-vault/core";

import { releaseBlobs } from "../blobs/holds.ts";
import { reserveBlobs } from "../blobs/quota.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { findMessage, holderOf } from "./change.ts";
import { viewOf } from "./feed.ts";

const HOLDER_PREFIX = holderOf("");

async function otherAttachmentBytes(db: Db, userId: string, blobId: string): Promise<number> {
  const { bytes } = await db
    .selectFrom("blobs")
    .select((row) => row.fn.sum("size").as("bytes"))
    .where((row) => row.and({ owner_id: userId, charged: 0 }))
    .where("id", "!=", blobId)
    .executeTakeFirstOrThrow();
  return Number(bytes);
}

export function serveAttachments(router: Router, context: Context): void {
  const { db } = context;

  router.handle(chatRoutes.reserve, async (blob, { userId }) => {
    if (
      (await otherAttachmentBytes(db, userId, blob.id)) + blob.size >
      limits.allAttachmentsBytes
    ) {
      throw new AppError("attachmentsFull");
    }
    const [reserved] = await reserveBlobs(context, userId, [blob], true);
    return { missing: reserved?.missing ?? [] };
  });

  context.blobReaders.push(async ({ userId }, blobId) => {
    const holds = db.selectFrom("blob_holds").select("holder").where("blob_id", "=", blobId);
    for (const { holder } of await holds.where("holder", "like", `${HOLDER_PREFIX}%`).execute()) {
      const message = await findMessage(db, holder.slice(HOLDER_PREFIX.length));
      if (message?.recipient_id !== userId) continue;
      if (!viewOf(message, userId, context.now(), true).gone) return true;
    }
    return false;
  });

  // The account's messages go with it, so nothing would hold what others attached to them.
  context.farewells.push(async (transaction, userId) => {
    const holds = await transaction
      .selectFrom("messages")
      .innerJoin("blob_holds", (join) =>
        join.on((row) => row("holder", "=", row(row.val(HOLDER_PREFIX), "||", row.ref("id")))),
      )
      .select("holder")
      .distinct()
      .where("recipient_id", "=", userId)
      .execute();
    for (const { holder } of holds) await releaseBlobs(transaction, holder);
  });
}
