import { useEffect, useEffectEvent } from "react";

import type { IncomingFile } from "@photo-vault/vault";

import { blobSource } from "./browser/blob-source";
import type { SilentCameraProps } from "./types";

/** The first frames are dark until the exposure has settled. */
const EXPOSURE_MS = 400;

async function withCamera<Result>(work: (stream: MediaStream) => Promise<Result>) {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: "user" } });
  try {
    return await work(stream);
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

export const requestSilentCamera = () => withCamera(async () => true).catch(() => false);

async function shoot(stream: MediaStream): Promise<IncomingFile> {
  const video = document.createElement("video");
  Object.assign(video, { muted: true, playsInline: true, srcObject: stream });
  await video.play();
  await new Promise((resolve) => setTimeout(resolve, EXPOSURE_MS));
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext("2d")?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: 0.8 });
  return { name: "photo.jpg", open: async () => blobSource(blob) };
}

export function SilentCamera({ onShot }: SilentCameraProps) {
  const answer = useEffectEvent(onShot);
  useEffect(() => {
    withCamera(shoot).then(
      (photo) => answer(photo),
      () => answer(null),
    );
  }, []);
  return null;
}
