import type { SecretKey } from "@photo-vault/core";

import type { Session } from "../session.ts";
import { Albums } from "./albums.ts";
import { Items } from "./items.ts";
import { Records } from "./records.ts";
import { Trash } from "./trash.ts";

/** An unlocked vault's contents: what import, removal and sync all work on. */
export interface Library extends Session {
  /** Seals what never leaves this device. It stays the same when a demo becomes an account. */
  localKey: SecretKey;
  records: Records;
  items: Items;
  albums: Albums;
  trash: Trash;
}

export async function openLibrary(session: Session): Promise<Library> {
  const localKey = await session.slot.inbox.unlock(session.key);
  session.signal.addEventListener("abort", () => localKey.destroy());
  if (session.signal.aborted) localKey.destroy();
  const records = new Records(session, localKey);
  const items = new Items(session, records);
  return {
    ...session,
    localKey,
    records,
    items,
    albums: new Albums(session, records),
    trash: new Trash(session, records, items),
  };
}
