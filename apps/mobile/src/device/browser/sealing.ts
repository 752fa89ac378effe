import { stopIfAborted } from "@photo-vault/core";
import type { ByteSource, FileKey, StreamOptions } from "@photo-vault/core";

import type { SealWorker } from "../workers/seal.worker";
import { rethrow } from "./faults";
import { lend } from "./loan";
import { WHOLE_HASH_BYTES } from "./web-crypto";
import type { WorkerLink } from "./worker";
import { workerPool } from "./worker-pool";

const PROGRESS_MS = 200;

// Apart, so that a capture or a preview never waits behind long videos.
const forShort = workerPool<SealWorker>("seal");
const forLong = workerPool<SealWorker>("seal");
const running = new Map<string, { stop(): void; ended: Promise<unknown> }>();

/** Reports progress, and stops the worker if the signal has aborted, until the result is called. */
function follow(worker: WorkerLink<SealWorker>, { signal, onBytes }: StreamOptions) {
  let reported = 0;
  const reach = (done: number) => {
    if (done > reported) onBytes?.(done - reported);
    reported = Math.max(reported, done);
  };
  const stop = () => void worker.call((sealer) => sealer.stop()).catch(() => {});
  const timer = setInterval(() => {
    if (signal?.aborted) stop();
    else worker.call((sealer) => sealer.bytesDone()).then(reach, () => {});
  }, PROGRESS_MS);
  return { reach, stop, end: () => clearInterval(timer) };
}

export function sealInWorker(
  path: string,
  key: FileKey,
  source: ByteSource,
  options: StreamOptions = {},
): Promise<string> {
  const onWorker = source.size <= WHOLE_HASH_BYTES ? forShort : forLong;
  return onWorker((worker) =>
    lend(source, async (loan) => {
      stopIfAborted(options.signal);
      const { reach, stop, end } = follow(worker, options);
      const sealing = worker.call((sealer) => sealer.seal(path, key, loan, source.size));
      running.set(path, { stop, ended: sealing.catch(() => {}) });
      const hash = await sealing.catch(rethrow).finally(() => {
        end();
        running.delete(path);
      });
      stopIfAborted(options.signal);
      reach(source.size);
      return hash;
    }),
  );
}

/** A browser refuses to delete a file that is open for writing. */
export async function stopSealing(path: string): Promise<void> {
  const inTheWay = [...running].filter(([open]) => `${open}/`.startsWith(`${path}/`));
  for (const [, { stop }] of inTheWay) stop();
  await Promise.all(inTheWay.map(([, { ended }]) => ended));
}
