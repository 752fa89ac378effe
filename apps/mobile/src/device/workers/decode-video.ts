import { CanvasSink } from "mediabunny";

import type { ByteSource } from "@photo-vault/core";
import { withMedia } from "@photo-vault/vault";

import type { Picture } from "./decode-photo";

/** The first frame that a player shows, upright. */
export function decodeVideo(source: ByteSource): Promise<Picture> {
  return withMedia(source, async (input) => {
    const track = await input.getPrimaryVideoTrack();
    const start = Math.max(0, (await track?.getFirstTimestamp()) ?? 0);
    const frame = track && (await new CanvasSink(track).getCanvas(start));
    if (!frame) throw new Error("The video has no frame that can be decoded.");
    return frame.canvas;
  });
}
