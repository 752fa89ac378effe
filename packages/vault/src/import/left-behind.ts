import { withOpen } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import { builtInAlbums, isProtected } from "../library/model.ts";
import { mimeOf } from "./inspect-type.ts";

/** Call it as the camera opens, so that a kill cannot send a capture for a protected album elsewhere. */
export function noteCameraAlbum({ slot }: Library, albumId: string): Promise<void> {
  return slot.db.commit([["INSERT OR REPLACE INTO camera_album VALUES (1, ?)", [albumId]]]);
}

/** Seals the captures and share-ins that a kill left in plaintext. The decoy never gets them. */
export async function takeInLeftBehind({ kind, ports, slot }: Library): Promise<void> {
  if (kind === "decoy") return;
  const [camera] = await slot.db.query<{ id: string }>("SELECT id FROM camera_album");
  // Only a protected album: the capture may be the decoy's, and another album may be shared.
  const guarded = camera && isProtected(camera.id) ? camera.id : undefined;
  for (const file of (await ports.files.takeLeftBehind?.()) ?? []) {
    const mime = await withOpen(file.open(), mimeOf).catch(() => "");
    const byType = /^(image|video)\//.test(mime) ? builtInAlbums.imported : builtInAlbums.documents;
    await slot.arrivals.add([file], { albumId: (file.fromCamera && guarded) || byType });
  }
}
