import type { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

/** Where pieces rest. Keys are made by the server and are safe as file names. */
export interface BlobStore {
  /** All or nothing. Resolves once the bytes would survive a power cut. */
  put(key: string, chunks: Readable): Promise<void>;
  /** Null where there is no such piece. */
  get(key: string): Promise<Uint8Array | null>;
  remove(key: string): Promise<void>;
}

export function memoryStore(pieces: Map<string, Uint8Array>): BlobStore {
  return {
    put: async (key, chunks) => void pieces.set(key, new Uint8Array(await buffer(chunks))),
    get: async (key) => pieces.get(key) ?? null,
    remove: async (key) => void pieces.delete(key),
  };
}
