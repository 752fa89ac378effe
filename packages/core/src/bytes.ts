import { base64, hex, utf8 } from "@scure/base";

import { AppError } from "./errors.ts";

export const toHex = hex.encode;
export const toBase64 = base64.encode;
export const fromBase64 = base64.decode;
export const fromText = utf8.decode;
export const toText = utf8.encode;

/** Bytes that can be read in any order without holding them all in memory. */
export interface ByteSource {
  readonly size: number;
  /**
   * Returns fewer bytes than asked only where the data ends. Calls may overlap. `spent` hands back
   * an earlier result that the caller is done with, whose memory the source may use again.
   */
  read(offset: number, length: number, spent?: Uint8Array): Promise<Uint8Array>;
  close(): Promise<void>;
  /** The same bytes as a phone file or a browser Blob, where one exists, so decoders need no copy. */
  readonly uri?: string;
  readonly blob?: Blob;
}

export interface ByteSink {
  /**
   * Appends. One call at a time; the caller leaves `bytes` unchanged afterwards. With `givenAway`
   * nobody will read them again either, so the sink may free their memory.
   */
  write(bytes: Uint8Array, givenAway?: boolean): Promise<void>;
  close(): Promise<void>;
}

export const CHUNK_BYTES = 1024 ** 2;

export function concatBytes(pieces: readonly Uint8Array[]): Uint8Array {
  const joined = new Uint8Array(pieces.reduce((sum, piece) => sum + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

export function sourceOf(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
    close: async () => {},
  };
}

/** Reads a range that must lie inside the source: a short read is a fault, never an end. */
export async function readExactly(
  source: ByteSource,
  offset: number,
  length: number,
  spent?: Uint8Array,
) {
  const bytes = await source.read(offset, length, spent);
  if (bytes.length !== length) throw new AppError("unreadable");
  return bytes;
}

export async function* chunksOf(source: ByteSource, chunkBytes = CHUNK_BYTES) {
  for (let offset = 0; offset < source.size; offset += chunkBytes) {
    yield await readExactly(source, offset, Math.min(chunkBytes, source.size - offset));
  }
}

/** Runs `work` and closes the source or sink whatever happens. */
export async function withOpen<Handle extends { close(): Promise<void> }, Result>(
  opening: Handle | Promise<Handle>,
  work: (handle: Handle) => Promise<Result>,
): Promise<Result> {
  const handle = await opening;
  try {
    return await work(handle);
  } finally {
    await handle.close();
  }
}

export function readAll(opening: ByteSource | Promise<ByteSource>): Promise<Uint8Array> {
  return withOpen(opening, (source) => readExactly(source, 0, source.size));
}
