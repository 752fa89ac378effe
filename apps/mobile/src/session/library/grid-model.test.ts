import * as fc from "fast-check";
import { expect, test } from "vitest";

import { layOut, rowIndexAt, withRange } from "./grid-model";

const rowsAt = (times) => times.map((sortTime, id) => ({ id: String(id), sortTime }));
const groupsOf = (rows) =>
  layOut(rows, 390, true)
    .lines.flatMap(({ months }) => months ?? [])
    .map(({ start, end }) => end - start);

test("months split at the camera's midnight, and the undated stand apart from January 1970", () => {
  const times = [
    "2021-05-01T00:00:00",
    "2021-04-30T23:59:59",
    "2021-04-01T00:00:00",
    "2020-04-09T10:00:00",
    "1970-01-01T00:00:05",
  ];
  const rows = rowsAt([...times.map((time) => Date.parse(`${time}Z`)), 0, 0, Date.UTC(1962, 5)]);
  expect(groupsOf(rows)).toEqual([1, 2, 1, 1, 2, 1]);
});

test("sparse months share a line, and a fuller one starts its own", () => {
  const months = [9, 8, 8, 7, 6, 6, 6, 6, 5].map((month) => Date.UTC(2020, month, 5));
  const tileLines = layOut(rowsAt(months), 390, true).lines.filter((line) => !line.months);
  expect(tileLines.map(({ start, end }) => end - start)).toEqual([3, 1, 3, 1, 1]);
});

test("a wider screen gets more columns, and a narrow one never fewer than three", () => {
  const columns = [280, 390, 820, 1440].map((width) => layOut([], width, true).columns);
  expect(columns).toEqual([3, 3, 7, 9]);
});

test("every row has one tile, and a point on that tile finds that row", () => {
  const times = fc.array(
    fc.integer({ min: 0, max: 400 }).map((day) => day * 86_400_000),
    { maxLength: 80 },
  );
  const property = fc.property(
    times,
    fc.integer({ min: 280, max: 1600 }),
    fc.boolean(),
    (days, width, byMonth) => {
      const rows = rowsAt(days.sort((a, b) => b - a));
      const layout = layOut(rows, width, byMonth);
      const found = layout.lines
        .filter(({ months }) => !months)
        .flatMap(({ start, end, top }) =>
          rows
            .slice(start, end)
            .map((_, column) =>
              rowIndexAt(layout, ((column + 0.5) * width) / layout.columns, top + layout.edge / 2),
            ),
        );
      expect(found).toEqual(rows.map((_, index) => ({ index, exact: true })));
    },
  );
  fc.assert(property, { seed: 3 });
});

test("a hold on a heading, a gap or the space above the grid picks nothing", () => {
  const layout = layOut(rowsAt([5]), 390, true);
  const points = [
    [20, 10],
    [300, 100],
    [20, -50],
    [20, 600],
  ];
  expect(points.map(([x, y]) => rowIndexAt(layout, x, y).exact)).toEqual([
    false,
    false,
    false,
    false,
  ]);
});

test("dragging back gives up what the drag took and keeps what was selected before", () => {
  const rows = rowsAt([9, 8, 7, 6, 5]);
  const base = new Set(["4"]);
  expect([...withRange(base, rows, [2, 0], true)]).toEqual(["4", "0", "1", "2"]);
  expect([...withRange(base, rows, [2, 2], true)]).toEqual(["4", "2"]);
  expect([...withRange(base, rows, [4, 3], false)]).toEqual([]);
});
