import type { Clock } from "../ports/index.ts";

/** The waits after the first and the second failed try. The third failure is the last. */
const WAITS_MS = [5000, 30_000];
/** A change to an item that is already backed up has no error state, so it is tried on, slowly. */
const LATER_MS = 15 * 60_000;

/** Counts and spaces the tries of each record. */
export class Attempts {
  readonly #clock: Clock;
  readonly #failures = new Map<string, { count: number; due: number }>();

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  isDue(id: string): boolean {
    return (this.#failures.get(id)?.due ?? -Infinity) <= this.#clock.monotonic();
  }

  /** True if that was the record's last try. */
  fail(id: string): boolean {
    const count = this.#failures.get(id)?.count ?? 0;
    const wait = WAITS_MS[count];
    this.#failures.set(id, { count: count + 1, due: this.#clock.monotonic() + (wait ?? LATER_MS) });
    return wait === undefined;
  }

  succeed(id: string): void {
    this.#failures.delete(id);
  }

  forgetAll(): void {
    this.#failures.clear();
  }

  /** Until the first try that was not yet due at `since`. Infinity if there is none. */
  nextInMs(since: number): number {
    const next = [...this.#failures.values()].reduce(
      (first, { due }) => (due > since ? Math.min(first, due) : first),
      Infinity,
    );
    return Math.max(0, next - this.#clock.monotonic());
  }
}
