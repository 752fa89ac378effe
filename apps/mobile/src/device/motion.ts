import { Accelerometer, DeviceMotion } from "expo-sensors";
import { Platform } from "react-native";

import type { Motion, MotionSample } from "@photo-vault/vault";

const INTERVAL_MS = 20;
const SILENCE_MS = 400;
/** The lowest interval that the library takes. It lets a sample pass after a set-back of 24 days. */
const UNMUTING_INTERVAL_MS = -(2 ** 31);

type OnSample = (sample: MotionSample) => void;

function listenToAccelerometer(onSample: OnSample) {
  // iOS reports gravity itself, Android the force that holds the phone up against it.
  const sign = Platform.OS === "ios" ? -1 : 1;
  Accelerometer.setUpdateInterval(INTERVAL_MS);
  return Accelerometer.addListener(({ x, y, z, timestamp }) =>
    onSample({ x: sign * x, y: sign * y, z: sign * z, at: timestamp * 1000 }),
  );
}

/** Android's fused stream, in m/s². It gives the user's acceleration, and that minus gravity. */
function listenToDeviceMotion(onSample: OnSample) {
  DeviceMotion.setUpdateInterval(INTERVAL_MS);
  return DeviceMotion.addListener(({ acceleration: user, accelerationIncludingGravity: both }) => {
    if (!user || !both) return;
    const inG = (axis: "x" | "y" | "z") => (2 * user[axis] - both[axis]) / DeviceMotion.Gravity;
    onSample({ x: inG("x"), y: inG("y"), z: inG("z"), at: both.timestamp * 1000 });
  });
}

/**
 * On Android the library drops each sample until wall time passes that of the last one, so
 * setting the clock back mutes it, and subscribing again does not help. A negative interval lets
 * one sample through, which resets that mark. If it stays silent, a second stream stands in.
 */
function listenDespiteMuting(onSample: OnSample): () => void {
  let silentChecks = 0;
  let standIn: { remove(): void } | undefined;
  const subscription = listenToAccelerometer((sample) => {
    if (silentChecks > 1) Accelerometer.setUpdateInterval(INTERVAL_MS);
    silentChecks = 0;
    standIn?.remove();
    standIn = undefined;
    onSample(sample);
  });
  const watch = setInterval(() => {
    silentChecks += 1;
    if (silentChecks === 2) Accelerometer.setUpdateInterval(UNMUTING_INTERVAL_MS);
    if (silentChecks === 3) standIn = listenToDeviceMotion(onSample);
  }, SILENCE_MS);
  return () => {
    clearInterval(watch);
    subscription.remove();
    standIn?.remove();
  };
}

// Neither platform asks the user before it gives out the accelerometer.
const access = async () => ((await Accelerometer.isAvailableAsync()) ? "granted" : "unavailable");

export const motion: Motion = {
  access,
  request: access,
  listen(onSample) {
    if (Platform.OS === "android") return listenDespiteMuting(onSample);
    const subscription = listenToAccelerometer(onSample);
    return () => subscription.remove();
  },
};
