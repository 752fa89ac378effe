import { useMemo, useState } from "react";

import type { ItemRow } from "@photo-vault/vault";

import type { Routes } from "../../navigation/routes";
import { useItemList, useLibrary } from "../../session/library";

const NO_ALBUMS = { albumIds: [] };

/** The item in view and its neighbours. When it leaves the list, the next one takes its place. */
export function useCurrentItem({ itemId, query }: Routes["Viewer"]) {
  const [place, setPlace] = useState({ id: itemId, index: 0 });
  const list = useItemList(query ?? NO_ALBUMS);
  // Without a query there is only this one item.
  const own = useLibrary(place.id, async ({ items }) => (query ? [] : items.rows([place.id])));
  const rows = useMemo(
    () => (query ? list.rows : own.data?.filter((row) => row.deletedAt === null)),
    [query, list.rows, own.data],
  );
  const found = useMemo(() => rows?.findIndex(({ id }) => id === place.id) ?? -1, [rows, place.id]);
  const settled = rows != null && (!query || list.complete);
  const index = found === -1 && settled ? Math.min(place.index, rows.length - 1) : found;
  const listed = rows?.[index];
  if (listed && (listed.id !== place.id || index !== place.index))
    setPlace({ id: listed.id, index });
  return {
    row: listed,
    previous: rows?.[index - 1],
    next: listed && rows?.[index + 1],
    isGone: settled && !listed,
    error: list.error ?? own.error,
    show: ({ id }: ItemRow) => setPlace({ id, index }),
  };
}
