// A file goes from its source to the disk here, so the page copies none of its bytes.
import { expose } from "comlink";

import { sealFile, sourceOf, withOpen } from "@photo-vault/core";
import type { ByteSource, FileKey, Hasher } from "@photo-vault/core";

import { fileAt, privateFolder } from "../browser/folders";
import { borrow } from "../browser/loan";
import type { Loan } from "../browser/loan";
import { ciphers, sha256, WHOLE_HASH_BYTES } from "../browser/web-crypto";
import { writeAll } from "./write-all";

const root = privateFolder();
/** One file at a time. */
let job = { stop: new AbortController(), done: 0 };

/** A photo is read and hashed in one piece, and only a long file frame by frame. */
async function prepare(source: ByteSource): Promise<{ input: ByteSource; hasher: Hasher }> {
  if (source.size <= WHOLE_HASH_BYTES) {
    const whole = await source.read(0, source.size + 1);
    const hasher = { update: async () => {}, digest: () => sha256(whole) };
    return { input: { ...sourceOf(whole), size: source.size }, hasher };
  }
  const streaming = await (await import("./streaming-hash")).createSHA256();
  const hasher: Hasher = {
    update: async (bytes) => void streaming.update(bytes),
    digest: async () => streaming.digest("binary"),
  };
  return { input: source, hasher };
}

const sealer = {
  seal(path: string, key: FileKey, loan: Loan, size: number): Promise<string> {
    job = { stop: new AbortController(), done: 0 };
    return withOpen(borrow(loan, size), async (source) => {
      const { input, hasher } = await prepare(source);
      const handle = await (await fileAt(await root, path, true)).createSyncAccessHandle();
      try {
        handle.truncate(0);
        const sink = { write: async (bytes: Uint8Array) => writeAll(handle, bytes) };
        const hash = await sealFile({ ...ciphers, createSha256: () => hasher }, key, input, sink, {
          signal: job.stop.signal,
          onBytes: (count) => (job.done += count),
        });
        handle.flush();
        return hash;
      } finally {
        handle.close();
      }
    });
  },
  bytesDone: () => job.done,
  stop: () => job.stop.abort(),
};

export type SealWorker = typeof sealer;
expose(sealer);
