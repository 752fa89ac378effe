import type { Motion, MotionSample } from "@photo-vault/vault";

import { holds, same } from "./check.ts";
import type { Contract } from "./check.ts";

export interface MotionSubject {
  motion: Motion;
  /** Rests the device so for about 300 ms, in the platform's own units and signs. */
  rest(pose: "faceUp" | "faceDown"): void | Promise<void>;
}

export const motionContract: Contract<MotionSubject> = {
  async "reports z as +1 g face up and -1 g face down"({ motion, rest }) {
    same(await motion.request(), "granted");
    let z = Number.NaN;
    const stop = motion.listen((sample) => (z = Math.round(sample.z * 10) / 10));
    await rest("faceUp");
    const faceUp = z;
    await rest("faceDown");
    stop();
    same([faceUp, z], [1, -1]);
  },

  async "times its samples in milliseconds"({ motion, rest }) {
    const times: number[] = [];
    const stop = motion.listen(({ at }) => times.push(at));
    await rest("faceUp");
    stop();
    const span = (times.at(-1) ?? 0) - (times[0] ?? 0);
    holds(span > 10 && span < 60_000, `300 ms do not read as ${span}`);
  },

  async "stops one listener and keeps the other"({ motion, rest }) {
    const [stopped, kept]: [MotionSample[], MotionSample[]] = [[], []];
    const stopFirst = motion.listen((sample) => stopped.push(sample));
    const stopSecond = motion.listen((sample) => kept.push(sample));
    stopFirst();
    await rest("faceUp");
    stopSecond();
    same([stopped.length, kept.length > 0], [0, true]);
  },
};
