import { Asset } from "expo-media-library";
import { Platform } from "react-native";

import { AppError, codeOf } from "@photo-vault/core";
import type { Gallery } from "@photo-vault/vault";

import { androidGallery } from "./phone/android-gallery";
import { galleryAccess } from "./phone/gallery-access";
import { iosGallery } from "./phone/ios-gallery";
import { translated } from "./phone/native-errors";

const reader = Platform.OS === "ios" ? iosGallery : androidGallery;

/** Short of full access, the system answers alike for an asset that is gone and one that is hidden from us. */
async function requireFullAccess(): Promise<void> {
  if ((await translated("unreadable", galleryAccess)) !== "full")
    throw new AppError("noPermission");
}

export const gallery: Gallery = {
  access: () => translated("unavailable", galleryAccess),

  async describe(id) {
    const asset = await translated("unreadable", () => reader.describe(id)).catch((error) => {
      if (codeOf(error) === "notFound") return null;
      throw error;
    });
    if (!asset) await requireFullAccess();
    return asset;
  },

  open: (id, key) =>
    translated("unreadable", () => reader.open(id, key)).catch(async (error) => {
      if (codeOf(error) === "notFound") await requireFullAccess();
      throw error;
    }),

  remove: (ids) =>
    translated("unknown", async () => {
      if (ids.length > 0) await Asset.delete(ids.map((id) => new Asset(id)));
    }),
};
