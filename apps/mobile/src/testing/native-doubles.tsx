import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, vi } from "vitest";

import { nodeDarkroom } from "@photo-vault/studio/testing";
import { Handset, libraryDoubles, nativeModuleDouble } from "@photo-vault/test-kit/expo";

import { phone, platform, sensors } from "./phone";
import { recorderDouble } from "./recorder";

const folder = mkdtempSync(join(tmpdir(), "screens-"));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const handset = new Handset(platform, folder);
const View = "View";
const done = () => vi.fn(async () => {});
const subscription = () => ({ remove: () => {} });
const refused = async () => ({ granted: false, status: "denied" });

// React Native itself is real here, and the presets have the other two.
const {
  "react-native": _real,
  "@react-native-async-storage/async-storage": _storage,
  "expo-constants": _constants,
  ...adapterLibraries
} = libraryDoubles(handset, sensors);

/** Each library that needs a native runtime. The ports are the simulated phone's. */
const doubles: Record<string, object> = {
  ...adapterLibraries,
  "../device/ports": { openPorts: async () => phone.ports },
  "../device/darkroom": { darkroom: nodeDarkroom },
  "@react-native-community/datetimepicker": { default: View },
  "@react-native-community/slider": { default: View },
  expo: {
    requireOptionalNativeModule: () => ({
      ...nativeModuleDouble(handset),
      addListener: subscription,
      isScreenRecorded: async () => false,
    }),
  },
  "expo-alternate-app-icons": { getAppIconName: () => null, setAlternateAppIcon: done() },
  "expo-audio": {
    AudioModule: { AudioRecorder: recorderDouble(adapterLibraries["expo-file-system"]) },
    RecordingPresets: { HIGH_QUALITY: {} },
    getRecordingPermissionsAsync: async () => ({ granted: true }),
    setAudioModeAsync: done(),
  },
  "expo-blur": { BlurView: View },
  "expo-camera": {
    Camera: { getCameraPermissionsAsync: refused, requestCameraPermissionsAsync: refused },
    CameraView: View,
  },
  "expo-clipboard": { setStringAsync: vi.fn(async () => true) },
  "expo-haptics": { selectionAsync: done() },
  "expo-image": { Image: View },
  "expo-keep-awake": { activateKeepAwakeAsync: done(), deactivateKeepAwake: done() },
  "expo-localization": { getLocales: () => [{ languageCode: "en", languageTag: "en-GB" }] },
  "expo-notifications": {
    SchedulableTriggerInputTypes: {},
    dismissNotificationAsync: done(),
    setNotificationHandler: () => {},
    AndroidImportance: {},
    scheduleNotificationAsync: done(),
    setNotificationChannelAsync: done(),
    getPermissionsAsync: vi.fn(refused),
    getAllScheduledNotificationsAsync: async () => [],
  },
  "expo-print": { printToFileAsync: done() },
  "expo-screen-capture": {
    preventScreenCaptureAsync: done(),
    allowScreenCaptureAsync: done(),
    enableAppSwitcherProtectionAsync: done(),
  },
  "expo-sensors": {
    ...adapterLibraries["expo-sensors"],
    Magnetometer: { setUpdateInterval: () => {}, addListener: subscription },
  },
  "expo-share-intent": { ShareIntentModule: null, getShareExtensionKey: () => "" },
  "expo-video": { VideoView: View, useVideoPlayer: () => ({ addListener: subscription }) },
  "react-native-gesture-handler/ReanimatedSwipeable": { default: View },
  "react-native-pdf-renderer": { default: View },
};

for (const [name, double] of Object.entries(doubles)) vi.doMock(name, () => double);

// The preset knows only the builders, not the hooks. Gestures themselves are tested in the browser.
vi.doMock("react-native-gesture-handler", async (preset) => {
  const kinds = ["Pan", "Pinch", "Tap", "LongPress"].map((kind) => `use${kind}Gesture`);
  const groups = ["Competing", "Exclusive", "Simultaneous"].map((kind) => `use${kind}Gestures`);
  const hooks = [...kinds, ...groups].map((name) => [name, () => ({})]);
  return { ...(await preset<object>()), ...Object.fromEntries(hooks) };
});
