import { Asset } from "expo-media-library";
import { PermissionsAndroid, Platform } from "react-native";

import { AppError } from "@photo-vault/core";
import type { Gallery } from "@photo-vault/vault";

import { openFile } from "./file-streams";

const KEY = "file";
const ANDROID_10 = 29;

async function blanksLocation(): Promise<boolean> {
  if (Number(Platform.Version) < ANDROID_10) return false;
  return !(await PermissionsAndroid.check("android.permission.ACCESS_MEDIA_LOCATION"));
}

/** An asset is one file, and its id is a content URI that reads it in place. */
export const androidGallery: Pick<Gallery, "describe" | "open"> = {
  async describe(id) {
    const { filename, modificationTime, uri } = await new Asset(id).getInfo();
    return {
      id,
      folder: uri.slice(0, uri.lastIndexOf("/")),
      resources: [{ key: KEY, role: "original", name: filename }],
      complete: true,
      redacted: await blanksLocation(),
      revision: String(modificationTime),
    };
  },

  async open(id, key) {
    if (key !== KEY) throw new AppError("notFound");
    return openFile(id);
  },
};
