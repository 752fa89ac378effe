import { Camera } from "expo-camera";
import { Linking } from "react-native";

import type { CameraAccess } from "./types";

export const cameraAccess: CameraAccess = {
  request: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
