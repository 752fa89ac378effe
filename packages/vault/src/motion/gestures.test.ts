import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { sampleMotion } from "@photo-vault/test-kit";

import { Dwell, Shake } from "./gestures.ts";

const seeded = { seed: 5, numRuns: 1000 };

const firstFiring = (detector, samples) => samples.find((sample) => detector.add(sample))?.at;

/** From pairs of [reading, how long in ms]. */
function held(hz, ...poses) {
  const samples = [];
  let end = 0;
  for (const [pose, ms] of poses) {
    end += ms;
    while ((samples.length * 1000) / hz < end) {
      samples.push({ x: 0, y: 0, z: 0, ...pose, at: (samples.length * 1000) / hz });
    }
  }
  return samples;
}

const up = { z: 1 };
const down = { z: -1 };

describe("face down", () => {
  test.each([5, 16, 50, 60, 400])("at %i Hz it fires within one sample of the second", (hz) => {
    const at = firstFiring(new Dwell(), held(hz, [up, 1000], [down, 3000]));
    expect(at).toBeGreaterThanOrEqual(2000 - 0.001);
    expect(at).toBeLessThan(2000 + 1000 / hz);
  });

  test.each([
    ["face up", up],
    ["upright", { y: 1 }],
    ["upside down", { y: -1 }],
    ["on its side", { x: 1 }],
    ["exactly at the threshold", { x: 0.44, z: -0.9 }],
    ["in free fall", {}],
  ])("%s never fires", (_, pose) => {
    expect(firstFiring(new Dwell(), held(50, [pose, 10_000]))).toBeUndefined();
  });

  test("short flips do not add up", () => {
    const flips = Array.from({ length: 10 }, () => [
      [down, 990],
      [up, 30],
    ]).flat();
    expect(firstFiring(new Dwell(), held(50, ...flips))).toBeUndefined();
  });

  test("a bounce restarts the second and no more", () => {
    const samples = held(50, [down, 600], [{ z: -0.2 }, 20], [{ z: -3 }, 20], [down, 2000]);
    expect(firstFiring(new Dwell(), samples)).toBe(1620);
  });

  test("a sensor whose clock starts again still fires a second later", () => {
    const before = held(50, [down, 400]).map((sample) => ({ ...sample, at: sample.at + 9e6 }));
    expect(firstFiring(new Dwell(), [...before, ...held(50, [down, 2000])])).toBe(1000);
  });

  test("times given in seconds are not a sample late", () => {
    const samples = [1.005, 2.005].map((seconds) => ({ x: 0, y: 0, z: -1, at: seconds * 1000 }));
    expect(firstFiring(new Dwell(), samples)).toBeDefined();
  });

  const streams = (readings) =>
    fc
      .array(fc.tuple(readings, fc.oneof(fc.constant(0), fc.nat(40), fc.nat(450))), {
        maxLength: 120,
        size: "max",
      })
      .map((steps) => {
        let at = 0;
        return steps.map(([reading, gap]) => ({ x: 0, y: 0, z: reading, at: (at += gap) }));
      });

  test("it agrees with the rule as stated, for uneven, bunched and NaN samples", () => {
    const z = fc.oneof(
      { weight: 9, arbitrary: fc.constantFrom(-0.9001, -1, -1.3, -4) },
      { weight: 2, arbitrary: fc.constantFrom(NaN, -0.9, -0.5, 0, 1) },
    );
    // The first sample that ends a stretch of a second or more with every reading below −0.9.
    const stated = (all) => {
      const samples = all.filter((sample) => !Number.isNaN(sample.z));
      return samples.find((last, end) =>
        samples.some(
          (first, start) =>
            start <= end &&
            last.at - first.at >= 1000 &&
            samples.slice(start, end + 1).every((sample) => sample.z < -0.9),
        ),
      )?.at;
    };
    const outcomes = new Set();
    fc.assert(
      fc.property(streams(z), (samples) => {
        outcomes.add(stated(samples) === undefined);
        expect(firstFiring(new Dwell(), samples)).toBe(stated(samples));
      }),
      seeded,
    );
    expect(outcomes.size).toBe(2);
  });
});

describe("shake", () => {
  const peak = { x: 3 };

  test.each([
    [
      "two peaks 0.2 s apart",
      [
        [peak, 40],
        [up, 160],
        [{ x: -3 }, 40],
      ],
      200,
    ],
    [
      "two peaks 0.5 s apart",
      [
        [peak, 40],
        [up, 460],
        [peak, 40],
      ],
      500,
    ],
    [
      "two peaks 0.52 s apart",
      [
        [peak, 40],
        [up, 480],
        [peak, 40],
      ],
      undefined,
    ],
    ["one long peak", [[peak, 400]], undefined],
    [
      "one peak that wavers at the threshold",
      [
        [{ x: 2.6 }, 40],
        [{ x: 2.4 }, 40],
        [{ x: 2.6 }, 40],
      ],
      undefined,
    ],
    [
      "one peak with a NaN in it",
      [
        [peak, 40],
        [{ x: NaN }, 40],
        [peak, 40],
      ],
      undefined,
    ],
    [
      "two peaks of exactly 2.5 g",
      [
        [{ x: 2.5 }, 40],
        [up, 100],
        [{ x: 2.5 }, 40],
      ],
      undefined,
    ],
    [
      "two peaks spread over three axes",
      [
        [{ x: 1.5, y: 1.5, z: 1.5 }, 40],
        [up, 60],
        [{ x: -1.5, y: 1.5, z: -1.5 }, 40],
      ],
      100,
    ],
  ])("%s", (_, poses, expected) => {
    expect(firstFiring(new Shake(), held(50, ...poses))).toBe(expected);
  });
});

describe.skipIf(sampleMotion.missing)("recordings of real phones", () => {
  const table = (file, separator) =>
    sampleMotion
      .text(file)
      .trim()
      .split(/\r?\n/u)
      .slice(1)
      .map((line) => line.split(separator));
  const sources = sampleMotion.missing ? [] : table("SOURCES.tsv", "\t");
  const inSeconds = (ms) => (ms === undefined ? "never" : (ms / 1000).toFixed(3));

  test.each(sources.map((row) => [row[0], row.at(-3), row.at(-2)]))(
    "%s: face down %s, shake %s",
    (file, faceDown, shake) => {
      const sign = file.startsWith("ios") ? -1 : 1;
      const samples = table(file, ",").map(([t, x, y, z]) => ({
        x: sign * x,
        y: sign * y,
        z: sign * z,
        at: t * 1000,
      }));
      expect(inSeconds(firstFiring(new Dwell(), samples))).toBe(faceDown);
      expect(inSeconds(firstFiring(new Shake(), samples))).toBe(shake);
    },
  );
});
