import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import { vaultDevice } from "../../modules/vault-device";
import type { ScreenCapture } from "./types";

export const screenCapture: ScreenCapture = {
  canBlock: true,
  block: preventScreenCaptureAsync,
  allow: allowScreenCaptureAsync,
  async hideFromSwitcher() {
    await (Platform.OS === "ios"
      ? enableAppSwitcherProtectionAsync(1)
      : vaultDevice?.hideFromRecents());
  },
  isRecorded: async () => (await vaultDevice?.isScreenRecorded()) ?? false,
  onRecording(listener) {
    const subscription = vaultDevice?.addListener("onScreenRecording", ({ recording }) => {
      if (recording) listener();
    });
    return () => subscription?.remove();
  },
};
