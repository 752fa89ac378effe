import { createHash } from "node:crypto";

/** A Buffer's bytes as the plain Uint8Array that ports promise. Only a pooled Buffer is copied. */
export function plainBytes(buffer: Uint8Array): Uint8Array {
  const ownsMemory = buffer.byteLength === buffer.buffer.byteLength;
  return ownsMemory ? new Uint8Array(buffer.buffer) : new Uint8Array(buffer);
}

/** Compare large byte arrays by this: a deep comparison takes seconds. */
export const sha256Of = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");

/** Frees bytes that own their memory. Left alone, every 64 MB of them cost a full garbage collection. */
export function free({ buffer, length }: Uint8Array): void {
  if (length === buffer.byteLength) (buffer as unknown as { transfer(size: 0): void }).transfer(0);
}
