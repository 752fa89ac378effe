import Download from "lucide-react-native/icons/download";
import FolderInput from "lucide-react-native/icons/folder-input";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";

import { itemIdsIn } from "@photo-vault/vault";
import type { AlbumOverview } from "@photo-vault/vault";

import { i18n } from "../../kit";
import { deleteAlbum, moveAlbum, renameAlbum, saveOriginals } from "../../session/library";
import type { MenuEntry } from "../../session/library";
import { showShareSheet } from "../../session/sharing";
import type { PlaceContext } from "./menus";

type AlbumContext = PlaceContext & { album: AlbumOverview };

const t = i18n.getFixedT(null, "vault");

const isOwn = ({ album }: AlbumContext) => album.name !== null;

/** An album's More button, and a long press on its tile. */
export const albumMenu: MenuEntry<AlbumContext>[] = [
  {
    icon: Users,
    testID: "album-share",
    label: () => i18n.t("shareAlbum", { ns: "sharing" }),
    applies: (context) => isOwn(context) && context.vault.sharing !== undefined,
    run: ({ album }) => void showShareSheet(album.id),
  },
  {
    icon: Pencil,
    testID: "album-rename",
    label: () => t("rename"),
    applies: isOwn,
    run: renameAlbum,
  },
  {
    icon: FolderInput,
    testID: "album-move",
    label: () => t("move"),
    applies: isOwn,
    run: moveAlbum,
  },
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
    run: deleteAlbum,
  },
];
