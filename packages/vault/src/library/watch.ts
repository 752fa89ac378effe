import { createStore } from "zustand/vanilla";
import type { StoreApi } from "zustand/vanilla";

import type { ItemSource } from "./item-source.ts";
import type { ItemQuery } from "./items.ts";
import type { Library } from "./library.ts";
import type { ItemRow } from "./model.ts";

const FIRST_PAGE = 150;
const LATER_PAGE = 2000;
const MIN_REST_MS = 100;

/**
 * Runs `refresh` now and after the library changes, until the returned stop is called. Runs never
 * overlap, and each is followed by a rest as long as itself, so an import keeps the database.
 */
export function followChanges(
  { records, signal }: Pick<ItemSource, "records" | "signal">,
  refresh: (wanted: () => boolean) => Promise<void>,
): () => void {
  let stopped = false;
  let busy = false;
  let seen = -1;
  const wanted = () => !stopped && !signal.aborted;

  async function catchUp() {
    if (busy) return;
    busy = true;
    while (wanted() && seen !== records.changes.getState().revision) {
      seen = records.changes.getState().revision;
      const start = performance.now();
      await refresh(wanted);
      const restMs = Math.max(MIN_REST_MS, performance.now() - start);
      await new Promise((resolve) => setTimeout(resolve, restMs));
    }
    busy = false;
  }

  const unsubscribe = records.changes.subscribe(() => void catchUp());
  void catchUp();
  return () => {
    stopped = true;
    unsubscribe();
  };
}

export interface ItemListState {
  /** Newest first. Null until the first page is in. */
  rows: readonly ItemRow[] | null;
  /** Whether `rows` reaches the oldest item. */
  complete: boolean;
  error: unknown;
}

const comesAfter = (row: ItemRow, cursor: ItemRow) =>
  row.sortTime < cursor.sortTime || (row.sortTime === cursor.sortTime && row.id < cursor.id);

function indexAfter(rows: readonly ItemRow[], cursor: ItemRow): number {
  const index = rows.findIndex((row) => comesAfter(row, cursor));
  return index === -1 ? rows.length : index;
}

const matches = (row: ItemRow, { albumIds, favourite }: ItemQuery) =>
  row.deletedAt === null && albumIds.includes(row.albumId) && (row.favourite || !favourite);

const isSame = (a: ItemRow, b: ItemRow | undefined) =>
  a.id === b?.id &&
  a.albumId === b.albumId &&
  a.favourite === b.favourite &&
  a.syncState === b.syncState &&
  a.syncHold === b.syncHold;

/** Puts a fresh page in place of the stretch that it covers. The same array if nothing changed. */
function withPage(rows: readonly ItemRow[], page: ItemRow[], after?: ItemRow, upTo?: ItemRow) {
  const start = after ? indexAfter(rows, after) : 0;
  const end = upTo ? indexAfter(rows, upTo) : rows.length;
  const same = end - start === page.length && page.every((row, i) => isSame(row, rows[start + i]));
  return same ? rows : rows.slice(0, start).concat(page, rows.slice(end));
}

/**
 * Every row of a query, kept current. A screenful comes first and the rest behind it in keyset
 * pages, so the first grid costs the same at any size. Nothing is decrypted.
 */
export class ItemList {
  readonly state: StoreApi<ItemListState> = createStore<ItemListState>(() => ({
    rows: null,
    complete: false,
    error: null,
  }));
  readonly #library: Library;
  readonly #query: ItemQuery;
  #followers = 0;
  #stops: (() => void)[] = [];

  constructor(library: Library, query: ItemQuery) {
    this.#library = library;
    this.#query = query;
  }

  /** Keeps the list current until the returned function is called. Followers share the work. */
  follow(): () => void {
    if (this.#followers++ === 0) {
      const fail = (error: unknown) => this.state.setState({ error });
      this.#stops = [
        followChanges(this.#library, (wanted) => this.#read(wanted).catch(fail)),
        this.#library.records.edited.subscribe(({ ids }) => void this.#patch(ids).catch(fail)),
      ];
    }
    return () => {
      if (--this.#followers === 0) for (const stop of this.#stops) stop();
    };
  }

  /** What the user just did shows at once, however far down the list it is. */
  async #patch(ids: readonly string[]): Promise<void> {
    const fresh = new Map((await this.#library.items.rows(ids)).map((row) => [row.id, row]));
    const { rows } = this.state.getState();
    if (!rows?.some(({ id }) => fresh.has(id))) return;
    this.state.setState({
      rows: rows
        .map((row) => fresh.get(row.id) ?? row)
        .filter((row) => !fresh.has(row.id) || matches(row, this.#query)),
    });
  }

  async #read(wanted: () => boolean): Promise<void> {
    let cursor: ItemRow | undefined;
    for (let limit = FIRST_PAGE; ; limit = LATER_PAGE) {
      const page = await this.#library.items.page(this.#query, limit, cursor);
      if (!wanted()) return;
      const isLast = page.length < limit;
      const { rows, complete } = this.state.getState();
      this.state.setState({
        rows: withPage(rows ?? [], page, cursor, isLast ? undefined : page.at(-1)),
        complete: complete || isLast,
        error: null,
      });
      if (isLast) return;
      cursor = page.at(-1);
      // A database that answers at once would otherwise leave no turn for drawing.
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
  }
}
