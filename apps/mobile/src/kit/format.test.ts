import { expect, test, vi } from "vitest";

import { formatBytes, formatDuration, formatWallTime } from "./format";

vi.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB" }] }));
vi.mock("@react-native-async-storage/async-storage", () => ({ default: {} }));

test.each([
  [0, "0 B"],
  [999_600, "1 MB"],
  [990_000_000, "990 MB"],
  [1_234_000_000, "1.23 GB"],
  [5e15, "5,000 TB"],
])("%d bytes read as %s", (bytes, text) => {
  expect(formatBytes(bytes).replace("\u00A0", " ")).toBe(text);
});

test("durations carry into minutes and hours", () => {
  expect([0, 59_600, 3_723_000].map(formatDuration)).toEqual(["0:00", "1:00", "1:02:03"]);
});

test("a camera's time reads the same in any time zone", () => {
  vi.stubEnv("TZ", "Pacific/Kiritimati");
  expect(formatWallTime(Date.UTC(2021, 3, 30, 23, 30), "dateTime")).toBe("30 Apr 2021, 23:30");
});
