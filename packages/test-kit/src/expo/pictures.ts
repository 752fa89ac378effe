import { decode } from "jpeg-js";

import { makeJpeg } from "../fixtures/media.ts";
import { bytesAt, leaveFile } from "./file-system.ts";
import { coded } from "./handset.ts";
import type { Handset } from "./handset.ts";

/** The libraries that make or pick pictures. Each leaves its plaintext where the real one does. */
export function pictureDoubles(handset: Handset) {
  const manipulate = (uri: string, bounds: { maxWidth: number; maxHeight: number }) => ({
    release() {},
    // Of all formats it knows only JPEG.
    async renderAsync() {
      const whole = decode(bytesAt(handset, uri));
      const scale = Math.min(1, bounds.maxWidth / whole.width, bounds.maxHeight / whole.height);
      const size = {
        width: Math.round(whole.width * scale),
        height: Math.round(whole.height * scale),
      };
      const save = () => leaveFile(handset, "Caches/ImageManipulator", "a.jpg", makeJpeg(size));
      return { release() {}, saveAsync: async () => ({ ...size, uri: save() }) };
    },
  });

  async function getThumbnailAsync(uri: string) {
    if (handset.ios && !/\.(mov|mp4)$/i.test(uri)) throw coded("ERR_UNEXPECTED", "Cannot Open");
    const frame = makeJpeg({ width: 320, height: 180 });
    return { uri: leaveFile(handset, "Caches/VideoThumbnails", "a.jpg", frame) };
  }

  const pickInto = (folder: string) => async () => {
    const assets = handset.picked.map(({ name, bytes, assetId }) => ({
      uri: leaveFile(handset, folder, name, bytes),
      name,
      fileName: name,
      assetId: handset.ios ? assetId?.replace("ph://", "") : null,
    }));
    await handset.duringPick?.();
    return { canceled: assets.length === 0, assets: assets.length > 0 ? assets : null };
  };

  return {
    "expo-image-manipulator": { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } },
    "expo-video-thumbnails": { getThumbnailAsync },
    "expo-image-picker": { launchImageLibraryAsync: pickInto("Caches/ImagePicker") },
    "expo-document-picker": { getDocumentAsync: pickInto("Caches/DocumentPicker") },
  };
}
