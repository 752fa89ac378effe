import { createWriteStream } from "node:fs";
import { mkdir, open, readdir, readFile, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import { pipeline } from "node:stream/promises";

import { CHUNK_BYTES } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import type { BlobStore } from "./store.ts";

const LEFTOVER_MS = 20 * 60_000;

/** A new name is durable only once its folder is flushed. Windows cannot flush a folder. */
async function flushFolder(path: string): Promise<void> {
  if (process.platform === "win32") return;
  await using folder = await open(path, "r");
  await folder.sync();
}

export async function openDiskStore(root: string): Promise<BlobStore> {
  const incoming = join(root, "incoming");
  const shelves = Array.from({ length: 256 }, (_, n) => n.toString(16).padStart(2, "0"));
  for (const folder of ["incoming", ...shelves]) {
    await mkdir(join(root, folder), { recursive: true, mode: 0o700 });
  }
  await flushFolder(root);
  await flushFolder(dirname(root));

  // What a killed server left. Another process may still be writing some of it, hence the wait.
  const leftovers = await readdir(incoming);
  const clear = () => Promise.allSettled(leftovers.map((name) => rm(join(incoming, name))));
  setTimeout(clear, LEFTOVER_MS).unref();

  const pathOf = (key: string) => join(root, key.slice(0, 2), key);
  return {
    async put(key, chunks) {
      const partial = join(incoming, newId());
      try {
        const options = { flush: true, mode: 0o600, highWaterMark: CHUNK_BYTES };
        await pipeline(chunks, createWriteStream(partial, options));
        await rename(partial, pathOf(key));
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
      await flushFolder(dirname(pathOf(key)));
    },
    get: (key) =>
      readFile(pathOf(key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
