import type { ScreenCapture } from "./types";

/** A page can neither stop a screenshot nor learn of a recording. */
export const screenCapture: ScreenCapture = {
  canBlock: false,
  block: async () => {},
  allow: async () => {},
  hideFromSwitcher: async () => {},
  isRecorded: async () => false,
  onRecording: () => () => {},
};
