import { AppError } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import { isProtected } from "../library/model.ts";
import type { Item, ItemRow } from "../library/model.ts";
import { daysUntil, DEFAULT_REMINDER_DAYS } from "./expiry.ts";

const MAX_NAME_LENGTH = 200;
const byName = new Intl.Collator(undefined, { numeric: true }).compare;

/** A folder's own files, by name, so that "page 2" comes before "page 10". */
export async function filesIn({ items, records }: Library, albumId: string) {
  const condition = "album_id = ? AND deleted_at IS NULL";
  const rows = new Map((await items.rowsWhere(condition, [albumId])).map((row) => [row.id, row]));
  return (await records.read<Item>([...rows.keys()]))
    .sort((a, b) => byName(a.name, b.name) || a.addedAt - b.addedAt)
    .map((item) => ({ item, row: rows.get(item.id) as ItemRow }));
}

/** From the day of its reminder on. */
export const isDue = ({ expiresOn, reminderDays }: Item, now: number): boolean =>
  expiresOn !== null && daysUntil(expiresOn, now) <= (reminderDays ?? DEFAULT_REMINDER_DAYS);

/** Items with an expiry date, soonest first. Protected ones show only in their own album. */
export async function datedItems({ items }: Library): Promise<(Item & { expiresOn: string })[]> {
  return (await items.expiring())
    .flatMap(({ expiresOn, ...item }) =>
      expiresOn && !isProtected(item.albumId) ? { ...item, expiresOn } : [],
    )
    .sort((a, b) => a.expiresOn.localeCompare(b.expiresOn));
}

/** Keeps the file's ending, by which other apps know its type. */
export async function renameFile({ items }: Library, item: Item, typed: string): Promise<void> {
  const name = typed.normalize("NFC").trim();
  if (name === "" || name.length > MAX_NAME_LENGTH) throw new AppError("badFileName");
  const ending = /\.[a-z\d]{1,5}$/iu.exec(item.name)?.[0] ?? "";
  const hasEnding = name.toLowerCase().endsWith(ending.toLowerCase());
  await items.change([item.id], { name: hasEnding ? name : name + ending });
}
