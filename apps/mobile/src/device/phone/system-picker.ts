import { launchImageLibraryAsync } from "expo-image-picker";
import type { ImagePickerAsset, MediaType } from "expo-image-picker";

import { translated } from "./native-errors";
import { whileFilling } from "./temporary";

/** The picker copies each choice into the cache. `take` must hold or discard those copies. */
export function pickFromLibrary<Picked>(
  mediaTypes: MediaType[],
  take: (assets: ImagePickerAsset[]) => Picked,
): Promise<Picked> {
  return whileFilling("ImagePicker", async () => {
    const { assets } = await translated("unreadable", () =>
      launchImageLibraryAsync({
        mediaTypes,
        allowsMultipleSelection: true,
        // Any lower quality makes the library encode the picture again.
        quality: 1,
        shouldDownloadFromNetwork: true,
      }),
    );
    return take(assets ?? []);
  });
}
