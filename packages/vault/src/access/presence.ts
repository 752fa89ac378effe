import type { Clock } from "../ports/index.ts";

export type AppPresence = "active" | "inactive" | "background";

const DIALOG_MS = 60_000;
/** Android hands over a dialog's answer just before it reports the app as active again. */
const RETURN_MS = 2000;

interface Reactions {
  cover(covered: boolean): void;
  lock(): void;
}

/** Covers the app when it is not in front, and locks it in the background. */
export function createPresence(clock: Clock, { cover, lock }: Reactions) {
  let presence: AppPresence = "active";
  let dialogs = 0;
  let allowances: { isOver(): boolean; cancel(): void }[] = [];

  function lockAfter(ms: number): void {
    const [monotonic, wall] = [clock.monotonic(), clock.now()];
    allowances.push({
      cancel: clock.after(ms, lock),
      // Timers stop in the background, and the monotonic clock while the phone sleeps.
      isOver: () => Math.max(clock.monotonic() - monotonic, Math.abs(clock.now() - wall)) >= ms,
    });
  }

  function comeBack(): void {
    if (allowances.some((allowance) => allowance.isOver())) lock();
    for (const allowance of allowances) allowance.cancel();
    allowances = [];
  }

  return {
    setPresence(next: AppPresence): void {
      if (next === presence) return;
      presence = next;
      if (next === "active") comeBack();
      if (next === "background" && dialogs > 0) lockAfter(DIALOG_MS);
      if (next === "background" && dialogs === 0) lock();
      cover(next !== "active");
    },

    /**
     * Runs a system dialog that the app itself opens. It holds off the background lock, and no
     * other, for a minute at most.
     */
    async withSystemDialog<Result>(open: () => Promise<Result>): Promise<Result> {
      dialogs++;
      try {
        return await open();
      } finally {
        dialogs--;
        if (dialogs === 0 && presence === "background") lockAfter(RETURN_MS);
      }
    },
  };
}
