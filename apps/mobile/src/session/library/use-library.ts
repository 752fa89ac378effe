import { useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";

import { albumOverviews, followChanges, ItemList } from "@photo-vault/vault";
import type { ItemQuery, OpenVault, Section } from "@photo-vault/vault";

import { useFocused } from "../../kit";
import { useVault } from "../engine";
import { perVault } from "./per-vault";

/**
 * What `read` answers, asked again as the library changes while the screen is in front.
 * `key` names the question: with a new key the old answer is dropped.
 */
export function useLibrary<Data>(
  key: string,
  read: (vault: OpenVault) => Promise<Data>,
): { data?: Data; error?: unknown } {
  const vault = useVault();
  const focused = useFocused();
  const ask = useEffectEvent(read);
  const [answer, setAnswer] = useState<{ key: string; data?: Data; error?: unknown }>();
  useEffect(() => {
    if (!focused) return;
    return followChanges(vault, async (wanted) => {
      const outcome = await ask(vault).then(
        (data) => ({ data }),
        (error: unknown) => ({ error }),
      );
      if (wanted()) setAnswer({ key, ...outcome });
    });
  }, [vault, key, focused]);
  return answer?.key === key ? answer : {};
}

export const useAlbums = (section: Section = "photos") =>
  useLibrary(section, (vault) => albumOverviews(vault, section));

const KEPT_LISTS = 3;

const listsOf = perVault(() => new Map<string, ItemList>());

/** The last few lists are kept, so the viewer starts with the rows of the grid below it. */
function listFor(vault: OpenVault, query: ItemQuery): ItemList {
  const lists = listsOf(vault);
  const key = JSON.stringify(query);
  const list = lists.get(key) ?? new ItemList(vault, query);
  lists.delete(key);
  lists.set(key, list);
  for (const stale of [...lists.keys()].slice(0, -KEPT_LISTS)) lists.delete(stale);
  return list;
}

export function useItemList(query: ItemQuery) {
  const vault = useVault();
  const focused = useFocused();
  const key = JSON.stringify(query);
  const [held, hold] = useState(() => ({ key, list: listFor(vault, query) }));
  const list = held.key === key ? held.list : listFor(vault, query);
  if (held.key !== key) hold({ key, list });
  useEffect(() => (focused ? list.follow() : undefined), [list, focused]);
  return useStore(list.state);
}
