import { createRequire } from "node:module";
import { dirname, resolve } from "node:path";

import { expect, test } from "vitest";

import { straightCurves, unedited, wholePhoto } from "@photo-vault/studio";
import { nodeDarkroom, nodeTools } from "@photo-vault/studio/testing";
import { makeJpeg } from "@photo-vault/test-kit";

const require = createRequire(import.meta.url);
const app = resolve(import.meta.dirname, "../..");
const loaded = new Map();

/** A module as Metro compiles it for a phone. */
function compile(file) {
  if (loaded.has(file)) return loaded.get(file);
  const { code } = require("@babel/core").transformFileSync(file, {
    cwd: app,
    caller: { name: "metro", bundler: "metro", platform: "ios", engine: "hermes" },
  });
  const exports = {};
  const load = (name) =>
    name.startsWith(".") ? compile(resolve(dirname(file), name)) : require(name);
  new Function("exports", "require", "global", code)(exports, load, globalThis);
  loaded.set(file, exports);
  return exports;
}

/** What crosses to a worklet runtime: each function's text, and copies of the values it captured. */
function carryOver(value) {
  if (typeof value === "function") {
    if (!value.__initData) throw new Error(`${value.name} is not a worklet.`);
    const rebuilt = new Function(`return ${value.__initData.code}`)();
    return rebuilt.bind({ __closure: carryOver(value.__closure) });
  }
  if (Array.isArray(value)) return value.map(carryOver);
  if (value?.constructor !== Object) return value;
  return Object.fromEntries(Object.entries(value).map(([key, each]) => [key, carryOver(each)]));
}

test("every job paints the same when it has been carried to a worklet runtime", async () => {
  const paint = carryOver(compile(require.resolve("@photo-vault/studio/paint")).paint);
  const picture = makeJpeg();
  const middle = { x: 0.5, y: 0.5 };
  const stamps = [{ sticker: "star" }, { text: "Grüße 你好" }].map((face) => ({
    ...middle,
    face,
    size: 0.2,
  }));
  for (const job of [
    { kind: "edit", picture, edit: { ...unedited, filter: "noir", curves: straightCurves } },
    { kind: "smooth", picture },
    { kind: "flatten", picture, marks: { strokes: [{ points: [middle], size: 0.5 }], stamps } },
    { kind: "stamp", face: { text: "a" } },
    {
      kind: "collage",
      size: { width: 9, height: 9 },
      cells: [{ picture, rect: unedited.shape.crop }],
    },
    { kind: "findPage", picture },
    { kind: "straighten", picture, corners: wholePhoto, maxEdge: 20 },
  ]) {
    expect(paint(await nodeTools(), job)).toEqual(await nodeDarkroom.paint(job));
  }
});
