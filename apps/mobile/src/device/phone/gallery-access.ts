import { getPermissionsAsync, requestPermissionsAsync } from "expo-media-library";
import type { GranularPermission, PermissionResponse } from "expo-media-library";

import type { GalleryAccess } from "@photo-vault/vault";

const KINDS: GranularPermission[] = ["photo", "video"];

/** Limited access also reports `granted`. */
function accessOf({ granted, accessPrivileges }: PermissionResponse): GalleryAccess {
  if (!granted) return "denied";
  return accessPrivileges === "all" ? "full" : "limited";
}

export const galleryAccess = async () => accessOf(await getPermissionsAsync(false, KINDS));

export const askForGallery = async () => accessOf(await requestPermissionsAsync(false, KINDS));
