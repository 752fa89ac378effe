"worklet";

// This folder runs off the JavaScript thread: in a browser's worker, and in a phone's worklet
// runtime. A worklet is not hoisted, so each function stands below those that it calls.
import { paintCollage } from "./collage.ts";
import { decode, encode, pixelsOf, reduced, sizeOf } from "./easel.ts";
import type { Easel, Tools } from "./easel.ts";
import { paintEdit } from "./edit.ts";
import { findCorners } from "./find-page.ts";
import type { Job, Outcome } from "./jobs.ts";
import { drawFace, paintMarks } from "./marks.ts";
import { paintSmooth } from "./smooth.ts";
import { paintPage } from "./straighten.ts";

export { imageOf, type Tools } from "./easel.ts";

const SEARCH_EDGE = 320;

function perform(easel: Easel, job: Job): Outcome<Job> {
  switch (job.kind) {
    case "edit":
      return paintEdit(easel, job);
    case "smooth":
      return paintSmooth(easel, job.picture);
    case "flatten":
      return paintMarks(easel, job.picture, job.marks);
    case "stamp":
      return encode(easel, drawFace(easel, job.face), true);
    case "collage":
      return paintCollage(easel, job);
    case "straighten":
      return paintPage(easel, job);
    case "findPage": {
      const small = reduced(easel, decode(easel, job.picture), SEARCH_EDGE);
      return { corners: findCorners(pixelsOf(small), sizeOf(small)) };
    }
  }
}

/** Does a job from start to end without yielding. Throws where a picture cannot be decoded. */
export function paint<Given extends Job>(tools: Tools, job: Given): Outcome<Given> {
  const owned: { dispose(): void }[] = [];
  const own: Easel["own"] = (held) => {
    if (!held) throw new Error("Skia made nothing.");
    owned.push(held);
    return held;
  };
  try {
    return perform({ ...tools, own }, job) as Outcome<Given>;
  } finally {
    for (const held of owned) held.dispose();
  }
}
