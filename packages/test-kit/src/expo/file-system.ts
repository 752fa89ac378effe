import * as fs from "node:fs";
import * as paths from "node:path";
import { setImmediate } from "node:timers/promises";
import { fileURLToPath, pathToFileURL } from "node:url";

import { coded } from "./handset.ts";
import type { Handset } from "./handset.ts";

type Piece = string | { uri: string };

export const uriOf = (path: string) => pathToFileURL(path).href;

function join(...pieces: Piece[]): string {
  const [first = "", ...rest] = pieces.map((piece) =>
    typeof piece === "string" ? piece : piece.uri,
  );
  if (first.startsWith("content:")) return first;
  return uriOf(paths.join(first.startsWith("/") ? first : fileURLToPath(first), ...rest));
}

function handleOver(handset: Handset, uri: string, mode: string) {
  const content = uri.startsWith("content:");
  const descriptor = content ? -1 : fs.openSync(fileURLToPath(uri), mode === "r" ? "r" : "r+");
  const sizeNow = () =>
    content ? (handset.contentOf(uri)?.length ?? 0) : fs.fstatSync(descriptor).size;
  let closed = false;
  return {
    offset: 0,
    get size() {
      return closed ? null : sizeNow();
    },
    async readBytes(length: number) {
      const bytes = new Uint8Array(Math.max(0, Math.min(length, sizeNow() - this.offset)));
      // The read runs on another thread, from wherever the one position is by then.
      await setImmediate();
      if (closed) throw coded("ERR_UNABLE_TO_READ_HANDLE", "file handle is closed");
      // What is missing by now stays zero, as on Android.
      if (content) {
        bytes.set(handset.contentOf(uri)?.subarray(this.offset, this.offset + bytes.length) ?? []);
      } else fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
      this.offset += bytes.length;
      return bytes;
    },
    async writeBytes(bytes: Uint8Array) {
      await setImmediate();
      if (handset.diskFull) {
        throw coded("ERR_UNEXPECTED", handset.ios ? "Das Volume ist voll." : "ENOSPC");
      }
      this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
    },
    close() {
      if (!closed && !content) fs.closeSync(descriptor);
      closed = true;
    },
  };
}

/** expo-file-system over the handset's folder. */
export function fileSystemDouble(handset: Handset) {
  class Entry {
    readonly uri: string;
    constructor(...pieces: Piece[]) {
      this.uri = join(...pieces);
    }
    get path() {
      return fileURLToPath(this.uri);
    }
    get name() {
      return paths.basename(this.path);
    }
    get stats() {
      return fs.statSync(this.path, { throwIfNoEntry: false });
    }
    delete() {
      fs.rmSync(this.path, { recursive: true });
    }
  }

  class File extends Entry {
    get exists() {
      if (this.uri.startsWith("content:")) return handset.contentOf(this.uri) !== undefined;
      return this.stats?.isFile() ?? false;
    }
    get size() {
      return this.stats?.size ?? 0;
    }
    create({ intermediates = false, overwrite = false } = {}) {
      if (intermediates) fs.mkdirSync(paths.dirname(this.path), { recursive: true });
      if (handset.diskFull && handset.ios) return;
      fs.writeFileSync(this.path, "", { flag: overwrite ? "w" : "wx" });
    }
    open(mode = "rw") {
      return handleOver(handset, this.uri, mode);
    }
    async bytes() {
      return Uint8Array.from(fs.readFileSync(this.path));
    }
  }

  class Directory extends Entry {
    static async pickDirectoryAsync() {
      if (handset.userAgrees) return new Directory(handset.path("Outside"));
      throw coded(handset.ios ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED", "");
    }
    get exists() {
      return this.stats?.isDirectory() ?? false;
    }
    create({ intermediates = false, idempotent = false } = {}) {
      if (this.exists && !idempotent) throw coded("ERR_FILE_ALREADY_EXISTS", this.uri);
      if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    }
    createFile(name: string) {
      const file = new File(this, name);
      file.create();
      return file;
    }
    list() {
      return fs
        .readdirSync(this.path, { withFileTypes: true })
        .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
    }
  }

  const Paths = {
    cache: new Directory(handset.path("Caches")),
    document: new Directory(handset.path("Documents")),
    appleSharedContainers: handset.ios ? { group: new Directory(handset.path("AppGroup")) } : {},
    get availableDiskSpace() {
      return handset.diskFull ? 4096 : 10 ** 10;
    },
    join,
    basename: paths.basename,
    extname: paths.extname,
    info(uri: string) {
      const { stats } = new Entry(uri);
      return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
    },
  };
  return { Directory, File, FileMode: { ReadOnly: "r", WriteOnly: "w" }, Paths };
}

/** Writes what a library leaves behind, under a new name. Returns its address. */
export function leaveFile(handset: Handset, folder: string, name: string, bytes: Uint8Array) {
  fs.mkdirSync(handset.path(folder), { recursive: true });
  const path = handset.path(folder, crypto.randomUUID() + paths.extname(name));
  fs.writeFileSync(path, bytes);
  return uriOf(path);
}

export function bytesAt(handset: Handset, uri: string): Uint8Array {
  return handset.contentOf(uri) ?? Uint8Array.from(fs.readFileSync(fileURLToPath(uri)));
}

export const nameAt = (uri: string) => paths.basename(fileURLToPath(uri));
