import { Paths } from "expo-file-system";
import { getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { Linking } from "react-native";

import type { IncomingFile } from "@photo-vault/vault";

import { openFile } from "./phone/file-streams";
import { isWithin, pathOf } from "./phone/folders";
import { discard, incomingFile } from "./phone/temporary";

/** As the native module sends it. The library's own hook drops `contentUri` and `thumbnail`. */
interface SentFile {
  fileName?: string;
  /** iOS: a copy in the App Group. */
  path?: string;
  thumbnail?: string;
  /** Android: the sender's own address, and either a copy or the user's original. */
  contentUri?: string;
  filePath?: string | null;
}

const fileUrl = (path: string) => `file://${path.split("/").map(encodeURIComponent).join("/")}`;

function filesIn(value: string | { files?: SentFile[] }): IncomingFile[] {
  const { files = [] }: { files?: SentFile[] } =
    typeof value === "string" ? JSON.parse(value) : value;
  return files.flatMap(({ fileName, path, thumbnail, contentUri, filePath }) => {
    if (thumbnail) discard(thumbnail);
    if (path) return [incomingFile(path, fileName ?? Paths.basename(pathOf(path)))];
    if (!contentUri) return [];
    if (!filePath) return [incomingFile(contentUri, fileName ?? "")];
    // `incomingFile` deletes only inside the app's temporary folders, so an original is safe.
    const file = incomingFile(fileUrl(filePath), fileName ?? "");
    // The copies of two files with one name overwrite each other.
    const isSoleCopy =
      isWithin(pathOf(fileUrl(filePath)), pathOf(Paths.cache.uri)) &&
      files.filter((other) => other.filePath === filePath).length === 1;
    return [isSoleCopy ? file : { ...file, open: () => openFile(contentUri) }];
  });
}

/** Hands over what other apps share. Call once a launch. */
export async function listenForSharedFiles(onFiles: (files: IncomingFile[]) => void) {
  ShareIntentModule?.addListener("onChange", ({ value }) => {
    ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    onFiles(filesIn(value));
  });
  // iOS announces a share by a link. Android sends its own event, but for the one that launched us.
  Linking.addEventListener("url", ({ url }) => {
    if (url.includes("://dataUrl=")) void ShareIntentModule?.getShareIntent(url);
  });
  await ShareIntentModule?.getShareIntent((await Linking.getInitialURL()) ?? "");
}
