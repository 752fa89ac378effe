/** Acceleration in g, gravity included, with z = +1 when the screen faces up, on every platform. */
export interface MotionSample {
  x: number;
  y: number;
  z: number;
  /** The sensor's own time in milliseconds. */
  at: number;
}

export type MotionAccess = "granted" | "needsPermission" | "unavailable";

export interface Motion {
  access(): Promise<MotionAccess>;
  /** Must be called from a tap, for Safari. */
  request(): Promise<MotionAccess>;
  /** Returns a function that stops listening. */
  listen(onSample: (sample: MotionSample) => void): () => void;
}
