import { mkdir, open, rm, statfs } from "node:fs/promises";
import type { FileHandle } from "node:fs/promises";
import { dirname, join } from "node:path";

import { AppError, withOpen } from "@photo-vault/core";
import type { ByteSink, ByteSource, ErrorCode } from "@photo-vault/core";
import type { Files } from "@photo-vault/vault";

import { free } from "./bytes.ts";

const WRITE_BEHIND_BYTES = 32 * 1024 ** 2;

const causes: Record<string, ErrorCode> = {
  EACCES: "noPermission",
  ENOENT: "notFound",
  ENOSPC: "diskFull",
};

function translate(cause: NodeJS.ErrnoException): never {
  throw new AppError(causes[cause.code ?? ""] ?? "unreadable", { cause });
}

export async function openDiskFile(path: string): Promise<ByteSource> {
  const handle = await open(path, "r").catch(translate);
  const { size } = await handle.stat();
  return {
    size,
    async read(offset, length, spent) {
      const bytes =
        spent && spent.length >= length
          ? spent.subarray(0, length)
          : new Uint8Array(Buffer.allocUnsafeSlow(length).buffer);
      let filled = 0;
      while (filled < length) {
        const { bytesRead } = await handle
          .read(bytes, filled, length - filled, offset + filled)
          .catch(translate);
        if (bytesRead === 0) break;
        filled += bytesRead;
      }
      return bytes.subarray(0, filled);
    },
    close: () => handle.close(),
  };
}

/** A long file goes to disk while it is still being written, so its flush has little left to do. */
function sinkOver(handle: FileHandle): ByteSink {
  let unflushed = 0;
  let flushing = Promise.resolve();
  return {
    async write(bytes, givenAway) {
      await handle.writeFile(bytes).catch(translate);
      unflushed += bytes.length;
      if (givenAway) free(bytes);
      if (unflushed < WRITE_BEHIND_BYTES) return;
      unflushed = 0;
      flushing = flushing.then(() => handle.datasync());
      // A failure is reported by `close`.
      flushing.catch(() => {});
    },
    close: () => flushing.catch(translate).finally(() => handle.close()),
  };
}

const flushPath = (path: string) =>
  withOpen(open(path, "r"), (handle) => handle.sync()).catch(translate);

export function diskFiles(root: string): Files {
  return {
    async create(path) {
      const target = join(root, path);
      await mkdir(dirname(target), { recursive: true }).catch(translate);
      const handle = await open(target, "w").catch(translate);
      return sinkOver(handle);
    },
    open: (path) => openDiskFile(join(root, path)),
    async flush(paths) {
      const targets = paths.map((path) => join(root, path));
      const folders = new Set(targets.map((target) => dirname(target)));
      await Promise.all([...targets, ...folders].map(flushPath));
    },
    remove: (path) => rm(join(root, path), { recursive: true, force: true }),
    async freeBytes() {
      await mkdir(root, { recursive: true });
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
    isPermanent: async () => true,
    // No library writes plaintext under Node.
    sweepTemporary: async () => {},
  };
}
