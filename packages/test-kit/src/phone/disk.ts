import { DatabaseSync } from "node:sqlite";

import { AppError, concatBytes } from "@photo-vault/core";
import type { Databases, Files } from "@photo-vault/vault";

import { databaseOver } from "../node/databases.ts";

interface DiskFile {
  chunks: Uint8Array[];
  size: number;
  closed: boolean;
  flushed: boolean;
}

/** What a power cut leaves of a file that was never flushed. */
export type Unflushed = "missing" | "cutShort" | "zeroed";

function contentOf(file: DiskFile): Uint8Array {
  if (file.chunks.length !== 1) file.chunks = [concatBytes(file.chunks)];
  return file.chunks[0] ?? new Uint8Array();
}

/** A phone's storage in memory: files that know whether they were flushed, and real SQLite. */
export class Disk {
  /** Files count against this. Once they pass it, database commits fail too. */
  capacity = 64 * 1000 ** 3;
  /** False is a build without the native module. */
  canFlush = true;
  permanent = true;
  sweeps = 0;
  /** Sources and sinks that this process has not closed. */
  openHandles = 0;
  readonly sqlite = new Map<string, DatabaseSync>();
  readonly #files = new Map<string, DiskFile>();

  get usedBytes(): number {
    return [...this.#files.values()].reduce((sum, file) => sum + file.size, 0);
  }

  paths(): string[] {
    return [...this.#files.keys()];
  }

  read(path: string): Uint8Array {
    return contentOf(this.#find(path));
  }

  isFlushed(path: string): boolean {
    return this.#find(path).flushed;
  }

  /** Changes a file behind the app's back. Null deletes it. */
  tamper(path: string, change: (bytes: Uint8Array) => Uint8Array | null): void {
    const file = this.#find(path);
    const bytes = change(contentOf(file).slice());
    if (bytes) Object.assign(file, { chunks: [bytes], size: bytes.length });
    else this.#files.delete(path);
  }

  losePower(unflushed: Unflushed): void {
    const outcomes = {
      missing: () => null,
      cutShort: (bytes: Uint8Array) => bytes.subarray(0, bytes.length >> 1),
      zeroed: (bytes: Uint8Array) => bytes.fill(0),
    };
    for (const [path, file] of this.#files) {
      if (!file.flushed) this.tamper(path, outcomes[unflushed]);
    }
  }

  resetProcess(): void {
    this.openHandles = 0;
    for (const file of this.#files.values()) file.closed = true;
  }

  readonly files: Files = {
    create: async (path) => {
      this.#needRoom(0);
      const file: DiskFile = { chunks: [], size: 0, closed: false, flushed: false };
      this.#files.set(path, file);
      this.openHandles++;
      return {
        write: async (bytes) => {
          if (file.closed) throw new Error(`${path} is closed.`);
          this.#needRoom(bytes.length);
          file.chunks.push(new Uint8Array(bytes));
          file.size += bytes.length;
        },
        close: async () => {
          if (!file.closed) this.openHandles--;
          file.closed = true;
        },
      };
    },
    open: async (path) => {
      const file = this.#find(path);
      let closed = false;
      this.openHandles++;
      return {
        size: file.size,
        read: async (offset, length) => {
          if (closed) throw new AppError("unreadable");
          return contentOf(file).slice(offset, offset + length);
        },
        close: async () => {
          if (!closed) this.openHandles--;
          closed = true;
        },
      };
    },
    flush: async (paths) => {
      if (!this.canFlush) throw new AppError("unavailable");
      for (const file of paths.map((path) => this.#find(path))) file.flushed = file.closed;
    },
    remove: async (path) => {
      if (this.#files.delete(path)) return;
      for (const other of this.paths()) {
        if (other.startsWith(`${path}/`)) this.#files.delete(other);
      }
    },
    freeBytes: async () => Math.max(0, this.capacity - this.usedBytes),
    isPermanent: async () => this.permanent,
    sweepTemporary: async () => void this.sweeps++,
  };

  readonly databases: Databases = {
    open: async (name) => {
      const sqlite = this.sqlite.get(name) ?? new DatabaseSync(":memory:");
      this.sqlite.set(name, sqlite);
      const database = databaseOver(sqlite, () => {});
      return {
        ...database,
        commit: async (statements) => {
          this.#needRoom(0);
          await database.commit(statements);
        },
      };
    },
    remove: async (name) => {
      this.sqlite.get(name)?.close();
      this.sqlite.delete(name);
    },
  };

  #find(path: string): DiskFile {
    const file = this.#files.get(path);
    if (!file) throw new AppError("notFound");
    return file;
  }

  #needRoom(bytes: number): void {
    if (this.usedBytes + bytes > this.capacity) throw new AppError("diskFull");
  }
}
