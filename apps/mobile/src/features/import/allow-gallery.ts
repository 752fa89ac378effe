import { Linking, Platform } from "react-native";

import { galleryPicker } from "../../device/gallery-picker";
import { withSystemDialog } from "../../session/engine";

/** Asks for the whole gallery. A phone asks only once, so after that its settings open. */
export async function allowGallery(): Promise<boolean> {
  if ((await withSystemDialog(() => galleryPicker.requestAccess())) === "full") return true;
  if (Platform.OS !== "web") await Linking.openSettings();
  return false;
}
