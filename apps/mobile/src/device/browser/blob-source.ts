import type { ByteSource } from "@photo-vault/core";

import { rethrow } from "./faults";

export function blobSource(blob: Blob): ByteSource {
  return {
    size: blob.size,
    blob,
    async read(offset, length) {
      const range = blob.slice(offset, offset + length);
      return new Uint8Array(await range.arrayBuffer().catch(rethrow));
    },
    close: async () => {},
  };
}
