import {
  BufferTarget,
  Conversion,
  FlacOutputFormat,
  MkvOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
  WebMOutputFormat,
} from "mediabunny";
import type { OutputFormat } from "mediabunny";

import type { ByteSource } from "@photo-vault/core";

import { withMedia } from "../media/input.ts";

const containers: Record<string, new () => OutputFormat> = {
  FLAC: FlacOutputFormat,
  Matroska: MkvOutputFormat,
  MP3: Mp3OutputFormat,
  Ogg: OggOutputFormat,
  WAVE: WavOutputFormat,
  WebM: WebMOutputFormat,
};

/** Moves the picture and sound, still coded as they are, into a new container with no tags. */
export function remux(source: ByteSource) {
  return withMedia(source, async (input) => {
    const format = new (containers[(await input.getFormat()).name] ?? Mp4OutputFormat)();
    const target = new BufferTarget();
    const output = new Output({ format, target });
    const conversion = await Conversion.init({
      input,
      output,
      tracks: "primary",
      // Sound that starts a few milliseconds before zero is moved, since a phone cannot recode it.
      copy: { mode: "forced", shiftTolerance: Infinity },
      tags: { creationTime: null },
      showWarnings: false,
    });
    // A video that lost its sound on the way would be a wrong result.
    if (conversion.discardedTracks.length > 0) throw new RangeError("A track cannot be copied.");
    await conversion.execute();
    const isVideo = conversion.utilizedTracks.some((track) => track.isVideoTrack());
    const extension = format.fileExtension.slice(1);
    return {
      bytes: new Uint8Array(target.buffer ?? new ArrayBuffer(0)),
      mime: format.mimeType.replace(/^\w+/u, isVideo ? "video" : "audio"),
      extension: extension === "mp4" && !isVideo ? "m4a" : extension,
    };
  });
}
