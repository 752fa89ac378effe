import { useMemo, useState } from "react";

import type { ItemRow } from "@photo-vault/vault";

import type { Routes } from "../../navigation/routes";
import { useItemList, useLibrary } from "../../session/library";

const NO_ALBUMS = { albumIds: [] };

/** The item in view and its neighbours. When it leaves the list, the next one takes its place. */
export function useCurrentItem({ itemId, query }: Routes["Viewer"]) {
  const [place, setPlace] = useState({ id: itemId, index: 0 });
  const list = useItemList(query ?? NO_ALBUMS);
  // Read on its own too, since a long list takes a moment to show a change.
  const own = useLibrary(place.id, ({ items }) => items.rows([place.id]));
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
    row: listed && (own.data?.find(({ id }) => id === listed.id) ?? listed),
    previous: rows?.[index - 1],
    next: listed && rows?.[index + 1],
    isGone: settled && !listed,
    error: list.error ?? own.error,
    show: ({ id }: ItemRow) => setPlace({ id, index }),
  };
}
