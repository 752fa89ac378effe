import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValue } from "@photo-vault/vault";

export const settings: KeyValue = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
