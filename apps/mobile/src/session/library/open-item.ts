import type { NavigationProp } from "@react-navigation/native";

import type { ItemQuery, ItemRow } from "@photo-vault/vault";

import type { Routes } from "../../navigation/routes";

/** What a tap on a tile does. */
export function openItem(
  navigation: Pick<NavigationProp<Routes>, "navigate">,
  { id: itemId, type }: ItemRow,
  query: ItemQuery,
): void {
  if (type === "document") navigation.navigate("Document", { itemId });
  else navigation.navigate("Viewer", { itemId, query });
}
