import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { getThumbnailAsync } from "expo-video-thumbnails";
import pLimit from "p-limit";

import { codeOf } from "@photo-vault/core";
import type { Previews, Rendering } from "@photo-vault/vault";

import { neutralName } from "./phone/extensions";
import { toAppError } from "./phone/native-errors";
import { copyInto, discard, scratchFolder } from "./phone/temporary";

const JPEG_QUALITY = 0.8;
/** Each decoder can hold a whole photo in memory. */
const decoding = pLimit(4);

/** The library decodes within the bounds, turns the picture upright and writes no metadata. */
async function renderPicture(uri: string, maxEdge: number, quality: number): Promise<Rendering> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxEdge, maxHeight: maxEdge });
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => image.release());
    const jpeg = await new File(saved.uri).bytes().finally(() => discard(saved.uri));
    return { jpeg, width: saved.width, height: saved.height };
  } finally {
    context.release();
  }
}

async function renderFile(
  uri: string,
  mime: string,
  maxEdge: number,
  quality: number,
): Promise<Rendering | null> {
  try {
    if (!mime.startsWith("video/")) return await renderPicture(uri, maxEdge, quality);
    const frame = await getThumbnailAsync(uri, { time: 0 });
    return await renderPicture(frame.uri, maxEdge, quality).finally(() => discard(frame.uri));
  } catch (cause) {
    const error = toAppError(cause, "unsupportedType");
    if (codeOf(error) === "diskFull") throw error;
    return null;
  }
}

export const previews: Previews = {
  async render(source, mime, maxEdge, quality = JPEG_QUALITY) {
    if (!/^(image|video)\//.test(mime)) return null;
    if (source.uri) return decoding(renderFile, source.uri, mime, maxEdge, quality);
    const folder = scratchFolder();
    try {
      const copy = await copyInto(folder, neutralName(mime), source);
      return await decoding(renderFile, copy.uri, mime, maxEdge, quality);
    } finally {
      discard(folder.uri);
    }
  },
};
