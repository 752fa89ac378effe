// Each format is copied block by block, and only the blocks that draw the picture are kept.
import CRC32 from "crc-32";
import ExifReader from "exifreader";

import { concatBytes, fromText } from "@photo-vault/core";

import { asciiOf, Reader, uintBytes } from "../media/reader.ts";

const startsWith = (bytes: Uint8Array, text: string) =>
  asciiOf(bytes.subarray(0, text.length)) === text;

/** Exif that says only which way is up. Null for a picture that is stored upright. */
function orientationOnly(picture: Uint8Array): Uint8Array | null {
  const tags = ExifReader.load(picture, {
    expanded: true,
    includeTags: { exif: ["Orientation"], file: true },
  });
  const orientation = Number(tags.exif?.Orientation?.value);
  if (!(orientation >= 2 && orientation <= 8)) return null;
  const entry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  return concatBytes([
    fromText("MM"),
    Uint8Array.of(0, 42, 0, 0, 0, 8, 0, 1, ...entry, 0, 0, 0, 0),
  ]);
}

const jpeg = { start: 0xd8, end: 0xd9, scan: 0xda, exif: 0xe1, icc: 0xe2, adobe: 0xee };

function jpegSegment(marker: number, body: Uint8Array): Uint8Array {
  return concatBytes([Uint8Array.of(0xff, marker), uintBytes(body.length + 2, 2), body]);
}

/** Compressed data runs to the next marker that is neither an escaped byte nor a restart. */
function scanEnd(bytes: Uint8Array, from: number): number {
  for (let at = bytes.indexOf(0xff, from); at !== -1; at = bytes.indexOf(0xff, at + 1)) {
    const next = bytes[at + 1] ?? 0;
    if (next !== 0 && next !== 0xff && (next & 0xf8) !== 0xd0) return at;
  }
  return bytes.length;
}

/** Ends with the first picture, which leaves out motion clips, depth maps and second pictures. */
export function cleanJpeg(bytes: Uint8Array): Uint8Array {
  const exif = orientationOnly(bytes);
  const kept = [Uint8Array.of(0xff, jpeg.start)] as Uint8Array[];
  if (exif) kept.push(jpegSegment(jpeg.exif, concatBytes([fromText("Exif\0\0"), exif])));
  for (const reader = new Reader(bytes, 2); reader.left > 0;) {
    let marker = reader.uint(1);
    if (marker !== 0xff) throw new RangeError("A JPEG marker is missing.");
    while (marker === 0xff) marker = reader.uint(1);
    if (marker === jpeg.end) break;
    const body = reader.bytes(reader.uint(2) - 2);
    if (marker < 0xc0 || marker === jpeg.start) throw new RangeError("A JPEG marker is unknown.");
    if (marker < 0xe0 || (marker === jpeg.icc && startsWith(body, "ICC_PROFILE\0"))) {
      kept.push(jpegSegment(marker, body));
    } else if (marker === jpeg.adobe && startsWith(body, "Adobe")) {
      kept.push(jpegSegment(marker, body.subarray(0, 12)));
    }
    if (marker === jpeg.scan) kept.push(reader.bytes(scanEnd(bytes, reader.at) - reader.at));
  }
  return concatBytes([...kept, Uint8Array.of(0xff, jpeg.end)]);
}

const PNG_CHUNKS = new Set(
  "IHDR PLTE IDAT IEND tRNS bKGD sBIT gAMA cHRM sRGB iCCP cICP mDCV cLLI acTL fcTL fdAT".split(" "),
);

export function cleanPng(bytes: Uint8Array): Uint8Array {
  const exif = orientationOnly(bytes);
  const reader = new Reader(bytes);
  const kept = [reader.bytes(8)];
  for (let type = ""; type !== "IEND";) {
    const start = reader.at;
    const length = reader.uint(4);
    type = reader.ascii(4);
    reader.bytes(length + 4);
    if (PNG_CHUNKS.has(type)) kept.push(bytes.subarray(start, reader.at));
    else if (/^[A-Z]/u.test(type)) throw new RangeError("The PNG needs a chunk that is unknown.");
    if (type === "IHDR" && exif) {
      const chunk = concatBytes([fromText("eXIf"), exif]);
      kept.push(uintBytes(exif.length, 4), chunk, uintBytes(CRC32.buf(chunk) >>> 0, 4));
    }
  }
  return concatBytes(kept);
}

const WEBP_CHUNKS = new Set(["VP8 ", "VP8L", "ALPH", "ANIM", "ICCP"]);
const webpFlags = { exif: 0x08, xmp: 0x04 };

function riffChunk(type: string, ...content: Uint8Array[]): Uint8Array {
  const body = concatBytes(content);
  const padding = new Uint8Array(body.length % 2);
  return concatBytes([fromText(type), uintBytes(body.length, 4).reverse(), body, padding]);
}

function webpChunks(bytes: Uint8Array, exif: Uint8Array | null): Uint8Array[] {
  const kept: Uint8Array[] = [];
  for (const reader = new Reader(bytes); reader.left > 0;) {
    const type = reader.ascii(4);
    const body = reader.bytes(reader.uintLittle(4));
    reader.at += body.length % 2;
    if (WEBP_CHUNKS.has(type)) {
      kept.push(riffChunk(type, body));
    } else if (type === "ANMF") {
      kept.push(riffChunk(type, body.subarray(0, 16), ...webpChunks(body.subarray(16), null)));
    } else if (type === "VP8X") {
      const flags = (body[0] ?? 0) & ~(webpFlags.exif | webpFlags.xmp);
      const header = Uint8Array.of(exif ? flags | webpFlags.exif : flags);
      kept.push(riffChunk(type, header, body.subarray(1, 10)));
    }
  }
  return exif ? [...kept, riffChunk("EXIF", exif)] : kept;
}

export function cleanWebp(bytes: Uint8Array): Uint8Array {
  const reader = new Reader(bytes, 4);
  const content = reader.bytes(reader.uintLittle(4)).subarray(4);
  const chunks = webpChunks(content, orientationOnly(bytes));
  return riffChunk("RIFF", fromText("WEBP"), concatBytes(chunks));
}

const gif = { extension: 0x21, image: 0x2c, end: 0x3b, control: 0xf9, application: 0xff };

export function cleanGif(bytes: Uint8Array): Uint8Array {
  const reader = new Reader(bytes);
  const skipPalette = (flags = 0) => reader.bytes(flags & 0x80 ? 6 << (flags & 7) : 0);
  const skipData = () => {
    while (reader.bytes(reader.uint(1)).length > 0);
  };
  skipPalette(reader.bytes(13)[10]);
  const kept = [bytes.subarray(0, reader.at)];
  for (let kind = reader.uint(1); kind !== gif.end; kind = reader.uint(1)) {
    const start = reader.at - 1;
    if (kind === gif.image) skipPalette(reader.bytes(9)[8]);
    else if (kind !== gif.extension) throw new RangeError("A GIF block is unknown.");
    const label = reader.uint(1);
    skipData();
    const block = bytes.subarray(start, reader.at);
    const loops = label === gif.application && startsWith(block.subarray(3), "NETSCAPE2.0");
    if (kind === gif.image || label === gif.control || loops) kept.push(block);
  }
  return concatBytes([...kept, Uint8Array.of(gif.end)]);
}
