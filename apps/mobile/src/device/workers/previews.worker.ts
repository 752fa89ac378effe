import { expose, transfer } from "comlink";

import { CHUNK_BYTES, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";
import type { Rendering } from "@photo-vault/vault";

import { borrow } from "../browser/loan";
import type { Loan } from "../browser/loan";
import { decodePhoto } from "./decode-photo";
import type { Picture } from "./decode-photo";

const JPEG_QUALITY = 0.82;

async function readWhole(source: ByteSource) {
  if (source.blob) return new Uint8Array(await source.blob.arrayBuffer());
  // In pieces, since the page copies each one.
  const bytes = new Uint8Array(source.size);
  for (let at = 0; at < source.size; at += CHUNK_BYTES)
    bytes.set(await source.read(at, CHUNK_BYTES), at);
  return bytes;
}

async function encode(picture: Picture, maxEdge: number, quality: number): Promise<Rendering> {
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
  const blob = await canvas.convertToBlob({ type: "image/jpeg", quality });
  const buffer = await blob.arrayBuffer();
  return transfer({ jpeg: new Uint8Array(buffer), width, height }, [buffer]);
}

const previews = {
  /** Throws where the file cannot be decoded. */
  render: (loan: Loan, size: number, mime: string, maxEdge: number, quality = JPEG_QUALITY) =>
    withOpen(borrow(loan, size), async (source) => {
      const picture = mime.startsWith("video/")
        ? await (await import("./decode-video")).decodeVideo(source)
        : await decodePhoto(await readWhole(source), mime, maxEdge);
      return encode(picture, maxEdge, quality);
    }),
};

export type PreviewsWorker = typeof previews;
expose(previews);
