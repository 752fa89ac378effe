import { Platform } from "react-native";

import { Phone } from "@photo-vault/test-kit";

/** The device under all the tests of one file. */
export const phone = new Phone({ platform: Platform.OS === "ios" ? "ios" : "android" });
