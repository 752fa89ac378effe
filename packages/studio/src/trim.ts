import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
  WebMOutputFormat,
} from "mediabunny";
import type { EncodedPacket, Input, InputTrack, OutputFormat } from "mediabunny";

import { AppError, limits, stopIfAborted } from "@photo-vault/core";
import { withMedia } from "@photo-vault/vault";
import type { Item, OpenVault } from "@photo-vault/vault";

import { requirePaidPlan } from "./plan.ts";
import { fileOf, withShown } from "./studio.ts";
import { addVersion, stemOf } from "./versions.ts";

/** A stretch to keep, in seconds. */
export interface Span {
  start: number;
  end: number;
}

export interface Timeline {
  duration: number;
  /** The key frames. Nothing is coded again, so a stretch can start only at one. */
  starts: number[];
}

const PACKETS_A_TURN = 100;
const containers: Record<string, new () => OutputFormat> = {
  "video/quicktime": MovOutputFormat,
  "video/webm": WebMOutputFormat,
};

/** Reads that hit a cache never leave the JavaScript thread, so motion samples get their turn here. */
function pacer(signal: AbortSignal) {
  let steps = 0;
  return async () => {
    if (++steps % PACKETS_A_TURN === 0) await new Promise((resume) => setTimeout(resume, 0));
    stopIfAborted(signal);
  };
}

function withVideo<Result>(vault: OpenVault, item: Item, work: (input: Input) => Promise<Result>) {
  return withShown(vault, item, (source) => withMedia(source, work)).catch((cause: unknown) => {
    throw cause instanceof AppError ? cause : new AppError("cannotEdit", { cause });
  });
}

async function videoOf(input: Input) {
  const track = await input.getPrimaryVideoTrack();
  if (!track) throw new AppError("cannotEdit");
  return track;
}

export function readTimeline(vault: OpenVault, item: Item): Promise<Timeline> {
  return withVideo(vault, item, async (input) => {
    const packets = new EncodedPacketSink(await videoOf(input));
    const pace = pacer(vault.signal);
    const starts = new Set([0]);
    let key = await packets.getFirstKeyPacket({ metadataOnly: true });
    while (key && (key = await packets.getNextKeyPacket(key, { metadataOnly: true }))) {
      starts.add(Math.max(0, key.timestamp));
      await pace();
    }
    return { duration: await input.computeDuration(), starts: [...starts] };
  });
}

/** Sets up the copy of a track, and returns what adds one packet to it. */
async function copierFor(output: Output, track: InputTrack) {
  if (track.isVideoTrack()) {
    const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
    if (!codec || !decoderConfig) throw new AppError("cannotEdit");
    const source = new EncodedVideoPacketSource(codec);
    output.addVideoTrack(source, {
      rotation: await track.getRotation(),
      flip: await track.getFlip(),
    });
    return (packet: EncodedPacket) => source.add(packet, { decoderConfig });
  }
  const codec = track.isAudioTrack() && (await track.getCodec());
  const decoderConfig = track.isAudioTrack() && (await track.getDecoderConfig());
  // A video that lost its sound on the way would be a wrong result.
  if (!codec || !decoderConfig) throw new AppError("cannotEdit");
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  return (packet: EncodedPacket) => source.add(packet, { decoderConfig });
}

/** In decoding order, up to the first that lies past the end: no later one can be decoded without it. */
async function* packetsIn(track: InputTrack, { start, end }: Span) {
  const packets = new EncodedPacketSink(track);
  const first = (await packets.getKeyPacket(start)) ?? (await packets.getFirstKeyPacket());
  if (!first) return;
  // A frame that shows before its key frame leans on the part that is cut away.
  const from = track.isVideoTrack() ? first.timestamp : start;
  for await (const packet of packets.packets(first)) {
    if (packet.timestamp >= end) return;
    if (packet.timestamp >= from) yield packet;
  }
}

async function cut(input: Input, format: OutputFormat, spans: Span[], signal: AbortSignal) {
  const [video, audio] = [await videoOf(input), await input.getPrimaryAudioTrack()];
  const target = new BufferTarget();
  const output = new Output({ format, target });
  const copies = [];
  for (const track of audio ? [video, audio] : [video]) {
    copies.push({ track, add: await copierFor(output, track) });
  }
  await output.start();
  const pace = pacer(signal);
  let written = 0;
  for (const span of spans) {
    for (const { track, add } of copies) {
      for await (const packet of packetsIn(track, span)) {
        await add(packet.clone({ timestamp: packet.timestamp - span.start + written }));
        await pace();
      }
    }
    written += span.end - span.start;
  }
  await output.finalize();
  return new Uint8Array(target.buffer ?? new ArrayBuffer(0));
}

export const lengthOf = (spans: readonly Span[]): number =>
  spans.reduce((sum, { start, end }) => sum + end - start, 0);

/** Adds the stretches, joined, as a new item, and returns its id. Each starts at a key frame. */
export async function saveTrim(vault: OpenVault, item: Item, spans: Span[]): Promise<string> {
  if (spans.length > 1) await requirePaidPlan(vault);
  const [{ mime, size }] = item.parts;
  const format = new (containers[mime] ?? Mp4OutputFormat)();
  const bytes = await withVideo(vault, item, async (input) => {
    const share = lengthOf(spans) / (await input.computeDuration());
    if (size * share > limits.editBytes) throw new AppError("tooLargeToEdit");
    return cut(input, format, spans, vault.signal);
  });
  return addVersion(vault, item, fileOf(stemOf(item) + format.fileExtension, bytes));
}
