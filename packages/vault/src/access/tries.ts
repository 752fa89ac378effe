import { AppError } from "@photo-vault/core";

import type { Clock } from "../ports/index.ts";
import type { DeviceStore } from "./device-store.ts";

const TRIES = "tries";
const FREE_FAILURES = 4;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;
const TICK_MS = 1000;

interface Count {
  failures: number;
  waitMs: number;
}

const NONE: Count = { failures: 0, waitMs: 0 };

function waitAfter(failures: number): number {
  if (failures <= FREE_FAILURES) return 0;
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** (failures - FREE_FAILURES - 1));
}

/**
 * Wrong PINs in a row, and the wait that they earn. What is stored is the time still to wait, and
 * it runs down on the monotonic clock, so neither a restart nor a new date shortens it.
 */
export class Tries {
  readonly #clock: Clock;
  readonly #store: DeviceStore;
  readonly #onWait: (waitMs: number) => void;
  #failures = 0;
  #waitUntil = 0;
  #cancelTick: (() => void) | undefined;

  constructor(clock: Clock, store: DeviceStore, onWait: (waitMs: number) => void) {
    this.#clock = clock;
    this.#store = store;
    this.#onWait = onWait;
  }

  get failures(): number {
    return this.#failures;
  }

  async load(): Promise<void> {
    this.#take((await this.#store.get<Count>(TRIES)) ?? NONE);
  }

  /**
   * Counts a failure before `check` runs, so killing the app gains no try. Null from `check` lets
   * it stand. A result takes this one try back, and leaves the earlier ones to `reset`.
   */
  async attempt<Result>(check: () => Promise<Result | null>): Promise<Result | null> {
    if (this.#remaining() > 0) throw new AppError("mustWait");
    this.stop();
    const before = { failures: this.#failures, waitMs: 0 };
    const failed = { failures: before.failures + 1, waitMs: waitAfter(before.failures + 1) };
    await this.#store.set(TRIES, failed);
    const result = await check().catch(async (error: unknown) => {
      // The PIN was never judged, so nothing was learnt.
      await this.#save(before);
      throw error;
    });
    if (result === null) this.#take(failed);
    else await this.#save(before);
    return result;
  }

  async reset(): Promise<void> {
    if (this.#failures > 0) await this.#save(NONE);
  }

  stop(): void {
    this.#cancelTick?.();
  }

  #remaining(): number {
    return Math.max(0, Math.ceil(this.#waitUntil - this.#clock.monotonic()));
  }

  async #save(count: Count): Promise<void> {
    this.stop();
    await this.#store.set(TRIES, count);
    this.#take(count);
  }

  #take({ failures, waitMs }: Count): void {
    this.#failures = failures;
    this.#waitUntil = this.#clock.monotonic() + waitMs;
    this.#publish(waitMs);
  }

  #publish(waitMs: number): void {
    this.stop();
    this.#onWait(waitMs);
    if (waitMs === 0) return;
    this.#cancelTick = this.#clock.after(Math.min(TICK_MS, waitMs), () => {
      const count = { failures: this.#failures, waitMs: this.#remaining() };
      // A write that fails only leaves a longer wait for the next launch.
      this.#store.set(TRIES, count).catch(() => {});
      this.#publish(count.waitMs);
    });
  }
}
