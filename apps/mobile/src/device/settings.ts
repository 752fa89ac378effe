import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Settings } from "@photo-vault/vault";

export const settings: Settings = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  clear: () => AsyncStorage.clear(),
};
