export interface Clock {
  /** Wall time in epoch milliseconds. The user can set it to anything. */
  now(): number;
  /** Milliseconds that only ever go forward, from an arbitrary start. */
  monotonic(): number;
  /** Returns a function that cancels the timer. */
  after(ms: number, run: () => void): () => void;
}
