import { Camera } from "expo-camera";
import { Linking } from "react-native";

import type { CaptureAccess } from "./types";

export const captureAccess: CaptureAccess = {
  camera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  microphone: async () => (await Camera.requestMicrophonePermissionsAsync()).granted,
  openSettings: () => Linking.openSettings(),
};
