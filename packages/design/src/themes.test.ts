import { describe, expect, test } from "vitest";

import { stage, themes, tones } from "./themes.ts";

// WCAG 2.2, "relative luminance" and "contrast ratio".
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const pair = [luminance(a) + 0.05, luminance(b) + 0.05];
  return Math.max(...pair) / Math.min(...pair);
}

test("the measure agrees with WCAG's known ratios", () => {
  expect(contrast("#000000", "#FFFFFF")).toBeCloseTo(21);
  expect(contrast("#767676", "#FFFFFF")).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries({ ...themes, stage }))("%s", (_name, { colors }) => {
  test.each(tones)("%s text reaches 4.5:1 on every surface", (tone) => {
    for (const surface of [colors.page, colors.card, colors.recess]) {
      expect(contrast(colors[tone], surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test("text on the fill and on a plain tile reaches 4.5:1", () => {
    expect(contrast(colors.onFill, colors.fill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(colors.secondary, colors.tile)).toBeGreaterThanOrEqual(4.5);
  });
});
