import { expect, test } from "vitest";

import { bounded, fitted, swipeStep, zoomedAbout } from "./zoom-model";

test("the spot under the fingers stays there while zooming", () => {
  const onScreen = (fromCentre, zoom, offset) => 200 + fromCentre * zoom + offset;
  const focus = onScreen(50, 2, -30);
  expect(onScreen(50, 6, zoomedAbout(-30, focus, 400, 3))).toBeCloseTo(focus);
});

test("a zoomed picture moves up to its edges, and not along a side that still fits", () => {
  const { width, height } = fitted({ width: 4000, height: 2000 }, { width: 400, height: 800 });
  expect(bounded(999, width, 2, 400)).toBe(200);
  expect(bounded(999, height, 2, 800)).toBe(0);
});

test.each([
  ["a long drag", -200, 0, 1],
  ["a short flick", 40, 900, -1],
  ["a nudge", -40, 0, 0],
  ["a drag thrown back", -150, 2500, 0],
])("%s", (_name, distance, velocity, step) => {
  expect(swipeStep(distance, velocity, 400)).toBe(step);
});
