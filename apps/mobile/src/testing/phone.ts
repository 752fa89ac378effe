import { Phone } from "@photo-vault/test-kit";
import { SensorsDouble } from "@photo-vault/test-kit/expo";

// React Native cannot be imported yet when the doubles are set up.
export const platform = process.env.SCREEN_TEST_PLATFORM === "ios" ? "ios" : "android";

/** The device under all the tests of one file. */
export const phone = new Phone({ platform });

/** What stands behind expo-sensors, for a test that puts the real motion adapter in the ports. */
export const sensors = new SensorsDouble({ ios: platform === "ios" });
