import { withOpen } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import { builtInAlbums } from "../library/model.ts";
import { mimeOf } from "./inspect-type.ts";

/** Seals the captures and share-ins that a kill left in plaintext. The decoy never gets them. */
export async function takeInLeftBehind({ kind, ports, slot }: Library): Promise<void> {
  if (kind === "decoy") return;
  for (const file of (await ports.files.takeLeftBehind?.()) ?? []) {
    const mime = await withOpen(file.open(), mimeOf).catch(() => "");
    const albumId = /^(image|video)\//.test(mime)
      ? builtInAlbums.imported
      : builtInAlbums.documents;
    await slot.arrivals.add([file], { albumId });
  }
}
