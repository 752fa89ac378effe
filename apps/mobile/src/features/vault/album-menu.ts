import Download from "lucide-react-native/icons/download";
import FolderInput from "lucide-react-native/icons/folder-input";
import House from "lucide-react-native/icons/house";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";

import { limits } from "@photo-vault/core";
import { albumOverviews, itemIdsIn } from "@photo-vault/vault";
import type { AlbumOverview } from "@photo-vault/vault";

import { chooseOption, confirm, i18n, prompt, showStatus } from "../../kit";
import { albumName, albumOptions, saveOriginals } from "../../session/library";
import type { MenuEntry } from "../../session/library";
import type { PlaceContext } from "./menus";

type AlbumContext = PlaceContext & { album: AlbumOverview };

const t = i18n.getFixedT(null, "vault");

const isOwn = ({ album }: AlbumContext) => album.name !== null;

async function move({ vault, album }: AlbumContext) {
  const TOP = "";
  const targets = (await albumOverviews(vault, "photos")).filter(
    ({ id, name }) => name !== null && !album.familyIds.includes(id),
  );
  const choice = await chooseOption({
    title: t("moveTo"),
    selected: album.parentId ?? TOP,
    options: [{ value: TOP, label: t("topLevel"), icon: House }, ...albumOptions(targets)],
  });
  if (choice === null || choice === (album.parentId ?? TOP)) return;
  await vault.albums.move(album.id, choice || null);
  showStatus(t("albumMoved"), { undo: () => vault.albums.move(album.id, album.parentId) });
}

async function remove({ vault, album }: AlbumContext) {
  const sure =
    album.total === 0 ||
    (await confirm({
      title: t("deleteAlbumQuestion", { name: albumName(album) }),
      body: t("deleteAlbumNote", { count: album.total }),
      action: t("deleteAlbum"),
      danger: true,
    }));
  if (sure) showStatus(t("albumDeleted"), { undo: await vault.albums.remove(album.id) });
}

/** An album's More button, and a long press on its tile. */
export const albumMenu: MenuEntry<AlbumContext>[] = [
  {
    icon: Pencil,
    testID: "album-rename",
    label: () => t("rename"),
    applies: isOwn,
    run: ({ vault, album }) =>
      prompt({
        title: t("rename"),
        label: t("name"),
        action: i18n.t("save"),
        initial: albumName(album),
        maxLength: limits.albumNameLength,
        submit: (name) => vault.albums.rename(album.id, name),
      }),
  },
  { icon: FolderInput, testID: "album-move", label: () => t("move"), applies: isOwn, run: move },
  {
    icon: Download,
    testID: "album-save",
    label: () => t("save.originals"),
    run: async ({ vault, album }) => saveOriginals(vault, await itemIdsIn(vault, album.familyIds)),
  },
  {
    icon: Trash2,
    testID: "album-delete",
    danger: true,
    label: () => t("deleteAlbum"),
    applies: isOwn,
    run: remove,
  },
];
