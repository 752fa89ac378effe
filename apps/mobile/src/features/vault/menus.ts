import type { NavigationProp } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Trash2 from "lucide-react-native/icons/trash-2";
import Users from "lucide-react-native/icons/users";

import { builtInAlbums } from "@photo-vault/vault";
import type { OpenVault } from "@photo-vault/vault";

import { i18n } from "../../kit";
import type { Routes } from "../../navigation/routes";
import { askNewAlbum } from "../../session/library";
import type { MenuEntry } from "../../session/library";
import { cameraEntry, collageEntry, scanEntry } from "../../session/studio";
import { saveWholeVault } from "./save-whole-vault";

export interface PlaceContext {
  vault: OpenVault;
  navigation: Pick<NavigationProp<Routes>, "navigate">;
}

/** `albumId` is where new items go: the open album, or the built-in one on the Vault screen. */
type AddContext = PlaceContext & { albumId: string };

const t = i18n.getFixedT(null, "vault");

/** The plus button of the Vault screen and of an album. */
export const addMenu: MenuEntry<AddContext>[] = [
  {
    icon: ImagePlus,
    testID: "add-import",
    label: () => t("importFromGallery"),
    run: ({ navigation, albumId }) => navigation.navigate("Import", { albumId }),
  },
  cameraEntry,
  scanEntry,
  collageEntry,
  {
    icon: FolderPlus,
    testID: "new-album",
    label: () => t("new.photos"),
    run: ({ vault, albumId }) =>
      askNewAlbum(vault, "photos", albumId === builtInAlbums.imported ? null : albumId),
  },
];

/** The rows below the albums. */
export const places: MenuEntry<PlaceContext & { hasItems: boolean }>[] = [
  {
    icon: Users,
    testID: "open-shared",
    label: () => i18n.t("title", { ns: "sharing" }),
    applies: ({ vault }) => vault.sharing !== undefined,
    run: ({ navigation }) => navigation.navigate("SharedAlbums"),
  },
  {
    icon: Trash2,
    testID: "open-trash",
    label: () => t("trash.title"),
    run: ({ navigation }) => navigation.navigate("Trash"),
  },
  {
    icon: Download,
    testID: "save-vault",
    label: () => t("save.everything"),
    applies: ({ hasItems }) => hasItems,
    run: ({ vault }) => saveWholeVault(vault),
  },
];
