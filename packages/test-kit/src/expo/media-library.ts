import { bytesAt, leaveFile, nameAt } from "./file-system.ts";
import { coded } from "./handset.ts";
import type { Handset } from "./handset.ts";

const ANDROID_DELETE_CAP = 2000;
const isVideo = (name: string) => /\.(mov|mp4)$/i.test(name);

/** expo-media-library's class API. */
export function mediaLibraryDouble(handset: Handset) {
  const permissions = async () => ({
    granted: handset.access !== "none",
    accessPrivileges: handset.access,
  });

  class Asset {
    readonly id: string;
    constructor(id: string) {
      this.id = id;
    }

    get #found() {
      if (handset.galleryBroken) throw coded("ERR_UNEXPECTED", "The media provider died");
      const asset = handset.visible(this.id);
      if (!asset) throw coded("ERR_ASSET_NOT_FOUND", `Asset not found: ${this.id}`);
      return asset;
    }

    async getInfo() {
      const filename = this.#found.resources[0].name;
      return { filename, uri: `file:///storage/emulated/0/DCIM/${encodeURIComponent(filename)}` };
    }
    getFilename = async () => this.#found.resources[0].name;
    getMediaSubtypes = async () => (this.#found.live ? ["livePhoto"] : []);
    getIsInCloud = async () => this.#found.inCloud ?? false;

    /** The edited rendition unless asked otherwise, in Photos' own storage. */
    async getUri({ version = "current" } = {}) {
      const { resources, inCloud } = this.#found;
      if (inCloud && !handset.online) throw coded("ERR_FAILED_TO_EXTRACT_URI", "Missing URL");
      const edit = version === "current" ? resources.find(({ type }) => type === 5) : undefined;
      const { name, bytes } = edit ?? resources[0];
      return leaveFile(handset, "Photos", name, bytes);
    }

    async getLivePhotoVideoUri() {
      const clip = this.#found.resources.find(({ type }) => type === 9);
      return clip ? leaveFile(handset, "tmp", clip.name, clip.bytes) : null;
    }

    static async create(uri: string) {
      const name = nameAt(uri);
      if (!name.includes(".")) throw coded("ERR_FAILED_TO_CREATE_ASSET", "has no extension");
      const resource = { type: isVideo(name) ? 2 : 1, name, bytes: bytesAt(handset, uri) };
      return new Asset(handset.addAsset([resource]));
    }

    /** Takes every resource with it, and skips unknown ids without a word. */
    static async delete(assets: Asset[]) {
      if (!handset.ios && assets.length > ANDROID_DELETE_CAP) throw coded("ERR_UNEXPECTED", "");
      if (!handset.userAgrees) {
        throw handset.ios
          ? coded("ERR_UNEXPECTED", "Nicht abgeschlossen. (PHPhotosErrorDomain-Fehler 3072.)")
          : coded("ERR_PERMISSIONS", "User didn't grant write permission to requested files.");
      }
      for (const { id } of assets) if (handset.visible(id)) handset.assets.delete(id);
    }
  }

  class Query {
    #range = { offset: 0, limit: Infinity };
    within = () => this;
    orderBy = () => this;
    offset = (offset: number) => ((this.#range.offset = offset), this);
    limit = (limit: number) => ((this.#range.limit = limit), this);
    async exeForMetadata() {
      const { offset, limit } = this.#range;
      return [...handset.assets.values()]
        .filter(({ id }) => handset.visible(id))
        .reverse()
        .slice(offset, offset + limit)
        .map(({ id, resources: [{ name }] }) => ({
          id,
          filename: name,
          mediaType: isVideo(name) ? "video" : "image",
        }));
    }
  }

  return {
    Asset,
    Query,
    getPermissionsAsync: permissions,
    requestPermissionsAsync: permissions,
    AssetField: {},
    AssetUriVersion: { ORIGINAL: "original" },
    MediaSubtype: { LIVE_PHOTO: "livePhoto" },
    MediaType: { IMAGE: "image", VIDEO: "video" },
  };
}
