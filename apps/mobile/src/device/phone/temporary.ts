import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { ByteSource } from "@photo-vault/core";

import { vaultDevice } from "../../../modules/vault-device";
import { fillFile, openFile, writing } from "./file-streams";
import { deleteEntry, isWithin, pathOf } from "./folders";

const SCRATCH = "Scratch";

/** Cache folders that hold only copies of something stored elsewhere. */
const COPY_FOLDERS = [
  SCRATCH,
  "ImagePicker",
  "DocumentPicker",
  "ImageManipulator",
  "VideoThumbnails",
  "Print",
  "expo-sharing-tmp",
  "image_manager_disk_cache",
  "com.hackemist.SDImageCache",
];

/** Cache folders where a file may be the only copy, until it is sealed. */
const CAMERA = "Camera";
const CAPTURE_FOLDERS = [CAMERA, "DocumentScanner", "ExpoAudio", "Audio"];

const holds = new Set<{ path: string; applies(): boolean }>();

const cacheFolder = (name: string) => new Directory(Paths.cache, name);

function systemTemporary(): Directory[] {
  return Platform.OS === "ios" && vaultDevice ? [new Directory(vaultDevice.temporaryFolder())] : [];
}

/** expo-share-intent writes straight into the App Group on iOS, and into the cache on Android. */
function shareFolders(): Directory[] {
  return Platform.OS === "ios" ? Object.values(Paths.appleSharedContainers) : [Paths.cache];
}

const entriesOf = (folder: Directory) => (folder.exists ? folder.list() : []);

const isHeld = (uri: string) =>
  [...holds].some(({ path, applies }) => isWithin(pathOf(uri), path) && applies());

/** Keeps a file or folder from sweeps and from `takeLeftBehind`. Returns what ends the hold. */
export function hold(uri: string, applies = () => true): () => void {
  const entry = { path: pathOf(uri), applies };
  holds.add(entry);
  return () => void holds.delete(entry);
}

/** Deletes a temporary file that has served. One outside the app's temporary folders is the user's own, and stays. */
export function discard(uri: string): void {
  const path = pathOf(uri);
  const ours = [Paths.cache, ...systemTemporary(), ...shareFolders()].map((of) => pathOf(of.uri));
  if (!ours.some((folder) => path !== folder && isWithin(path, folder))) return;
  try {
    deleteEntry(`file://${path.split("/").map(encodeURIComponent).join("/")}`);
  } catch {
    // The work that it served is done, and the next sweep tries again.
  }
}

/** Holds a file while it is needed. Returns what ends the hold and deletes it. */
export function borrow(uri: string, applies?: () => boolean): () => void {
  const release = hold(uri, applies);
  return () => {
    release();
    discard(uri);
  };
}

/** A pick, capture or share-in for the engine: held until it is sealed, then deleted. */
export function incomingFile(uri: string, name: string) {
  return { name, open: () => openFile(uri), release: borrow(uri) };
}

/** Runs a library call that fills a cache folder, so that a lock meanwhile sweeps nothing there. */
export async function whileFilling<Result>(
  folder: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const releases = [cacheFolder(folder), ...systemTemporary()].map(({ uri }) => hold(uri));
  try {
    return await work();
  } finally {
    for (const release of releases) release();
  }
}

/** A new empty folder that the next sweep deletes, unless it is held. */
export function scratchFolder(): Directory {
  const folder = new Directory(cacheFolder(SCRATCH), randomUUID());
  folder.create({ intermediates: true });
  return folder;
}

/** Writes plaintext for a library that reads only files. */
export async function copyInto(
  folder: Directory,
  name: string,
  source: ByteSource,
  signal?: AbortSignal,
): Promise<File> {
  const file = new File(folder, name);
  await writing(() => file.create());
  await fillFile(file, source, signal);
  return file;
}

function sweep(folder: Directory): void {
  for (const entry of entriesOf(folder)) {
    if (isHeld(entry.uri)) continue;
    const holdsInside = [...holds].some(({ path }) => isWithin(path, pathOf(entry.uri)));
    if (holdsInside && entry instanceof Directory) sweep(entry);
    else discard(entry.uri);
  }
}

/** Deletes every copy that is not held. Captures and share-ins go only by `discard`, once sealed. */
export function sweepCopies(): void {
  for (const folder of [...COPY_FOLDERS.map(cacheFolder), ...systemTemporary()]) sweep(folder);
}

/** Every capture, recording and share-in that is on disk. */
function onlyCopies(): File[] {
  return [...CAPTURE_FOLDERS.map(cacheFolder), ...shareFolders()]
    .flatMap(entriesOf)
    .filter((entry) => entry instanceof File)
    // expo-asset keeps the app's own fonts and pictures in Android's cache.
    .filter(({ name }) => !/^(\.|ExponentAsset-)/.test(name));
}

export function eraseTemporary(): void {
  holds.clear();
  sweepCopies();
  for (const { uri } of onlyCopies()) discard(uri);
}

let foundAtLaunch: File[] = [];

/** For the launch, when every capture, recording and share-in that is there predates this process. */
export function noteLeftBehind(): void {
  foundAtLaunch = onlyCopies().filter(({ size }) => size > 0);
}

/** Leaves out a share-in that started the app: by now it is held, or sealed and gone. */
export function takeLeftBehind() {
  return foundAtLaunch
    .splice(0)
    .filter(({ exists, uri }) => exists && !isHeld(uri))
    .map(({ uri, name }) => ({
      ...incomingFile(uri, name),
      fromCamera: isWithin(pathOf(uri), pathOf(cacheFolder(CAMERA).uri)),
    }));
}
