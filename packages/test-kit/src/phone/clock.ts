import { setImmediate } from "node:timers/promises";

import type { Clock } from "@photo-vault/vault";

interface Timer {
  due: number;
  run: () => void;
}

/** Time that moves only when a test says so. */
export class HandClock implements Clock {
  #wall = Date.UTC(2030, 0, 15, 12);
  #elapsed = 0;
  #origin = 0;
  readonly #timers = new Set<Timer>();

  now = () => this.#wall + this.#elapsed;

  monotonic = () => this.#elapsed - this.#origin;

  after = (ms: number, run: () => void) => {
    const timer = { due: this.#elapsed + ms, run };
    this.#timers.add(timer);
    return () => void this.#timers.delete(timer);
  };

  /** Lets time pass and fires the timers on the way, in order. */
  async advance(ms: number): Promise<void> {
    const end = this.#elapsed + ms;
    for (;;) {
      await setImmediate();
      const [next] = [...this.#timers].sort((a, b) => a.due - b.due);
      if (!next || next.due > end) break;
      this.#timers.delete(next);
      this.#elapsed = Math.max(this.#elapsed, next.due);
      next.run();
    }
    this.#elapsed = end;
  }

  /** The user sets the date. No timer notices. */
  setNow(epochMs: number): void {
    this.#wall = epochMs - this.#elapsed;
  }

  /** A new process has no timers, and its monotonic time starts again. */
  resetProcess(): void {
    this.#timers.clear();
    this.#origin = this.#elapsed;
  }
}
