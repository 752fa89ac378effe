import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import * as fc from "fast-check";
import { PDFDocument } from "pdf-lib";
import { afterAll, describe, expect, test } from "vitest";

import { codeOf, concatBytes, fromText, readAll, sourceOf } from "@photo-vault/core";
import { makeJpeg, makeMp4, makePng, Phone, sampleMedia, tempFolder } from "@photo-vault/test-kit";

import { createEngine } from "../engine.ts";
import { cleanFile } from "./clean.ts";
import { outgoingFiles } from "./outgoing.ts";

const folder = tempFolder();
afterAll(folder.remove);

const has = (program) => !spawnSync(program, ["-ver"]).error;
const run = (program, ...args) => execFileSync(program, args, { encoding: "utf8", stdio: "pipe" });
const noDecoder = { render: async () => null };
const holds = (bytes, text) => Buffer.from(bytes).includes(text);

async function clean(bytes, previews = noDecoder) {
  const { source, ...kind } = await cleanFile(previews, sourceOf(bytes));
  return { ...kind, bytes: await readAll(source) };
}

async function cleanedCopy(path, previews) {
  const { bytes, extension, mime } = await clean(new Uint8Array(readFileSync(path)), previews);
  const copy = join(folder.path, `${crypto.randomUUID()}.${extension}`);
  writeFileSync(copy, bytes);
  return { copy, bytes, mime };
}

const tagsOf = (...paths) =>
  JSON.parse(run("exiftool", "-json", "-a", "-u", "-ee", "-G0", "-n", "--System:all", ...paths));

const STRUCTURE =
  /^(?:SourceFile|(?:ExifTool|File|Composite|ICC_Profile|APP14|GIF|PNG|RIFF|QuickTime|Matroska|MPEG|Opus|Vorbis|FLAC):|EXIF:Orientation$)/u;
const TELLING =
  /GPS|Location|Make|Model$|Serial|Lens|Software|Vendor|Date|Comment|Title|Author|Artist|Identifier|Thumbnail|PreviewImage|Picture$|MotionPhoto|Android|Warning|Error/u;

/** Tags outside the groups that describe the coding, and any inside them that tell of the owner. */
const leaksOf = (tags) =>
  Object.entries(tags).filter(
    ([name, value]) =>
      !STRUCTURE.test(name) ||
      (TELLING.test(name) && !name.startsWith("ICC") && !/^$|^0000:|^Mediabunny/u.test(value)),
  );

/** A checksum of every decoded frame and sample, after rotation. */
const decoded = (path) =>
  run("ffmpeg", "-v", "error", "-i", path, "-f", "framecrc", "-").replaceAll(/^#.*\n/gmu, "");

describe.skipIf(sampleMedia.missing || !has("exiftool"))("the sample files", () => {
  const media = sampleMedia.names.filter((name) => !/^doc|\.aae$/u.test(name));

  test("show exiftool nothing of place, camera, time or thumbnail, and stay upright", async () => {
    const converter = { render: async () => ({ jpeg: sampleMedia.read("meta_pixel8.jpg") }) };
    const cleaned = [];
    for (const name of media) cleaned.push(await cleanedCopy(sampleMedia.path(name), converter));
    const before = tagsOf(...media.map(sampleMedia.path));
    const after = tagsOf(...cleaned.map(({ copy }) => copy));
    expect(before.filter((tags) => leaksOf(tags).length > 0).length).toBeGreaterThan(25);

    const stance = (tags) => [
      tags["Composite:ImageSize"],
      tags["QuickTime:Rotation"] ?? tags["Composite:Rotation"] ?? tags["EXIF:Orientation"] ?? 1,
      tags["QuickTime:Duration"],
    ];
    for (const [at, name] of media.entries()) {
      const converted = /\.(?:dng|jxl)$/u.test(name);
      expect([name, ...leaksOf(after[at])]).toEqual([name]);
      expect(cleaned[at].mime === "image/jpeg").toBe(converted || /\.jpe?g$/u.test(name));
      expect(stance(after[at])).toEqual(converted ? ["8 8", 1, undefined] : stance(before[at]));
      // What exiftool no longer finds could still lie in the bytes.
      const words = [
        "iPhone",
        "SM-S906U",
        "Pixel 8",
        "Canon",
        "Nokia",
        "+38.189",
        "+29.758",
        "570F1469",
        "xmpmeta",
      ];
      expect(words.filter((word) => holds(cleaned[at].bytes, word))).toEqual([]);
    }
  });

  test.skipIf(!has("ffmpeg"))("decode to the same frames and sound", async () => {
    const names = [
      "location_rotated.derived.mp4",
      "voice_location.m4a",
      "denali_exif.webp",
      "meta.gif",
      "plot.png",
      "rocks.jpg",
      "srgb_8bit.avif",
    ];
    for (const path of names.map(sampleMedia.path)) {
      expect(decoded((await cleanedCopy(path)).copy)).toBe(decoded(path));
    }
  });

  test("a PDF loses its properties and its photo's tags, and keeps its page", async () => {
    const { bytes, copy } = await cleanedCopy(sampleMedia.path("doc.pdf"));
    const [before, after] = tagsOf(sampleMedia.path("doc.pdf"), copy);
    expect(before["EXIF:Model"]).toBe("FinePix2400Zoom");
    const layout = /^PDF:(?:Linearized|PDFVersion|PageCount|EmbeddedImage)/u;
    expect(leaksOf(after).filter(([name]) => !layout.test(name))).toEqual([]);
    expect(after["PDF:PageCount"]).toBe(1);
    expect(holds(bytes, "FinePix")).toBe(false);
  });

  test("when damaged, are cleaned or refused, and never passed through", async () => {
    const names = [
      "meta_pixel8.jpg",
      "voice_location.m4a",
      "meta.png",
      "meta.gif",
      "denali_exif.webp",
      "live_IMG_5195.derived.MOV",
      "iphone7_gps.heic",
    ];
    const damage = fc.record({
      name: fc.constantFrom(...names),
      at: fc.integer({ min: -2000, max: 4000 }),
      value: fc.nat(255),
    });
    const property = fc.asyncProperty(damage, async ({ name, at, value }) => {
      const bytes = sampleMedia.read(name).slice();
      bytes[(at + 4 * bytes.length) % bytes.length] = value;
      const outcome = await clean(bytes).then(
        (result) => (Buffer.from(result.bytes).equals(bytes) ? "unchanged" : "cleaned"),
        codeOf,
      );
      expect(["cleaned", "cannotClean"]).toContain(outcome);
    });
    await fc.assert(property, { seed: 7, numRuns: 300 });
  });
});

describe.skipIf(!has("ffmpeg") || !has("exiftool"))("recordings made here", () => {
  const picture = ["-f", "lavfi", "-i", "testsrc=s=64x48:d=0.5"];
  const sound = ["-f", "lavfi", "-i", "sine=d=0.5"];
  const tags = ["location=+48.1000+011.5000/", "title=Secret place"].flatMap((tag) => [
    "-metadata",
    tag,
  ]);
  const make = (name, ...args) => {
    run("ffmpeg", ...args, ...tags, join(folder.path, name));
    return join(folder.path, name);
  };

  test.each([
    ["voice.webm", "audio/webm", [...sound, "-c:a", "libopus", "-live", "1"]],
    ["voice.ogg", "audio/ogg", [...sound, "-c:a", "libopus"]],
    ["voice.mp4", "audio/mp4", [...sound, "-movflags", "frag_keyframe+empty_moov"]],
    ["voice.mp3", "audio/mpeg", sound],
    ["voice.wav", "audio/wav", sound],
    ["clip.webm", "video/webm", [...picture, ...sound, "-c:v", "libvpx"]],
    ["clip.mp4", "video/mp4", [...picture, ...sound, "-movflags", "frag_keyframe+empty_moov"]],
  ])("%s is cleaned as %s", async (name, mime, args) => {
    const cleaned = await cleanedCopy(make(name, ...args));
    expect(cleaned.mime).toBe(mime);
    expect(leaksOf(tagsOf(cleaned.copy)[0])).toEqual([]);
    expect(["Secret", "48.1"].filter((word) => holds(cleaned.bytes, word))).toEqual([]);
    expect(decoded(cleaned.copy)).not.toBe("");
  });

  test("a track of positions between the frames is blanked", async () => {
    const track = join(folder.path, "flight.srt");
    writeFileSync(track, "1\n00:00:00,000 --> 00:00:00,400\nGPS 48.1 11.5\n");
    const path = make("drone.mp4", ...picture, "-i", track, "-c:s", "mov_text");
    const { bytes, copy } = await cleanedCopy(path);
    expect([holds(readFileSync(path), "GPS 48"), holds(bytes, "GPS 48")]).toEqual([true, false]);
    expect(decoded(copy)).toBe(decoded(path));
  });

  test.each(["png", "webp"])("a sideways %s keeps only its orientation", async (ending) => {
    const path = make(`sideways.${ending}`, ...picture, "-frames:v", "1");
    run("exiftool", "-n", "-EXIF:Orientation=6", "-GPSLatitude=48", "-Model=Secret", path);
    const [after] = tagsOf("-validate", "-all", (await cleanedCopy(path)).copy);
    expect([after["EXIF:Orientation"], after["EXIF:Model"]]).toEqual([6, undefined]);
    expect(after["ExifTool:Warning"] ?? "").not.toMatch(/CRC/u);
  });
});

test("a motion photo's clip and a comment are cut from a JPEG", async () => {
  const [jpeg, clip] = [makeJpeg(), makeMp4()];
  const comment = concatBytes([Uint8Array.of(0xff, 0xfe, 0, 8), fromText("Secret")]);
  const { bytes } = await clean(
    concatBytes([jpeg.subarray(0, 2), comment, jpeg.subarray(2), clip]),
  );
  expect([holds(bytes, "Secret"), holds(bytes, "ftyp"), ...bytes.subarray(-2)]).toEqual([
    false,
    false,
    0xff,
    0xd9,
  ]);
});

test.each([
  ["an unknown file", fromText("Hello")],
  ["an empty file", new Uint8Array()],
  ["a video without an index", makeMp4()],
  ["a broken picture", makePng().subarray(0, 90)],
])("%s is refused", async (_, bytes) => {
  await expect(clean(bytes)).rejects.toThrow("cannotClean");
});

test("a photo in a PDF is cleaned in place, and a PDF with an attached file is refused", async () => {
  const document = await PDFDocument.create();
  const photo = concatBytes([makeJpeg(), fromText("Secret")]);
  document.addPage().drawImage(await document.embedJpg(photo));
  const { bytes } = await clean(await document.save());
  expect([holds(bytes, "Secret"), holds(bytes, (await clean(photo)).bytes)]).toEqual([false, true]);
  await document.attach(photo, "photo.jpg");
  await expect(clean(await document.save())).rejects.toThrow("cannotClean");
});

test("an item goes out under a neutral name, or as it is when asked", async () => {
  const engine = await createEngine(new Phone().ports, { serverUrl: "http://127.0.0.1" });
  engine.startDemo();
  await engine.setPin("2468");
  const { vault } = engine.state.getState();
  const bytes = makeJpeg();
  const file = { name: "PXL_20231006_205351.jpeg", open: async () => sourceOf(bytes) };
  const item = await vault.items.get(await vault.imports.addMade(file, { albumId: "imported" }));

  const [cleaned] = await outgoingFiles(vault, item);
  expect(cleaned.name).toMatch(/^photo-\w{6}\.jpg$/u);
  expect(await readAll(cleaned.open())).toEqual((await clean(bytes)).bytes);
  const [untouched] = await outgoingFiles(vault, item, { clean: false });
  expect([untouched.name, await readAll(untouched.open())]).toEqual([file.name, bytes]);
});
