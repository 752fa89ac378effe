import type { ByteSource } from "@photo-vault/core";

/** `unavailable`: there is no gallery to reach, as in a browser without folder access. */
export type GalleryAccess = "full" | "limited" | "denied" | "unavailable";

export type PartRole = "original" | "clip" | "edit" | "raw" | "sidecar";

export interface GalleryResource {
  /** Tells the resources of one asset apart, and stays the same between look-ups. */
  key: string;
  role: PartRole;
  name: string;
}

export interface GalleryAsset {
  id: string;
  /** Assets pair up (a still and its clip or RAW twin) only within one folder. Null: never. */
  folder: string | null;
  resources: GalleryResource[];
  /** True only if `resources` is known to be everything that deleting the asset would destroy. */
  complete: boolean;
  /** True if reads may come back with the location blanked (Android without that permission). */
  redacted: boolean;
  /** Differs after an ordinary edit. A quick sign of change, and never a proof of none. */
  revision: string;
}

export interface Gallery {
  /** The access held now. Never asks the user. */
  access(): Promise<GalleryAccess>;
  /** A fresh look-up, never a cached one. Null only if the asset is not there; doubt throws. */
  describe(assetId: string): Promise<GalleryAsset | null>;
  /** The resource's bytes as they are now. Throws `notFound`, `noPermission`, `inCloud` or `unreadable`. */
  open(assetId: string, resourceKey: string): Promise<ByteSource>;
  /** Asks the system to delete, which may do less than it reports. Throws `cancelled` if the user declines. */
  remove(assetIds: readonly string[]): Promise<void>;
}
