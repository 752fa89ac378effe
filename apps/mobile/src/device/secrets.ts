import { getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from "expo-secure-store";

import type { Secrets } from "@photo-vault/vault";

import { translated } from "./phone/native-errors";

const thisDevice = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

// A service of its own, so that a change of enrolment voids no other secret.
const guarded = { ...thisDevice, keychainService: "biometric", requireAuthentication: true };
const GUARDED_KEY = "spare-wrap";

const call = <Result>(work: () => Promise<Result>) => translated("unavailable", work);

export const secrets: Secrets = {
  get: (key) => call(() => getItemAsync(key, thisDevice)),
  set: (key, value) => call(() => setItemAsync(key, value, thisDevice)),
  remove: (key) => call(() => deleteItemAsync(key, thisDevice)),
  biometric: {
    available: async () => (await call(getEnrolledLevelAsync)) === SecurityLevel.BIOMETRIC_STRONG,
    set: (value, authenticationPrompt) =>
      call(async () => {
        // An entry bound to an earlier enrolment cannot be updated.
        await deleteItemAsync(GUARDED_KEY, guarded);
        await setItemAsync(GUARDED_KEY, value, { ...guarded, authenticationPrompt });
      }),
    get: (authenticationPrompt) =>
      call(() => getItemAsync(GUARDED_KEY, { ...guarded, authenticationPrompt })),
    remove: () => call(() => deleteItemAsync(GUARDED_KEY, guarded)),
  },
};
