import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { describe, expect, test } from "vitest";

import { makeMp4, sampleMedia, startServer, tempFolder } from "@photo-vault/test-kit";

import { moveEdge, split } from "./spans.ts";
import { openStudio } from "./testing/studio.ts";
import { readTimeline, saveTrim } from "./trim.ts";

const folder = tempFolder();
const run = (command, args) =>
  execFileSync(command, ["-v", "error", ...args.split(" ")], { maxBuffer: 2 ** 28 });

/** Sixty frames at ten a second, each four levels lighter than the last, with a key frame a second. */
function countingVideo(name, codec) {
  const path = join(folder.path, name);
  const frames = "color=black:64x64:r=10:d=6,format=gray,geq=lum=4*N,format=yuv420p";
  run(
    "ffmpeg",
    `-y -f lavfi -i ${frames} -f lavfi -i sine=d=6 -g 10 -keyint_min 10 ${codec} ${path}`,
  );
  return readFileSync(path);
}

function play(bytes) {
  const path = join(folder.path, "played");
  writeFileSync(path, bytes);
  const levels = run(
    "ffmpeg",
    `-xerror -i ${path} -vf scale=1:1 -fps_mode passthrough -pix_fmt gray -f rawvideo -`,
  );
  const { streams } = JSON.parse(run("ffprobe", `-of json -show_streams ${path}`).toString());
  return { frames: [...levels].map((level) => Math.round(level / 4)), streams };
}

const range = (from, to) => Array.from({ length: to - from }, (_, index) => from + index);

describe.each([
  ["a.mp4", "-c:v libx264 -bf 0 -sc_threshold 0 -crf 5"],
  ["a.webm", "-c:v libvpx -crf 4 -b:v 1M"],
])("%s", (name, codec) => {
  test("keeps exactly the chosen frames, with their sound", async () => {
    await using server = await startServer();
    const { device, add } = await openStudio(server);
    const item = await add(name, countingVideo(name, codec));
    const { starts } = await readTimeline(device.vault, item);
    expect(starts.map(Math.round)).toEqual(expect.arrayContaining(range(0, 6)));
    const from = (second, length) => {
      const start = starts.findLast((time) => Math.round(time) === second);
      return { start, end: start + length - 0.01 };
    };
    const trimmed = async (spans) =>
      play((await device.read(await saveTrim(device.vault, item, spans)))[0]);

    const basic = await trimmed([from(2, 1.5)]);
    expect(basic.frames).toEqual(range(20, 35));
    expect(basic.streams.map((stream) => stream.codec_type)).toEqual(["video", "audio"]);

    const cuts = [from(1, 0.5), from(4, 1.2)];
    await expect(trimmed(cuts)).rejects.toMatchObject({ code: "toolNeedsPlan" });
    await server.setTier(device.userId, "pro");
    expect((await trimmed(cuts)).frames).toEqual([...range(10, 15), ...range(40, 52)]);
  });
});

test("with reordered frames it shows none from outside the cut", async () => {
  const { device, add } = await openStudio();
  const item = await add(
    "b.mp4",
    countingVideo(
      "b.mp4",
      "-c:v libx264 -crf 5 -x264-params bframes=3:b-adapt=0:open-gop=1:scenecut=0",
    ),
  );
  const { frames } = play(
    (await device.read(await saveTrim(device.vault, item, [{ start: 2, end: 3.65 }])))[0],
  );
  expect(frames.length).toBeGreaterThan(12);
  expect(frames).toEqual(range(20, 37).slice(0, frames.length));
});

test
  .skipIf(sampleMedia.missing)
  .each([
    "iphone5_location.mov",
    "location_rotated.derived.mp4",
    "samsung_clip.derived.mp4",
    "live_IMG_5195.derived.MOV",
  ])("%s is trimmed upright and plays", async (name) => {
  const { device, add } = await openStudio();
  const item = await add(name, sampleMedia.read(name));
  const { duration } = await readTimeline(device.vault, item);
  const id = await saveTrim(device.vault, item, [{ start: 0, end: duration / 2 }]);
  const { width, height, takenAt } = item;
  expect(await device.vault.items.get(id)).toMatchObject({
    width,
    height,
    takenAt,
    versionOf: item.id,
  });
  const share =
    play((await device.read(id))[0]).frames.length / play(sampleMedia.read(name)).frames.length;
  expect(share).toBeCloseTo(0.5, 0.5);
});

test("a damaged video is refused", async () => {
  const { device, add } = await openStudio();
  await expect(readTimeline(device.vault, await add("a.mp4", makeMp4()))).rejects.toMatchObject({
    code: "cannotEdit",
  });
});

test("an end goes anywhere, a start only to a key frame, and neither into a neighbour", () => {
  const timeline = { duration: 10, starts: [0, 2, 4, 6, 8] };
  const spans = split(timeline, [{ start: 0, end: 10 }], 0, 4.7);
  const moved = (index, edge, to) => moveEdge(timeline, spans, { index, edge }, to)[index][edge];
  expect([moved(0, "end", 3.3), moved(0, "end", 9), moved(0, "start", 9)]).toEqual([3.3, 4, 2]);
  expect([moved(1, "start", 6.9), moved(1, "start", 0), moved(1, "end", 11)]).toEqual([6, 4, 10]);
  expect(split(timeline, [{ start: 2, end: 3.9 }], 0, 3)).toBeNull();
});
