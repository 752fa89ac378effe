import dayjs from "dayjs";

import { codeOf, fromBase64, readAll } from "@photo-vault/core";
import type { IncomingFile, InboxEntry, Library, Placement } from "@photo-vault/vault";

import { entriesFor } from "./drafts.ts";
import { develop, fileOf } from "./studio.ts";
import type { Studio } from "./studio.ts";

const TO_SMOOTH = "smooth";

/** As "2027-01-06 09.30.15", which sorts by time and suits every file system. */
export const timeStamp = ({ ports }: Library): string =>
  dayjs(ports.clock.now()).format("YYYY-MM-DD HH.mm.ss");

export const placedNow = ({ ports }: Library, albumId: string): Placement => ({
  albumId,
  madeAt: dayjs(ports.clock.now()).format("YYYY-MM-DDTHH:mm:ss"),
});

/** Seals a capture and deletes its plaintext. It needs no key, so a lock does not stop it. */
export async function sealCapture(
  vault: Library,
  purpose: string,
  file: IncomingFile,
  placement: Placement,
): Promise<string> {
  const id = await vault.slot.inbox.put(purpose, [file], placement);
  await file.release?.();
  return id;
}

export function openCapture({ slot, signal }: Library, { files: [file], key }: InboxEntry) {
  return slot.files.open({ id: file?.id ?? "", key: fromBase64(key) }, signal);
}

async function smoothen(studio: Studio, entry: InboxEntry<Placement>): Promise<string> {
  const { vault } = studio;
  const picture = await readAll(openCapture(vault, entry));
  const { bytes } = await develop(studio, { kind: "smooth", picture }).catch((error: unknown) => {
    if (codeOf(error) === "cancelled") throw error;
    // The moment matters more than the filter.
    return { bytes: picture };
  });
  const itemId = await vault.imports.addMade(fileOf(entry.files[0]?.name ?? "", bytes), entry.note);
  await vault.slot.inbox.remove(entry);
  return itemId;
}

/** Returns the new item. After a lock it throws `cancelled`, and the capture comes in at unlock. */
export async function keepCapture(
  studio: Studio,
  file: IncomingFile,
  { albumId, smooth }: { albumId: string; smooth?: boolean },
): Promise<string> {
  const { vault } = studio;
  const placement = placedNow(vault, albumId);
  if (!smooth) return vault.imports.addMade(file, placement);
  const id = await sealCapture(vault, TO_SMOOTH, file, placement);
  return smoothen(studio, await vault.slot.inbox.open(vault.localKey, id));
}

/** For an unlock: filters and stores the photos that a lock or a kill caught on the way. */
export async function finishCaptures(studio: Studio): Promise<void> {
  for (const entry of await entriesFor<Placement>(studio.vault, TO_SMOOTH)) {
    await smoothen(studio, entry);
  }
}
