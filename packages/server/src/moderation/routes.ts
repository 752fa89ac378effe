import { AppError, reportRoutes } from "@photo-vault/core";

import { findUser, lockUser } from "../accounts/users.ts";
import { heldBlobs, holdBlobs, releaseBlobs } from "../blobs/holds.ts";
import { findMessage, holderOf } from "../chat/change.ts";
import type { Context } from "../context.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { newId } from "../secrets.ts";

export const reportHolder = (reportId: string) => `report/${reportId}`;

/** The command line is another process, so this is how a suspension reaches open sockets. */
async function dropSuspended({ db, hub }: Context): Promise<void> {
  const connected = [...hub.io.sockets.sockets.values()];
  if (connected.length === 0) return;
  const users = await db.selectFrom("users").select("id").where("suspended", "=", 1).execute();
  const suspended = new Set(users.map(({ id }) => id));
  for (const socket of connected) if (suspended.has(socket.data.userId)) socket.disconnect(true);
}

export function serveReports(router: Router, context: Context): void {
  const { db } = context;
  context.sweeps.push(() => dropSuspended(context));

  router.handle(reportRoutes.file, async (input, { userId }) => {
    const { messageId, evidence } = input;
    await throttle(context, "report", userId);
    if (input.userId === userId || (evidence && !messageId)) throw new AppError("badRequest");
    if (!(await findUser(db, "id", input.userId))) throw new AppError("contactGone");
    if (messageId) {
      const message = await findMessage(db, messageId);
      const isTheirs = message?.sender_id === input.userId && message.recipient_id === userId;
      if (!isTheirs) throw new AppError("notFound");
    }

    const id = newId();
    await db.transaction().execute(async (transaction) => {
      if (messageId && evidence?.file) {
        // Held for the report too, so that the sender cannot delete it from the moderators.
        await lockUser(transaction, input.userId);
        const blobIds = (await heldBlobs(transaction, holderOf(messageId)))
          .map((blob) => blob.id)
          .filter((blobId) => blobId === evidence.file?.id);
        const hold = { holder: reportHolder(id), ownerId: input.userId, blobIds, free: true };
        await holdBlobs(transaction, hold);
      }
      await transaction
        .insertInto("reports")
        .values({
          id,
          reporter_id: userId,
          reported_id: input.userId,
          message_id: messageId,
          reason: input.reason,
          // PostgreSQL cannot store this character.
          note: input.note.replaceAll("\0", ""),
          evidence: evidence && JSON.stringify(evidence),
          status: "open",
          created_at: context.now(),
        })
        .execute();
    });
  });

  context.farewells.push(async (transaction, userId) => {
    const filed = transaction.selectFrom("reports").select("id").where("reporter_id", "=", userId);
    for (const { id } of await filed.execute()) await releaseBlobs(transaction, reportHolder(id));
  });
}
