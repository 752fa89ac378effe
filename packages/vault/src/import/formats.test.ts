import { afterEach, describe, expect, test, vi } from "vitest";

import { readAll, sourceOf } from "@photo-vault/core";
import { flipBit, makeJpeg, Phone, sampleMedia, sha256Of } from "@photo-vault/test-kit";

import { createEngine } from "../engine.ts";
import { wallTime, wallTimeAt } from "./inspect-time.ts";
import { inspect } from "./inspect.ts";

async function importInto(phone, files) {
  const engine = await createEngine(phone.ports, { serverUrl: "http://127.0.0.1" });
  engine.startDemo();
  await engine.setPin("2468");
  const { vault } = engine.state.getState();
  const incoming = files.map(({ name, bytes }) => ({ name, open: async () => sourceOf(bytes) }));
  const rows = await vault.imports.fromFiles(incoming, { albumId: "imported" });
  return { vault, items: await Promise.all(rows.map((row) => vault.items.get(row.itemId))) };
}

const sample = (name) => ({ name, bytes: sampleMedia.read(name) });

afterEach(() => vi.unstubAllEnvs());

// As exiftool reads them: type, upright size, the camera's clock, and a video's length.
const expected = {
  "date_gps_only.jpg": "image/jpeg 100x100",
  "dates_conflicting.jpg": "image/jpeg 100x100 2023-02-02T02:00:00",
  "denali_exif.webp": "image/webp 600x315 2010-08-13T21:00:01",
  "fir_no_date.jpg": "image/jpeg 511x323",
  "gps_offset_in_date.jpg": "image/jpeg 150x103 2022-01-10T15:15:44",
  "iphone5_location.mov": "video/quicktime 1920x1080 2015-01-19T12:45:11 1008",
  "iphone6_gps.jpg": "image/jpeg 3264x2448 2015-04-10T20:12:23",
  "iphone7_gps.heic": "image/heic 4032x3024 2019-03-21T11:04:22",
  "jolla_no_gps.jpg": "image/jpeg 3264x2448 2014-09-21T16:00:56",
  "live_IMG_5195.HEIC": "image/heic 2566x3313 2021-04-11T15:47:53",
  "location_rotated.derived.mp4": "video/mp4 1080x1920 1009",
  "meta.gif": "image/gif 8x8",
  "meta.png": "image/png 16x16",
  "meta_pixel8.jpg": "image/jpeg 8x8 2023-10-06T22:53:51",
  "meta_raw.dng": "image/x-adobe-dng 3516x2328 2005-08-03T18:59:18",
  "nokia_gps_offset.jpg": "image/jpeg 4608x1976 2022-08-14T14:12:31",
  "notes_17mp.jpg": "image/jpeg 5117x3411",
  "orientation_1.jpg": "image/jpeg 1800x1200",
  "orientation_3.jpg": "image/jpeg 1800x1200",
  "orientation_4.jpg": "image/jpeg 1800x1200",
  "orientation_6.jpg": "image/jpeg 1800x1200",
  "orientation_8.jpg": "image/jpeg 1800x1200",
  "orientation_portrait_6.jpg": "image/jpeg 1200x1800",
  "plot.png": "image/png 800x800",
  "rocks.jpg": "image/jpeg 512x341 2012-08-05T11:39:59",
  "samsung_clip.derived.mp4": "video/mp4 1080x1440 2024-01-12T21:38:55 3130",
  "samsung_motion.heic": "image/heic 3000x4000 2024-01-12T21:38:53",
  "srgb_8bit.avif": "image/avif 1617x1080",
  "srgb_8bit.jxl": "image/jxl 1440x1080",
};

describe.skipIf(sampleMedia.missing)("camera files", () => {
  test("come back byte for byte, with the facts of their content and not of their names", async () => {
    // The Samsung clip alone states no wall time. It was taken in this zone.
    vi.stubEnv("TZ", "America/Los_Angeles");
    const names = Object.keys(expected);
    const files = names.map((name, at) => ({ ...sample(name), name: `${at}.png` }));
    const { vault, items } = await importInto(new Phone(), files);
    const found = {};
    for (const [at, item] of items.entries()) {
      const [part] = item.parts;
      const facts = [part.mime, `${item.width}x${item.height}`, item.takenAt, item.durationMs];
      found[names[at]] = facts.filter(Boolean).join(" ");
      expect(item.type).toBe(part.mime.startsWith("video") ? "video" : "photo");
      expect(sha256Of(await readAll(vault.items.open(item, part)))).toBe(sha256Of(files[at].bytes));
    }
    expect(found).toEqual(expected);
  });

  test("a Live Photo's still and clip become one item", async () => {
    const files = ["live_IMG_5195.derived.MOV", "iphone7_gps.heic", "live_IMG_5195.HEIC"];
    const { items } = await importInto(new Phone(), files.map(sample));
    expect(items.map(({ type, parts }) => [type, ...parts.map(({ name }) => name)])).toEqual([
      ["photo", files[1]],
      ["live", files[2], files[0]],
    ]);
  });

  test("a sound in a video's container is no video", async () => {
    const facts = await inspect(sourceOf(sampleMedia.read("voice_location.m4a")));
    expect(facts).toMatchObject({ mime: "audio/mp4", width: null, durationMs: 1137 });
  });

  test("one that is cut short or damaged is still described", async () => {
    for (const bytes of sampleMedia.names.map(sampleMedia.read)) {
      for (const broken of [bytes.subarray(0, 40), bytes.subarray(0, 3000), flipBit(bytes, 34)]) {
        expect(await inspect(sourceOf(broken))).toHaveProperty("mime");
      }
    }
  });
});

test("any name is kept as it is", async () => {
  const names = ["🌋 Ætna.JPG", "写真", "a/b\\c.jpeg.txt", "..", `${"й".repeat(251)}.jpg`, " "];
  const files = names.map((name) => ({ name, bytes: makeJpeg() }));
  const { items } = await importInto(new Phone(), files);
  expect(items.map(({ name, type }) => [name, type])).toEqual(names.map((name) => [name, "photo"]));
});

test("a preview that is damaged, lost or was never made is drawn from the original", async () => {
  const phone = new Phone();
  const files = ["a.jpg", "b.jpg", "c.jpg"].map((name) => ({ name, bytes: makeJpeg() }));
  const { vault, items } = await importInto(phone, files);
  const [damaged, lost, never] = items;
  phone.disk.tamper(vault.slot.files.path(damaged.preview.id), flipBit);
  phone.disk.tamper(vault.slot.files.path(lost.preview.id), () => null);
  for (const item of [damaged, lost, { ...never, preview: null }]) {
    expect((await inspect(sourceOf(await vault.items.preview(item)))).mime).toBe("image/jpeg");
  }
});

test.each([
  ["2022:01:10 15:15:44-04:00", "2022-01-10T15:15:44"],
  ["2024-02-29T23:59", "2024-02-29T23:59:00"],
  ["0000:00:00 00:00:00", null],
  ["2023:02:31 10:00:00", null],
  ["    :  :     :  :  ", null],
  [undefined, null],
])("the written time %s reads as %s", (text, time) => {
  expect(wallTime(text)).toBe(time);
});

test("a video's UTC time takes the offset that the file states", () => {
  expect(wallTimeAt(new Date("2024-01-01T02:00:00Z"), "-0330")).toBe("2023-12-31T22:30:00");
  expect(wallTimeAt(new Date(0), "+0100")).toBeNull();
});
