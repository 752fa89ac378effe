import {
  ADTS,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  QTFF,
  StreamSource,
  WAVE,
  WEBM,
} from "mediabunny";

import { readExactly } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

/** Opens a video or a sound for its tracks and tags, without decoding. Leaves `source` open. */
export async function withMedia<Result>(
  source: ByteSource,
  work: (input: Input) => Promise<Result>,
): Promise<Result> {
  const input = new Input({
    // No playlist formats: those name other files to fetch.
    formats: [MP4, QTFF, WEBM, MATROSKA, OGG, WAVE, FLAC, MP3, ADTS],
    source: new StreamSource({
      getSize: () => source.size,
      read: (start, end) => readExactly(source, start, end - start),
    }),
  });
  try {
    return await work(input);
  } finally {
    input.dispose();
  }
}
