import {
  AppError,
  blobRoutes,
  KEY_BYTES,
  pieceCount,
  sharingRoutes,
  sourceOf,
  toBase64,
  withOpen,
} from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { outgoingFiles } from "../clean/outgoing.ts";
import { pieceSender } from "../cloud/pieces.ts";
import { blobsOf } from "../library/model.ts";
import type { Item, Part } from "../library/model.ts";
import { sealSharedRecord } from "./shared-record.ts";
import type { Sharer, Shares } from "./shares.ts";

export interface SharingOrder {
  shareId: string;
  itemId: string;
  /** Whether location and camera data are stripped. */
  clean: boolean;
}

/** The same on each of the adder's devices, so an item is never added twice. It tells others nothing. */
export const sharedIdOf = ({ key }: Sharer, { shareId, itemId, clean }: SharingOrder) =>
  key.blind(`share/${shareId}/item/${itemId}/${clean}`);

/** A separate item under a key of its own. Its files are loose, and `written` names them. */
async function makeCopy(sharer: Sharer, item: Item, clean: boolean, written: string[]) {
  const { items, ports, signal, slot } = sharer;
  const key = ports.crypto.randomBytes(KEY_BYTES);
  const write = async (opening: ByteSource | Promise<ByteSource>) => {
    const file = await withOpen(opening, (source) => slot.files.write(key, source, { signal }));
    written.push(file.id);
    return file;
  };

  const [shown, ...others] = await outgoingFiles(sharer, item, { clean });
  const seal = async ({ open, name, mime, role }: typeof shown): Promise<Part> => ({
    ...(await write(open())),
    name,
    mime,
    role,
  });
  const parts: Item["parts"] = [await seal(shown)];
  for (const file of others) parts.push(await seal(file));
  const jpeg = await items.preview(item);
  const type = item.type === "live" && others.length === 0 ? "photo" : item.type;
  return {
    ...item,
    type,
    key: toBase64(key),
    parts,
    preview: jpeg && (await write(sourceOf(jpeg))),
  };
}

async function upload({ api, ports, signal, slot }: Sharer, copy: Item): Promise<void> {
  const blobs = blobsOf(copy);
  await api.call(blobRoutes.reserve, { blobs }, signal);
  const send = pieceSender(ports.crypto, api);
  for (const blob of blobs) {
    const pieces = Array.from({ length: pieceCount(blob.size) }, (_, index) => index);
    await send(blob, pieces, () => ports.files.open(slot.files.path(blob.id)));
  }
}

/** Adds a copy of a vault item to a shared album. The item itself is only read. */
export async function shareItem(sharer: Sharer, shares: Shares, order: SharingOrder) {
  const { api, cloud, items, signal, slot, userId } = sharer;
  const item = await items.get(order.itemId);
  if (item.type === "document") throw new AppError("unsupportedType");
  const [row] = await items.rows([item.id]);
  if (row?.syncState === "offloaded") await cloud.download(item);

  const id = sharedIdOf(sharer, order);
  const blobIds: string[] = [];
  try {
    const copy = await makeCopy(sharer, item, order.clean, blobIds);
    await upload(sharer, copy);
    await shares.with(order.shareId, async ({ id: shareId, epoch, keys }) => {
      const sealed = await sealSharedRecord(keys, id, userId, copy);
      await api.call(sharingRoutes.add, { shareId, epoch, id, sealed, blobIds }, signal);
    });
  } finally {
    await slot.files.discard(blobIds);
    // This frees only what the album did not take. If it fails, those blobs expire.
    await api.call(blobRoutes.discard, { ids: blobIds }).catch(() => {});
  }
}
