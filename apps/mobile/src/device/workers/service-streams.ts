// Answers requests for /stream/<id> with bytes that the page decrypts on demand.
import type { StreamAnswer, StreamAsk, StreamEnd } from "../browser/service-messages";
import { service } from "./service-scope";

const PIECE_BYTES = 1024 ** 2;
/** A player asks again for what follows, so no answer outlives an idle service worker. */
const RANGE_BYTES = 8 * PIECE_BYTES;

const waiting = new Map<number, (piece: StreamAnswer["piece"]) => void>();

async function tell(message: StreamAsk | StreamEnd): Promise<void> {
  for (const page of await service.clients.matchAll()) page.postMessage(message);
}

function fetchPiece(id: string, offset: number, length: number) {
  // Not a counter, which would start again with the worker and meet an old answer.
  const ask = Math.random();
  return new Promise<StreamAnswer["piece"]>((resolve) => {
    waiting.set(ask, resolve);
    void tell({ ask, id, offset, length });
  }).finally(() => waiting.delete(ask));
}

function bodyOf(id: string, start: number, end: number): ReadableStream<Uint8Array> {
  let offset = start;
  return new ReadableStream({
    async pull(stream) {
      const length = Math.min(end - offset, PIECE_BYTES - (offset % PIECE_BYTES));
      const piece = await fetchPiece(id, offset, length);
      if (piece?.bytes.length !== length) throw new Error("The file is no longer open.");
      stream.enqueue(piece.bytes);
      offset += length;
      if (offset < end) return;
      stream.close();
      await tell({ id, whole: true });
    },
    cancel: () => tell({ id, whole: false }),
  });
}

export async function answerStream(id: string, range: string | null): Promise<Response> {
  const file = await fetchPiece(id, 0, 0);
  if (!file) return new Response(null, { status: 404 });
  const asked = file.saveAs ? null : /^bytes=(\d+)-(\d*)$/u.exec(range ?? "");
  const start = Number(asked?.[1] ?? 0);
  const last = asked?.[2] ? Number(asked[2]) : Infinity;
  const end = asked ? Math.min(file.size, last + 1, start + RANGE_BYTES) : file.size;
  if (start >= end) return new Response(null, { status: 416 });

  const headers = new Headers({
    "Cache-Control": "no-store",
    "Content-Length": String(end - start),
    "Content-Security-Policy": "default-src 'none'",
    "Content-Type": file.mime,
    "X-Content-Type-Options": "nosniff",
  });
  if (file.saveAs) {
    const name = encodeURIComponent(file.saveAs).replaceAll("'", "%27");
    headers.set("Content-Disposition", `attachment; filename*=UTF-8''${name}`);
  } else {
    headers.set("Accept-Ranges", "bytes");
  }
  if (asked) headers.set("Content-Range", `bytes ${start}-${end - 1}/${file.size}`);
  return new Response(bodyOf(id, start, end), { status: asked ? 206 : 200, headers });
}

export function takePiece({ ask, piece }: StreamAnswer): void {
  waiting.get(ask)?.(piece);
}
