import pLimit from "p-limit";

import { codeOf } from "@photo-vault/core";
import { inspect, mimeOf } from "@photo-vault/vault";
import type { GalleryAccess } from "@photo-vault/vault";

import { blobSource } from "./browser/blob-source";
import { nullIfMissing, rethrow } from "./browser/faults";
import { grants, remember, scan, WRITABLE } from "./browser/granted-folders";
import { gallery } from "./gallery.web";
import { mediaUrls } from "./media-url.web";
import { previews } from "./previews.web";
import type { GalleryEntry, GalleryPicker } from "./types";

const PAGE = 200;
const THUMBNAIL_EDGE = 320;
const MEDIA = /^(?:image|video)\//u;

const reading = pLimit(16);
const drawing = pLimit(3);
/** Newest last: after a fast scroll, the tiles now on screen are drawn first. */
const wanted: (() => Promise<void>)[] = [];

async function changeFolder(): Promise<GalleryAccess> {
  try {
    await remember(await showDirectoryPicker({ ...WRITABLE, startIn: "pictures" }).catch(rethrow));
  } catch (error) {
    if (!["cancelled", "noPermission"].includes(codeOf(error))) throw error;
  }
  return gallery.access();
}

async function typeOf(file: File): Promise<string> {
  const mime = await mimeOf(blobSource(file));
  // A voice memo starts as a video does. Only its tracks tell.
  const doubtful = mime.startsWith("video/") && !file.type.startsWith("video/");
  return doubtful ? (await inspect(blobSource(file))).mime : mime;
}

/** The content decides. A broken file that is named like a photo is listed, so its import says why. */
async function entryOf({ id, file }: { id: string; file: File }): Promise<GalleryEntry[]> {
  const found = await typeOf(file).catch(() => "");
  const byName = file.name.startsWith(".") || file.type === "image/svg+xml" ? "" : file.type;
  const broken = file.size === 0 || found === "";
  const mime = broken || found === "application/octet-stream" ? byName : found;
  return MEDIA.test(mime) ? [{ id, name: file.name, isVideo: mime.startsWith("video/") }] : [];
}

async function draw({ id }: GalleryEntry) {
  const source = await gallery.open(id, "file");
  const rendering = await previews.render(source, await mimeOf(source), THUMBNAIL_EDGE);
  return rendering && mediaUrls.ofBytes(rendering.jpeg, "image/jpeg");
}

export const galleryPicker: GalleryPicker = {
  changeFolder,

  async requestAccess() {
    const access = await gallery.access();
    if (access !== "denied") return access;
    const [newest] = await grants();
    return (await newest?.handle.requestPermission(WRITABLE)) === "granted"
      ? "full"
      : changeFolder();
  },

  async *list() {
    const [newest] = await grants();
    const found = newest && (await scan(newest).catch(nullIfMissing).catch(rethrow));
    const opened = await reading.map(found ?? [], ({ id, handle }) =>
      handle.getFile().then(
        (file) => [{ id, file }],
        () => [],
      ),
    );
    const files = opened.flat().sort((a, b) => b.file.lastModified - a.file.lastModified);
    for (let start = 0; start < files.length; start += PAGE) {
      yield (await reading.map(files.slice(start, start + PAGE), entryOf)).flat();
    }
  },

  thumbnail: (entry, signal) =>
    new Promise((resolve) => {
      wanted.push(async () =>
        resolve(signal?.aborted ? null : await draw(entry).catch(() => null)),
      );
      void drawing(() => wanted.pop()?.());
    }),
};
