import { Camera, CameraView } from "expo-camera";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { decode } from "jpeg-js";
import jsQR from "jsqr";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { fromBase64 } from "@photo-vault/core";

import { discard } from "./phone/temporary";
import type { CodeScannerProps } from "./types";

/** Decoding runs in JavaScript, so the picture is small and the pause leaves room for the lock. */
const WIDTH = 480;
const PAUSE_MS = 400;

export const requestScanner = async () => (await Camera.requestCameraPermissionsAsync()).granted;

/** The library's own scanner is switched off, as on Android it reports to Google. */
async function readCode(camera: CameraView): Promise<string | undefined> {
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  const context = ImageManipulator.manipulate(picture).resize({ width: WIDTH });
  try {
    const image = await context.renderAsync();
    const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true });
    const { uri, base64 = "" } = await saving.finally(() => image.release());
    discard(uri);
    const { data, width, height } = decode(fromBase64(base64), { useTArray: true });
    const pixels = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
    return jsQR(pixels, width, height, { inversionAttempts: "dontInvert" })?.data;
  } finally {
    context.release();
    picture.release();
  }
}

export function CodeScanner({ onCode, onFail }: CodeScannerProps) {
  const camera = useRef<CameraView>(null);
  const [ready, setReady] = useState(false);
  const found = useEffectEvent(onCode);

  useEffect(() => {
    if (!ready) return;
    let looking = true;
    async function look() {
      const code = camera.current && (await readCode(camera.current).catch(() => undefined));
      if (!looking) return;
      if (code) found(code);
      else timer = setTimeout(look, PAUSE_MS);
    }
    let timer = setTimeout(look, PAUSE_MS);
    return () => {
      looking = false;
      clearTimeout(timer);
    };
  }, [ready]);

  return (
    <CameraView
      ref={camera}
      animateShutter={false}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => setReady(true)}
      onMountError={onFail}
    />
  );
}
