// The box structure that MP4, QuickTime, HEIC and AVIF share.
import { concatBytes, fromText } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { Reader, uintBytes } from "./reader.ts";

export interface Box {
  type: string;
  /** Views of the bytes that were parsed. */
  whole: Uint8Array;
  body: Uint8Array;
}

const LONGEST_HEADER = 16;

/** `room` is what is left of the parent, all of which a box of size zero takes. */
function readHeader(bytes: Uint8Array, room: number) {
  const reader = new Reader(bytes);
  const stated = reader.uint(4);
  const type = reader.ascii(4);
  const size = stated === 1 ? reader.uint(8) : stated || room;
  return { type, size, headerSize: reader.at, fits: size >= reader.at && size <= room };
}

/** Stops where what follows is no box. */
export function boxesIn(bytes: Uint8Array): Box[] {
  const boxes: Box[] = [];
  for (let rest = bytes; rest.length >= 8;) {
    const { type, size, headerSize, fits } = readHeader(rest, rest.length);
    if (!fits) break;
    boxes.push({ type, whole: rest.subarray(0, size), body: rest.subarray(headerSize, size) });
    rest = rest.subarray(size);
  }
  return boxes;
}

export function findBox(bytes: Uint8Array | undefined, ...path: string[]): Uint8Array | undefined {
  return path.reduce(
    (parent, type) => parent && boxesIn(parent).find((box) => box.type === type)?.body,
    bytes,
  );
}

export function needBox(bytes: Uint8Array, ...path: string[]): Uint8Array {
  const body = findBox(bytes, ...path);
  if (!body) throw new RangeError(`The ${path.join("/")} box is missing.`);
  return body;
}

export function makeBox(type: string, ...content: Uint8Array[]): Uint8Array {
  const body = concatBytes(content);
  return concatBytes([uintBytes(body.length + 8, 4), fromText(type), body]);
}

/** The outermost boxes, found without reading what they hold. */
export async function topBoxes(source: ByteSource) {
  const boxes = [];
  for (let start = 0; source.size - start >= 8;) {
    const head = await source.read(start, LONGEST_HEADER);
    const { fits, ...header } = readHeader(head, source.size - start);
    if (!fits) break;
    boxes.push({ ...header, start, head: new Uint8Array(head.subarray(0, header.headerSize)) });
    start += header.size;
    // The rest of a fragmented file is thousands of boxes, and of no use here.
    if (header.type === "moof") break;
  }
  return boxes;
}
