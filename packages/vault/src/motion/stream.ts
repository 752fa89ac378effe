import type { MotionSample, Ports } from "../ports/index.ts";

const CHECK_MS = 500;
/** Two checks in a row, so that samples queued behind a busy moment are not taken for silence. */
const CHECKS_TO_SILENCE = 2;
/** Longer than an adapter's own attempts to wake its sensor take. */
const CHECKS_TO_RESTART = 6;
const MOST_RESTARTS = 3;

interface Listeners {
  onSample(sample: MotionSample): void;
  onSilence(): void;
}

export interface MotionStream {
  /** Starts the attempts again after they have run out, as on coming back to the app. */
  wake(): void;
  stop(): void;
}

/** Listens to the sensor, notices when it goes silent, and subscribes anew a few times. */
export function openStream(
  { motion, clock }: Pick<Ports, "motion" | "clock">,
  { onSample, onSilence }: Listeners,
): MotionStream {
  let stopped = false;
  let heard = false;
  let silentChecks = 0;
  let cancelCheck: (() => void) | undefined;

  function hear(sample: MotionSample): void {
    if (stopped) return;
    // A sensor that sends only NaN is as good as silent.
    heard ||= Number.isFinite(sample.z);
    if (heard) watch();
    onSample(sample);
  }

  function watch(): void {
    cancelCheck ??= clock.after(CHECK_MS, check);
  }

  function check(): void {
    cancelCheck = undefined;
    silentChecks = heard ? 0 : silentChecks + 1;
    heard = false;
    if (silentChecks === CHECKS_TO_SILENCE) onSilence();
    if (stopped) return;
    if (silentChecks > 0 && silentChecks % CHECKS_TO_RESTART === 0) {
      unsubscribe();
      unsubscribe = motion.listen(hear);
    }
    if (silentChecks < CHECKS_TO_RESTART * MOST_RESTARTS) watch();
  }

  let unsubscribe = motion.listen(hear);
  watch();

  return {
    wake() {
      if (cancelCheck || stopped) return;
      silentChecks = CHECKS_TO_RESTART - 1;
      watch();
    },
    stop() {
      stopped = true;
      cancelCheck?.();
      unsubscribe();
    },
  };
}
