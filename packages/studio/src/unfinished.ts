import { isProtected } from "@photo-vault/vault";
import type { OpenVault } from "@photo-vault/vault";

import { listDrafts } from "./drafts.ts";
import type { DraftNote } from "./drafts.ts";
import { allScanPages } from "./scan.ts";

export interface Unfinished {
  kind: "edit" | "trim" | "collage" | "scan";
  /** The item, or the album that a collage or a scan is for. */
  subject: string;
  /** It shows protected content, so the second authentication comes first. */
  guarded: boolean;
}

const itemsOf = ({ kind, subject, value }: DraftNote): string[] =>
  kind === "collage" ? (value as DraftNote<"collage">["value"]).itemIds : [subject];

/** The work to offer again. A draft of an item that has been deleted for good goes with it. */
export async function listUnfinished(vault: OpenVault): Promise<Unfinished[]> {
  const found = new Map<string, Unfinished>();
  const add = (work: Unfinished) => found.set(`${work.kind}/${work.subject}`, work);
  for (const { note } of await allScanPages(vault)) {
    add({ kind: "scan", subject: note.albumId, guarded: isProtected(note.albumId) });
  }
  for (const entry of await listDrafts(vault)) {
    const { kind, subject } = entry.note;
    if (kind === "scan") continue;
    const itemIds = itemsOf(entry.note);
    const rows = await vault.items.rows(itemIds);
    if (rows.length < itemIds.length) await vault.slot.inbox.remove(entry);
    // Marks come back when their photo is next composed.
    else if (kind !== "marks" && rows.every((row) => row.deletedAt === null)) {
      add({ kind, subject, guarded: rows.some((row) => isProtected(row.albumId)) });
    }
  }
  return [...found.values()];
}
