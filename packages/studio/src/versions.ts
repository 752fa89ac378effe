import { isProtected } from "@photo-vault/vault";
import type { IncomingFile, Item, OpenVault } from "@photo-vault/vault";

/** The item that this one was edited from, unless it is deleted or behind the second authentication. */
export async function originalOf({ items }: OpenVault, item: Item): Promise<string | null> {
  const [row] = item.versionOf ? await items.rows([item.versionOf]) : [];
  if (!row || row.deletedAt !== null) return null;
  return isProtected(row.albumId) && row.albumId !== item.albumId ? null : row.id;
}

export const stemOf = ({ name }: Item): string => name.replace(/\.[^.]*$/u, "");

/** An edit of an edit points at the first original, so that is always one tap away. */
export async function addVersion(vault: OpenVault, item: Item, file: IncomingFile) {
  const versionOf = (await originalOf(vault, item)) ?? item.id;
  return vault.imports.addMade(file, { albumId: item.albumId, versionOf });
}
