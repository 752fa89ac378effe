import { AssetField, MediaType, Query } from "expo-media-library";
import { Platform } from "react-native";

import { AppError } from "@photo-vault/core";
import type { GalleryPick } from "@photo-vault/vault";

import { askForGallery } from "./phone/gallery-access";
import { translated } from "./phone/native-errors";
import { pickFromLibrary } from "./phone/system-picker";
import { discard } from "./phone/temporary";
import type { GalleryPicker } from "./types";

const PAGE = 500;
const ios = Platform.OS === "ios";

/** Only the ids are used. The picker's copies lack parts, so the import reads the assets itself. */
function pickAssets(): Promise<GalleryPick[]> {
  return pickFromLibrary(["images", "videos"], (assets) => {
    for (const { uri } of assets) discard(uri);
    return assets.map(({ assetId, fileName }) => {
      if (!assetId) throw new AppError("noPermission");
      return { id: `ph://${assetId}`, name: fileName ?? "" };
    });
  });
}

function page(offset: number) {
  return new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    // On Android, downloads and received pictures have no creation time.
    .orderBy({
      key: ios ? AssetField.CREATION_TIME : AssetField.MODIFICATION_TIME,
      ascending: false,
    })
    .offset(offset)
    .limit(PAGE)
    .exeForMetadata();
}

export const galleryPicker: GalleryPicker = {
  requestAccess: () => translated("unavailable", askForGallery),
  pickAssets: ios ? pickAssets : undefined,

  async *list() {
    // A photo taken meanwhile shifts the pages by one.
    const seen = new Set<string>();
    for (let offset = 0; ; offset += PAGE) {
      const found = await translated("unreadable", () => page(offset));
      const fresh = found.filter(({ id }) => !seen.has(id));
      for (const { id } of fresh) seen.add(id);
      yield fresh.map(({ id, filename, mediaType }) => ({
        id,
        name: filename ?? "",
        isVideo: mediaType === MediaType.VIDEO,
      }));
      if (found.length < PAGE) return;
    }
  },

  // expo-image loads an asset's id directly, at the size of its tile.
  thumbnail: async ({ id }) => ({ uri: id, release: () => {} }),
};
