import { AppError, readExactly } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { mimeOf } from "../import/inspect-type.ts";
import type { Previews } from "../ports/index.ts";
import { cleanHeif } from "./heif.ts";
import { laidOut, layoutOf } from "./layout.ts";
import type { Layout } from "./layout.ts";
import { cleanMovie } from "./movie.ts";
import { remux } from "./remux.ts";
import { cleanGif, cleanJpeg, cleanPng, cleanWebp } from "./simple-pictures.ts";

/** Only MP4 and QuickTime are cleaned without being held in memory. */
const IN_MEMORY_BYTES = 200 * 1000 ** 2;
/** The largest picture that every device can draw. */
const CONVERTED_EDGE = 4096;
const MOVIE = /^(?:video|audio)\/(?:mp4|quicktime|3gpp2?|x-m4[av])$/u;

const pictures: Record<string, [clean: (bytes: Uint8Array) => Uint8Array, extension: string]> = {
  "image/apng": [cleanPng, "png"],
  "image/avif": [cleanHeif, "avif"],
  "image/gif": [cleanGif, "gif"],
  "image/heic": [cleanHeif, "heic"],
  "image/heif": [cleanHeif, "heif"],
  "image/jpeg": [cleanJpeg, "jpg"],
  "image/png": [cleanPng, "png"],
  "image/webp": [cleanWebp, "webp"],
};

export interface Cleaning {
  mime: string;
  /** Without the dot. */
  extension: string;
  layout: Layout;
}

/** A parser's complaint means "not this way". A failed read or a lock is passed on as it is. */
function nullIfMalformed(error: unknown): null {
  if (error instanceof AppError) throw error;
  return null;
}

async function rewrite(source: ByteSource, mime: string): Promise<Cleaning | null> {
  const movie = MOVIE.test(mime) ? await cleanMovie(source) : null;
  if (movie) {
    const { layout, isVideo } = movie;
    if (!isVideo) return { layout, mime: "audio/mp4", extension: "m4a" };
    if (mime === "video/quicktime") return { layout, mime, extension: "mov" };
    return { layout, mime: "video/mp4", extension: "mp4" };
  }
  if (source.size > IN_MEMORY_BYTES) return null;
  if (/^(?:video|audio)\/|\/ogg$/u.test(mime)) {
    const { bytes, ...kind } = await remux(source);
    return { ...kind, layout: layoutOf(bytes) };
  }
  if (mime === "application/pdf") {
    const { cleanPdf } = await import("./pdf.ts");
    const bytes = await cleanPdf(await readExactly(source, 0, source.size));
    return { mime, extension: "pdf", layout: layoutOf(bytes) };
  }
  const [clean, extension] = pictures[mime] ?? [];
  if (!clean || !extension) return null;
  return { mime, extension, layout: layoutOf(clean(await readExactly(source, 0, source.size))) };
}

async function convert(previews: Previews, source: ByteSource, mime: string) {
  const rendering =
    mime.startsWith("image/") && (await previews.render(source, mime, CONVERTED_EDGE));
  if (!rendering) return null;
  // A system's encoder can add tags of its own.
  return { mime: "image/jpeg", extension: "jpg", layout: layoutOf(cleanJpeg(rendering.jpeg)) };
}

/** Works out the cleaned file once, so that it can be read as often as needed. Leaves `source` open. */
export async function planCleaning(previews: Previews, source: ByteSource): Promise<Cleaning> {
  const mime = await mimeOf(source);
  const cleaning =
    (await rewrite(source, mime).catch(nullIfMalformed)) ??
    (await convert(previews, source, mime).catch(nullIfMalformed));
  if (!cleaning) throw new AppError("cannotClean");
  return cleaning;
}

/**
 * The same picture, video, sound or PDF without location, camera data, dates, thumbnails or trailers.
 * The content decides the type. Throws `cannotClean` for what can be neither cleaned nor converted.
 * The result reads from `source`, and closing it closes `source`.
 */
export async function cleanFile(previews: Previews, source: ByteSource) {
  const { layout, ...kind } = await planCleaning(previews, source);
  return { ...kind, source: laidOut(source, layout) };
}
