import pLimit from "p-limit";

import type { Files } from "@photo-vault/vault";

import { blobSource } from "./browser/blob-source";
import { rethrow } from "./browser/faults";
import { fileAt, privateFolder } from "./browser/folders";
import { sealInWorker, stopSealing } from "./browser/sealing";
import { copyForWorker, WorkerLink } from "./browser/worker";
import type { FilesWorker } from "./workers/files.worker";

export async function openFiles(): Promise<Files> {
  const root = await privateFolder();
  const writer = new WorkerLink<FilesWorker>("files");
  // A flush blocks its thread until the disk answers, so it does not share one with the writes.
  const flusher = new WorkerLink<FilesWorker>("files");
  // A flush holds its file exclusively: a second flush or a removal of that file would be refused.
  const inTurn = pLimit(1);

  return {
    async create(path) {
      await writer.call((files) => files.create(path)).catch(rethrow);
      return {
        write: (bytes) =>
          writer.call((files) => files.append(path, copyForWorker(bytes))).catch(rethrow),
        close: () => writer.call((files) => files.close(path)).catch(rethrow),
      };
    },
    seal: sealInWorker,
    open: (path) =>
      fileAt(root, path)
        .then((handle) => handle.getFile())
        .then(blobSource, rethrow),
    async flush(paths) {
      await inTurn.map(paths, (path) => flusher.call((files) => files.flush(path)).catch(rethrow));
    },
    async remove(path) {
      await stopSealing(path);
      await inTurn(() => writer.call((files) => files.remove(path)).catch(rethrow));
    },
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return Math.max(0, quota - usage);
    },
    isPermanent: () => navigator.storage.persist(),
    // No library writes plaintext to a browser's storage.
    sweepTemporary: async () => {},
  };
}
