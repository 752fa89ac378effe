import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { sampleMedia, seededBytes } from "@photo-vault/test-kit";

import { straightCurves, unedited } from "../edit.ts";
import { mirror, turn, unshaped } from "../shape.ts";
import { nodeDarkroom } from "../testing/darkroom.ts";
import { blue, draw, green, look, quarters, red, white } from "../testing/pictures.ts";
import { filters } from "./colour.ts";
import { sideOf } from "./find-page.ts";
import { linesOf } from "./marks.ts";

const painted = async (job) => look((await nodeDarkroom.paint(job)).bytes);
const edited = (picture, change) =>
  painted({ kind: "edit", picture, edit: { ...unedited, ...change }, lossless: true });
const noise = seededBytes(3 * 560 * 420, 1);
const noiseAt = (x, y) => [...noise.subarray(3 * (y * 560 + x)).subarray(0, 3)];
const seeded = { seed: 8, numRuns: 25 };

describe("an edit", () => {
  test("turns, mirrors and crops without changing a pixel", async () => {
    const picture = await draw(31, 20, noiseAt);
    const shape = turn({ ...unshaped, crop: { x: 10 / 31, y: 0.25, width: 11 / 31, height: 0.5 } });
    const result = await edited(picture, { shape: mirror(shape) });
    expect([result.width, result.height]).toEqual([10, 11]);
    for (let y = 0; y < 11; y++) {
      for (let x = 0; x < 10; x++) expect(result.pixel(x, y)).toEqual(noiseAt(10 + y, 5 + x));
    }
  });

  test("always turns clockwise and mirrors left to right, as the user sees it", async () => {
    const picture = await quarters();
    await fc.assert(
      fc.asyncProperty(fc.array(fc.boolean(), { maxLength: 6 }), async (steps) => {
        let [shape, expected] = [unshaped, [red, green, blue, white]];
        for (const turns of steps) {
          const [a, b, c, d] = expected;
          [shape, expected] = turns ? [turn(shape), [c, a, d, b]] : [mirror(shape), [b, a, d, c]];
        }
        expect((await edited(picture, { shape })).quarters).toEqual(expected);
      }),
      seeded,
    );
  });

  test("moves each adjustment the way that its name says", async () => {
    const picture = await draw(2, 1, (x) => (x ? [190, 170, 150] : [60, 60, 60]));
    const adjust = (change) =>
      edited(picture, { adjustments: { ...unedited.adjustments, ...change } });
    expect((await adjust({ brightness: 0.5 })).pixel(0, 0)).toEqual([98, 98, 98]);
    expect((await adjust({ saturation: -1 })).pixel(1, 0)).toEqual([173, 173, 173]);
    expect((await adjust({ warmth: 1 })).pixel(0, 0)).toEqual([70, 60, 48]);
    const harder = await adjust({ contrast: 1 });
    expect([harder.pixel(0, 0)[0], harder.pixel(1, 0)[0]]).toEqual([18, 229]);
  });

  test("gives each filter a look of its own", async () => {
    const picture = await draw(1, 1, () => [170, 110, 80]);
    const looks = new Set();
    for (const filter of Object.keys(filters))
      looks.add((await edited(picture, { filter })).pixel(0, 0).join());
    expect(looks.size).toBe(Object.keys(filters).length);
  });

  test("bends one channel by its curve, in every row", async () => {
    const picture = await draw(256, 600, (x) => [x, x, x]);
    const result = await edited(picture, {
      curves: { ...straightCurves, red: [1, 0.75, 0.5, 0.25, 0] },
    });
    for (const y of [0, 255, 256, 599]) {
      for (let x = 0; x < 256; x += 5) expect(result.pixel(x, y)).toEqual([255 - x, x, x]);
    }
  });

  test("keeps transparency", async () => {
    const picture = await draw(2, 1, (x) => [200, 0, 0, x * 255]);
    const { pixels } = await edited(picture, { filter: "mono", curves: straightCurves });
    expect([pixels[3], pixels[7]]).toEqual([0, 255]);
  });

  test.skipIf(sampleMedia.missing)("is upright whatever the photo's orientation tag", async () => {
    const [upright, ...tagged] = await Promise.all(
      [1, 3, 4, 6, 8].map((tag) =>
        painted({
          kind: "edit",
          picture: sampleMedia.read(`orientation_${tag}.jpg`),
          edit: {
            ...unedited,
            shape: { ...unshaped, crop: { x: 0, y: 0, width: 0.2, height: 0.2 } },
          },
        }),
      ),
    );
    for (const { width, at } of tagged) {
      expect(width).toBe(upright.width);
      expect(at(0.1, 0.1)).toEqual(
        upright.at(0.1, 0.1).map((level) => expect.closeTo(level, -1.6)),
      );
    }
  });
});

describe("marks", () => {
  const flattened = async (colourAt, marks) =>
    painted({
      kind: "flatten",
      picture: await draw(560, 420, colourAt),
      marks: { strokes: [], stamps: [], ...marks },
    });
  const isSecret = (x, y) => x >= 240 && x < 320 && y >= 200 && y < 220;

  test("pixelating leaves nothing that tells two fine patterns apart", async () => {
    const strokes = [
      {
        points: [
          { x: 0.3, y: 0.5 },
          { x: 0.7, y: 0.5 },
        ],
        size: 0.2,
      },
    ];
    const stripes = (along) => (x, y) => (isSecret(x, y) && along(x, y) % 2 ? [0, 0, 0] : white);
    const one = await flattened(
      stripes((x) => x),
      { strokes },
    );
    const other = await flattened(
      stripes((_, y) => y),
      { strokes },
    );
    expect(one.pixels.every((level, at) => Math.abs(level - other.pixels[at]) <= 3)).toBe(true);
    expect(one.at(0.5, 0.5)[0]).toBeLessThan(230);
  });

  test("a cell of the mosaic is an average, never one of the pixels that it hides", async () => {
    const strokes = [{ points: [{ x: 0.5, y: 0.5 }], size: 2 }];
    const { pixels } = await flattened(noiseAt, { strokes });
    expect(pixels.every((level, at) => at % 4 === 3 || Math.abs(level - 128) < 25)).toBe(true);
  });

  test("a tap pixelates a dot, and nothing else", async () => {
    const checks = (x, y) => ((x + y) % 2 ? [0, 0, 0] : white);
    const result = await flattened(checks, {
      strokes: [{ points: [{ x: 0.25, y: 0.25 }], size: 0.2 }],
    });
    const step = (x, y) => Math.abs(result.pixel(x, y)[0] - result.pixel(x + 1, y)[0]);
    expect(step(141, 105)).toBeLessThan(5);
    expect(step(400, 300)).toBeGreaterThan(200);
  });

  test.each([{ sticker: "bar" }, { sticker: "smile" }, { text: "Not for you" }])(
    "what %o covers is not in the file",
    async (face) => {
      const stamps = [{ face, x: 0.5, y: 0.5, size: 0.3 }];
      const secret = await flattened((x, y) => (isSecret(x, y) ? noiseAt(x, y) : blue), { stamps });
      const blank = await flattened(() => blue, { stamps });
      expect(Buffer.compare(secret.pixels, blank.pixels)).toBe(0);
      expect(secret.nearest(0.5, 0.1)).toEqual(blue);
    },
  );

  test("text breaks into lines and loses no character", () => {
    expect(linesOf("  Meet me at the old harbour at nine ")).toEqual([
      "Meet me at the old",
      "harbour at nine ",
    ]);
    expect(linesOf("😀".repeat(23))).toEqual(["😀".repeat(22), "😀"]);
    expect(linesOf("  ")).toEqual([]);
  });
});

test("the beauty filter smooths skin of any shade, and keeps edges and other things", async () => {
  const bands = [
    [235, 190, 165],
    [120, 80, 58],
    [60, 120, 200],
  ];
  const picture = await draw(560, 420, (x, y) => {
    const grain = (noiseAt(x, y)[0] - 128) / 8;
    const isLash = x >= 400 && x < 404;
    return isLash ? [10, 10, 10] : bands[Math.floor(y / 140)].map((level) => level + grain);
  });
  const [before, after] = [await look(picture), await painted({ kind: "smooth", picture })];
  const roughness = ({ pixel }, y) =>
    Array.from({ length: 300 }, (_, x) => Math.abs(pixel(x, y)[1] - pixel(x + 1, y)[1])).reduce(
      (a, b) => a + b,
    );
  const left = (y) => roughness(after, y) / roughness(before, y);
  expect(Math.max(left(70), left(210))).toBeLessThan(0.35);
  expect(left(350)).toBeGreaterThan(0.8);
  expect(after.pixel(400, 70)[0]).toBeLessThan(35);
});

describe("a page", () => {
  const onTable = (corners, table) =>
    draw(400, 300, (x, y) => {
      const point = { x: x / 400, y: y / 300 };
      const inside = corners.every(
        (corner, at) => sideOf(corner, corners[(at + 1) % 4], point) > 0,
      );
      const isPrint = Math.abs(x - 200) < 50 && Math.abs(y - 150) < 50 && y % 8 < 3;
      const shade = (level) => level * (1 - x / 1600) + noiseAt(x, y)[0] / 32;
      return (inside ? (isPrint ? [20, 20, 20] : [235, 235, 225]) : table).map(shade);
    });

  test("is found in uneven light, at a slant and on coloured tables", async () => {
    const off = fc.integer({ min: -10, max: 10 }).map((share) => share / 100);
    const near = (x, y) => fc.tuple(off, off).map(([dx, dy]) => ({ x: x + dx, y: y + dy }));
    const outlines = fc.tuple(near(0.2, 0.15), near(0.8, 0.15), near(0.8, 0.85), near(0.2, 0.85));
    const tables = fc.constantFrom([40, 40, 40], [215, 160, 90], [120, 120, 130]);
    await fc.assert(
      fc.asyncProperty(outlines, tables, async (corners, table) => {
        const found = await nodeDarkroom.paint({
          kind: "findPage",
          picture: await onTable(corners, table),
        });
        const misses = found.corners.map(({ x, y }, at) =>
          Math.hypot(x - corners[at].x, y - corners[at].y),
        );
        expect(Math.max(...misses)).toBeLessThan(0.02);
      }),
      { ...seeded, numRuns: 10 },
    );
  });

  test("includes what a dark band cuts off, but not a cup beside it", async () => {
    const picture = await draw(400, 300, (x, y) => {
      const isPaper = x >= 100 && x < 260 && y >= 30 && y < 270 && (y < 60 || y > 90);
      return isPaper || Math.hypot(x - 340, y - 200) < 35 ? white : [50, 40, 30];
    });
    const { corners } = await nodeDarkroom.paint({ kind: "findPage", picture });
    const expected = [0.25, 0.1, 0.65, 0.1, 0.65, 0.9, 0.25, 0.9];
    expect(corners.flatMap(({ x, y }) => [x, y])).toEqual(
      expected.map((share) => expect.closeTo(share, 1.5)),
    );
  });

  test("is not made up where there is none", async () => {
    for (const colourAt of [
      () => white,
      () => [0, 0, 0],
      (x, y) => (x < 20 && y < 20 ? white : blue),
    ]) {
      const picture = await draw(200, 150, colourAt);
      expect(await nodeDarkroom.paint({ kind: "findPage", picture })).toEqual({ corners: null });
    }
  });

  test("is straightened in perspective", async () => {
    const corners = [
      { x: 0.35, y: 0.1 },
      { x: 0.7, y: 0.15 },
      { x: 0.95, y: 0.9 },
      { x: 0.05, y: 0.8 },
    ];
    // Under any perspective the diagonals still cross at the page's middle.
    const picture = await draw(400, 300, (x, y) => {
      const side = (from, to) => sideOf(corners[from], corners[to], { x: x / 400, y: y / 300 }) > 0;
      if (![0, 1, 2, 3].every((at) => side(at, (at + 1) % 4))) return [0, 0, 0];
      return (side(0, 2) ? [blue, white] : [green, red])[side(1, 3) ? 1 : 0];
    });
    const { nearest } = await painted({ kind: "straighten", picture, corners, maxEdge: 1000 });
    for (const reach of [0.04, 0.47]) {
      const around = [
        [0, -reach],
        [reach, 0],
        [0, reach],
        [-reach, 0],
      ];
      expect(around.map(([x, y]) => nearest(0.5 + x, 0.5 + y))).toEqual([red, green, blue, white]);
    }
  });
});
