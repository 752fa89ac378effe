import { expect, test } from "vitest";

import { pairUp } from "./pairing.ts";

const photo = (name, facts = {}, folder = "") => ({
  name,
  folder,
  facts: { mime: "image/jpeg", takenAt: null, pairingId: null, durationMs: null, ...facts },
});
const clip = (name, facts, folder) =>
  photo(name, { mime: "video/quicktime", durationMs: 2800, ...facts }, folder);
const raw = (name, facts) => photo(name, { mime: "image/x-adobe-dng", ...facts });

async function grouped(...files) {
  const groups = await pairUp(files, async (file) => file);
  return groups.map((group) =>
    group.map(({ name, role }) => (role ? `${role}:${name}` : name)).join(" "),
  );
}

test("pairs by name, whatever its case, accents and dots", async () => {
  expect(
    await grouped(clip("e\u0301te\u0301.1.2.MOV"), photo("ÉTÉ.1.2.jpg"), raw("été.1.2.DNG")),
  ).toEqual(["ÉTÉ.1.2.jpg clip:e\u0301te\u0301.1.2.MOV raw:été.1.2.DNG"]);
  expect(await grouped(photo("P.RAW-01.COVER.jpg"), raw("P.RAW-02.ORIGINAL.dng"))).toHaveLength(1);
});

test("Apple's id outranks names", async () => {
  const files = [
    photo("IMG_1.HEIC", { pairingId: "a" }),
    clip("IMG_1.MOV", { pairingId: "b" }),
    photo("beach", { pairingId: "b" }),
  ];
  expect(await grouped(...files)).toEqual(["IMG_1.HEIC", "beach clip:IMG_1.MOV"]);
});

test.each([
  ["a long video", photo("a.jpg"), clip("a.mp4", { durationMs: 60_000 })],
  ["another folder", photo("a.jpg"), clip("a.mov", {}, "other")],
  ["a screenshot", photo("a.png", { mime: "image/png" }), clip("a.mov")],
  ["another moment", photo("a.jpg", { takenAt: "2020" }), raw("a.dng", { takenAt: "2021" })],
  ["a photo named like a video", photo("a.jpg"), photo("a.mov")],
])("keeps apart %s", async (_, ...files) => {
  expect(await grouped(...files)).toHaveLength(2);
});

test("a still takes one clip, and no file is lost to a failed look", async () => {
  expect(await grouped(photo("a.jpg"), clip("a.mov"), clip("a.mp4"))).toEqual([
    "a.jpg clip:a.mov",
    "a.mp4",
  ]);
  const failing = () => Promise.reject(new Error("Gone"));
  expect(await pairUp([photo("a.jpg"), clip("a.mov")], failing)).toHaveLength(2);
});
