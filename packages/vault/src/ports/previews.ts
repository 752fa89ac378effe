import type { ByteSource } from "@photo-vault/core";

export interface Rendering {
  /** Upright, with no metadata. */
  jpeg: Uint8Array;
  width: number;
  height: number;
}

export interface Previews {
  /** A photo, or a video's first frame, at most `maxEdge` a side. Null if this device cannot decode it. */
  render(source: ByteSource, mime: string, maxEdge: number): Promise<Rendering | null>;
}
