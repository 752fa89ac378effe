import { readdirSync, writeFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { readAll, sourceOf } from "@photo-vault/core";
import { makeJpeg, makeMov, platforms, seededBytes } from "@photo-vault/test-kit";
import { bytesAt, leaveFile } from "@photo-vault/test-kit/expo";

import { launch, newHandset } from "../testing/launch";

const bytes = seededBytes(100);
const { signal } = new AbortController();
const outgoing = (name, mime, role = "original") => ({
  name,
  mime,
  role,
  open: async () => sourceOf(bytes),
});
const livePhoto = [outgoing("a.HEIC", "image/heic"), outgoing("a.MOV", "video/quicktime", "clip")];

describe.each(platforms)("plaintext on %s", (platform) => {
  const start = () => launch(newHandset(platform));

  test("a sweep takes every library's copies, and no capture, recording or share-in", async () => {
    const { handset, ports } = await start();
    const shares = handset.ios ? "AppGroup" : "Caches";
    for (const folder of ["Caches/Camera", "Caches/ExpoAudio", "Caches/Audio", shares]) {
      leaveFile(handset, folder, "only.jpg", bytes);
    }
    const onlyCopies = handset.temporaryFiles();
    const folders = "ImagePicker DocumentPicker ImageManipulator VideoThumbnails Print";
    for (const folder of [...folders.split(" "), "expo-sharing-tmp/a/b"]) {
      leaveFile(handset, `Caches/${folder}`, "copy.jpg", bytes);
    }
    if (handset.ios) leaveFile(handset, "tmp/app-Inbox", "copy.pdf", bytes);
    await ports.files.sweepTemporary();
    expect(handset.temporaryFiles()).toEqual(onlyCopies);
  });

  test("a hold keeps one file, however it is spelt, until it is released", async () => {
    const { handset, ports, temporary } = await start();
    leaveFile(handset, "Caches/Print/a b", "other.pdf", bytes);
    const path = handset.path("Caches/Print/a b/Straße #1 100%.pdf");
    writeFileSync(path, bytes);
    const release = temporary.hold(path);
    await ports.files.sweepTemporary();
    expect(handset.temporaryFiles()).toEqual(["Caches/Print/a b/Straße #1 100%.pdf"]);
    release();
    await ports.files.sweepTemporary();
    expect(handset.temporaryFiles()).toEqual([]);
  });

  test("a share-in that names the user's own file, or a stored one, is never deleted", async () => {
    const { handset, temporary } = await start();
    const uris = ["Outside", "Caches2", "Documents"].map((at) =>
      leaveFile(handset, at, "a", bytes),
    );
    const roundabout = uris[0].replace("/Outside/", "/Caches/../Outside/");
    for (const uri of [...uris, roundabout]) temporary.incomingFile(uri, "a").release();
    for (const uri of uris) expect(bytesAt(handset, uri)).toEqual(bytes);
  });

  test.each(["pickMedia", "pickDocuments"])(
    "%s outlives a lock until it is sealed",
    async (pick) => {
      const { handset, ports, filePicker } = await start();
      expect(await filePicker[pick]()).toEqual([]);
      handset.picked = [{ name: "写真.jpg", bytes }];
      handset.duringPick = ports.files.sweepTemporary;
      const [file] = await filePicker[pick]();
      await ports.files.sweepTemporary();
      expect([file.name, await readAll(file.open())]).toEqual(["写真.jpg", bytes]);
      file.release();
      expect(handset.temporaryFiles()).toEqual([]);
    },
  );

  test("previews leave nothing, whether or not they succeed", async () => {
    const { handset, ports } = await start();
    const render = (content, mime) => ports.previews.render(sourceOf(content), mime, 64);
    expect(await render(makeJpeg(), "image/jpeg")).not.toBeNull();
    expect(await render(makeMov(), "video/quicktime")).toMatchObject({ width: 64, height: 36 });
    expect(await render(bytes, "image/jpeg")).toBeNull();
    expect(handset.temporaryFiles()).toEqual([]);
  });

  test("a player's file goes at the lock, also one that is still being written", async () => {
    const { handset, mediaUrls } = await start();
    const { uri } = await mediaUrls.ofSource(sourceOf(bytes), "video/quicktime", signal);
    expect([uri.split("/").at(-1), bytesAt(handset, uri)]).toEqual(["media.mov", bytes]);
    const lock = new AbortController();
    const late = mediaUrls.ofSource(sourceOf(bytes), "video/mp4", lock.signal);
    lock.abort();
    mediaUrls.releaseAll();
    await expect(late).rejects.toMatchObject({ code: "cancelled" });
    expect(handset.temporaryFiles()).toEqual([]);
  });

  test("saving to the gallery keeps a Live Photo whole, and leaves no copy", async () => {
    const { handset, saveOut } = await start();
    const save = await saveOut.toGallery();
    await save([...livePhoto, outgoing("a.plist", "text/xml", "sidecar")], signal);
    await save([outgoing("../no ending", "image/jpeg")], signal);
    const names = [...handset.assets.values()].map((asset) => asset.resources.map((r) => r.name));
    const pair = handset.ios ? [["a.HEIC", "a.MOV"]] : [["a.HEIC"], ["a.MOV"]];
    expect(names).toEqual([...pair, ["_no ending.jpg"]]);
    expect(handset.temporaryFiles()).toEqual([]);
  });

  test("saving to a folder overwrites nothing, and leaves no half file", async () => {
    const { handset, saveOut } = await start();
    writeFileSync(handset.path("Outside/A.heic"), "theirs");
    const save = await saveOut.toFiles(2);
    await save(livePhoto, signal);
    const stopped = save([outgoing("b.jpg", "image/jpeg")], AbortSignal.abort());
    await expect(stopped).rejects.toMatchObject({ code: "cancelled" });
    expect(readdirSync(handset.path("Outside"))).toEqual(["A.heic", "a (2).HEIC", "a (2).MOV"]);
    handset.userAgrees = false;
    await expect(saveOut.toFiles(1)).rejects.toMatchObject({ code: "cancelled" });
  });

  test("a shared file outlasts only a lock behind Android's receiver", async () => {
    const { handset, ports, saveOut } = await start();
    handset.appState = "background";
    await saveOut.share([outgoing("a.jpg", "image/jpeg")], signal);
    await ports.files.sweepTemporary();
    expect(handset.shared).toEqual([{ name: "a.jpg", bytes }]);
    expect(handset.temporaryFiles()).toHaveLength(handset.ios ? 0 : 1);
    handset.appState = "active";
    await ports.files.sweepTemporary();
    expect(handset.temporaryFiles()).toEqual([]);
  });
});

test("iOS's picker gives asset ids, and its copies go at once", async () => {
  const { handset, galleryPicker } = await launch(newHandset("ios"));
  const assetId = handset.addAsset([{ type: 1, name: "a.jpg", bytes }]);
  handset.picked = [{ name: "a.jpg", bytes, assetId }];
  expect(await galleryPicker.pickAssets()).toEqual([{ id: assetId, name: "a.jpg" }]);
  expect(handset.temporaryFiles()).toEqual([]);
});

test("Android's grid lists each asset once, though a photo is taken meanwhile", async () => {
  const { handset, galleryPicker } = await launch(newHandset("android"));
  const add = () => handset.addAsset([{ type: 1, name: "a.jpg", bytes }]);
  const ids = Array.from({ length: 1100 }, add);
  const listed = [];
  for await (const page of galleryPicker.list()) {
    listed.push(...page.map(({ id }) => id));
    add();
  }
  expect(listed).toEqual(ids.reverse());
});
