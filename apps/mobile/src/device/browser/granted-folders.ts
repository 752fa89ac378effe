import { createStore, get, set } from "idb-keyval";

import { AppError, deriveKey, fromText, randomId, toHex } from "@photo-vault/core";

import { crypto } from "../crypto.web";

/** A folder that the user granted. Earlier ones are kept, since their originals may still wait. */
export interface Grant {
  id: string;
  handle: FileSystemDirectoryHandle;
}

export interface FolderFile {
  id: string;
  /** Relative to the granted folder. */
  path: string;
  handle: FileSystemFileHandle;
}

export const WRITABLE = { mode: "readwrite" } as const;

const store = createStore("gallery", "grants");
/** Asset ids are stored, so they hold no name. The way back to a path lives only in memory. */
const paths = new Map<string, string>();
const scans = new Map<string, Promise<FolderFile[]>>();

/** Only one tab runs at a time, so the stored list is read once. */
let loaded: Grant[] | undefined;

/** The newest first. */
export async function grants(): Promise<Grant[]> {
  return (loaded ??= (await get<Grant[]>("all", store)) ?? []);
}

export async function remember(handle: FileSystemDirectoryHandle): Promise<Grant> {
  const known = await grants();
  const same = await Promise.all(known.map((grant) => grant.handle.isSameEntry(handle)));
  const grant = { id: known[same.indexOf(true)]?.id ?? randomId(crypto), handle };
  const all = [grant, ...known.filter(({ id }) => id !== grant.id)];
  await set("all", all, store);
  loaded = all;
  return grant;
}

export function idOf(grant: Grant, path: string): string {
  return `${grant.id}-${toHex(deriveKey(fromText(path), "gallery", fromText(grant.id))).slice(0, 32)}`;
}

async function walk(grant: Grant, folder: FileSystemDirectoryHandle, prefix: string) {
  const found: FolderFile[] = [];
  for await (const handle of folder.values()) {
    const path = prefix + handle.name;
    if (handle.kind === "file") {
      const id = idOf(grant, path);
      paths.set(id, path);
      found.push({ id, path, handle });
    } else if (!handle.name.startsWith(".")) {
      for (const file of await walk(grant, handle, `${path}/`)) found.push(file);
    }
  }
  return found;
}

/** Every file in the folder and its sub-folders, except hidden folders such as a bin. */
export function scan(grant: Grant): Promise<FolderFile[]> {
  const running =
    scans.get(grant.id) ?? walk(grant, grant.handle, "").finally(() => scans.delete(grant.id));
  scans.set(grant.id, running);
  return running;
}

/** Where an asset is or was. A null path: no file in its folder has that id. */
export async function placeOf(assetId: string): Promise<{ grant: Grant; path: string | null }> {
  const grant = (await grants()).find(({ id }) => assetId.startsWith(`${id}-`));
  if (!grant) throw new AppError("noPermission");
  if (!paths.has(assetId)) await scan(grant);
  return { grant, path: paths.get(assetId) ?? null };
}
