import type { ExpoConfig } from "expo/config";

const appId = process.env.VAULT_APP_ID ?? "app.photovault.mobile";
const ink = "#141414";

const usage = {
  camera:
    "The camera takes photos and scans for your vault, reads contact codes and, if you turn that on, photographs whoever enters wrong PINs.",
  faceId: "Face ID unlocks your vault.",
  localNetwork: "Your backup server may be on your own network.",
  microphone: "The microphone records voice messages and the sound of your videos.",
  motion: "Motion locks your vault when you shake the phone or place it face down.",
  photos: "Your photos are read to import them, and removed from the gallery only when you ask.",
  savePhotos: "Photos that you export are saved to your gallery.",
};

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
    infoPlist: { NSLocalNetworkUsageDescription: usage.localNetwork },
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
  plugins: [
    "./plugins/with-disguises",
    "./plugins/with-android-privacy",
    ["expo-notifications", { enableRemoteNotifications: false }],
    // Blank, so that a disguised icon does not open on the real one.
    ["expo-splash-screen", { backgroundColor: "#FDFDFC", dark: { backgroundColor: "#0E0E0E" } }],
    ["expo-audio", { microphonePermission: usage.microphone, enableBackgroundPlayback: false }],
    [
      "expo-camera",
      {
        cameraPermission: usage.camera,
        microphonePermission: usage.microphone,
        barcodeScannerEnabled: false,
      },
    ],
    ["expo-image-picker", { photosPermission: usage.photos }],
    ["expo-local-authentication", { faceIDPermission: usage.faceId }],
    [
      "expo-media-library",
      {
        photosPermission: usage.photos,
        savePhotosPermission: usage.savePhotos,
        // Without it Android blanks the location in what we read, and hashes match on damaged bytes.
        isAccessMediaLocationEnabled: true,
        granularPermissions: ["photo", "video"],
      },
    ],
    ["expo-secure-store", { faceIDPermission: usage.faceId, configureAndroidBackup: false }],
    ["expo-sensors", { motionPermission: usage.motion }],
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
