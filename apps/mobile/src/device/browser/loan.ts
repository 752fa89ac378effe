// Lets a worker read a source that belongs to the page.
import { proxy, releaseProxy } from "comlink";
import type { Remote } from "comlink";

import { CHUNK_BYTES, sourceOf } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { blobSource } from "./blob-source";
import { copyForWorker } from "./worker";

type Read = ByteSource["read"];
export type Loan = Blob | Uint8Array | Read;

/** In the page. A failed read is thrown as it is, whatever the worker made of it. */
export async function lend<Result>(source: ByteSource, work: (loan: Loan) => Promise<Result>) {
  if (source.blob) return work(source.blob);
  if (source.size < CHUNK_BYTES) return work(copyForWorker(await source.read(0, CHUNK_BYTES)));
  let failure: unknown;
  const read: Read = (offset, length) =>
    source.read(offset, length).then(copyForWorker, (error: unknown) => {
      failure = error;
      throw error;
    });
  return work(proxy(read)).finally(() => {
    if (failure) throw failure;
  });
}

/** In the worker. */
export function borrow(loan: Loan, size: number): ByteSource {
  if (loan instanceof Blob) return blobSource(loan);
  if (loan instanceof Uint8Array) return { ...sourceOf(loan), size };
  return {
    size,
    read: (offset, length) => loan(offset, length),
    close: async () => (loan as Remote<Read>)[releaseProxy](),
  };
}
