import { AppError, sourceOf } from "@photo-vault/core";
import type { ByteSource, ErrorCode } from "@photo-vault/core";
import type { Gallery, GalleryAccess, PartRole } from "@photo-vault/vault";

import { makeJpeg } from "../fixtures/media.ts";

const ANDROID_DELETE_CAP = 2000;

export interface SimulatedResource {
  name: string;
  /** A function serves content that is too large for memory. */
  bytes: Uint8Array | (() => Promise<ByteSource>);
  role?: PartRole;
  /** Opening it throws this, as `inCloud` or `unreadable`. */
  failure?: ErrorCode;
}

export interface SimulatedAsset {
  id: string;
  folder: string | null;
  resources: SimulatedResource[];
  /** The adapter then lists only the first resource, as iOS does without the native module. */
  incomplete: boolean;
  /** Reads then come back at the same length with some bytes zeroed. */
  redacted: boolean;
  /** Whether the user included it when granting limited access. */
  selected: boolean;
  /** `edit` raises it. A test that changes the bytes itself makes an edit that leaves no sign. */
  revision: number;
}

/** A gallery that tests fill, edit (change an asset in place) and make misbehave. */
export class SimulatedGallery {
  access: GalleryAccess = "full";
  /** The user's answer to the system's delete question. */
  userConfirms = true;
  /** Which of the requested assets really go. The system reports success either way. */
  reallyDeletes: (assetId: string, position: number) => boolean = () => true;
  /** Runs while the system's question is up. */
  onQuestion?: (assetIds: readonly string[]) => unknown;
  /** Runs at the last moment at which these assets exist. */
  onDelete?: (assets: SimulatedAsset[]) => unknown;
  readonly assets = new Map<string, SimulatedAsset>();
  readonly deleted: SimulatedAsset[] = [];
  /** The ids of each delete request. */
  readonly requests: string[][] = [];
  readonly #platform: string;
  #added = 0;

  constructor(platform: string) {
    this.#platform = platform;
  }

  /** Returns the asset's id. */
  add(
    resources: SimulatedResource | SimulatedResource[],
    traits: Partial<Omit<SimulatedAsset, "resources">> = {},
  ): string {
    const ios = this.#platform === "ios";
    const number = ++this.#added;
    const asset: SimulatedAsset = {
      id: ios ? `ph://ASSET-${number}/L0/001` : `content://media/external/images/media/${number}`,
      folder: ios ? null : "DCIM/Camera",
      resources: [resources].flat(),
      incomplete: false,
      redacted: false,
      selected: true,
      revision: 0,
      ...traits,
    };
    this.assets.set(asset.id, asset);
    return asset.id;
  }

  /** Photos that differ from all others made in this process. Returns their ids. */
  addPhotos(count: number, size?: number): string[] {
    return Array.from({ length: count }, () =>
      this.add({ name: `IMG_${1001 + this.#added}.jpg`, bytes: makeJpeg({ size }) }),
    );
  }

  /** The live asset, to change in place. */
  get(assetId: string): SimulatedAsset {
    const asset = this.assets.get(assetId);
    if (!asset) throw new AppError("notFound");
    return asset;
  }

  /** Replaces the first resource's content. */
  edit(assetId: string, bytes: Uint8Array): void {
    const [first] = this.get(assetId).resources;
    if (first) first.bytes = bytes;
    this.get(assetId).revision++;
  }

  readonly port: Gallery = {
    access: async () => this.access,

    describe: async (assetId) => {
      const asset = this.#lookUp(assetId);
      if (!asset) return null;
      const listed = asset.incomplete ? asset.resources.slice(0, 1) : asset.resources;
      return {
        id: asset.id,
        folder: asset.folder,
        resources: listed.map(({ name, role = "original" }) => ({
          key: `${role}/${name}`,
          role,
          name,
        })),
        complete: !asset.incomplete,
        redacted: asset.redacted,
        revision: String(asset.revision),
      };
    },

    open: async (assetId, resourceKey) => {
      const asset = this.#lookUp(assetId);
      const resource = asset?.resources.find(
        ({ name, role = "original" }) => `${role}/${name}` === resourceKey,
      );
      if (!asset || !resource) throw new AppError("notFound");
      if (resource.failure) throw new AppError(resource.failure);
      if (typeof resource.bytes === "function") return resource.bytes();
      const bytes = new Uint8Array(resource.bytes);
      return sourceOf(asset.redacted ? bytes.fill(0, 32, 48) : bytes);
    },

    remove: async (assetIds) => {
      this.requests.push([...assetIds]);
      this.#needAccess();
      if (this.#platform === "android" && assetIds.length > ANDROID_DELETE_CAP) {
        throw new AppError("unknown");
      }
      await this.onQuestion?.(assetIds);
      if (!this.userConfirms) throw new AppError("cancelled");
      const going = assetIds
        .filter((id, position) => this.reallyDeletes(id, position))
        .flatMap((id) => this.assets.get(id) ?? []);
      await this.onDelete?.(going);
      for (const asset of going) {
        this.assets.delete(asset.id);
        this.deleted.push(asset);
      }
    },
  };

  #needAccess(): void {
    if (this.access === "denied" || this.access === "unavailable") {
      throw new AppError("noPermission");
    }
  }

  #lookUp(assetId: string): SimulatedAsset | undefined {
    this.#needAccess();
    const asset = this.assets.get(assetId);
    // Under limited access, a hidden asset and a deleted one look the same.
    if (this.access === "limited" && !asset?.selected) throw new AppError("noPermission");
    return asset;
  }
}
