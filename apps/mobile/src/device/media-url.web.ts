import { stopIfAborted, withOpen } from "@photo-vault/core";

import { blobOf, IN_MEMORY_BYTES, offerStream } from "./browser/streams";
import type { MediaUrl, MediaUrls } from "./types";

const live = new Set<MediaUrl>();

function track(uri: string, revoke: () => void): MediaUrl {
  const url = {
    uri,
    release() {
      if (live.delete(url)) revoke();
    },
  };
  live.add(url);
  return url;
}

function ofBlob(blob: Blob): MediaUrl {
  const uri = URL.createObjectURL(blob);
  return track(uri, () => URL.revokeObjectURL(uri));
}

export const mediaUrls: MediaUrls = {
  ofBytes: (bytes, type) => ofBlob(new Blob([bytes as Uint8Array<ArrayBuffer>], { type })),

  async ofSource(source, mime, signal) {
    if (source.size <= IN_MEMORY_BYTES) {
      const blob = await withOpen(source, () => blobOf(source, mime, signal));
      stopIfAborted(signal);
      return ofBlob(blob);
    }
    const stream = await offerStream({ source, mime }).catch(async (error: unknown) => {
      await source.close();
      throw error;
    });
    const url = track(stream.uri, () => {
      stream.withdraw();
      void source.close();
    });
    if (signal.aborted) url.release();
    stopIfAborted(signal);
    return url;
  },

  releaseAll() {
    for (const url of live) url.release();
  },
};
