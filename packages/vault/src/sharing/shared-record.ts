import { z } from "zod";

import { idSchema, limits, sha256Schema } from "@photo-vault/core";
import type { ServerSharedItem } from "@photo-vault/core";

import type { Item } from "../library/model.ts";
import type { AlbumKeys } from "./album-keys.ts";

const PREVIEW_BYTES = 10_000_000;

const fileSchema = (maxBytes: number) =>
  z.object({ id: idSchema, size: z.int().min(0).max(maxBytes), sha256: sha256Schema });

const partSchema = fileSchema(limits.fileBytes).extend({
  role: z.enum(["original", "clip"]),
  name: z.string().min(1).max(300),
  // With no "+" allowed, a type that can hold a script (SVG) is refused.
  mime: z.string().regex(/^(?:image|video)\/[\w.-]{1,60}$/u),
});

const measure = z.number().min(0).nullable();

/** All that other members learn of an item. */
const sharedRecordSchema = z.object({
  type: z.enum(["photo", "video", "live"]),
  key: z.base64().length(44),
  parts: z.tuple([partSchema], partSchema),
  preview: fileSchema(PREVIEW_BYTES).nullable(),
  width: measure,
  height: measure,
  durationMs: measure,
});

export interface SharedItem extends Item, Pick<ServerSharedItem, "adderId" | "adderName"> {}

const contextOf = (id: string, adderId: string) => `item/${id}/${adderId}`;

/** The schema drops every field that it does not name, so nothing else of an item can slip out. */
export function sealSharedRecord(keys: AlbumKeys, id: string, adderId: string, item: unknown) {
  return keys.seal(contextOf(id, adderId), sharedRecordSchema.parse(item));
}

/** In the shape of a vault item, so that the same screens show it. */
export async function openSharedRecord(
  keys: AlbumKeys,
  listed: ServerSharedItem,
): Promise<SharedItem> {
  const { id, adderId, adderName, addedAt } = listed;
  const record = await keys.open(contextOf(id, adderId), listed, sharedRecordSchema);
  return {
    ...record,
    kind: "item",
    id,
    albumId: keys.shareId,
    name: record.parts[0].name,
    adderId,
    adderName,
    addedAt,
    takenAt: null,
    favourite: false,
    deletedAt: null,
    versionOf: null,
    expiresOn: null,
    reminderDays: null,
    stamps: {},
  };
}
