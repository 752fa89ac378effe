import type { CameraAccess } from "./types";

export const cameraAccess: CameraAccess = {
  /** A browser asks only when the camera is opened. One that is missing or busy is no refusal. */
  async request() {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ video: true });
      for (const track of stream.getTracks()) track.stop();
      return true;
    } catch (error) {
      return (error as DOMException).name !== "NotAllowedError";
    }
  },
};
