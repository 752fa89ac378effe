import type { NavigationProp } from "@react-navigation/native";
import CameraIcon from "lucide-react-native/icons/camera";
import LayoutDashboard from "lucide-react-native/icons/layout-dashboard";
import ScanLine from "lucide-react-native/icons/scan-line";

import { limits } from "@photo-vault/core";
import { builtInAlbums } from "@photo-vault/vault";

import { i18n } from "../../kit";
import type { Routes } from "../../navigation/routes";
import { pickItems } from "../library";
import type { MenuEntry } from "../library";
import { openCamera } from "./Camera";

type AddEntry = MenuEntry<{
  navigation: Pick<NavigationProp<Routes>, "navigate">;
  albumId: string;
}>;

const t = i18n.getFixedT(null, "studio");

export const cameraEntry: AddEntry = {
  icon: CameraIcon,
  testID: "add-camera",
  label: () => t("camera.open"),
  run: ({ albumId }) => openCamera(albumId),
};

export const scanEntry: AddEntry = {
  icon: ScanLine,
  testID: "add-scan",
  label: () => t("scan.open"),
  // Where no album is open, a PDF belongs with the documents.
  run: ({ navigation, albumId }) =>
    navigation.navigate("Scan", {
      albumId: albumId === builtInAlbums.imported ? builtInAlbums.documents : albumId,
    }),
};

export const collageEntry: AddEntry = {
  icon: LayoutDashboard,
  testID: "add-collage",
  label: () => t("collage.make"),
  run: async ({ navigation, albumId }) => {
    const itemIds = await pickItems({
      title: t("collage.pick"),
      action: t("collage.make"),
      types: ["photo", "live"],
      min: 2,
      max: limits.collagePhotos,
    });
    if (itemIds) navigation.navigate("Collage", { albumId, itemIds });
  },
};
