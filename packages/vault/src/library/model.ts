import { sealedSize } from "@photo-vault/core";

import type { PartRole } from "../ports/index.ts";
import type { StoredFile } from "../storage/sealed-files.ts";

export type ItemType = "photo" | "video" | "live" | "document";
export type SyncState = "localOnly" | "uploading" | "synced" | "offloaded" | "error";
/** Why the server will not take an item yet. */
export type SyncHold = "overQuota" | "videoNeedsPlan";
export type Section = "photos" | "documents";

export interface Part extends StoredFile {
  role: PartRole;
  name: string;
  mime: string;
}

/** When each field last changed, so that devices settle a conflict field by field. */
type Stamps = Record<string, number>;

export interface Item {
  kind: "item";
  id: string;
  albumId: string;
  type: ItemType;
  name: string;
  /** The item's own AES-256 key in base64. The sealed record is its only wrap. */
  key: string;
  /** The first is the one shown. Parts never change: an edit is a new item. */
  parts: [Part, ...Part[]];
  /** A sealed JPEG. */
  preview: StoredFile | null;
  /** As displayed, after rotation. */
  width: number | null;
  height: number | null;
  durationMs: number | null;
  /** The camera's wall time, as 2021-04-11T15:47:53, with no zone. */
  takenAt: string | null;
  addedAt: number;
  favourite: boolean;
  deletedAt: number | null;
  versionOf: string | null;
  /** As 2030-01-31. */
  expiresOn: string | null;
  reminderDays: number | null;
  stamps: Stamps;
}

export type ItemChange = Partial<
  Pick<
    Item,
    "albumId" | "name" | "preview" | "favourite" | "deletedAt" | "expiresOn" | "reminderDays"
  >
>;

/** Kept in the album's own record, so that no server can make an album shared. */
export interface AlbumShare {
  id: string;
  /** The newest key that this account has made for it. */
  epoch: number;
  /** Whether location and camera data are stripped from the owner's items. */
  clean: boolean;
}

export interface Album {
  kind: "album";
  id: string;
  section: Section;
  parentId: string | null;
  name: string;
  coverItemId: string | null;
  share?: AlbumShare | null;
  createdAt: number;
  /** A deleted album shows again while it holds anything, so no conflict can hide an item. */
  deletedAt: number | null;
  stamps: Stamps;
}

export type VaultRecord = Item | Album;

/** What the database shows of an item without a key: enough to lay out a grid. */
export interface ItemRow {
  id: string;
  albumId: string;
  type: ItemType;
  favourite: boolean;
  /** `takenAt` read as UTC, so format it in UTC. Zero where the date is unknown. */
  sortTime: number;
  deletedAt: number | null;
  syncState: SyncState;
  syncHold: SyncHold | null;
}

/** Every vault has these. They have no record, and the app names them in the user's language. */
export const builtInAlbums = {
  imported: "imported",
  documents: "documents",
  security: "security",
  idWallet: "idWallet",
} as const;

export const protectedAlbumIds: readonly string[] = [
  builtInAlbums.security,
  builtInAlbums.idWallet,
];

export const isProtected = (albumId: string): boolean => protectedAlbumIds.includes(albumId);

export const filesOf = (item: Item): StoredFile[] =>
  item.preview ? [...item.parts, item.preview] : item.parts;

export const sizeOf = (item: Item): number => item.parts.reduce((sum, part) => sum + part.size, 0);

/** A sealed file as the server sees it. Kept readable beside the record, so that uploads need no key. */
export interface BlobEntry {
  id: string;
  size: number;
  video: boolean;
  preview: boolean;
}

/** A Live Photo's clip belongs to a photo, so it needs no paid tier. */
export function blobsOf(record: VaultRecord): BlobEntry[] {
  if (record.kind !== "item") return [];
  return filesOf(record).map((file) => {
    const preview = file === record.preview;
    const video = record.type === "video" && !preview;
    return { id: file.id, size: sealedSize(file.size), video, preview };
  });
}
