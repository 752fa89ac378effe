import type { Handset } from "./handset.ts";

const GRAVITY = 9.80665;
const STEP_MS = 5;

/** One of expo-sensors' streams. Android's filter compares wall times and keeps its mark for good. */
class Stream {
  readonly listeners = new Set<(reading: object) => void>();
  interval = 100;
  #last = 0;

  isAvailableAsync = async () => true;
  setUpdateInterval = (ms: number) => void (this.interval = ms);
  addListener(listener: (reading: object) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  offer(reading: object, now: number): void {
    if (this.listeners.size === 0 || now - this.#last <= this.interval) return;
    this.#last = now;
    for (const listener of Array.from(this.listeners)) listener(reading);
  }
}

/** expo-sensors, in each platform's own signs, with timestamps in seconds. */
export class SensorsDouble {
  readonly Accelerometer = new Stream();
  readonly DeviceMotion = Object.assign(new Stream(), { Gravity: GRAVITY });
  readonly #ios: boolean;
  #uptime = 60_000;
  #bootTime = Date.UTC(2030, 0);

  constructor(handset: Pick<Handset, "ios">) {
    this.#ios = handset.ios;
  }

  setClockBack(ms: number): void {
    if (!this.#ios) this.#bootTime -= ms;
  }

  /** `onStep` is told each few milliseconds that pass, to move a test's timers along. */
  rest(pose: "faceUp" | "faceDown", ms = 300, onStep?: (ms: number) => void): void {
    const z = (pose === "faceUp" ? 1 : -1) * (this.#ios ? -1 : 1);
    for (let passed = 0; passed < ms; passed += STEP_MS) {
      this.#uptime += STEP_MS;
      const [now, timestamp] = [this.#bootTime + this.#uptime, this.#uptime / 1000];
      this.Accelerometer.offer({ x: 0, y: 0, z, timestamp }, now);
      this.DeviceMotion.offer(
        {
          acceleration: { x: 0, y: 0, z: 0, timestamp },
          // The library subtracts gravity twice from Android's reading.
          accelerationIncludingGravity: { x: 0, y: 0, z: -z * GRAVITY, timestamp },
        },
        now,
      );
      onStep?.(STEP_MS);
    }
  }
}
