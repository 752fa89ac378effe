import pLimit from "p-limit";

import {
  AppError,
  concatBytes,
  PIECE_BYTES,
  readExactly,
  toHex,
  withOpen,
} from "@photo-vault/core";
import type { ByteSource, CryptoPort } from "@photo-vault/core";

import type { Api } from "../account/api.ts";
import { finishAll } from "./rerun.ts";

/** This many pieces are in memory at once, whatever the number and size of the files. */
const PIECES_IN_FLIGHT = 3;

const pieceLength = (blobSize: number, index: number) =>
  Math.min(PIECE_BYTES, blobSize - index * PIECE_BYTES);

/** Returns a function that sends the named pieces of one sealed file and checks each receipt. */
export function pieceSender(crypto: CryptoPort, api: Api) {
  const inFlight = pLimit(PIECES_IN_FLIGHT);

  async function hash(bytes: Uint8Array): Promise<string> {
    const hasher = crypto.createSha256(bytes.length);
    await hasher.update(bytes);
    return toHex(await hasher.digest());
  }

  return (
    blob: { id: string; size: number },
    indexes: readonly number[],
    open: () => Promise<ByteSource>,
  ): Promise<void> => {
    let failed = false;
    const spent: Uint8Array[] = [];
    const send = async (index: number) => {
      if (failed) return;
      try {
        const bytes = await withOpen(open(), (source) => {
          if (source.size !== blob.size) throw new AppError("damaged");
          return readExactly(
            source,
            index * PIECE_BYTES,
            pieceLength(blob.size, index),
            spent.pop(),
          );
        });
        const [theirs, ours] = await Promise.all([
          api.putPiece(blob.id, index, bytes),
          hash(bytes),
        ]);
        if (theirs !== ours) throw new WrongReceipt();
        spent.push(bytes);
      } catch (error) {
        failed = true;
        throw error;
      }
    };
    return finishAll(indexes.map((index) => inFlight(send, index)));
  };
}

/** The server counts this piece as stored, so it has to be sent again without being asked for. */
export class WrongReceipt extends AppError {
  constructor() {
    super("damaged");
  }
}

/** A blob on the server, read in place. It keeps the piece in use, and fetches the next one ahead. */
export function remoteSource(
  size: number,
  getPiece: (index: number) => Promise<Uint8Array>,
): ByteSource {
  const pieces = new Map<number, Promise<Uint8Array>>();

  async function fetchPiece(index: number): Promise<Uint8Array> {
    const bytes = await getPiece(index);
    if (bytes.length !== pieceLength(size, index)) throw new AppError("damaged");
    return bytes;
  }

  function piece(index: number): Promise<Uint8Array> {
    const fetching = pieces.get(index) ?? fetchPiece(index);
    pieces.set(index, fetching);
    fetching.catch(() => pieces.delete(index));
    return fetching;
  }

  return {
    size,
    async read(offset, length) {
      const end = Math.min(size, offset + length);
      const parts: Uint8Array[] = [];
      for (let index = Math.floor(offset / PIECE_BYTES); index * PIECE_BYTES < end; index++) {
        const start = index * PIECE_BYTES;
        for (const kept of pieces.keys()) {
          if (kept !== index && kept !== index + 1) pieces.delete(kept);
        }
        const current = piece(index);
        if (start + PIECE_BYTES < size) void piece(index + 1);
        parts.push((await current).subarray(Math.max(0, offset - start), end - start));
      }
      return parts.length === 1 && parts[0] ? parts[0] : concatBytes(parts);
    },
    close: async () => pieces.clear(),
  };
}
