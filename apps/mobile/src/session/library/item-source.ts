import { createContext, use } from "react";

import type { ItemSource } from "@photo-vault/vault";

import { useVault } from "../engine";

/** Makes the tiles and pages below it show a shared album's items in place of the vault's. */
export const ItemSourceScope = createContext<ItemSource | null>(null);

export function useItemSource(): ItemSource {
  const vault = useVault();
  return use(ItemSourceScope) ?? vault;
}
