import type { ByteSource } from "@photo-vault/core";

export interface Rendering {
  /** Upright, with no metadata. */
  jpeg: Uint8Array;
  width: number;
  height: number;
}

export interface Previews {
  /**
   * A photo, or a video's first frame, at most `maxEdge` a side. Null if this device cannot decode
   * it. `quality`, up to 1, is for a picture that is more than a preview.
   */
  render(
    source: ByteSource,
    mime: string,
    maxEdge: number,
    quality?: number,
  ): Promise<Rendering | null>;
}
