import type { Motion, MotionAccess } from "@photo-vault/vault";

const GRAVITY = 9.80665;
/** A computer without a sensor sends one empty event, or none. */
const FIRST_SAMPLE_MS = 1000;

// Every browser on iOS reports the opposite sign, and an iPad calls itself a Mac.
const isApple = /iPhone|iPad|Macintosh/u.test(navigator.userAgent) && navigator.maxTouchPoints > 1;
const unit = isApple ? -GRAVITY : GRAVITY;
const prompt = globalThis.DeviceMotionEvent as
  | { requestPermission?: () => Promise<PermissionState> }
  | undefined;

function probe(): Promise<MotionAccess> {
  const silence = isApple && prompt?.requestPermission ? "needsPermission" : "unavailable";
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(FIRST_SAMPLE_MS);
    signal.addEventListener("abort", () => resolve(silence));
    addEventListener(
      "devicemotion",
      (event) => {
        if (typeof event.accelerationIncludingGravity?.z === "number") resolve("granted");
      },
      { signal },
    );
  });
}

export const motion: Motion = {
  access: probe,
  async request() {
    const answer = await prompt?.requestPermission?.().catch(() => "denied");
    return answer === "denied" ? "unavailable" : probe();
  },
  listen(onSample) {
    const forward = ({ accelerationIncludingGravity: force, timeStamp }: DeviceMotionEvent) => {
      if (typeof force?.z !== "number") return;
      const { x, y, z } = force;
      onSample({ x: (x ?? NaN) / unit, y: (y ?? NaN) / unit, z: z / unit, at: timeStamp });
    };
    addEventListener("devicemotion", forward);
    return () => removeEventListener("devicemotion", forward);
  },
};
