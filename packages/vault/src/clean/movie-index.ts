// Blanks an MP4 or QuickTime index in place. Nothing moves, so every offset in it stays true.
import { fromText } from "@photo-vault/core";

import { boxesIn, findBox, needBox } from "../media/boxes.ts";
import type { Box } from "../media/boxes.ts";
import { asciiOf, Reader } from "../media/reader.ts";
import type { Span } from "./layout.ts";

const setOf = (names: string) => new Set(names.split(" "));

const CONTAINERS = setOf("trak edts mdia minf dinf stbl");
const TIMED = setOf("mvhd tkhd mdhd");
const PLAYBACK = setOf(
  "elst tapt vmhd smhd stts ctts cslg stss stps sdtp stsc stsz stco co64 sgpd sbgp",
);
/** Motion JPEG is not here: each of its frames can carry Exif. */
const VIDEO_CODECS = setOf(
  "avc1 avc3 hvc1 hev1 dvh1 dvhe av01 vp08 vp09 mp4v s263 apch apcn apcs apco ap4h",
);
const DECODING = setOf(
  "avcC hvcC lhvC av1C vpcC esds d263 dvcC dvvC colr gama pasp clap fiel mdcv clli amve vexu",
);
const VIDEO_ENTRY_BYTES = 78;

function blank({ whole, body }: Box): void {
  whole.set(fromText("free"), 4);
  body.fill(0);
}

/** Blanks the boxes that `keep` turns down, and any loose bytes after the last. */
function keepOnly(parent: Uint8Array, keep: (box: Box) => boolean): void {
  let end = 0;
  for (const box of boxesIn(parent)) {
    if (!keep(box)) blank(box);
    end += box.whole.length;
  }
  parent.fill(0, end);
}

const handlerOf = (track: Uint8Array) =>
  asciiOf(findBox(track, "mdia", "hdlr")?.subarray(8, 12) ?? new Uint8Array());

function cleanCodecs(descriptions: Uint8Array, isVideo: boolean): void {
  for (const { type, body } of boxesIn(descriptions.subarray(8))) {
    body.fill(0, 12, 16); // The vendor.
    if (!isVideo) continue;
    if (!VIDEO_CODECS.has(type)) throw new RangeError("The video's codec may hold metadata.");
    body.fill(0, 42, 74); // The encoder's name.
    keepOnly(body.subarray(VIDEO_ENTRY_BYTES), (box) => DECODING.has(box.type));
  }
}

function cleanBox({ type, body }: Box, isVideo: boolean): boolean {
  if (CONTAINERS.has(type)) keepOnly(body, (box) => cleanBox(box, isVideo));
  else if (TIMED.has(type)) body.fill(0, 4, body[0] ? 20 : 12);
  else if (type === "hdlr") body.fill(0, 12);
  else if (type === "stsd") cleanCodecs(body, isVideo);
  // A data reference says "this file", or names another one by its path.
  else if (type === "dref") for (const entry of boxesIn(body.subarray(8))) entry.body.fill(0, 4);
  else return PLAYBACK.has(type);
  return true;
}

/** Where a track's samples lie in the file. */
function chunksOf(track: Uint8Array): Span[] {
  const table = needBox(track, "mdia", "minf", "stbl");
  const wide = findBox(table, "co64");
  const offsets = new Reader(wide ?? needBox(table, "stco"), 4);
  const runReader = new Reader(needBox(table, "stsc"), 4);
  const runs = runReader.list(runReader.uint(4), () => {
    const [firstChunk = 0, samples = 0] = runReader.list(3, () => runReader.uint(4));
    return { firstChunk, samples };
  });
  const sizes = new Reader(needBox(table, "stsz"), 4);
  const evenSize = sizes.uint(4);
  // Old QuickTime sound counts in frames, not bytes.
  if (evenSize === 1) throw new RangeError("The samples' sizes are not stated.");
  sizes.at += 4;

  let [run, chunk] = [0, 0];
  return offsets.list(offsets.uint(4), () => {
    chunk++;
    while ((runs[run + 1]?.firstChunk ?? Infinity) <= chunk) run++;
    const samples = runs[run]?.samples ?? 0;
    const start = offsets.uint(wide ? 8 : 4);
    let end = start + samples * evenSize;
    if (evenSize === 0) for (let sample = 0; sample < samples; sample++) end += sizes.uint(4);
    return { start, end };
  });
}

/** Keeps picture and sound. Tracks of GPS, motion, text, time codes and stills go, as do all tags. */
export function cleanMovieIndex(moov: Uint8Array): { isVideo: boolean; chunks: Span[] }[] {
  const tracks: { isVideo: boolean; chunks: Span[] }[] = [];
  keepOnly(moov, (box) => {
    if (box.type !== "trak") return box.type === "mvhd" && cleanBox(box, false);
    const handler = handlerOf(box.body);
    if (handler !== "vide" && handler !== "soun") return false;
    const isVideo = handler === "vide";
    // A further video track is a thumbnail or a depth map.
    if (isVideo && tracks.some((track) => track.isVideo)) return false;
    tracks.push({ isVideo, chunks: chunksOf(box.body) });
    return cleanBox(box, isVideo);
  });
  return tracks;
}
