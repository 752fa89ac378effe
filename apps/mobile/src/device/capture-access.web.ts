import type { CaptureAccess } from "./types";

/** A browser asks only when a device is opened. One that is missing or busy is no refusal. */
async function isAllowed(devices: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(devices);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    return !devices.audio && (error as DOMException).name !== "NotAllowedError";
  }
}

export const captureAccess: CaptureAccess = {
  camera: () => isAllowed({ video: true }),
  microphone: () => isAllowed({ audio: true }),
};
