import { AppError, chunksOf, stopIfAborted, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { nullIfMissing, rethrow } from "./browser/faults";
import { grants, WRITABLE } from "./browser/granted-folders";
import { blobOf, IN_MEMORY_BYTES, offerStream } from "./browser/streams";
import { freeFileNames, safeFileName } from "./file-names";
import { galleryPicker } from "./gallery-picker.web";
import { mediaUrls } from "./media-url.web";
import type { Destination, SaveOut } from "./types";

/** A download must have begun before its address may go. Browsers also drop a faster burst. */
const DOWNLOAD_START_MS = 250;
/** With its true type, a browser would change the ending of an oddly named file. */
const ANY_TYPE = "application/octet-stream";
const hasFolders = "showDirectoryPicker" in globalThis;

async function downloadSmall(source: ByteSource, name: string, signal: AbortSignal) {
  const url = await mediaUrls.ofSource({ ...source, close: async () => {} }, ANY_TYPE, signal);
  Object.assign(document.createElement("a"), { href: url.uri, download: name }).click();
  await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_START_MS));
  url.release();
}

async function downloadLarge(source: ByteSource, saveAs: string, signal: AbortSignal) {
  let onEnd: (error?: unknown) => void = () => {};
  const ended = new Promise((resolve) => (onEnd = resolve));
  const stream = await offerStream({ source, mime: ANY_TYPE, saveAs, onEnd });
  const cancel = () => onEnd(new AppError("cancelled"));
  signal.addEventListener("abort", cancel);
  // A link with `download` would go past the service worker; a frame goes through it.
  const frame = Object.assign(document.createElement("iframe"), { hidden: true, src: stream.uri });
  if (signal.aborted) cancel();
  else document.body.append(frame);
  const error = await ended;
  signal.removeEventListener("abort", cancel);
  stream.withdraw();
  setTimeout(() => frame.remove(), DOWNLOAD_START_MS);
  if (error) throw error;
}

const toDownloads: Destination = async (files, signal) => {
  for (const { name, open } of files) {
    await withOpen(open(), (source) => {
      const download = source.size <= IN_MEMORY_BYTES ? downloadSmall : downloadLarge;
      return download(source, safeFileName(name), signal);
    });
  }
};

async function write(
  folder: FileSystemDirectoryHandle,
  name: string,
  source: ByteSource,
  signal: AbortSignal,
) {
  const file = await folder.getFileHandle(name, { create: true });
  let output: FileSystemWritableFileStream | undefined;
  try {
    output = await file.createWritable();
    for await (const chunk of chunksOf(source)) {
      stopIfAborted(signal);
      await output.write(chunk as Uint8Array<ArrayBuffer>);
    }
    await output.close();
  } catch (error) {
    await output?.abort().catch(() => {});
    await folder.removeEntry(name).catch(nullIfMissing);
    throw error;
  }
}

function toFolder(folder: FileSystemDirectoryHandle): Destination {
  const isTaken = (name: string) =>
    folder.getFileHandle(name).then(
      () => true,
      (error: Error) => error.name === "TypeMismatchError" || nullIfMissing(error) !== null,
    );
  return async (files, signal) => {
    const wanted = files.map(({ name }) => name);
    const names = await freeFileNames(wanted, isTaken).catch(rethrow);
    for (const [at, { name, open }] of files.entries()) {
      await withOpen(open(), (source) => write(folder, names[at] ?? name, source, signal)).catch(
        rethrow,
      );
    }
  };
}

async function toGallery(): Promise<Destination> {
  const access = await galleryPicker.requestAccess();
  const [newest] = await grants();
  if (access !== "full" || !newest) throw new AppError("noPermission");
  return toFolder(newest.handle);
}

const share: Destination = async (outgoing, signal) => {
  if (!("canShare" in navigator)) return toDownloads(outgoing, signal);
  const files: File[] = [];
  for (const { name, mime: type, open } of outgoing) {
    const blob = await withOpen(open(), async (source) =>
      source.size <= IN_MEMORY_BYTES ? blobOf(source, type, signal) : null,
    );
    if (!blob) return toDownloads(outgoing, signal);
    files.push(new File([blob], safeFileName(name), { type }));
  }
  // A browser shares only some types, and only just after a tap.
  if (!navigator.canShare({ files }) || !navigator.userActivation.isActive) {
    return toDownloads(outgoing, signal);
  }
  await navigator.share({ files }).catch(rethrow);
};

export const saveOut: SaveOut = {
  toGallery: hasFolders ? toGallery : null,
  async toFiles(itemCount) {
    if (itemCount === 1 || !hasFolders) return toDownloads;
    return toFolder(
      await showDirectoryPicker({ ...WRITABLE, startIn: "downloads" }).catch(rethrow),
    );
  },
  share,
};
