import type { Motion, MotionAccess, MotionSample } from "@photo-vault/vault";

const SAMPLE_MS = 20;

export class SimulatedMotion {
  access: MotionAccess = "granted";
  /** What a permission request turns `needsPermission` into. */
  answer: MotionAccess = "granted";
  readonly listeners = new Set<(sample: MotionSample) => void>();
  #at = 0;

  emit(sample: MotionSample): void {
    this.#at = sample.at;
    if (this.access !== "granted") return;
    for (const listener of Array.from(this.listeners)) listener(sample);
  }

  /** Samples of one steady pose, at 50 Hz of sensor time. */
  hold({ x = 0, y = 0, z = 0 }: Partial<MotionSample>, ms: number): void {
    for (let passed = 0; passed < ms; passed += SAMPLE_MS) {
      this.emit({ x, y, z, at: this.#at + SAMPLE_MS });
    }
  }

  placeFaceDown(ms = 1200): void {
    this.hold({ z: -1 }, ms);
  }

  shake(): void {
    for (const x of [3, -3]) {
      this.hold({ x, z: 1 }, 40);
      this.hold({ z: 1 }, 120);
    }
  }

  readonly port: Motion = {
    access: async () => this.access,
    request: async () => {
      if (this.access === "needsPermission") this.access = this.answer;
      return this.access;
    },
    listen: (listener) => {
      this.listeners.add(listener);
      return () => void this.listeners.delete(listener);
    },
  };
}
