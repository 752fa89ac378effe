import { AppError } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { findBox, topBoxes } from "../media/boxes.ts";
import { withMedia } from "../media/input.ts";
import { Reader } from "../media/reader.ts";
import { photoFacts } from "./inspect-photo.ts";
import { wallTime, wallTimeAt } from "./inspect-time.ts";
import { mimeOf } from "./inspect-type.ts";

/** What a file's content says of itself. */
export interface Facts {
  mime: string;
  width: number | null;
  height: number | null;
  durationMs: number | null;
  takenAt: string | null;
  /** Apple's id that ties a Live Photo's still to its clip. */
  pairingId: string | null;
}

const INDEX_HEAD_BYTES = 4096;
const unknown = { width: null, height: null, durationMs: null, takenAt: null, pairingId: null };

/** What a player shows. The tracks run longer where an edit list trims them. Zero if not stated. */
async function statedSeconds(source: ByteSource): Promise<number> {
  const moov = (await topBoxes(source)).find(({ type }) => type === "moov");
  const start = moov && (await source.read(moov.start + moov.headerSize, INDEX_HEAD_BYTES));
  const header = findBox(start, "mvhd");
  if (!header || findBox(start, "mvex")) return 0;
  const reader = new Reader(header, header[0] ? 20 : 12);
  const unitsPerSecond = reader.uint(4);
  return reader.uint(header[0] ? 8 : 4) / unitsPerSecond;
}

function recordingFacts(source: ByteSource, mime: string): Promise<Partial<Facts>> {
  return withMedia(source, async (input) => {
    const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
    if (!video && !audio) return {};
    const { raw = {}, creationTime } = await input.getMetadataTags();
    const seconds = (await statedSeconds(source)) || (await input.computeDuration());
    const pairingId = raw["com.apple.quicktime.content.identifier"];
    return {
      // A container's signature does not say whether it holds a picture.
      mime: video ? mime : mime.replace("quicktime", "mp4").replace(/^video/u, "audio"),
      width: (await video?.getDisplayWidth()) ?? null,
      height: (await video?.getDisplayHeight()) ?? null,
      durationMs: Math.round(seconds * 1000),
      // The container's own time is in UTC, and changes when a file is exported.
      takenAt:
        wallTime(raw["com.apple.quicktime.creationdate"]) ??
        wallTime(raw["©day"]) ??
        (creationTime ? wallTimeAt(creationTime, raw["com.samsung.android.utc_offset"]) : null),
      pairingId: typeof pairingId === "string" ? pairingId : null,
    };
  });
}

/** Metadata that cannot be parsed stays unknown: it is never a reason to refuse a file. */
export async function inspect(source: ByteSource): Promise<Facts> {
  const mime = await mimeOf(source);
  if (!/^(?:image|video|audio)\//u.test(mime)) return { mime, ...unknown };
  const read = mime.startsWith("image/") ? photoFacts : recordingFacts;
  const facts = await read(source, mime).catch((error: unknown) => {
    // A read that failed says nothing of the file, and the facts are recorded only once.
    if (error instanceof AppError) throw error;
    return {};
  });
  return { mime, ...unknown, ...facts };
}
