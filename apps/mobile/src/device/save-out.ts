import { Directory, Paths } from "expo-file-system";
import { Asset, requestPermissionsAsync } from "expo-media-library";
import { shareAsync } from "expo-sharing";
import { AppState, Platform } from "react-native";

import { AppError, stopIfAborted, withOpen } from "@photo-vault/core";

import { vaultDevice } from "../../modules/vault-device";
import { freeFileNames, safeFileName } from "./file-names";
import { neutralName } from "./phone/extensions";
import { fillFile, writing } from "./phone/file-streams";
import { translated } from "./phone/native-errors";
import { borrow, copyInto, scratchFolder } from "./phone/temporary";
import type { Destination, OutgoingFile, SaveOut } from "./types";

const ios = Platform.OS === "ios";
const ANDROID_11 = 30;
/** Android's share sheet returns before the chosen app has read the file. */
const SHARED_FILE_LIFE_MS = ios ? 0 : 60_000;
/** With its true type, Android would change the ending of an oddly named file. */
const ANY_TYPE = "application/octet-stream";

/** Lends `use` a plaintext copy, and deletes it afterwards. */
async function withCopy(
  file: OutgoingFile,
  signal: AbortSignal,
  use: (uri: string) => Promise<unknown>,
  lifeMs = 0,
): Promise<void> {
  // The gallery and other apps go by the extension.
  const ending = Paths.extname(safeFileName(file.name))
    ? ""
    : Paths.extname(neutralName(file.mime));
  const folder = scratchFolder();
  let wait = 0;
  // The receiver's coming to the front is what locks the vault. Any other lock sweeps the file.
  const giveBack = borrow(folder.uri, () => wait === 0 || AppState.currentState !== "active");
  try {
    const { uri } = await withOpen(file.open(), (source) =>
      copyInto(folder, safeFileName(file.name + ending), source, signal),
    );
    stopIfAborted(signal);
    await translated("unsupportedType", () => use(uri));
    wait = lifeMs;
  } finally {
    if (wait > 0) setTimeout(giveBack, wait);
    else giveBack();
  }
}

const intoGallery: Destination = async (files, signal) => {
  let media = files.filter(({ role, mime }) => role !== "sidecar" && /^(image|video)\//.test(mime));
  if (media.length === 0) throw new AppError("unsupportedType");
  const still = media.find(({ role }) => role === "original");
  const clip = media.find(({ role }) => role === "clip");
  const module = vaultDevice;
  if (ios && module && still && clip) {
    await withCopy(still, signal, (stillUri) =>
      withCopy(clip, signal, (clipUri) =>
        module.saveLivePhoto(stillUri, clipUri).then(
          () => (media = media.filter((file) => file !== still && file !== clip)),
          // Photos refuses a pair that no iPhone made. The two then go in one by one.
          () => {},
        ),
      ),
    );
  }
  for (const file of media) await withCopy(file, signal, (uri) => Asset.create(uri));
};

async function toGallery(): Promise<Destination> {
  if (ios || Number(Platform.Version) < ANDROID_11) {
    const { granted } = await requestPermissionsAsync(true, ["photo", "video"]);
    if (!granted) throw new AppError("noPermission");
  }
  return intoGallery;
}

async function toFiles(): Promise<Destination> {
  const folder = await translated("unavailable", () => Directory.pickDirectoryAsync());
  const taken = new Set(folder.list().map(({ name }) => name.toLowerCase()));
  return async (files, signal) => {
    const wanted = files.map(({ name }) => name);
    const names = await freeFileNames(wanted, (name) => taken.has(name.toLowerCase()));
    for (const name of names) taken.add(name.toLowerCase());
    for (const [at, { name, open }] of files.entries()) {
      await withOpen(open(), async (source) => {
        const target = await writing(() => folder.createFile(names[at] ?? name, ANY_TYPE));
        await fillFile(target, source, signal).catch((error: unknown) => {
          target.delete();
          throw error;
        });
      });
    }
  };
}

/** The sheet takes one file at a time. */
const share: Destination = async (files, signal) => {
  for (const file of files.filter(({ role }) => role !== "sidecar")) {
    const offer = (uri: string) =>
      translated("unavailable", () => shareAsync(uri, { mimeType: file.mime }));
    await withCopy(file, signal, offer, SHARED_FILE_LIFE_MS);
  }
};

export const saveOut: SaveOut = { toGallery, toFiles, share };
