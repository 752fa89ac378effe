import { fileTypeFromBuffer } from "file-type/core";

import type { ByteSource } from "@photo-vault/core";

const SIGNATURE_BYTES = 4100;

/** The type that a file's content has, whatever its name says. */
export async function mimeOf(source: ByteSource): Promise<string> {
  const head = await source.read(0, SIGNATURE_BYTES);
  const type = await fileTypeFromBuffer(head).catch(() => undefined);
  return type?.mime ?? "application/octet-stream";
}
