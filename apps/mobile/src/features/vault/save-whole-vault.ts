import { itemIdsIn } from "@photo-vault/vault";
import type { OpenVault } from "@photo-vault/vault";

import { saveOriginals } from "../../session/library";

export async function saveWholeVault(vault: OpenVault): Promise<void> {
  const idsIn = async (section: "photos" | "documents") =>
    itemIdsIn(
      vault,
      (await vault.albums.list(section)).map(({ id }) => id),
    );
  const [photos, documents] = await Promise.all([idsIn("photos"), idsIn("documents")]);
  await saveOriginals(vault, [...photos, ...documents], documents.length > 0 ? "files" : undefined);
}
