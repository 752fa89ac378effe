import { AppError, KEY_BYTES, limits, toBase64, withOpen } from "@photo-vault/core";
import type { ByteSource, StreamOptions } from "@photo-vault/core";

import type { PartRole, Ports } from "../ports/index.ts";
import type { SealedFiles, StoredFile } from "../storage/sealed-files.ts";

export interface BundleInput {
  name: string;
  role?: PartRole;
  /** May be called more than once. */
  open(): Promise<ByteSource>;
}

/** A pick, a capture or a share-in: a file whose original, if there is one, we never delete. */
export interface IncomingFile extends BundleInput {
  /** Called once the file is sealed or given up, to delete a temporary copy. */
  release?(): void | Promise<void>;
}

/** Files sealed under one new key: an item before it has a record. */
export interface Bundle {
  key: string;
  files: (StoredFile & { name: string; role: PartRole })[];
}

export interface BundleOptions extends StreamOptions {
  /** Called with each file's size before its first byte. */
  onSize?: (size: number) => void;
}

/** Seals all of the inputs or none. The files are loose until someone keeps them. */
export async function sealBundle(
  ports: Ports,
  store: SealedFiles,
  inputs: readonly BundleInput[],
  options: BundleOptions = {},
): Promise<Bundle> {
  const key = ports.crypto.randomBytes(KEY_BYTES);
  const files: Bundle["files"] = [];
  try {
    for (const { name, role = "original", open } of inputs) {
      await withOpen(open(), async (source) => {
        if (source.size === 0) throw new AppError("emptyFile");
        if (source.size > limits.fileBytes) throw new AppError("fileTooLarge");
        options.onSize?.(source.size);
        files.push({ ...(await store.write(key, source, options)), name, role });
      });
    }
    return { key: toBase64(key), files };
  } catch (error) {
    await store.discard(files.map(({ id }) => id));
    throw error;
  }
}
