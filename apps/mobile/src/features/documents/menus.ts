import type { NavigationProp } from "@react-navigation/native";
import FilePlus from "lucide-react-native/icons/file-plus";
import FolderInput from "lucide-react-native/icons/folder-input";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Pencil from "lucide-react-native/icons/pencil";
import Trash2 from "lucide-react-native/icons/trash-2";

import { builtInAlbums, isProtected } from "@photo-vault/vault";
import type { AlbumOverview, OpenVault } from "@photo-vault/vault";

import { filePicker } from "../../device/file-picker";
import { i18n } from "../../kit";
import type { Routes } from "../../navigation/routes";
import { withSystemDialog } from "../../session/engine";
import { askNewAlbum, deleteAlbum, moveAlbum, renameAlbum } from "../../session/library";
import type { MenuEntry } from "../../session/library";
import { startImport } from "../../session/start-import";
import { cameraEntry, scanEntry } from "../../session/studio";

interface FolderContext {
  vault: OpenVault;
  navigation: Pick<NavigationProp<Routes>, "navigate">;
  albumId: string;
}

const t = i18n.getFixedT(null, "vault");

export async function addFiles({ vault, navigation, albumId }: FolderContext): Promise<void> {
  const files = await withSystemDialog(() => filePicker.pickDocuments());
  if (files.length === 0) return;
  startImport(vault, files.length, () => vault.imports.fromFiles(files, { albumId }));
  // After a lock behind the picker, the files come in at the next unlock.
  if (!vault.signal.aborted) navigation.navigate("ImportProgress");
}

/** The plus button of a folder and of the ID wallet. */
export const addMenu: MenuEntry<FolderContext>[] = [
  {
    icon: FilePlus,
    testID: "add-documents",
    label: () => i18n.t("addFiles", { ns: "documents" }),
    run: addFiles,
  },
  scanEntry,
  cameraEntry,
  {
    icon: ImagePlus,
    testID: "add-import",
    label: () => t("importFromGallery"),
    run: ({ navigation, albumId }) => navigation.navigate("Import", { albumId }),
  },
  {
    icon: FolderPlus,
    testID: "new-folder",
    label: () => t("new.documents"),
    applies: ({ albumId }) => !isProtected(albumId),
    run: ({ vault, albumId }) =>
      askNewAlbum(vault, "documents", albumId === builtInAlbums.documents ? null : albumId),
  },
];

export const folderMenu: MenuEntry<FolderContext & { album: AlbumOverview }>[] = [
  { icon: Pencil, testID: "album-rename", label: () => t("rename"), run: renameAlbum },
  { icon: FolderInput, testID: "album-move", label: () => t("move"), run: moveAlbum },
  {
    icon: Trash2,
    testID: "album-delete",
    danger: true,
    label: () => t("deleteAlbum_documents"),
    run: deleteAlbum,
  },
];
