import type { MotionSample } from "../ports/index.ts";

export const FACE_DOWN_G = -0.9;
const FACE_DOWN_MS = 1000;
const SHAKE_G = 2.5;
/** A peak has ended only below this, so noise around the threshold is not a second one. */
const CALM_G = 2;
const SHAKE_MS = 500;
/** Sensors give their time in seconds, and the conversion may be a hair short. */
const ROUNDING_MS = 0.001;

/** How long the screen has faced down without a break, by the samples' own times. */
export class Dwell {
  #since: number | null = null;
  #ms = 0;

  get isFaceDown(): boolean {
    return this.#since !== null;
  }

  /** From 0 to 1. */
  get progress(): number {
    return Math.min(1, (this.#ms + ROUNDING_MS) / FACE_DOWN_MS);
  }

  /** True once the full second has passed. A gap between samples does not restart it: doubt locks. */
  add({ z, at }: MotionSample): boolean {
    if (!Number.isFinite(z) || !Number.isFinite(at)) return false;
    // The minimum also copes with a sensor whose clock starts again.
    this.#since = z < FACE_DOWN_G ? Math.min(this.#since ?? at, at) : null;
    this.#ms = at - (this.#since ?? at);
    return this.progress === 1;
  }
}

/** Two separate peaks above 2.5 g within half a second. */
export class Shake {
  #inPeak = false;
  #peakAt = -Infinity;

  /** True at the first sample of the second peak. */
  add({ x, y, z, at }: MotionSample): boolean {
    const force = Math.hypot(x, y, z);
    if (!Number.isFinite(force) || !Number.isFinite(at)) return false;
    if (force < CALM_G) this.#inPeak = false;
    if (force <= SHAKE_G || this.#inPeak) return false;
    const apart = Math.abs(at - this.#peakAt);
    this.#inPeak = true;
    this.#peakAt = at;
    return apart <= SHAKE_MS + ROUNDING_MS;
  }
}
