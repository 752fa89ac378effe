import { load } from "exifreader";
import { fileTypeFromBuffer } from "file-type";
import { Input, MP4, QTFF, StreamSource, WEBM } from "mediabunny";

import type { ByteSource } from "@photo-vault/core";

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

const HEAD_BYTES = 512 * 1024;

function wallTime(text: string | undefined): string | null {
  const match = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/u.exec(text ?? "");
  const time = match && `${match[1]}-${match[2]}-${match[3]}T${match[4]}`;
  return time && !Number.isNaN(Date.parse(`${time}Z`)) ? time : null;
}

async function imageFacts(head: Uint8Array): Promise<Partial<Facts>> {
  const tags = load(head.slice().buffer, { expanded: true });
  const width = tags.file?.["Image Width"]?.value ?? null;
  const height = tags.file?.["Image Height"]?.value ?? null;
  const sideways = Number(tags.exif?.Orientation?.value) >= 5;
  return {
    width: sideways ? height : width,
    height: sideways ? width : height,
    takenAt: wallTime(tags.exif?.DateTimeOriginal?.description),
  };
}

async function videoFacts(source: ByteSource): Promise<Partial<Facts>> {
  const input = new Input({
    formats: [MP4, QTFF, WEBM],
    source: new StreamSource({
      getSize: () => source.size,
      read: (start, end) => source.read(start, end - start),
    }),
  });
  const track = await input.getPrimaryVideoTrack();
  const { raw } = await input.getMetadataTags();
  return {
    width: track?.displayWidth ?? null,
    height: track?.displayHeight ?? null,
    durationMs: Math.round((await input.computeDuration()) * 1000),
    takenAt: wallTime(raw?.["com.apple.quicktime.creationdate"]?.toString()),
  };
}

/** Metadata that cannot be parsed stays unknown: it is never a reason to refuse a file. */
export async function inspect(source: ByteSource): Promise<Facts> {
  const head = await source.read(0, HEAD_BYTES);
  const type = await fileTypeFromBuffer(head).catch(() => undefined);
  const mime = type?.mime ?? "application/octet-stream";
  const reading = mime.startsWith("video/") ? videoFacts(source) : imageFacts(head);
  const facts = await reading.catch(() => ({}));
  return {
    mime,
    width: null,
    height: null,
    durationMs: null,
    takenAt: null,
    pairingId: null,
    ...facts,
  };
}
