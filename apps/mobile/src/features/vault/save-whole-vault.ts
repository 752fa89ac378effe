import { itemIdsIn, protectedAlbumIds } from "@photo-vault/vault";
import type { OpenVault, Section } from "@photo-vault/vault";

import { i18n, showStatus } from "../../kit";
import { authenticate } from "../../session/authenticate";
import { saveOriginals } from "../../session/library";

/** The way out. It always asks who is there, so the question tells nothing of what is protected. */
export async function saveWholeVault(vault: OpenVault): Promise<void> {
  const albumIdsOf = async (section: Section) =>
    (await vault.albums.list(section)).map(({ id }) => id);
  const photos = await itemIdsIn(vault, await albumIdsOf("photos"));
  const papers = await itemIdsIn(vault, [...(await albumIdsOf("documents")), ...protectedAlbumIds]);
  const ids = [...photos, ...papers];
  if (ids.length === 0) return showStatus(i18n.t("save.nothing", { ns: "vault" }));
  if (!(await authenticate(i18n.t("save.everythingNote", { ns: "vault" })))) return;
  await saveOriginals(vault, ids, papers.length > 0 ? "files" : undefined);
}
