import { readExactly } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

export interface Span {
  start: number;
  end: number;
  /** Without these, the source's own bytes at the same place. */
  bytes?: Uint8Array;
}

/** A cleaned file that needs no copy: spans in order and apart, with zeros everywhere else. */
export interface Layout {
  size: number;
  spans: readonly Span[];
}

export const layoutOf = (bytes: Uint8Array): Layout => ({
  size: bytes.length,
  spans: [{ start: 0, end: bytes.length, bytes }],
});

/** Closing the result closes `source`. It has no `uri` or `blob`, which would be the original's. */
export function laidOut(source: ByteSource, { size, spans }: Layout): ByteSource {
  return {
    size,
    async read(offset, length) {
      const output = new Uint8Array(Math.max(0, Math.min(length, size - offset)));
      const stop = offset + output.length;
      let original: Uint8Array | undefined;
      for (const { start, end, bytes } of spans) {
        if (start >= stop) break;
        if (end <= offset) continue;
        const [from, to] = [Math.max(start, offset), Math.min(end, stop)];
        const origin = bytes ? start : offset;
        const content = bytes ?? (original ??= await readExactly(source, offset, output.length));
        output.set(content.subarray(from - origin, to - origin), from - offset);
      }
      return output;
    },
    close: () => source.close(),
  };
}
