import { z } from "zod";

import { limits } from "../limits.ts";
import { sealedSize } from "../sealed-file.ts";
import { idSchema, nothing, route, sha256Schema } from "./route.ts";

/** A blob is one sealed file. It travels and rests in numbered pieces of this size, from 0. */
export const PIECE_BYTES = 8 * 1024 ** 2;

export const pieceCount = (blobSize: number) => Math.ceil(blobSize / PIECE_BYTES);

/** PUT takes the raw bytes and answers with `pieceReceiptSchema` once they are flushed; GET returns them. */
export const piecePath = (blobId: string, index: number | string) =>
  `/api/blobs/${blobId}/${index}` as const;

export const pieceReceiptSchema = z.object({ sha256: sha256Schema });

const usageSchema = z.object({
  usedBytes: z.int(),
  quotaBytes: z.int(),
  videoBackup: z.boolean(),
});
export type Usage = z.infer<typeof usageSchema>;

export const blobRoutes = {
  /**
   * Reserves quota for all the blobs or none (413 `overQuota`, 402 `videoNeedsPlan`), and says
   * which pieces are still missing. Repeating it resumes an upload.
   */
  reserve: route({
    path: "/api/blobs/reserve",
    access: "account",
    input: z.object({
      blobs: z
        .array(
          z.object({
            id: idSchema,
            size: z.int().min(1).max(sealedSize(limits.fileBytes)),
            video: z.boolean(),
          }),
        )
        .min(1)
        .max(100),
    }),
    reply: z.object({ blobs: z.array(z.object({ id: idSchema, missing: z.array(z.int()) })) }),
  }),
  /** Frees blobs that no record names. A record's blobs go with the record. */
  discard: route({
    path: "/api/blobs/discard",
    access: "account",
    input: z.object({ ids: z.array(idSchema).max(1000) }),
    reply: nothing,
  }),
  usage: route({ path: "/api/blobs/usage", access: "account", input: nothing, reply: usageSchema }),
};
