import { imageMeta } from "image-meta";

import { limits } from "@photo-vault/core";

type Bytes = Uint8Array<ArrayBuffer>;
export type Picture = ImageBitmap | VideoFrame | OffscreenCanvas | HTMLCanvasElement;

/** A JPEG decoder can skip detail in eighths, which is far cheaper than scaling afterwards. */
async function decodeReduced(data: Bytes, width: number, height: number, maxEdge: number) {
  const eighths = Math.min(8, Math.ceil((8 * maxEdge) / Math.max(width, height)));
  // The decoder rounds the share down, so half an eighth more is asked for.
  const share = (eighths + 0.5) / 8;
  const decoder = new ImageDecoder({
    data,
    type: "image/jpeg",
    desiredWidth: Math.ceil(width * share),
    desiredHeight: Math.ceil(height * share),
  });
  try {
    return (await decoder.decode()).image;
  } finally {
    decoder.close();
  }
}

function headerOf(bytes: Bytes) {
  try {
    return imageMeta(bytes);
  } catch {
    return undefined;
  }
}

/** Upright, and at least `maxEdge` on its longer side where the photo is that large. */
export async function decodePhoto(bytes: Bytes, mime: string, maxEdge: number): Promise<Picture> {
  const { type, width = 0, height = 0 } = headerOf(bytes) ?? {};
  if (width * height > limits.previewPixels) throw new RangeError("Too many pixels.");
  if (type === "jpg" && "ImageDecoder" in globalThis) {
    // The stricter decoder refuses a JPEG that is cut short, which the ordinary one still shows.
    const frame = await decodeReduced(bytes, width, height, maxEdge).catch(() => null);
    if (frame) return frame;
  }
  try {
    return await createImageBitmap(new Blob([bytes]));
  } catch (error) {
    if (!mime.startsWith("image/hei")) throw error;
    const { decodeHeic } = await import("./decode-heic");
    return decodeHeic(bytes);
  }
}
