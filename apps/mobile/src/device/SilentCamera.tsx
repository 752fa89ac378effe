import { Camera, CameraView } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { IncomingFile } from "@photo-vault/vault";

import { incomingFile, whileFilling } from "./phone/temporary";
import type { SilentCameraProps } from "./types";

/** The first frames are dark until the exposure has settled. */
const EXPOSURE_MS = 400;
const PATIENCE_MS = 8000;
const WIDTH = 1080;

export const requestSilentCamera = async () =>
  (await Camera.requestCameraPermissionsAsync()).granted;

/** A reference, not a file: what a kill leaves in the camera's folder would be imported, and synced. */
async function shoot(camera: CameraView): Promise<IncomingFile> {
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  const context = ImageManipulator.manipulate(picture).resize({ width: WIDTH });
  try {
    const image = await context.renderAsync();
    return await whileFilling("ImageManipulator", async () => {
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
      return incomingFile(saved.uri, "photo.jpg");
    }).finally(() => image.release());
  } finally {
    context.release();
    picture.release();
  }
}

/** Takes one picture with the front camera, unseen and without asking. */
export function SilentCamera({ onShot }: SilentCameraProps) {
  const camera = useRef<CameraView>(null);
  const answered = useRef(false);
  const [stage, setStage] = useState<"checking" | "allowed" | "ready" | "failed">("checking");
  const answer = useEffectEvent((photo: IncomingFile | null) => {
    if (answered.current) return void photo?.release?.();
    answered.current = true;
    onShot(photo);
  });

  useEffect(() => {
    Camera.getCameraPermissionsAsync().then(
      ({ granted }) => setStage(granted ? "allowed" : "failed"),
      () => setStage("failed"),
    );
    const timer = setTimeout(() => answer(null), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (stage === "failed") answer(null);
    if (stage !== "ready") return;
    const timer = setTimeout(async () => {
      answer(camera.current && (await shoot(camera.current).catch(() => null)));
    }, EXPOSURE_MS);
    return () => clearTimeout(timer);
  }, [stage]);

  if (stage === "checking" || stage === "failed") return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <CameraView
        ref={camera}
        testID="silent-camera"
        facing="front"
        animateShutter={false}
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setStage("ready")}
        onMountError={() => setStage("failed")}
      />
    </View>
  );
}

// A view of no size, or one that is never drawn, gets no camera stream.
const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 2, height: 2, opacity: 0.01, pointerEvents: "none" },
});
