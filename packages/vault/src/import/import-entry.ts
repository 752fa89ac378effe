import { fromBase64 } from "@photo-vault/core";

import type { InboxEntry } from "../inbox/inbox.ts";
import type { Library } from "../library/library.ts";
import { filesOf } from "../library/model.ts";
import { describeItem, readContents } from "./describe-item.ts";
import type { Placement } from "./describe-item.ts";
import { fetchTwin, storeItem } from "./store-item.ts";
import type { Stored } from "./store-item.ts";

/** Turns an inbox entry into an item. Its files are sealed already and stay as they are. */
export async function importEntry(
  library: Library,
  entry: InboxEntry,
  placement: Placement,
): Promise<Stored> {
  const { ports, signal, slot } = library;
  const key = fromBase64(entry.key);
  const inputs = entry.files.map(({ id, role }) => ({
    role,
    open: () => slot.files.open({ id, key }, signal),
  }));
  const item = await describeItem(library, entry, await readContents(ports, inputs), placement);
  try {
    return await storeItem(library, item, await fetchTwin(library, item), async () => {
      // Throws if the entry was taken meanwhile, when its files may be another item's.
      await slot.inbox.open(library.localKey, entry.id);
      return [slot.inbox.handOver(entry.id)];
    });
  } finally {
    await slot.files.discard(filesOf(item).map(({ id }) => id));
  }
}
