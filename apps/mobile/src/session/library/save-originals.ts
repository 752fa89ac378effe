import Folder from "lucide-react-native/icons/folder";
import Images from "lucide-react-native/icons/images";

import type { OpenVault } from "@photo-vault/vault";

import { saveOut } from "../../device/save-out";
import { chooseOption, i18n, showStatus } from "../../kit";
import { withSystemDialog } from "../engine";
import { exportWithStatus } from "./export-status";

const t = i18n.getFixedT(null, "vault");

type Place = "gallery" | "files";

export const hasGallery = saveOut.toGallery !== null;

const askPlace = (count: number) =>
  chooseOption<Place>({
    title: t("save.title", { count }),
    body: t("save.note"),
    options: [
      { value: "gallery", label: t("save.toGallery"), icon: Images, testID: "save-gallery" },
      { value: "files", label: t("save.toFiles"), icon: Folder, testID: "save-files" },
    ],
  });

/** Saves every part byte for byte. Without `to`, it asks where. */
export async function saveOriginals(vault: OpenVault, ids: readonly string[], to?: Place) {
  if (ids.length === 0) return showStatus(t("save.nothing"));
  const place = to ?? (hasGallery ? await askPlace(ids.length) : "files");
  if (!place) return false;
  const open = (place === "gallery" && saveOut.toGallery) || (() => saveOut.toFiles(ids.length));
  await exportWithStatus(vault, ids, { kind: "save", destination: await withSystemDialog(open) });
}
