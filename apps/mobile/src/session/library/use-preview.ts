import { useCallback, useSyncExternalStore } from "react";

import { followChanges } from "@photo-vault/vault";
import type { ItemSource } from "@photo-vault/vault";

import { mediaUrls } from "../../device/media-url";
import { useItemSource } from "./item-source";
import { perVault } from "./per-vault";
import { PreviewCache } from "./preview-cache";
import type { Preview } from "./preview-cache";

const cacheOf = perVault((vault: ItemSource) => {
  const cache = new PreviewCache(vault, mediaUrls);
  followChanges(vault, async () => cache.retryMissing());
  return cache;
});

/** An item's record and small picture, once decrypted. With null, nothing is read. */
export function usePreview(id: string | null): Preview | undefined {
  const cache = cacheOf(useItemSource());
  const subscribe = useCallback(
    (changed: () => void) => (id ? cache.watch(id, changed) : () => {}),
    [cache, id],
  );
  return useSyncExternalStore(subscribe, () => (id ? cache.peek(id) : undefined));
}
