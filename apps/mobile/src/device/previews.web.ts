import { proxy } from "comlink";
import pLimit from "p-limit";

import type { Previews } from "@photo-vault/vault";

import { copyForWorker, WorkerLink } from "./browser/worker";
import type { PreviewsWorker } from "./workers/previews.worker";

const WORKERS = Math.min(4, navigator.hardwareConcurrency);
/** A photo is decoded from memory, which a file of any size must not exhaust. */
const PHOTO_BYTES = 256 * 1024 ** 2;
/** Idle workers are ended, and with them the last photo that each decoder holds. */
const IDLE_MS = 3000;
/** A decoder that hangs on a broken file must not hold up the import behind it. */
const PATIENCE_MS = 120_000;

const inTurn = pLimit(WORKERS);
const idle = Array.from({ length: WORKERS }, () => new WorkerLink<PreviewsWorker>("previews"));
let idleTimer: ReturnType<typeof setTimeout> | undefined;

async function withWorker<Result>(work: (worker: WorkerLink<PreviewsWorker>) => Promise<Result>) {
  const worker = idle.pop() ?? new WorkerLink<PreviewsWorker>("previews");
  const watchdog = setTimeout(() => worker.stop(), PATIENCE_MS);
  try {
    return await work(worker);
  } finally {
    clearTimeout(watchdog);
    idle.push(worker);
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => idle.forEach((spare) => spare.stop()), IDLE_MS);
  }
}

export const previews: Previews = {
  async render(source, mime, maxEdge) {
    const isPhoto = mime.startsWith("image/") && source.size <= PHOTO_BYTES;
    if (!isPhoto && !mime.startsWith("video/")) return null;
    // The worker answers null to any failure, but a failed read is no verdict on the format.
    let readFailure: unknown;
    const read = (offset: number, length: number) =>
      source.read(offset, length).then(copyForWorker, (error: unknown) => {
        readFailure = error;
        throw error;
      });
    const rendering = await inTurn(withWorker<Awaited<ReturnType<Previews["render"]>>>, (worker) =>
      worker
        .call((api) => api.render(source.blob ?? proxy(read), source.size, mime, maxEdge))
        .catch(() => null),
    );
    if (readFailure) throw readFailure;
    return rendering;
  },
};
