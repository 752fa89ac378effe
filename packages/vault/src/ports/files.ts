import type { ByteSink, ByteSource, FileKey, StreamOptions } from "@photo-vault/core";

interface LeftBehind {
  name: string;
  fromCamera: boolean;
  open(): Promise<ByteSource>;
  release(): void;
}

/** The app's private folder, kept out of system backups. Paths are relative, with "/". */
export interface Files {
  /** Makes missing folders and replaces an existing file. This and its writes throw `diskFull`. */
  create(path: string): Promise<ByteSink>;
  /** Where a device can do so off the UI thread: `create`, `sealFile` and `flush` in one. */
  seal?(path: string, key: FileKey, source: ByteSource, options?: StreamOptions): Promise<string>;
  /** Throws `notFound`. */
  open(path: string): Promise<ByteSource>;
  /** Forces closed files and their folders to disk. Throws `unavailable` where that cannot be done. */
  flush(paths: readonly string[]): Promise<void>;
  /** Deletes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** False where the system may evict the files, as a browser does without persistent storage. */
  isPermanent(): Promise<boolean>;
  /** Deletes the plaintext that libraries leave in the app's own temporary folders. */
  sweepTemporary(): Promise<void>;
  /**
   * Captures and share-ins that an earlier launch never sealed. They may be the only copy, so no
   * sweep takes them. Each is handed out once, and `release` deletes it. Only phones have any.
   */
  takeLeftBehind?(): Promise<LeftBehind[]>;
  /** For a wipe: deletes all temporary plaintext, only copies and files in use included. */
  eraseTemporary?(): Promise<void>;
}
