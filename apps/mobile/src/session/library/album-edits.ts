import House from "lucide-react-native/icons/house";

import { limits } from "@photo-vault/core";
import { albumOverviews } from "@photo-vault/vault";
import type { AlbumOverview, OpenVault } from "@photo-vault/vault";

import { chooseOption, confirm, i18n, prompt, showStatus } from "../../kit";
import { albumName } from "./album-names";
import { albumOptions } from "./pick-album";

/** A photo album or a document folder. */
interface AlbumContext {
  vault: OpenVault;
  album: AlbumOverview;
}

const t = i18n.getFixedT(null, "vault");

export const renameAlbum = ({ vault, album }: AlbumContext) =>
  prompt({
    title: t("rename"),
    label: t("name"),
    action: i18n.t("save"),
    initial: albumName(album),
    maxLength: limits.albumNameLength,
    submit: (name) => vault.albums.rename(album.id, name),
  });

export async function moveAlbum({ vault, album }: AlbumContext) {
  const TOP = "";
  const targets = (await albumOverviews(vault, album.section)).filter(
    ({ id, name }) => name !== null && !album.familyIds.includes(id),
  );
  const choice = await chooseOption({
    title: t("moveTo"),
    selected: album.parentId ?? TOP,
    options: [{ value: TOP, label: t("topLevel"), icon: House }, ...albumOptions(targets)],
  });
  if (choice === null || choice === (album.parentId ?? TOP)) return;
  await vault.albums.move(album.id, choice || null);
  showStatus(t("albumMoved", { context: album.section }), {
    undo: () => vault.albums.move(album.id, album.parentId),
  });
}

export async function deleteAlbum({ vault, album }: AlbumContext) {
  const sure =
    album.total === 0 ||
    (await confirm({
      title: t("deleteAlbumQuestion", { name: albumName(album) }),
      body: t("deleteAlbumNote", { count: album.total }),
      action: t("deleteAlbum", { context: album.section }),
      danger: true,
    }));
  if (sure)
    showStatus(t("albumDeleted", { context: album.section }), {
      undo: await vault.albums.remove(album.id),
    });
}
