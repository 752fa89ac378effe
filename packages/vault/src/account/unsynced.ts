import { deviceRoutes } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { Slot } from "../storage/slot.ts";
import { LIST, listOf } from "../storage/sql.ts";

const REPORT_DELAY_MS = 2000;
/** The inbox entries that are on their way into the vault: picks, share-ins, scan pages and captures. */
const FUTURE_ITEMS = ["import", "share", "scan", "smooth"];

/** What wiping this device would lose: items with no server copy, and changes not yet sent. */
export async function countUnsynced({ db }: Slot): Promise<{ items: number; changes: number }> {
  const [counts] = await db.query<{ items: number; changes: number }>(
    `SELECT (SELECT COUNT(*) FROM records
             WHERE sync_state IN ('localOnly', 'uploading', 'error') AND kind = 'item' AND purging = 0)
            + (SELECT COUNT(*) FROM inbox WHERE purpose IN ${LIST}) AS items,
            (SELECT COUNT(*) FROM records WHERE edits > 0 AND version > 0) AS changes`,
    [listOf(FUTURE_ITEMS)],
  );
  return counts ?? { items: 0, changes: 0 };
}

/** Keeps the server's count current, so that another device sees it before signing this one out. */
export function reportUnsynced(library: Library, { api, live }: NonNullable<Library["account"]>) {
  const { ports, records, signal, slot } = library;
  let reported: number | undefined;
  let waiting = false;

  async function report(): Promise<void> {
    waiting = false;
    const { items } = await countUnsynced(slot);
    if (items === reported) return;
    await api.call(deviceRoutes.checkIn, { unsyncedCount: items });
    reported = items;
  }

  // The timer outlives a lock: the count needs no key. A failed report is repeated on reconnecting.
  function reportSoon(): void {
    if (waiting) return;
    waiting = true;
    ports.clock.after(REPORT_DELAY_MS, () => void report().catch(() => {}));
  }

  signal.addEventListener("abort", records.changes.subscribe(reportSoon));
  live.status.subscribe(({ connected }) => connected && reportSoon());
  reportSoon();
}
