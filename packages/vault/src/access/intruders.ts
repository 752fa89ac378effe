import { fromBase64, readAll } from "@photo-vault/core";

import type { IncomingFile } from "../inbox/bundle.ts";
import type { InboxEntry } from "../inbox/inbox.ts";
import type { Library } from "../library/library.ts";
import type { Slot } from "../storage/slot.ts";

const PURPOSE = "intruder";

/** Its time is `addedAt`. It has no file where the camera gave no picture. */
export type IntruderShot = InboxEntry;

const listeners = new Set<() => void>();

/** Returns a function that stops listening. */
export function onIntruderRecorded(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Needs no key, and only the slot's own vault can read it. It never becomes an item, so never syncs. */
export async function recordIntruder(slot: Slot, photo: IncomingFile | null): Promise<void> {
  try {
    await slot.inbox.put(PURPOSE, photo ? [photo] : [], null);
    for (const listener of listeners) listener();
  } finally {
    await photo?.release?.();
  }
}

/** Newest first. */
export async function listIntruders({ slot, localKey }: Library): Promise<IntruderShot[]> {
  const ids = (await slot.inbox.ids(PURPOSE)).reverse();
  return Promise.all(ids.map((id) => slot.inbox.open(localKey, id)));
}

/** The JPEG, or null for an entry without one. */
export async function intruderPhoto({ slot, signal }: Library, { files, key }: IntruderShot) {
  const [file] = files;
  return file ? readAll(slot.files.open({ id: file.id, key: fromBase64(key) }, signal)) : null;
}
