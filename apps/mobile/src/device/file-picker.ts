import { getDocumentAsync } from "expo-document-picker";
import { Paths } from "expo-file-system";

import { translated } from "./phone/native-errors";
import { pickFromLibrary } from "./phone/system-picker";
import { incomingFile, whileFilling } from "./phone/temporary";
import type { FilePicker } from "./types";

export const filePicker: FilePicker = {
  pickMedia: () =>
    pickFromLibrary(["images", "videos", "livePhotos"], (assets) =>
      assets
        .flatMap((asset) => (asset.pairedVideoAsset ? [asset, asset.pairedVideoAsset] : [asset]))
        .map(({ uri, fileName }) => incomingFile(uri, fileName ?? Paths.basename(uri))),
    ),

  pickDocuments: () =>
    whileFilling("DocumentPicker", async () => {
      // A provider may serve a document through a pipe, which cannot be read in any order.
      const options = { multiple: true, copyToCacheDirectory: true };
      const { assets } = await translated("unreadable", () => getDocumentAsync(options));
      return (assets ?? []).map(({ uri, name }) => incomingFile(uri, name));
    }),
};
