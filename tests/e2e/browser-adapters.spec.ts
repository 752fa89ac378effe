import { createHash } from "node:crypto";
import { readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { sampleMedia, startEchoServer } from "@photo-vault/test-kit";

import { buildBarePage } from "./adapters/build.ts";
import { expect, findPlaintext, test } from "./harness/index.ts";

const webFolder = join(tmpdir(), `vault-adapters-${process.pid}`);
test.use({ serverEnv: { VAULT_WEB_DIR: webFolder } });
test.beforeAll(() => buildBarePage(join(import.meta.dirname, "adapters/page.js"), webFolder));
test.afterAll(() => rm(webFolder, { recursive: true }));

test("every port keeps its contract", async ({ device }) => {
  const { page, devTools } = device;
  const echo = await startEchoServer();
  // The echo server is another origin, which the app's own pages may not reach.
  await devTools.send("Page.enable");
  await devTools.send("Page.setBypassCSP", { enabled: true });
  await page.exposeFunction("restDevice", async (pose) => {
    const z = pose === "faceUp" ? 1 : -1;
    await device.setMotion({ z });
    await page.evaluate(async (sign) => {
      for (let samples = 0; samples < 18;) {
        const event = await new Promise((resolve) => (window.ondevicemotion = resolve));
        if (event.accelerationIncludingGravity.z * sign > 0) samples++;
      }
    }, z);
  });
  await page.reload();
  const outcomes = await page.evaluate((url) => lab.runContracts(url), echo.url);
  echo.close();
  expect(outcomes.length).toBeGreaterThan(25);
  expect(outcomes.filter(([, outcome]) => outcome !== "passed")).toEqual([]);
  expect(device.faults.splice(0).filter((fault) => !fault.startsWith(echo.url))).toEqual([]);
});

test("storage outlives a reload, refuses a second tab and reports a full disk", async ({
  device: { page, devTools },
}) => {
  await page.evaluate(async () => {
    const { databases, secrets } = await lab.opening;
    const db = await databases.open("one");
    const rows = Array.from({ length: 5000 }, (_, n) => ["INSERT INTO t VALUES (?)", [n]]);
    await db.commit([["CREATE TABLE t (n)"], ...rows]);
    await secrets.set("pepper", "kept");
  });

  const second = await page.context().newPage();
  await second.goto("/");
  expect(await second.evaluate(() => lab.opening.catch(lab.codeOf))).toBe("otherTab");
  await second.close();

  const origin = new URL(page.url()).origin;
  // The copy of the app's files must have stopped growing.
  let usage;
  await expect(async () => {
    const before = usage;
    const files = await page.evaluate(async () =>
      (await (await caches.open("app")).keys()).map(({ url }) => url),
    );
    ({ usage } = await page.evaluate(() => navigator.storage.estimate()));
    expect(files.join()).toContain("streaming-hash");
    expect(usage).toBe(before);
  }).toPass({ intervals: [1000] });
  await devTools.send("Storage.overrideQuotaForOrigin", { origin, quotaSize: usage });
  await page.reload();
  const after = await page.evaluate(async () => {
    const { databases, files, secrets } = await lab.opening;
    const db = await databases.open("one");
    const big = new Uint8Array(15_000_000);
    const file = await lab.withOpen(files.create("a/b"), (f) => f.write(big)).catch(lab.codeOf);
    const key = { id: "c", key: new Uint8Array(32) };
    const seal = await files.seal("a/c", key, lab.sourceOf(big)).catch(lab.codeOf);
    const commit = await db.commit([["INSERT INTO t VALUES (?)", [big]]]).catch(lab.codeOf);
    const [{ rows }] = await db.query("SELECT count(*) AS rows FROM t");
    return { file, seal, commit, rows, secret: await secrets.get("pepper") };
  });
  expect(after).toEqual({
    file: "diskFull",
    seal: "diskFull",
    commit: "diskFull",
    rows: 5000,
    secret: "kept",
  });
});

test("a worker seals as the page would, and stops for a cancel, a wipe or a failed read", async ({
  device: { page },
}) => {
  const outcomes = await page.evaluate(async () => {
    const { crypto, files } = await lab.opening;
    const key = { id: "file", key: crypto.randomBytes(32) };
    const roundTrip = async (source) => {
      let counted = 0;
      const hash = await files.seal("a/b", key, source, { onBytes: (count) => (counted += count) });
      const opened = await lab.openSealedFile(crypto, key, await files.open("a/b"));
      const hashes = [await lab.hashSource(crypto, opened), await lab.hashSource(crypto, source)];
      return counted === source.size && hashes.every((each) => each === hash);
    };
    const results = [];
    for (const size of [0, 500, 3_000_000, 17_000_000]) {
      const bytes = crypto.randomBytes(size);
      results.push(await roundTrip(lab.sourceOf(bytes)));
      results.push(await roundTrip({ ...lab.sourceOf(bytes), blob: new Blob([bytes]) }));
    }

    const endless = (onRead) => ({
      size: 1e10,
      read: async (offset, length) => (offset > 2e6 && onRead(), new Uint8Array(length)),
    });
    const failure = (source, signal) =>
      files.seal("a/c", key, source, { signal }).catch(lab.codeOf);
    const stop = new AbortController();
    let wiping;
    const failures = [
      await failure(
        endless(() => stop.abort()),
        stop.signal,
      ),
      await failure(endless(() => (wiping ??= files.remove("a")))),
      await wiping.then(() => files.open("a/c")).catch(lab.codeOf),
      await failure(endless(() => lab.stopIfAborted({ aborted: true }))),
      await failure({ ...lab.sourceOf(new Uint8Array(9)), size: 8 }),
      await failure({ ...lab.sourceOf(new Uint8Array(9)), size: 10 }),
    ];
    return { exact: results.every(Boolean), failures };
  });
  expect(outcomes).toEqual({
    exact: true,
    failures: ["cancelled", "cancelled", "notFound", "cancelled", "unreadable", "unreadable"],
  });
});

test("previews are upright in all eight orientations, and for a rotated video", async ({
  device: { page },
}) => {
  const seen = await page.evaluate(async () => {
    const { previews } = await lab.opening;
    const look = async (bytes, mime) => {
      const { jpeg, width, height } = await previews.render(lab.sourceOf(bytes), mime, 200);
      return `${width}x${height} ${(await lab.quartersOf(jpeg)).join(" ")}`;
    };
    const photos = [1, 2, 3, 4, 5, 6, 7, 8].map(async (orientation) =>
      look(await lab.makeJpeg(1203, 902, orientation), "image/jpeg"),
    );
    const video = await lab.makeVideo({ rotation: 90 });
    return Promise.all([...photos, look(video, "video/mp4")]);
  });
  expect(seen).toEqual([
    "200x150 red green blue white",
    "200x150 green red white blue",
    "200x150 white blue green red",
    "200x150 blue white red green",
    "150x200 red blue green white",
    "150x200 blue red white green",
    "150x200 white green blue red",
    "150x200 green white red blue",
    "150x200 blue red white green",
  ]);
});

test("the gallery lists media by content, is remembered, and stores no name", async ({
  device,
}) => {
  const { page } = device;
  const entries = await page.evaluate(async () => {
    const photo = await lab.makeJpeg(64, 48);
    for (const name of ["Trip/Day 1/Søren 🌋.JPG", "no ending", "odd.dat", ".bin/old.jpg"]) {
      await lab.putInFolder(name, photo);
    }
    await lab.putInFolder("clip.mov.bak", await lab.makeVideo({}));
    await lab.putInFolder("empty.jpg", new Uint8Array());
    await lab.putInFolder("notes.txt", lab.fromText("Milk"));
    await lab.putInFolder("paper.jpg", lab.fromText("%PDF-1.4"));
    await lab.galleryPicker.requestAccess();
    return (await Array.fromAsync(lab.galleryPicker.list())).flat();
  });
  expect(entries.map(({ name, isVideo }) => [name, isVideo]).sort()).toEqual([
    ["Søren 🌋.JPG", false],
    ["clip.mov.bak", true],
    ["empty.jpg", false],
    ["no ending", false],
    ["odd.dat", false],
  ]);
  expect(findPlaintext(await device.stored(), ["Søren", "no ending"])).toEqual([]);

  await page.reload();
  const outcome = await page.evaluate(
    async (entry) => {
      const { gallery } = await lab.opening;
      const name = (await gallery.describe(entry.id)).resources[0].name;
      const drawn = (await lab.galleryPicker.thumbnail(entry)) !== null;
      await gallery.remove([entry.id]);
      return [await gallery.access(), name, drawn, await gallery.describe(entry.id)];
    },
    entries.find(({ name }) => name.startsWith("Søren")),
  );
  expect(outcome).toEqual(["full", "Søren 🌋.JPG", true, null]);

  const withoutFolder = await page.evaluate(async ({ id }) => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry((await showDirectoryPicker()).name, { recursive: true });
    return (await lab.opening).gallery.describe(id).catch(() => "doubt");
  }, entries[0]);
  expect(withoutFolder).toBe("doubt");
});

test("a large video seeks without being read whole, and is gone after the lock", async ({
  device: { page },
}) => {
  const outcome = await page.evaluate(async () => {
    const source = lab.sourceOf(await lab.makeVideo({ padding: 100_000_000 }));
    let bytesRead = 0;
    const read = (offset, length) => ((bytesRead += length), source.read(offset, length));
    const large = await lab.mediaUrls.ofSource({ ...source, read }, "video/mp4", lab.never);
    const small = lab.mediaUrls.ofBytes(await lab.makeJpeg(8, 8), "image/jpeg");
    const video = Object.assign(document.createElement("video"), { src: large.uri });
    await new Promise((onloadeddata, onerror) => Object.assign(video, { onloadeddata, onerror }));
    await new Promise((onseeked) => Object.assign(video, { onseeked, currentTime: 7 }));
    lab.mediaUrls.releaseAll();
    const loads = ({ uri }) =>
      fetch(uri).then(
        ({ ok }) => ok,
        () => false,
      );
    const after = [await loads(large), await loads(small)];
    return { at: video.currentTime, partly: bytesRead < source.size / 2, after };
  });
  expect(outcome).toEqual({ at: 7, partly: true, after: [false, false] });
});

test("exports are exact, small or large, and overwrite nothing", async ({ device }) => {
  const { page } = device;
  for (const size of [1000, 40_000_001]) {
    const downloading = page.waitForEvent("download");
    const hash = await page.evaluate(async (length) => {
      const { crypto } = await lab.opening;
      const open = async () => lab.sourceOf(bytes);
      const bytes = crypto.randomBytes(length);
      const save = await lab.saveOut.toFiles(1);
      await save([{ name: "l'été/日本.HEIC", mime: "image/heic", open }], lab.never);
      return lab.hashSource(crypto, await open());
    }, size);
    const download = await downloading;
    const saved = await readFile(await download.path());
    expect(download.suggestedFilename()).toBe("l'été_日本.HEIC");
    expect(createHash("sha256").update(saved).digest("hex")).toBe(hash);
  }

  await page.evaluate(async () => {
    const file = (name) => ({ name, mime: "", open: async () => lab.sourceOf(lab.fromText(name)) });
    const save = await lab.saveOut.toFiles(3);
    await save([file("IMG.MOV")], lab.never);
    await save([file("IMG.HEIC"), file("IMG.MOV")], lab.never);
    await save([file("..")], lab.never);
  });
  expect(await device.galleryNames()).toEqual(["IMG (2).HEIC", "IMG (2).MOV", "IMG.MOV", "_"]);
});

test("camera files get upright previews, and cleaned HEIC files still decode", async ({
  device: { page },
}) => {
  test.skip(sampleMedia.missing);
  await page.route("/samples/*", (route) =>
    route.fulfill({ path: sampleMedia.path(route.request().url().split("/").at(-1)) }),
  );
  const sizes = {
    "denali_exif.webp": "200x105",
    "iphone5_location.mov": "200x113",
    "iphone7_gps.heic": "200x150",
    "location_rotated.derived.mp4": "113x200",
    "meta.gif": "8x8",
    "notes_17mp.jpg": "200x133",
    "orientation_portrait_6.jpg": "133x200",
    "plot.png": "200x200",
    "samsung_motion.heic": "150x200",
    "srgb_8bit.avif": "200x134",
  };
  const seen = await page.evaluate(async (names) => {
    const { previews } = await lab.opening;
    const look = async (name) => {
      const source = lab.sourceOf(await (await fetch(`/samples/${name}`)).bytes());
      const cleaned = await lab.cleanFile(previews, source);
      const [before, after] = await Promise.all(
        [source, cleaned.source].map((each) => previews.render(each, cleaned.mime, 200)),
      );
      const same = before?.jpeg.toHex() === after?.jpeg.toHex();
      return [name, same ? `${before?.width}x${before?.height}` : "changed by cleaning"];
    };
    return Object.fromEntries(await Promise.all(names.map(look)));
  }, Object.keys(sizes));
  expect(seen).toEqual(sizes);
});

test("what this browser records is cleaned, still plays, and is no video to the gallery", async ({
  device: { page },
}) => {
  const outcomes = await page.evaluate(async () => {
    const { previews } = await lab.opening;
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const record = async (mimeType) => {
      const recorder = new MediaRecorder(stream, { mimeType });
      const recorded = new Promise((resolve) => (recorder.ondataavailable = resolve));
      await new Promise((onstart) => Object.assign(recorder, { onstart }).start());
      setTimeout(() => recorder.stop(), 1000);
      const bytes = await (await recorded).data.bytes();
      const { source, mime } = await lab.cleanFile(previews, lab.sourceOf(bytes));
      const sound = await new AudioContext().decodeAudioData((await lab.readAll(source)).buffer);
      await lab.putInFolder(mimeType, bytes);
      return [mime, sound.duration > 0];
    };
    const cleaned = await Promise.all(["audio/webm", "audio/mp4"].map(record));
    await lab.galleryPicker.requestAccess();
    return [...cleaned, ...(await Array.fromAsync(lab.galleryPicker.list())).flat()];
  });
  expect(outcomes).toEqual([
    ["audio/webm", true],
    ["audio/mp4", true],
  ]);
});
