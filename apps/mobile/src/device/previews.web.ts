import type { Previews } from "@photo-vault/vault";

import { lend } from "./browser/loan";
import { workerPool } from "./browser/worker-pool";
import type { PreviewsWorker } from "./workers/previews.worker";

/** A photo is decoded from memory, which a file of any size must not exhaust. */
const PHOTO_BYTES = 256 * 1024 ** 2;
/** A decoder that hangs on a broken file must not hold up the import behind it. */
const PATIENCE_MS = 120_000;

const onWorker = workerPool<PreviewsWorker>("previews");

export const previews: Previews = {
  async render(source, mime, maxEdge, quality) {
    const isPhoto = mime.startsWith("image/") && source.size <= PHOTO_BYTES;
    if (!isPhoto && !mime.startsWith("video/")) return null;
    return onWorker((worker) =>
      lend(source, (loan) => {
        const watchdog = setTimeout(() => worker.stop(), PATIENCE_MS);
        return worker
          .call((api) => api.render(loan, source.size, mime, maxEdge, quality))
          .catch(() => null)
          .finally(() => clearTimeout(watchdog));
      }),
    );
  },
};
