import { codeOf, toHex } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

/**
 * What every adapter of one port must do, as named cases that throw. They use neither Node nor a
 * test runner, so they also run inside a browser. Cases may share one subject.
 */
export type Contract<Subject> = Record<string, (subject: Subject) => Promise<void>>;

/** Only plain byte arrays count as bytes: a Buffer's `slice` shares memory, and so behaves differently. */
function show(value: unknown): string {
  return JSON.stringify([value], (_, part: unknown) =>
    part instanceof Uint8Array ? `bytes ${toHex(part)}` : part,
  );
}

export function same(actual: unknown, expected: unknown): void {
  const [got, wanted] = [show(actual), show(expected)];
  if (got !== wanted) throw new Error(`Expected ${wanted.slice(0, 300)}, got ${got.slice(0, 300)}`);
}

export function holds(condition: unknown, claim: string): asserts condition {
  if (!condition) throw new Error(`Expected that ${claim}`);
}

export async function failsWith(code: ErrorCode, work: Promise<unknown>): Promise<void> {
  same(await work.then(() => "success", codeOf), code);
}

export const pattern = (length: number) =>
  Uint8Array.from({ length }, (_, index) => (index * 31 + (index >> 8)) % 251);

export const uniqueName = () => `contract-${Math.random().toString(36).slice(2)}`;
