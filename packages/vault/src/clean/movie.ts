import { fromText, readExactly } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { findBox, topBoxes } from "../media/boxes.ts";
import { asciiOf } from "../media/reader.ts";
import type { Layout, Span } from "./layout.ts";
import { cleanMovieIndex } from "./movie-index.ts";

const INDEX_BYTES = 128 * 1024 ** 2;
const FIRST_FRAME_BYTES = 4096;
const STANDARD_BRANDS = /^(?:qt {2}|iso[m\d]|mp4[12]|M4[AV] |3g[p2].|avc1)$/u;

/** Some makers put their own name among the brands. */
function cleanBrands(ftyp: Uint8Array): void {
  for (let at = 0; at < ftyp.length; at += 4) {
    const brand = ftyp.subarray(at, at + 4);
    if (at === 4) brand.fill(0);
    else if (!STANDARD_BRANDS.test(asciiOf(brand))) brand.set(fromText("isom"));
  }
}

/** Camcorders write the place and their model into the frames themselves, under this mark. */
function refuseMarkedFrames(frame: Uint8Array): void {
  if (asciiOf(frame.subarray(0, FIRST_FRAME_BYTES)).includes("MDPM")) {
    throw new RangeError("The frames hold camera data.");
  }
}

/**
 * Cleans an MP4 or QuickTime file of any size without copying it: only its index is rewritten, and
 * whatever is not a sample of a kept track reads as zeros. Null for a fragmented file.
 */
export async function cleanMovie(
  source: ByteSource,
): Promise<{ layout: Layout; isVideo: boolean } | null> {
  const spans: Span[] = [];
  let tracks: ReturnType<typeof cleanMovieIndex> = [];
  let size = 0;
  for (const { type, start, head, ...box } of await topBoxes(source)) {
    let bytes = head;
    if (type === "ftyp" || type === "moov") {
      if (box.size > INDEX_BYTES) throw new RangeError("The index is too large.");
      bytes = new Uint8Array(await readExactly(source, start, box.size));
      const body = bytes.subarray(head.length);
      if (type === "ftyp") cleanBrands(body);
      else if (findBox(body, "mvex")) return null;
      else tracks = cleanMovieIndex(body);
    } else if (type !== "mdat") {
      bytes.set(fromText("free"), 4);
    }
    if (type === "moov" || type === "mdat") size = start + box.size;
    spans.push({ start, end: start + bytes.length, bytes });
  }

  const samples = tracks.flatMap(({ chunks }) => chunks).filter(({ start, end }) => end > start);
  const ordered = [...spans.filter(({ start }) => start < size), ...samples];
  ordered.sort((a, b) => a.start - b.start);
  const overlaps = ordered.some(({ end }, at) => end > (ordered[at + 1]?.start ?? size));
  if (samples.length === 0 || overlaps) throw new RangeError("The index does not fit the file.");
  const firstFrame = tracks.find(({ isVideo }) => isVideo)?.chunks[0];
  if (firstFrame) refuseMarkedFrames(await source.read(firstFrame.start, FIRST_FRAME_BYTES));
  return { layout: { size, spans: ordered }, isVideo: firstFrame !== undefined };
}
