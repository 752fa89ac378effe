import { JsiSkApi } from "@shopify/react-native-skia/lib/module/skia/web";
import startCanvasKit from "canvaskit-wasm/bin/full/canvaskit";
import { expose } from "comlink";

import type { Job } from "@photo-vault/studio";
import { imageOf, paint } from "@photo-vault/studio/paint";
import type { Tools } from "@photo-vault/studio/paint";

const LINE_HEIGHT = 1.3;

/** CanvasKit has no fonts of its own, so the browser sets the text. */
function setLine(text: string, fontSize: number): ImageData {
  const canvas = new OffscreenCanvas(1, Math.ceil(fontSize * LINE_HEIGHT));
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("No canvas can be made.");
  const font = `600 ${fontSize}px system-ui, sans-serif`;
  context.font = font;
  canvas.width = Math.max(1, Math.ceil(context.measureText(text).width));
  // A new width has reset the context.
  context.font = font;
  context.fillStyle = "white";
  context.fillText(text, 0, fontSize);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

const tools = startCanvasKit({ locateFile: (file) => `/workers/${file}` }).then((kit): Tools => {
  const skia = JsiSkApi(kit);
  const letter: Tools["letter"] = (text, fontSize) => {
    const { data, width, height } = setLine(text, fontSize);
    return imageOf({ skia }, new Uint8Array(data.buffer), { width, height });
  };
  return { skia, letter };
});

const darkroom = { paint: async (job: Job) => paint(await tools, job) };

export type DarkroomWorker = typeof darkroom;
expose(darkroom);
