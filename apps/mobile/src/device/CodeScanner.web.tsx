import jsQR from "jsqr";
import { useEffect, useEffectEvent, useRef } from "react";

import type { CodeScannerProps } from "./types";

const PAUSE_MS = 250;

/** A browser asks as the camera starts, and a refusal arrives as `onFail`. */
export const requestScanner = async () => true;

function readCode(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = width > 0 ? new OffscreenCanvas(width, height).getContext("2d") : null;
  canvas?.drawImage(video, 0, 0);
  return (canvas && jsQR(canvas.getImageData(0, 0, width, height).data, width, height))?.data;
}

export function CodeScanner({ onCode, onFail }: CodeScannerProps) {
  const view = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onCode);
  const fail = useEffectEvent(onFail);

  useEffect(() => {
    const video = view.current;
    if (!video) return;
    const starting = navigator.mediaDevices.getUserMedia({ video: { facingMode: "environment" } });
    starting.then(
      (stream) => (video.srcObject = stream),
      () => fail(),
    );
    const timer = setInterval(() => {
      const code = readCode(video);
      if (!code) return;
      clearInterval(timer);
      found(code);
    }, PAUSE_MS);
    return () => {
      clearInterval(timer);
      starting
        .then((stream) => stream.getTracks().forEach((track) => track.stop()))
        .catch(() => {});
    };
  }, []);

  const style = { width: "100%", height: "100%", objectFit: "cover" } as const;
  return <video ref={view} autoPlay muted playsInline disablePictureInPicture style={style} />;
}
