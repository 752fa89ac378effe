import { describe, expect, test } from "vitest";

import { readAll, withOpen } from "@photo-vault/core";
import { platforms, seededBytes } from "@photo-vault/test-kit";

import { launch, newHandset } from "../testing/launch";

const resource = (type, name = "IMG_1.HEIC") => ({ type, name, bytes: seededBytes(200) });

async function start(platform, state, resources = [resource(1)], traits = {}) {
  const { handset, ports } = await launch(newHandset(platform, state));
  const id = handset.addAsset(resources, traits);
  const open = async (at = 0) =>
    ports.gallery.open(id, (await ports.gallery.describe(id)).resources[at].key);
  return { handset, gallery: ports.gallery, id, open, resources };
}

describe.each(platforms)("the gallery on %s", (platform) => {
  test.each([
    ["limited", "limited"],
    ["none", "denied"],
  ])("never calls an asset gone under %s access", async (access, reported) => {
    const { gallery, id } = await start(platform, { access });
    expect(await gallery.access()).toBe(reported);
    await expect(gallery.describe(id)).rejects.toMatchObject({ code: "noPermission" });
  });

  test("never calls an asset gone when the look-up fails", async () => {
    const { gallery, id } = await start(platform, { galleryBroken: true, nativeModule: "failing" });
    await expect(gallery.describe(id)).rejects.toMatchObject({ code: "unreadable" });
  });

  test("reports the user's no as cancelled", async () => {
    const { gallery, id } = await start(platform, { userAgrees: false });
    await expect(gallery.remove([id])).rejects.toMatchObject({ code: "cancelled" });
  });
});

describe("the gallery on iOS", () => {
  test("lists and reads every resource, unknown kinds and repeats too", async () => {
    const all = [1, 9, 5, 7, 4, 10, 99, 99].map((type) => resource(type));
    const { gallery, handset, id, open } = await start("ios", {}, all, { live: true });
    const asset = await gallery.describe(id);
    expect(asset.complete).toBe(true);
    expect(asset.resources.map(({ role }) => role).join(" ")).toBe(
      "original clip edit sidecar raw sidecar sidecar sidecar",
    );
    for (const [at, { bytes }] of all.entries()) expect(await readAll(open(at))).toEqual(bytes);
    expect(handset.temporaryFiles()).toEqual([]);
  });

  test.each([
    ["a Live Photo without its clip", [1], { live: true }],
    ["a picture of a burst", [1], { burst: true }],
    ["a photo that is still being processed", [1, 19], {}],
    ["an edit without its original", [5], {}],
  ])("calls %s incomplete", async (_, types, traits) => {
    const resources = types.map((type) => resource(type));
    const { gallery, id } = await start("ios", {}, resources, traits);
    expect((await gallery.describe(id)).complete).toBe(false);
  });

  test.each(["absent", "failing"])(
    "with the module %s, reads the original and its clip but calls them incomplete",
    async (nativeModule) => {
      const all = [resource(1), resource(9), resource(5)];
      const { gallery, id, open } = await start("ios", { nativeModule }, all, { live: true });
      expect((await gallery.describe(id)).complete).toBe(false);
      expect(await readAll(open(0))).toEqual(all[0].bytes);
      expect(await readAll(open(1))).toEqual(all[1].bytes);
    },
  );

  test.each(["present", "absent"])(
    "with the module %s, downloads from iCloud or says that it waits",
    async (nativeModule) => {
      const state = { nativeModule, online: false };
      const { handset, open, resources } = await start("ios", state, undefined, { inCloud: true });
      await expect(open()).rejects.toMatchObject({ code: "inCloud" });
      handset.online = true;
      expect(await readAll(open())).toEqual(resources[0].bytes);
    },
  );

  test("names a full disk", async () => {
    const { open } = await start("ios", { diskFull: true });
    await expect(open()).rejects.toMatchObject({ code: "diskFull" });
  });

  test("shares one copy between readers that ask together, and never with a later one", async () => {
    const { handset, open, resources } = await start("ios", {});
    const before = resources[0].bytes;
    const [first, second] = await Promise.all([open(), open()]);
    expect(handset.temporaryFiles()).toHaveLength(1);
    await first.close();
    await first.close();
    resources[0].bytes = seededBytes(200);
    expect(await readAll(open())).toEqual(resources[0].bytes);
    expect(handset.temporaryFiles()).toHaveLength(1);
    expect(await readAll(second)).toEqual(before);
    expect(handset.temporaryFiles()).toEqual([]);
  });
});

describe("the gallery on Android", () => {
  test("says that reads are redacted without the location grant", async () => {
    const { gallery, id } = await start("android", { locationGranted: false });
    expect((await gallery.describe(id)).redacted).toBe(true);
  });

  test("refuses the zeros that pad a file which shrank during a read", async () => {
    const { open, resources } = await start("android", {});
    const reading = withOpen(open(), async (source) => {
      const bytes = source.read(0, 200);
      setImmediate(() => (resources[0].bytes = seededBytes(100)));
      return bytes;
    });
    await expect(reading).rejects.toMatchObject({ code: "unreadable" });
  });
});
