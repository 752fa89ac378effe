import { DOMParser, onErrorStopParsing } from "@xmldom/xmldom";
import ExifReader from "exifreader";
import type { ExpandedTags, IncludeTagsOptions } from "exifreader";

import { CHUNK_BYTES } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { applePairingId, largestPicture } from "./inspect-tiff.ts";
import { wallTime } from "./inspect-time.ts";

const JPEG_HEAD_BYTES = CHUNK_BYTES / 4;
const LONGEST_LOOK_BYTES = 32 * CHUNK_BYTES;
const sizeAndExif: IncludeTagsOptions = {
  exif: ["DateTimeOriginal", "DateTimeDigitized", "Orientation", "MakerNote"],
  file: true,
  gif: true,
  png: true,
  riff: true,
};

function attempt<Value>(read: () => Value): Value | undefined {
  try {
    return read();
  } catch {
    return undefined;
  }
}

function storedSize(tags: ExpandedTags, bytes: Uint8Array) {
  if (tags.file?.FileType?.value === "tiff") return attempt(() => largestPicture(bytes)) ?? {};
  const group = tags.pngFile ?? tags.gif ?? tags.file;
  return {
    width: group?.["Image Width"]?.value ?? tags.riff?.ImageWidth?.value,
    height: group?.["Image Height"]?.value ?? tags.riff?.ImageHeight?.value,
  };
}

/** Editors often keep the capture time only here. Times of saving and GPS fixes are not it. */
function timeInXmp(bytes: Uint8Array): string | null {
  const domParser = new DOMParser({ onError: onErrorStopParsing });
  const { xmp } = ExifReader.load(bytes, {
    expanded: true,
    includeTags: { xmp: true, file: true },
    domParser,
  });
  const times = [xmp?.DateTimeOriginal, xmp?.DateCreated, xmp?.CreateDate];
  return times.map((time) => wallTime(time?.value)).find(Boolean) ?? null;
}

function factsIn(bytes: Uint8Array, mime: string) {
  const tags =
    attempt(() => ExifReader.load(bytes, { expanded: true, includeTags: sizeAndExif })) ?? {};
  const { exif, file } = tags;
  const { width = null, height = null } = storedSize(tags, bytes);
  // HEIC and AVIF turn by a property of their own, which Exif merely repeats.
  const sideways = /^image\/(?:hei|avif)/u.test(mime)
    ? Number(file?.Rotation?.value) % 180 === 90
    : Number(exif?.Orientation?.value) >= 5;
  const note = (exif?.MakerNote as { value: number[] } | undefined)?.value ?? [];
  return {
    width: sideways ? height : width,
    height: sideways ? width : height,
    takenAt:
      wallTime(exif?.DateTimeOriginal?.description) ??
      wallTime(exif?.DateTimeDigitized?.description) ??
      attempt(() => timeInXmp(bytes)) ??
      null,
    pairingId: attempt(() => applePairingId(Uint8Array.from(note))) ?? null,
  };
}

export async function photoFacts(source: ByteSource, mime: string) {
  const isJpeg = mime === "image/jpeg";
  const head = await source.read(0, Math.min(source.size, isJpeg ? JPEG_HEAD_BYTES : CHUNK_BYTES));
  const facts = factsIn(head, mime);
  // A JPEG's tags come before its size. Other formats may keep theirs after the picture.
  const complete = facts.width !== null && (isJpeg || facts.takenAt !== null);
  if (complete || head.length === source.size) return facts;
  return factsIn(await source.read(0, Math.min(source.size, LONGEST_LOOK_BYTES)), mime);
}
