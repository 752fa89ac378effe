import { z } from "zod";

import { idSchema, route, sha256Schema } from "./route.ts";

const recordSchema = z.object({
  id: idSchema,
  /** Counts up from 1 with each accepted change. */
  version: z.int(),
  /** Null is a tombstone. */
  sealed: z.base64().nullable(),
});
export type ServerRecord = z.infer<typeof recordSchema>;

export const CONFIRM_BATCH = 100;

export const recordRoutes = {
  /** Each change applies only if the server's version is still `baseVersion` (0: none yet). */
  push: route({
    path: "/api/records/push",
    access: "account",
    input: z.object({
      changes: z
        .array(
          z.object({
            id: idSchema,
            baseVersion: z.int().min(0),
            /** Null deletes the record and its blobs. */
            sealed: z.base64().max(64_000).nullable(),
            blobIds: z.array(idSchema).max(100),
          }),
        )
        .max(500),
    }),
    reply: z.object({
      results: z.array(
        z.object({
          id: idSchema,
          outcome: z.enum(["accepted", "conflict", "blobsMissing"]),
          /** What the server holds now. */
          record: recordSchema.nullable(),
        }),
      ),
    }),
  }),
  changes: route({
    path: "/api/records/changes",
    access: "account",
    input: z.object({ cursor: z.string().max(200).nullable() }),
    reply: z.object({
      records: z.array(recordSchema),
      cursor: z.string(),
      more: z.boolean(),
      /** The cursor was not this server's (a restored backup), so the feed began again. */
      restarted: z.boolean(),
    }),
  }),
  /** Re-reads every blob that each record names and hashes it now. Unknown records are left out. */
  confirm: route({
    path: "/api/records/confirm",
    access: "account",
    input: z.object({ ids: z.array(idSchema).max(CONFIRM_BATCH) }),
    reply: z.object({
      userId: idSchema,
      records: z.array(
        recordSchema.extend({
          /** One SHA-256 a piece, null where the piece cannot be read. */
          blobs: z.array(z.object({ id: idSchema, pieces: z.array(sha256Schema.nullable()) })),
        }),
      ),
    }),
  }),
};
