import type { Files } from "../ports/index.ts";

/** Deletes temporary plaintext, but never from under work that may hold the only copy. */
export class Sweeper {
  readonly #files: Files;
  #holds = 0;
  #due = false;
  #running: Promise<void> = Promise.resolve();

  constructor(files: Files) {
    this.#files = files;
  }

  sweep(): void {
    this.#due = this.#holds > 0;
    if (this.#due) return;
    // What one sweep cannot delete is still there for the next.
    this.#running = this.#running.then(() => this.#files.sweepTemporary()).catch(() => {});
  }

  /** For an unlock: no earlier lock's sweep may take the files of the session that starts. */
  settle(): Promise<void> {
    this.#due = false;
    return this.#running;
  }

  async holdDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    this.#holds++;
    try {
      return await work();
    } finally {
      this.#holds--;
      if (this.#due) this.sweep();
    }
  }
}
