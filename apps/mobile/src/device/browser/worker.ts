import { transfer, wrap } from "comlink";
import type { Remote } from "comlink";

import { AppError } from "@photo-vault/core";

/** One of the workers in ../workers. It starts on first use, and again after a failure. */
export class WorkerLink<Api> {
  readonly #name: string;
  readonly #waiting = new Set<(error: AppError) => void>();
  #running: { worker: Worker; api: Remote<Api> } | undefined;

  constructor(name: string) {
    this.#name = name;
  }

  /** Rejects if the worker cannot load or crashes, where a bare call would wait for ever. */
  call<Result>(work: (api: Remote<Api>) => Promise<Result>): Promise<Result> {
    const { api } = (this.#running ??= this.#start());
    return new Promise((resolve, reject) => {
      this.#waiting.add(reject);
      work(api)
        .then(resolve, reject)
        .finally(() => this.#waiting.delete(reject));
    });
  }

  stop(cause?: unknown): void {
    this.#running?.worker.terminate();
    this.#running = undefined;
    for (const reject of this.#waiting) reject(new AppError("unknown", { cause }));
    this.#waiting.clear();
  }

  #start() {
    const worker = new Worker(`/workers/${this.#name}.js`, { type: "module" });
    worker.addEventListener("error", (event) => this.stop(event.message));
    return { worker, api: wrap<Api>(worker) };
  }
}

/** Posting a view would clone the whole buffer behind it, so only the view's bytes are moved. */
export function copyForWorker(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const copy = new Uint8Array(bytes);
  return transfer(copy, [copy.buffer]);
}
