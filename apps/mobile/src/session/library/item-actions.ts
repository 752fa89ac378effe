import type { NavigationProp } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import FolderInput from "lucide-react-native/icons/folder-input";
import Heart from "lucide-react-native/icons/heart";
import ImageIcon from "lucide-react-native/icons/image";
import Images from "lucide-react-native/icons/images";
import MessageCircle from "lucide-react-native/icons/message-circle";
import Share from "lucide-react-native/icons/share";
import Trash2 from "lucide-react-native/icons/trash-2";

import { albumOverviews, builtInAlbums, isProtected, moveItems } from "@photo-vault/vault";
import type { ItemRow, OpenVault } from "@photo-vault/vault";

import { i18n, showStatus } from "../../kit";
import type { Routes } from "../../navigation/routes";
import { documentActions } from "./document-actions";
import type { MenuEntry } from "./menu";
import { pickAlbum } from "./pick-album";
import { hasGallery, saveOriginals } from "./save-originals";
import { shareItems } from "./share-items";
import { studioActions } from "./studio-actions";

export interface ItemContext {
  vault: OpenVault;
  navigation: Pick<NavigationProp<Routes>, "navigate">;
  /** The viewer's one item, or the selection. */
  rows: readonly ItemRow[];
}

export interface ItemAction extends MenuEntry<ItemContext> {
  /** A protected item stays so. Any other action on one asks for the second authentication. */
  staysProtected?: boolean;
}

const t = i18n.getFixedT(null, "vault");

const idsOf = (rows: readonly ItemRow[]) => rows.map(({ id }) => id);
const allFavourite = ({ rows }: ItemContext) =>
  rows.length > 0 && rows.every((row) => row.favourite);
const hasDocument = (rows: readonly ItemRow[]) => rows.some(({ type }) => type === "document");

/** In a browser, Save on one item is a plain download, and the gallery is under More. */
const downloads = ({ vault, rows }: ItemContext) =>
  vault.ports.device.platform === "web" && rows.length === 1;

async function move({ vault, rows }: ItemContext) {
  const from = new Set(rows.map(({ albumId }) => albumId));
  const inPhotos = (await albumOverviews(vault, "photos")).some(({ id }) => from.has(id));
  const albumId = await pickAlbum(vault, {
    title: t("moveTo"),
    section: inPhotos ? "photos" : "documents",
    eitherSection: !hasDocument(rows),
    except: from.size === 1 ? rows[0]?.albumId : undefined,
  });
  if (!albumId) return false;
  const undo = await moveItems(vault, idsOf(rows), albumId);
  showStatus(t("moved", { count: rows.length }), { undo });
  return true;
}

/**
 * What can be done with items, in the viewer and in a selection. The first four that apply are on
 * the bar and the rest under More. An entry that answers `false` keeps the selection.
 */
export const itemActions: ItemAction[] = [
  {
    icon: Share,
    testID: "action-share",
    label: () => t("share.action"),
    run: ({ vault, rows }) => shareItems(vault, idsOf(rows)),
  },
  {
    icon: Heart,
    testID: "action-favourite",
    staysProtected: true,
    label: (context) => t(allFavourite(context) ? "unfavourite" : "favourite"),
    selected: allFavourite,
    run: (context) =>
      context.vault.items.change(idsOf(context.rows), { favourite: !allFavourite(context) }),
  },
  {
    icon: Download,
    testID: "viewer-export",
    label: () => i18n.t("save"),
    run: (context) => {
      const { vault, rows } = context;
      return saveOriginals(
        vault,
        idsOf(rows),
        hasDocument(rows) || downloads(context) ? "files" : undefined,
      );
    },
  },
  {
    icon: Trash2,
    testID: "action-delete",
    staysProtected: true,
    label: () => i18n.t("delete"),
    run: async ({ vault, rows }) => {
      const ids = idsOf(rows);
      await vault.trash.add(ids);
      showStatus(t("trashed", { count: ids.length }), { undo: () => vault.trash.restore(ids) });
    },
  },
  ...studioActions,
  { icon: FolderInput, testID: "action-move", label: () => t("move"), run: move },
  {
    icon: MessageCircle,
    testID: "action-send",
    label: () => i18n.t("sendToChat", { ns: "chat" }),
    applies: ({ vault }) => vault.account !== undefined,
    run: ({ navigation, rows }) => navigation.navigate("SendToChat", { itemIds: idsOf(rows) }),
  },
  ...documentActions,
  {
    icon: Images,
    testID: "save-gallery",
    label: () => t("save.inGallery"),
    applies: (context) => hasGallery && downloads(context) && !hasDocument(context.rows),
    run: ({ vault, rows }) => saveOriginals(vault, idsOf(rows), "gallery"),
  },
  {
    icon: ImageIcon,
    label: () => t("setCover"),
    applies: ({ rows: [row, other] }) =>
      row !== undefined && !other && !(row.albumId in builtInAlbums) && !isProtected(row.albumId),
    run: async ({ vault, rows: [row] }) => {
      if (row) await vault.albums.setCover(row.albumId, row.id);
      showStatus(t("coverSet"));
    },
  },
];
