import { AppError, chunksOf, stopIfAborted } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { serviceReady } from "./service";
import { STREAM_PATH } from "./service-messages";
import type { StreamAnswer, StreamAsk, StreamEnd, StreamInfo } from "./service-messages";

/** Above this, a file is streamed and not gathered in memory. */
export const IN_MEMORY_BYTES = 16 * 1024 ** 2;

interface Offer extends Omit<StreamInfo, "size"> {
  source: ByteSource;
  /** Called when a response has ended, with the cause if it ended early. */
  onEnd?: (error?: unknown) => void;
}

const offers = new Map<string, Offer>();

async function readPiece({ id, offset, length }: StreamAsk) {
  const offer = offers.get(id);
  if (!offer) return null;
  const { source, mime, saveAs, onEnd } = offer;
  try {
    const bytes = new Uint8Array(await source.read(offset, length));
    return offers.has(id) ? { size: source.size, mime, saveAs, bytes } : null;
  } catch (error) {
    onEnd?.(error);
    return null;
  }
}

async function onMessage({ data, source }: MessageEvent<StreamAsk | StreamEnd>) {
  if ("whole" in data) {
    offers.get(data.id)?.onEnd?.(data.whole ? undefined : new AppError("cancelled"));
    return;
  }
  const piece = await readPiece(data);
  const answer: StreamAnswer = { ask: data.ask, piece };
  source?.postMessage(answer, { transfer: piece ? [piece.bytes.buffer] : [] });
}

/** An address of this origin that serves `source`, any range at a time, until it is withdrawn. */
export async function offerStream(offer: Offer) {
  await serviceReady();
  navigator.serviceWorker.onmessage = onMessage;
  const id = crypto.randomUUID();
  offers.set(id, offer);
  return { uri: STREAM_PATH + id, withdraw: () => void offers.delete(id) };
}

/** A piece at a time, so that no single copy is long enough to stall the screen. */
export async function blobOf(source: ByteSource, type: string, signal: AbortSignal) {
  const pieces: Blob[] = [];
  for await (const chunk of chunksOf(source)) {
    pieces.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
    stopIfAborted(signal);
  }
  return new Blob(pieces, { type });
}
