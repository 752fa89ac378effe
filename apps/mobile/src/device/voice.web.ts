import { AppError } from "@photo-vault/core";

import { blobSource } from "./browser/blob-source";
import type { Microphone } from "./types";

/** The one format that every phone plays. A browser without it records in its own. */
const AAC = "audio/mp4;codecs=mp4a.40.2";

const listen = () => navigator.mediaDevices.getUserMedia({ audio: true });

function switchOff(stream: MediaStream): true {
  for (const track of stream.getTracks()) track.stop();
  return true;
}

export const microphone: Microphone = {
  isAllowed: async () =>
    (await navigator.permissions.query({ name: "microphone" })).state === "granted",
  request: () => listen().then(switchOff, () => false),
  preparePlayback: async () => {},

  async record() {
    const stream = await listen().catch((cause: unknown) => {
      throw new AppError("unavailable", { cause });
    });
    const mimeType = MediaRecorder.isTypeSupported(AAC) ? AAC : undefined;
    const recorder = new MediaRecorder(stream, { mimeType, audioBitsPerSecond: 128_000 });
    // It also ends by itself, when the microphone is unplugged.
    const recorded = new Promise<Blob>((resolve) => {
      recorder.addEventListener("dataavailable", ({ data }) => resolve(data));
    });
    recorder.start();

    return async () => {
      recorder.stop();
      switchOff(stream);
      const blob = await recorded;
      return { name: "voice", open: async () => blobSource(blob) };
    };
  },
};
