import type { ExpoConfig } from "expo/config";

import permissionTexts from "./plugins/permission-texts.json" with { type: "json" };

const appId = process.env.VAULT_APP_ID ?? "app.photovault.mobile";
const ink = "#141414";

const usage = permissionTexts.en;

const config: ExpoConfig = {
  name: "Photo Vault",
  slug: "photo-vault",
  scheme: "photovault",
  version: "0.1.0",
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  icon: "./assets/icons/default.png",
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    userInterfaceStyle: "automatic",
    infoPlist: { NSLocalNetworkUsageDescription: usage.NSLocalNetworkUsageDescription },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: "./assets/icons/default-mark.png", backgroundColor: ink },
    allowBackup: false,
    // Without it Android 12 and later sample five times a second, too slowly to see a shake.
    permissions: ["android.permission.HIGH_SAMPLING_RATE_SENSORS"],
    blockedPermissions: [
      "android.permission.ACTIVITY_RECOGNITION",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "com.google.android.c2dm.permission.RECEIVE",
    ],
  },
  web: { bundler: "metro", output: "single", favicon: "./assets/icons/default.png" },
  // Android words its own permission prompts.
  locales: Object.fromEntries(
    Object.entries(permissionTexts).map(([code, ios]) => [code, { ios }]),
  ),
  plugins: [
    "./plugins/with-disguises",
    "./plugins/with-android-privacy",
    ["expo-localization", { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    ["expo-notifications", { enableRemoteNotifications: false }],
    // Blank, so that a disguised icon does not open on the real one.
    ["expo-splash-screen", { backgroundColor: "#FDFDFC", dark: { backgroundColor: "#0E0E0E" } }],
    [
      "expo-audio",
      { microphonePermission: usage.NSMicrophoneUsageDescription, enableBackgroundPlayback: false },
    ],
    [
      "expo-camera",
      {
        cameraPermission: usage.NSCameraUsageDescription,
        microphonePermission: usage.NSMicrophoneUsageDescription,
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-image-picker", { photosPermission: usage.NSPhotoLibraryUsageDescription }],
    ["expo-local-authentication", { faceIDPermission: usage.NSFaceIDUsageDescription }],
    [
      "expo-media-library",
      {
        photosPermission: usage.NSPhotoLibraryUsageDescription,
        savePhotosPermission: usage.NSPhotoLibraryAddUsageDescription,
        // Without it Android blanks the location in what we read, and hashes match on damaged bytes.
        isAccessMediaLocationEnabled: true,
        granularPermissions: ["photo", "video"],
      },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: usage.NSFaceIDUsageDescription, configureAndroidBackup: false },
    ],
    ["expo-sensors", { motionPermission: usage.NSMotionUsageDescription }],
    [
      "expo-share-intent",
      {
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: 100,
          NSExtensionActivationSupportsMovieWithMaxCount: 100,
          NSExtensionActivationSupportsFileWithMaxCount: 100,
        },
        androidIntentFilters: ["*/*"],
        androidMultiIntentFilters: ["*/*"],
      },
    ],
  ],
};

export default config;
