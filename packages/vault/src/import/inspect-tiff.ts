// The two things that the Exif library leaves unread: Apple's maker note and a RAW file's pictures.
import { asciiOf, Reader } from "../media/reader.ts";

const tag = { pairingId: 0x11, width: 0x100, height: 0x101, subPictures: 0x14a };
const APPLE_NOTE = "Apple iOS\0";
const APPLE_NOTE_START = 14;
const SHORT = 3;

function readDirectory(bytes: Uint8Array, start: number, littleEndian: boolean) {
  const reader = new Reader(bytes, start);
  const uint = (length: number) => (littleEndian ? reader.uintLittle(length) : reader.uint(length));
  const entries = reader.list(uint(2), () => {
    const [id, type, count] = [uint(2), uint(2), uint(4)];
    const value = uint(type === SHORT ? 2 : 4);
    if (type === SHORT) reader.at += 2;
    return [id, { count, value }] as const;
  });
  return new Map(entries);
}

export function applePairingId(makerNote: Uint8Array): string | null {
  if (asciiOf(makerNote.subarray(0, APPLE_NOTE.length)) !== APPLE_NOTE) return null;
  const entry = readDirectory(makerNote, APPLE_NOTE_START, false).get(tag.pairingId);
  return entry ? new Reader(makerNote, entry.value).ascii(entry.count - 1) : null;
}

/** A RAW file's first picture is a thumbnail. The largest one is the photo. */
export function largestPicture(tiff: Uint8Array): { width?: number; height?: number } {
  const littleEndian = tiff[0] === 0x49;
  const uintAt = (at: number) => new Reader(tiff, at)[littleEndian ? "uintLittle" : "uint"](4);
  const first = readDirectory(tiff, uintAt(4), littleEndian);
  const { count = 0, value = 0 } = first.get(tag.subPictures) ?? {};
  const starts = Array.from({ length: Math.min(count, 16) }, (_, at) =>
    count === 1 ? value : uintAt(value + 4 * at),
  );
  const sizes = [first, ...starts.map((start) => readDirectory(tiff, start, littleEndian))].map(
    (tags) => ({ width: tags.get(tag.width)?.value, height: tags.get(tag.height)?.value }),
  );
  return sizes.reduce((best, size) => ((size.width ?? 0) > (best.width ?? 0) ? size : best));
}
