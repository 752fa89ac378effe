import { AppError, readExactly, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";
import type { OpenVault } from "@photo-vault/vault";

import { mediaUrls } from "../../device/media-url";

const RENDERED_EDGE = 4096;
const IN_MEMORY_BYTES = 24_000_000;
const browserPictures = /^image\/(?:jpeg|png|apng|gif|webp|avif|bmp)$/u;

/** A picture in memory. On a phone, redrawing may write a file, so a one-time photo never is. */
export function pictureUrl(
  { ports, signal }: OpenVault,
  opening: ByteSource | Promise<ByteSource>,
  { mime, oneTime = false }: { mime: string; oneTime?: boolean },
) {
  return withOpen(opening, async (source) => {
    const asItIs =
      ports.device.platform === "web"
        ? browserPictures.test(mime)
        : oneTime || source.size <= IN_MEMORY_BYTES;
    const bytes = asItIs
      ? await readExactly(source, 0, source.size)
      : (await ports.previews.render(source, mime, RENDERED_EDGE))?.jpeg;
    if (signal.aborted) throw new AppError("locked");
    if (!bytes) throw new AppError("unsupportedType");
    return mediaUrls.ofBytes(bytes, asItIs ? mime : "image/jpeg");
  });
}

/** The type is the sender's word, so nothing but sound and video is ever given an address. */
export const playerUrl = (source: ByteSource, mime: string, signal: AbortSignal) =>
  mediaUrls.ofSource(source, /^(?:audio|video)\/[\w-]+$/u.test(mime) ? mime : "audio/mp4", signal);
