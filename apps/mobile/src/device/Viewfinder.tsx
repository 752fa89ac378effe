import { CameraView } from "expo-camera";
import { useRef } from "react";
import { StyleSheet } from "react-native";

import { AppError } from "@photo-vault/core";

import { toAppError } from "./phone/native-errors";
import { incomingFile } from "./phone/temporary";
import type { Lens, ViewfinderProps } from "./types";

const JPEG_QUALITY = 0.92;

async function captured(stem: string, capture: Promise<{ uri: string } | undefined>) {
  const result = await capture.catch((cause: unknown) => {
    throw toAppError(cause, "cameraFailed");
  });
  if (!result) throw new AppError("cameraFailed");
  return incomingFile(result.uri, stem + result.uri.slice(result.uri.lastIndexOf(".")));
}

const lensOf = (camera: CameraView): Lens => ({
  photograph: (stem) => captured(stem, camera.takePictureAsync({ quality: JPEG_QUALITY })),
  record: (stem) => captured(stem, camera.recordAsync()),
  stopRecording: () => camera.stopRecording(),
});

/** expo-camera writes to the app's own cache, never to the gallery. */
export function Viewfinder({ facing, mode, sound, onReady, onError }: ViewfinderProps) {
  const camera = useRef<CameraView>(null);
  return (
    <CameraView
      ref={camera}
      facing={facing}
      mode={mode === "video" ? "video" : "picture"}
      mute={!sound}
      onCameraReady={() => camera.current && onReady(lensOf(camera.current))}
      onMountError={(cause) => onError(new AppError("cameraFailed", { cause }))}
      style={StyleSheet.absoluteFill}
    />
  );
}
