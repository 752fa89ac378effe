import { expose, releaseProxy, transfer } from "comlink";
import type { Remote } from "comlink";

import type { Rendering } from "@photo-vault/vault";

import { decodePhoto } from "./decode-photo";
import type { Picture } from "./decode-photo";
import type { ReadRange } from "./decode-video";

const JPEG_QUALITY = 0.82;
const READ_BYTES = 4 * 1024 ** 2;

async function readWhole(size: number, read: ReadRange) {
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += READ_BYTES) bytes.set(await read(at, READ_BYTES), at);
  return bytes;
}

async function encode(picture: Picture, maxEdge: number): Promise<Rendering> {
  const full =
    "displayWidth" in picture
      ? { width: picture.displayWidth, height: picture.displayHeight }
      : picture;
  const scale = Math.min(1, maxEdge / Math.max(full.width, full.height));
  const width = Math.max(1, Math.round(full.width * scale));
  const height = Math.max(1, Math.round(full.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  // The pixels go straight to the encoder, so a trip through the graphics card would only cost.
  const context = canvas.getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("No canvas of that size can be made.");
  context.fillStyle = "white";
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = scale < 0.5 ? "medium" : "low";
  context.drawImage(picture, 0, 0, width, height);
  if ("close" in picture) picture.close();
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  const buffer = await blob.arrayBuffer();
  return transfer({ jpeg: new Uint8Array(buffer), width, height }, [buffer]);
}

const previews = {
  async render(file: Blob | ReadRange, size: number, mime: string, maxEdge: number) {
    const read: ReadRange =
      file instanceof Blob
        ? async (at, length) => new Uint8Array(await file.slice(at, at + length).arrayBuffer())
        : file;
    try {
      const picture = mime.startsWith("video/")
        ? await (await import("./decode-video")).decodeVideo(size, read)
        : await decodePhoto(await readWhole(size, read), mime, maxEdge);
      return await encode(picture, maxEdge);
    } catch {
      return null;
    } finally {
      if (!(file instanceof Blob)) (file as Remote<ReadRange>)[releaseProxy]();
    }
  },
};

export type PreviewsWorker = typeof previews;
expose(previews);
