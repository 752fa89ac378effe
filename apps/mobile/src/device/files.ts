import { Directory, File, Paths } from "expo-file-system";

import { AppError } from "@photo-vault/core";
import type { Files } from "@photo-vault/vault";

import { vaultDevice } from "../../modules/vault-device";
import { createFile, openFile } from "./phone/file-streams";
import { dataFolder, deleteEntry } from "./phone/folders";
import { translated } from "./phone/native-errors";
import { eraseTemporary, sweepCopies, takeLeftBehind } from "./phone/temporary";

const ROOT = "files";

const uriOf = (path: string) => Paths.join(dataFolder, ROOT, path);

/** A new file survives a power cut only if every folder on the way to it does. */
function foldersAbove(path: string): string[] {
  const names = [ROOT, ...path.split("/")];
  return names.map((_, depth) => new Directory(dataFolder, ...names.slice(0, depth)).uri);
}

export const files: Files = {
  create: async (path) => createFile(new File(uriOf(path))),
  open: (path) => openFile(uriOf(path)),
  flush: (paths) =>
    translated("unavailable", async () => {
      if (!vaultDevice) throw new AppError("unavailable");
      if (paths.length === 0) return;
      const uris = paths.map(uriOf);
      if (!uris.every((uri) => new File(uri).exists)) throw new AppError("notFound");
      const folders = new Set([...paths.flatMap(foldersAbove), Paths.document.uri]);
      await vaultDevice.flush([...uris, ...folders]);
    }),
  remove: (path) => translated("unknown", () => deleteEntry(uriOf(path))),
  freeBytes: async () => Paths.availableDiskSpace,
  isPermanent: async () => true,
  sweepTemporary: () => translated("unknown", sweepCopies),
  eraseTemporary: () => translated("unknown", eraseTemporary),
  takeLeftBehind: () => translated("unknown", takeLeftBehind),
};
