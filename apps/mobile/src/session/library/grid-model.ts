import { size } from "@photo-vault/design";
import type { ItemRow } from "@photo-vault/vault";

const TARGET_EDGE = 124;
export const HEADING_HEIGHT = size.touch;

/** Rows by index, from `start` to just before `end`. */
export interface Stretch {
  start: number;
  end: number;
}

export interface Line extends Stretch {
  top: number;
  /** Present on a line of headings, whose stretch is all that they stand for. */
  months?: Stretch[];
}

export interface GridLayout {
  lines: Line[];
  columns: number;
  edge: number;
}

/** The first moment of the month that holds this time. The undated form a group of their own. */
function monthStart(sortTime: number): number {
  const date = new Date(sortTime);
  date.setUTCDate(1);
  return date.setUTCHours(0, 0, 0, 0);
}

function monthEnd(rows: readonly ItemRow[], start: number): number {
  const first = rows[start]?.sortTime ?? 0;
  const from = first === 0 ? 0 : monthStart(first);
  const inMonth = ({ sortTime }: ItemRow) => sortTime >= from && (sortTime === 0) === (first === 0);
  let end = start + 1;
  while (end < rows.length && inMonth(rows[end] as ItemRow)) end += 1;
  return end;
}

/** Months with only a tile or two stand side by side, or a sparse album would be one thin column. */
function monthsSharingLine(rows: readonly ItemRow[], start: number, columns: number): Stretch[] {
  const months: Stretch[] = [];
  for (let at = start; at < rows.length && at - start < columns;) {
    const end = monthEnd(rows, at);
    if (months.length > 0 && end - start > columns) break;
    months.push({ start: at, end });
    at = end;
  }
  return months;
}

/** Tiles are square because a picture's shape is sealed, and the layout must decrypt nothing. */
export function layOut(rows: readonly ItemRow[], width: number, byMonth: boolean): GridLayout {
  const columns = Math.max(3, Math.round(width / (width > 900 ? 1.3 * TARGET_EDGE : TARGET_EDGE)));
  const edge = (width - size.gutter * (columns - 1)) / columns;
  const lines: Line[] = [];
  let top = 0;
  for (let start = 0, end = 0; start < rows.length; start = end) {
    const months = byMonth ? monthsSharingLine(rows, start, columns) : undefined;
    end = months?.at(-1)?.end ?? rows.length;
    if (months) {
      lines.push({ months, start, end, top });
      top += HEADING_HEIGHT;
    }
    for (let at = start; at < end; at += columns) {
      lines.push({ start: at, end: Math.min(end, at + columns), top });
      top += edge + size.gutter;
    }
  }
  return { lines, columns, edge };
}

/** The row at a point of the grid, or with `exact` false the nearest before it. -1 if none. */
export function rowIndexAt(
  { lines, edge }: GridLayout,
  x: number,
  y: number,
): { index: number; exact: boolean } {
  let [low, high] = [0, lines.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((lines[middle] as Line).top <= y) low = middle;
    else high = middle - 1;
  }
  const line = lines[low];
  if (!line) return { index: -1, exact: false };
  if (line.months) return { index: Math.max(0, line.start - 1), exact: false };
  const index = line.start + Math.max(0, Math.floor(x / (edge + size.gutter)));
  const exact = index < line.end && y >= line.top && y <= line.top + edge + size.gutter;
  return { index: Math.min(index, line.end - 1), exact };
}

/** `base` with a stretch of rows, given by its two ends in either order, added or taken out. */
export function withRange(
  base: ReadonlySet<string>,
  rows: readonly ItemRow[],
  [a, b]: [number, number],
  add: boolean,
): Set<string> {
  const ids = new Set(base);
  for (const { id } of rows.slice(Math.min(a, b), Math.max(a, b) + 1)) {
    if (add) ids.add(id);
    else ids.delete(id);
  }
  return ids;
}
