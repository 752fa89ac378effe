import type { Readable } from "node:stream";

import type { FastifyRequest } from "fastify";
import { z } from "zod";

import {
  AppError,
  blobRoutes,
  idSchema,
  parseInput,
  pieceCount,
  piecePath,
} from "@photo-vault/core";

import { lockUser, userOf } from "../accounts/users.ts";
import { usageOf } from "../billing/plan.ts";
import type { Caller, Context } from "../context.ts";
import type { Router } from "../http/router.ts";
import { deleteUnheldBlobs, expireAbandonedBlobs, removeDoomed } from "./deletion.ts";
import { findBlob, pieceKey, pieceSize, storePiece } from "./pieces.ts";
import { reserveBlobs } from "./quota.ts";

const RAW = "application/octet-stream";
const pieceParams = z.object({ blobId: idSchema, index: z.coerce.number().int().min(0) });

export function serveBlobs(router: Router, context: Context): void {
  const { db } = context;
  context.sweeps.push(() => expireAbandonedBlobs(context));

  router.handle(blobRoutes.reserve, async ({ blobs }, { userId }) => ({
    blobs: await reserveBlobs(context, userId, blobs),
  }));

  router.handle(blobRoutes.discard, async ({ ids }, { userId }) => {
    await db.transaction().execute(async (transaction) => {
      await lockUser(transaction, userId);
      await deleteUnheldBlobs(transaction, ids, userId);
    });
    await removeDoomed(context);
  });

  router.handle(blobRoutes.usage, async (_input, { userId }) =>
    usageOf(context, await userOf(db, userId)),
  );

  async function mayRead(caller: Caller, blobId: string) {
    for (const allows of context.blobReaders) if (await allows(caller, blobId)) return true;
    return false;
  }

  /** Someone else's blob gets the same answer as one that does not exist. */
  async function pieceNamedBy(request: FastifyRequest, use: "read" | "write") {
    const caller = await router.callerOf(request);
    const { blobId, index } = parseInput(pieceParams, request.params);
    const blob = await findBlob(db, blobId);
    if (!blob || index >= pieceCount(blob.size)) throw new AppError("notFound");
    if (blob.owner_id === caller.userId) return { blob, index };
    if (use === "read" && (await mayRead(caller, blobId))) return { blob, index };
    throw new AppError("notFound");
  }

  const path = piecePath(":blobId", ":index");
  router.app.addContentTypeParser(RAW, (_request, body, done) => done(null, body));

  router.app.put(path, async (request) => {
    const { blob, index } = await pieceNamedBy(request, "write");
    const size = pieceSize(blob, index);
    const { "content-type": type, "content-length": length = size } = request.headers;
    if (type !== RAW || Number(length) !== size) throw new AppError("badRequest");
    const body = request.body as Readable;
    return { sha256: await storePiece(context, blob, index, body) };
  });

  router.app.get(path, async (request, reply) => {
    const { blob, index } = await pieceNamedBy(request, "read");
    const bytes = await context.store.get(pieceKey(blob, index));
    if (!bytes) throw new AppError("notFound");
    return reply.type(RAW).send(bytes);
  });
}
