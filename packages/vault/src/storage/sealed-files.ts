import { codeOf, openSealedFile, randomId, sealFile, withOpen } from "@photo-vault/core";
import type { ByteSource, FileKey, StreamOptions } from "@photo-vault/core";

import type { Database, Ports, Statement } from "../ports/index.ts";
import type { Migrations } from "./migrate.ts";
import { LIST, listOf } from "./sql.ts";

export const sealedFileTables: Migrations = [["CREATE TABLE loose_files (id TEXT PRIMARY KEY)"]];

export interface StoredFile {
  id: string;
  /** Of the plain bytes, as is the hash. */
  size: number;
  sha256: string;
}

const IDS_PER_RESERVATION = 64;

/**
 * One slot's sealed files. A file is listed as loose before it is written and until the record
 * that owns it commits, so a kill at any point leaves no stray file and loses no owned one.
 */
export class SealedFiles {
  readonly #ports: Ports;
  readonly #db: Database;
  readonly #folder: string;
  readonly #spareIds: string[] = [];
  #reserving: Promise<void> | undefined;

  constructor(ports: Ports, db: Database, folder: string) {
    this.#ports = ports;
    this.#db = db;
    this.#folder = folder;
  }

  path(id: string): string {
    return `${this.#folder}/${id}`;
  }

  /** Seals and flushes a new file. It stays loose until `keep` is committed. */
  async write(key: Uint8Array, source: ByteSource, options?: StreamOptions): Promise<StoredFile> {
    const { crypto, files } = this.#ports;
    const id = await this.#nextId();
    try {
      if (files.seal) {
        const sha256 = await files.seal(this.path(id), { id, key }, source, options);
        return { id, size: source.size, sha256 };
      }
      const sha256 = await withOpen(files.create(this.path(id)), (sink) =>
        sealFile(crypto, { id, key }, source, sink, options),
      );
      await this.flushWherePossible([id]);
      return { id, size: source.size, sha256 };
    } catch (error) {
      await files.remove(this.path(id));
      throw error;
    }
  }

  /** A device that cannot flush still stores. It only fails the proof for removing originals. */
  async flushWherePossible(ids: readonly string[]): Promise<void> {
    await this.#ports.files.flush(ids.map((id) => this.path(id))).catch((error: unknown) => {
      if (codeOf(error) !== "unavailable") throw error;
    });
  }

  /** The plain bytes. Throws `notFound` or `damaged`. */
  async open(file: FileKey, signal?: AbortSignal): Promise<ByteSource> {
    const sealed = await this.#ports.files.open(this.path(file.id));
    return openSealedFile(this.#ports.crypto, file, sealed, signal).catch(
      async (error: unknown) => {
        await sealed.close();
        throw error;
      },
    );
  }

  /** Commit this with the record that owns the files. */
  keep(ids: readonly string[]): Statement {
    return [`DELETE FROM loose_files WHERE id IN ${LIST}`, [listOf(ids)]];
  }

  /** Commit this with the change that disowns the files, then `discard` them. */
  release(ids: readonly string[], [condition, values = []]: Statement = ["TRUE"]): Statement {
    return [
      `INSERT OR IGNORE INTO loose_files SELECT value FROM json_each(?) WHERE ${condition}`,
      [listOf(ids), ...values],
    ];
  }

  /** Deletes those of the files that are loose. An owned file is never touched. */
  async discard(ids: readonly string[]): Promise<void> {
    if (ids.length === 0) return;
    const loose = await this.#db.query<{ id: string }>(
      `SELECT id FROM loose_files WHERE id IN ${LIST}`,
      [listOf(ids)],
    );
    if (loose.length === 0) return;
    for (const { id } of loose) await this.#ports.files.remove(this.path(id));
    await this.#db.commit([this.keep(loose.map(({ id }) => id))]);
  }

  /** For launch only: later, a loose file may be one that is being written. */
  async discardLeftovers(): Promise<void> {
    const loose = await this.#db.query<{ id: string }>("SELECT id FROM loose_files");
    await this.discard(loose.map(({ id }) => id));
  }

  async #nextId(): Promise<string> {
    for (;;) {
      const id = this.#spareIds.pop();
      if (id) return id;
      this.#reserving ??= this.#reserveIds().finally(() => (this.#reserving = undefined));
      await this.#reserving;
    }
  }

  async #reserveIds(): Promise<void> {
    const ids = Array.from({ length: IDS_PER_RESERVATION }, () => randomId(this.#ports.crypto));
    await this.#db.commit([this.release(ids)]);
    this.#spareIds.push(...ids);
  }
}
