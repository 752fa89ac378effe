import { useEffect, useEffectEvent, useState } from "react";

import { AppError, limits, readExactly, stopIfAborted, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";
import { openOriginal, withMending } from "@photo-vault/vault";
import type { Item, ItemSource, Part } from "@photo-vault/vault";

import { mediaUrls } from "../../device/media-url";
import type { MediaUrl } from "../../device/types";

/** Above these a photo is drawn smaller: three are held at once, and a phone must survive that. */
const IN_MEMORY_BYTES = 24_000_000;
const IN_MEMORY_PIXELS = 26_000_000;
const RENDERED_EDGE = 4096;

/** A photo to show, in memory only. `redraw` converts a format that the platform cannot show. */
export async function loadPhoto(
  vault: ItemSource,
  item: Item,
  redraw: boolean,
  signal: AbortSignal,
) {
  const [part] = item.parts;
  const pixels = (item.width ?? 0) * (item.height ?? 0);
  if (pixels > limits.previewPixels) throw new AppError("unsupportedType");
  const asItIs = !redraw && part.size <= IN_MEMORY_BYTES && pixels <= IN_MEMORY_PIXELS;
  const read = async (source: ByteSource) => {
    stopIfAborted(signal);
    if (asItIs) return readExactly(source, 0, source.size);
    return (await vault.ports.previews.render(source, part.mime, RENDERED_EDGE))?.jpeg;
  };
  const bytes = await withMending(vault, item, () =>
    withOpen(openOriginal(vault, item, part), read),
  );
  stopIfAborted(signal);
  if (!bytes) throw new AppError("unsupportedType");
  return mediaUrls.ofBytes(bytes, asItIs ? part.mime : "image/jpeg");
}

export async function loadClip(vault: ItemSource, item: Item, part: Part, signal: AbortSignal) {
  return withMending(vault, item, async () =>
    mediaUrls.ofSource(await openOriginal(vault, item, part), part.mime, signal),
  );
}

/** Loads something to show whenever `key` changes, and lets go of it after. Null loads nothing. */
export function useMedia(
  key: string | null,
  load: (signal: AbortSignal) => Promise<MediaUrl>,
): { uri?: string; error?: unknown } {
  const start = useEffectEvent(load);
  const [loaded, setLoaded] = useState<{ key: string; uri?: string; error?: unknown }>();
  useEffect(() => {
    if (key === null) return;
    const stop = new AbortController();
    let url: MediaUrl | undefined;
    start(stop.signal).then(
      (made) => {
        url = made;
        if (stop.signal.aborted) made.release();
        else setLoaded({ key, uri: made.uri });
      },
      (error: unknown) => stop.signal.aborted || setLoaded({ key, error }),
    );
    return () => {
      stop.abort();
      url?.release();
      setLoaded(undefined);
    };
  }, [key]);
  return loaded?.key === key ? loaded : {};
}
