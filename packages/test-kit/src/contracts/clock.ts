import type { Clock } from "@photo-vault/vault";

import { holds, same } from "./check.ts";
import type { Contract } from "./check.ts";

export interface ClockSubject {
  clock: Clock;
  /** Lets at least this much of the clock's time go by. */
  pass(ms: number): Promise<void>;
}

export const clockContract: Contract<ClockSubject> = {
  async "tells time in milliseconds, and goes forward"({ clock, pass }) {
    const start = clock.monotonic();
    await pass(30);
    holds(clock.monotonic() - start >= 25, "the monotonic time advanced");
    holds(clock.now() > Date.UTC(2020, 0), "the wall time counts from 1970");
  },

  async "runs timers once and in order, but not a cancelled one"({ clock, pass }) {
    const fired: string[] = [];
    clock.after(1, () => fired.push("first"));
    clock.after(20, () => fired.push("second"));
    clock.after(5, () => fired.push("cancelled"))();
    same(fired, []);
    await pass(60);
    same(fired, ["first", "second"]);
  },
};
