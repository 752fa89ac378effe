import { expect, test } from "vitest";

import { limits, sourceOf } from "@photo-vault/core";

import { layOutPdf } from "./pdf.ts";

/** Each picture is its own width and height; zero stands for one that cannot be decoded. */
const picture = (width, height) => ({
  mime: "image/jpeg",
  open: async () => sourceOf(Uint8Array.of(width, height)),
});

const previews = {
  async render(source) {
    const jpeg = await source.read(0, 2);
    await new Promise((resolve) => setTimeout(resolve, jpeg[0]));
    return jpeg[0] === 0 ? null : { jpeg, width: jpeg[0], height: jpeg[1] };
  },
};

const layOut = (pictures, options = {}) =>
  layOutPdf(previews, pictures, { signal: new AbortController().signal, ...options });

test("pages keep their order, and the paper lies as most of them do", async () => {
  const { paper, pages } = await layOut([picture(30, 20), picture(2, 3), picture(4, 3)]);
  expect(pages.map(({ width }) => width)).toEqual([30, 2, 4]);
  expect(paper).toEqual({ width: 842, height: 595 });
});

test.each([
  ["nothingForPdf", []],
  ["tooManyPages", Array.from({ length: limits.pdfPages + 1 }, () => picture(1, 1))],
  ["unreadablePicture", [picture(1, 1), picture(0, 0), picture(1, 1)]],
])("no PDF comes of it where the cause is %s", async (code, pictures) => {
  await expect(layOut(pictures)).rejects.toMatchObject({ code });
});

test("a lock stops the work after the pages in hand", async () => {
  const stop = new AbortController();
  let opened = 0;
  const counted = { ...picture(1, 1), open: () => (opened++, picture(1, 1).open()) };
  const work = layOut(Array(50).fill(counted), {
    signal: stop.signal,
    onProgress: () => stop.abort(),
  });
  await expect(work).rejects.toMatchObject({ code: "cancelled" });
  expect(opened).toBeLessThanOrEqual(4);
});
