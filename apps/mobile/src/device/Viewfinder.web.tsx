import { useEffect, useEffectEvent, useRef } from "react";

import { AppError } from "@photo-vault/core";

import { blobSource } from "./browser/blob-source";
import type { Lens, ViewfinderProps } from "./types";

const JPEG_QUALITY = 0.92;
/** A trim can start only at a key frame. */
const KEY_FRAME_MS = 500;
const SLICE_MS = 1000;

const fileOf = (name: string, blob: Blob) => ({ name, open: async () => blobSource(blob) });

function lensOf(video: HTMLVideoElement, stream: MediaStream): Lens {
  let recorder: MediaRecorder | undefined;
  return {
    async photograph(stem) {
      const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
      canvas.getContext("2d")?.drawImage(video, 0, 0);
      const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
      return fileOf(`${stem}.jpg`, blob);
    },
    async record(stem) {
      const container = MediaRecorder.isTypeSupported("video/mp4") ? "mp4" : "webm";
      const options = {
        mimeType: `video/${container}`,
        videoKeyFrameIntervalDuration: KEY_FRAME_MS,
      };
      const slices: Blob[] = [];
      await new Promise((ended) => {
        recorder = new MediaRecorder(stream, options);
        recorder.addEventListener("dataavailable", ({ data }) => slices.push(data));
        recorder.addEventListener("stop", ended);
        recorder.start(SLICE_MS);
      });
      return fileOf(`${stem}.${container}`, new Blob(slices));
    },
    stopRecording: () => recorder?.stop(),
  };
}

/** expo-camera cannot record in a browser, and asks there for the camera's smallest picture. */
export function Viewfinder({ facing, mode, sound, onReady, onError }: ViewfinderProps) {
  const video = useRef<HTMLVideoElement>(null);
  const ready = useEffectEvent(onReady);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const element = video.current;
    if (!element) return;
    let closed = false;
    const facingMode = facing === "front" ? "user" : "environment";
    const width = { ideal: mode === "video" ? 1280 : 3840 };
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode, width },
      audio: sound,
    });
    opening
      .then(async (stream) => {
        if (closed) return;
        element.srcObject = stream;
        await element.play();
        if (!closed) ready(lensOf(element, stream));
      })
      .catch((cause: unknown) => closed || fail(new AppError("cameraFailed", { cause })));
    return () => {
      closed = true;
      opening.then((stream) => stream.getTracks().forEach((track) => track.stop())).catch(() => {});
    };
  }, [facing, mode, sound]);

  const transform = facing === "front" ? "scaleX(-1)" : undefined;
  return (
    <video
      ref={video}
      muted
      playsInline
      disablePictureInPicture
      style={{ position: "absolute", width: "100%", height: "100%", transform }}
    />
  );
}
