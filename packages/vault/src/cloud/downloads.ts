import {
  AppError,
  codeOf,
  fromBase64,
  hashSource,
  openSealedFile,
  sealedSize,
  withOpen,
} from "@photo-vault/core";
import type { ByteSink, ByteSource } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import { filesOf } from "../library/model.ts";
import type { Item } from "../library/model.ts";
import type { Statement } from "../ports/index.ts";
import type { StoredFile } from "../storage/sealed-files.ts";
import type { Line } from "./line.ts";
import { remoteSource } from "./pieces.ts";

/** Writes what is read, so that one pass both stores a file and checks it. */
function copyingTo(sink: ByteSink, source: ByteSource): ByteSource {
  let position = 0;
  return {
    ...source,
    async read(offset, length) {
      if (offset !== position) throw new AppError("unreadable");
      const bytes = await source.read(offset, length);
      position += bytes.length;
      await sink.write(bytes);
      return bytes;
    },
  };
}

/** Brings sealed files to this device. A file counts only once it decrypts to the hash in its record. */
export class Downloads {
  /** Items that someone asked for. They are not offloaded again until the next unlock. */
  readonly opened = new Set<string>();
  readonly #library: Library;
  readonly #line: Line;
  readonly #running = new Map<string, Promise<void>>();

  constructor(library: Library, line: Line) {
    this.#library = library;
    this.#line = line;
  }

  /** Work on one item's originals, or on one preview, takes turns. */
  inTurn(id: string, work: () => Promise<void>): Promise<void> {
    const turn = (this.#running.get(id) ?? Promise.resolve()).then(work, work).finally(() => {
      if (this.#running.get(id) === turn) this.#running.delete(id);
    });
    this.#running.set(id, turn);
    return turn;
  }

  originals(item: Item): Promise<void> {
    return this.inTurn(item.id, async () => {
      const [row] = await this.#library.items.rows([item.id]);
      if (!row) throw new AppError("notFound");
      const absent = await this.#absent(item, item.parts);
      if (row.syncState !== "offloaded") {
        if (absent.length === 0) return;
        // Even a damaged file gives way only to one that is known to be whole.
        for (const part of absent) await this.#check(item, part, this.#remote(part));
        await this.#line.commit([
          ["UPDATE records SET sync_state = 'offloaded' WHERE id = ?", [item.id]],
        ]);
      }
      await this.#fetch(item, absent, item.parts, [
        `UPDATE records SET sync_state = iif(version = 0, 'localOnly', 'synced')
         WHERE id = ? AND sync_state = 'offloaded'`,
        [item.id],
      ]);
      this.#line.unlocked?.onCommit();
    });
  }

  async preview(item: Item): Promise<void> {
    const { preview } = item;
    if (!preview) return;
    await this.inTurn(preview.id, async () => {
      await this.#fetch(
        item,
        await this.#absent(item, [preview]),
        [preview],
        [
          "UPDATE records SET preview_wanted = 0 WHERE id = ? AND instr(blobs, ?)",
          [item.id, preview.id],
        ],
      );
    });
  }

  async #absent(item: Item, files: readonly StoredFile[]): Promise<StoredFile[]> {
    const absent: StoredFile[] = [];
    for (const file of files) {
      await this.#check(item, file, this.#line.openSealed(file.id)).catch((error: unknown) => {
        if (!["notFound", "damaged"].includes(codeOf(error))) throw error;
        absent.push(file);
      });
    }
    return absent;
  }

  /** The files are loose until `done` commits, so a kill or a purge meanwhile leaves nothing behind. */
  async #fetch(item: Item, absent: StoredFile[], all: readonly StoredFile[], done: Statement) {
    const { records, slot } = this.#library;
    const ids = absent.map(({ id }) => id);
    await slot.db.commit([slot.files.release(ids)]);
    try {
      for (const file of absent) await this.#copy(item, file);
      await records.inTurn(async () => {
        const [current] = await records.where<Item>("id = ?", [item.id]);
        const owned = new Set(current && filesOf(current).map(({ id }) => id));
        if (all.some(({ id }) => !owned.has(id))) throw new AppError("notFound");
        await slot.db.commit([slot.files.keep(all.map(({ id }) => id)), done]);
      });
    } catch (error) {
      await slot.db.commit([slot.files.release(ids)]);
      await slot.files.discard(ids);
      throw error;
    }
  }

  async #copy(item: Item, file: StoredFile): Promise<void> {
    const { ports, slot } = this.#library;
    await withOpen(ports.files.create(slot.files.path(file.id)), (sink) =>
      this.#check(item, file, copyingTo(sink, this.#remote(file))),
    );
    await slot.files.flushWherePossible([file.id]);
  }

  #remote(file: StoredFile): ByteSource {
    return remoteSource(sealedSize(file.size), (index) =>
      this.#line.api.getPiece(file.id, index, this.#library.signal),
    );
  }

  #check(item: Item, file: StoredFile, opening: ByteSource | Promise<ByteSource>): Promise<void> {
    const { ports, signal } = this.#library;
    return withOpen(opening, async (sealed) => {
      const key = { id: file.id, key: fromBase64(item.key) };
      const plain = await openSealedFile(ports.crypto, key, sealed, signal);
      if ((await hashSource(ports.crypto, plain)) !== file.sha256) throw new AppError("damaged");
    });
  }
}
