import {
  AppError,
  fromBase64,
  hashSource,
  openSealedFile,
  PIECE_BYTES,
  recordRoutes,
  toHex,
  withOpen,
} from "@photo-vault/core";
import type { ByteSource, CryptoPort } from "@photo-vault/core";

import { CALL_MS, watchedApi } from "../cloud/watched-api.ts";
import type { Library } from "../library/library.ts";
import { sizeOf } from "../library/model.ts";
import type { Item } from "../library/model.ts";

/** For each part's id, the SHA-256 of each piece of its sealed file. */
export type PieceHashes = Map<string, string[]>;

/**
 * Hashes the sealed bytes in the very pass that decrypts them, so that the hashes describe the
 * bytes that were proven and not those of a second read.
 */
function hashingPieces(crypto: CryptoPort, sealed: ByteSource, hashes: string[]): ByteSource {
  let position = 0;
  let hasher = crypto.createSha256(Math.min(PIECE_BYTES, sealed.size));
  return {
    size: sealed.size,
    close: () => sealed.close(),
    async read(offset, length) {
      if (offset !== position) throw new AppError("unreadable");
      const bytes = await sealed.read(offset, length);
      for (let rest = bytes; rest.length > 0;) {
        const taken = rest.subarray(0, PIECE_BYTES - (position % PIECE_BYTES));
        await hasher.update(taken);
        position += taken.length;
        rest = rest.subarray(taken.length);
        if (position % PIECE_BYTES !== 0 && position !== sealed.size) continue;
        hashes.push(toHex(await hasher.digest()));
        if (position < sealed.size)
          hasher = crypto.createSha256(Math.min(PIECE_BYTES, sealed.size - position));
      }
      return bytes;
    },
  };
}

/** Decrypts every part from disk. Throws `damaged` or `notFound` unless each gives the hash taken at import. */
export async function readBack({ ports, signal, slot }: Library, item: Item): Promise<PieceHashes> {
  const { crypto, files } = ports;
  const pieces: PieceHashes = new Map();
  for (const part of item.parts) {
    const hashes: string[] = [];
    const sha256 = await withOpen(files.open(slot.files.path(part.id)), async (sealed) => {
      const file = { id: part.id, key: fromBase64(item.key) };
      return hashSource(
        crypto,
        await openSealedFile(crypto, file, hashingPieces(crypto, sealed, hashes)),
        signal,
      );
    });
    if (sha256 !== part.sha256) throw new AppError("damaged");
    pieces.set(part.id, hashes);
  }
  return pieces;
}

export type ServerVerdict = "held" | "noRecord" | "trashed" | "damaged";

const same = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);
const contentOf = (item: Item) => [
  item.key,
  item.parts.map(({ id, size, sha256 }) => [id, size, sha256]),
];

/** The server hashes all that a request names before it answers, and connections do not wait for ever. */
const BYTES_PER_REQUEST = 1e9;
const SLOWEST_BYTES_PER_MS = 10_000;

async function confirm({ account, ports, signal }: Library, items: readonly Item[]) {
  if (!account) throw new AppError("unavailable");
  const requests: { ids: string[]; bytes: number }[] = [];
  for (const item of items) {
    const last = requests.at(-1);
    if (last && last.bytes + sizeOf(item) <= BYTES_PER_REQUEST) {
      last.ids.push(item.id);
      last.bytes += sizeOf(item);
    } else requests.push({ ids: [item.id], bytes: sizeOf(item) });
  }
  const held = [];
  for (const { ids, bytes } of requests) {
    const deadlineMs = CALL_MS + bytes / SLOWEST_BYTES_PER_MS;
    const api = watchedApi(account.api, ports.clock, signal, () => {}, deadlineMs);
    const reply = await api.call(recordRoutes.confirm, { ids });
    if (reply.userId !== account.userId) throw new AppError("badReply");
    held.push(...reply.records);
  }
  return held;
}

/**
 * Asks the server, now, whether it alone could give each item back: the record under this
 * account, and every piece that `readBack` proved. At most CONFIRM_BATCH items.
 */
export async function askServer(
  library: Library,
  proven: readonly { item: Item; pieces: PieceHashes }[],
): Promise<Map<string, ServerVerdict>> {
  const { records } = library;
  const answers = await confirm(
    library,
    proven.map(({ item }) => item),
  );

  const judge = async ({ item, pieces }: (typeof proven)[number]): Promise<ServerVerdict> => {
    const held = answers.find(({ id }) => id === item.id);
    if (!held) return "noRecord";
    if (held.sealed === null) return "trashed";
    const record = await records
      .open<Item>(item.id, fromBase64(held.sealed))
      .catch(() => undefined);
    if (!record || !same(contentOf(record), contentOf(item))) return "damaged";
    if (record.deletedAt !== null) return "trashed";
    const intact = item.parts.every((part) => {
      const ours = pieces.get(part.id);
      return (
        ours !== undefined &&
        ours.length > 0 &&
        same(ours, held.blobs.find(({ id }) => id === part.id)?.pieces)
      );
    });
    return intact ? "held" : "damaged";
  };
  return new Map(
    await Promise.all(proven.map(async (each) => [each.item.id, await judge(each)] as const)),
  );
}
