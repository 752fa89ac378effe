import { ALL_FORMATS, CanvasSink, Input, StreamSource } from "mediabunny";

import type { Picture } from "./decode-photo";

export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

/** The first frame that a player shows, upright. */
export async function decodeVideo(size: number, read: ReadRange): Promise<Picture> {
  const source = new StreamSource({
    getSize: () => size,
    read: (start, end) => read(start, end - start),
  });
  const input = new Input({ source, formats: ALL_FORMATS });
  try {
    const track = await input.getPrimaryVideoTrack();
    const start = Math.max(0, (await track?.getFirstTimestamp()) ?? 0);
    const frame = track && (await new CanvasSink(track).getCanvas(start));
    if (!frame) throw new Error("The video has no frame that can be decoded.");
    return frame.canvas;
  } finally {
    input.dispose();
  }
}
