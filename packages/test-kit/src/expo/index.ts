import { getRandomValues, randomUUID } from "node:crypto";

import { bytesAt, fileSystemDouble, nameAt } from "./file-system.ts";
import { coded } from "./handset.ts";
import type { Handset } from "./handset.ts";
import { mediaLibraryDouble } from "./media-library.ts";
import { nativeModuleDouble } from "./native-module.ts";
import { opSqliteDouble } from "./op-sqlite.ts";
import { pictureDoubles } from "./pictures.ts";
import type { SensorsDouble } from "./sensors.ts";

export { bytesAt, leaveFile } from "./file-system.ts";
export { Handset } from "./handset.ts";
export { nativeModuleDouble } from "./native-module.ts";
export { SensorsDouble } from "./sensors.ts";

const THIS_DEVICE_ONLY = 6;

interface SecretOptions {
  keychainService?: string;
  keychainAccessible?: number;
  requireAuthentication?: boolean;
}

function secureStoreDouble(handset: Handset) {
  const slot = (key: string, options: SecretOptions) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore.");
    return `${options.keychainService ?? "app"}/${key}`;
  };
  return {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: THIS_DEVICE_ONLY,
    async getItemAsync(key: string, options: SecretOptions) {
      const value = handset.keychain.get(slot(key, options)) ?? null;
      if (value === null || !options.requireAuthentication || handset.userAgrees) return value;
      throw handset.ios
        ? coded("ERR_KEY_CHAIN", "User canceled the operation.")
        : coded("ERR_AUTHENTICATION", "User canceled the authentication");
    },
    async setItemAsync(key: string, value: string, options: SecretOptions) {
      if (options.keychainAccessible !== THIS_DEVICE_ONLY) {
        throw new Error("This entry would travel with a backup.");
      }
      handset.keychain.set(slot(key, options), value);
    },
    async deleteItemAsync(key: string, options: SecretOptions) {
      handset.keychain.delete(slot(key, options));
    },
  };
}

/** A double of each library that the phone adapters import, by its package name. */
export function libraryDoubles(handset: Handset, sensors: SensorsDouble): Record<string, object> {
  const { storage } = handset;
  return {
    ...pictureDoubles(handset),
    "@op-engineering/op-sqlite": opSqliteDouble(handset),
    "@react-native-async-storage/async-storage": {
      default: {
        getItem: async (key: string) => storage.get(key) ?? null,
        setItem: async (key: string, value: string) => void storage.set(key, value),
        removeItem: async (key: string) => void storage.delete(key),
        clear: async () => storage.clear(),
      },
    },
    expo: { requireOptionalNativeModule: () => nativeModuleDouble(handset) },
    "expo-constants": { default: { deviceName: "Test phone" } },
    "expo-crypto": { getRandomValues, randomUUID },
    "expo-file-system": fileSystemDouble(handset),
    "expo-local-authentication": {
      SecurityLevel: { BIOMETRIC_STRONG: 3 },
      getEnrolledLevelAsync: async () => 3,
    },
    "expo-media-library": mediaLibraryDouble(handset),
    "expo-network": {
      addNetworkStateListener(listener: (state: object) => void) {
        handset.networkListeners.add(listener);
        return { remove: () => handset.networkListeners.delete(listener) };
      },
    },
    "expo-secure-store": secureStoreDouble(handset),
    "expo-sensors": { Accelerometer: sensors.Accelerometer, DeviceMotion: sensors.DeviceMotion },
    "expo-sharing": {
      async shareAsync(uri: string) {
        handset.shared.push({ name: nameAt(uri), bytes: bytesAt(handset, uri) });
      },
    },
    "react-native": {
      AppState: {
        get currentState() {
          return handset.appState;
        },
      },
      PermissionsAndroid: { check: async () => handset.locationGranted },
      Platform: { OS: handset.platform, Version: handset.ios ? "18.0" : 35 },
    },
    "react-native-quick-base64": {
      fromByteArray: (bytes: Uint8Array) => Buffer.from(bytes).toString("base64"),
    },
  };
}
