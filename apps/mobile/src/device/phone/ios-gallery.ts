import { File } from "expo-file-system";
import { Asset, AssetUriVersion, MediaSubtype } from "expo-media-library";

import { AppError } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";
import type { Gallery, GalleryAsset, GalleryResource, PartRole } from "@photo-vault/vault";

import { vaultDevice } from "../../../modules/vault-device";
import type { PhotoKitAsset } from "../../../modules/vault-device";
import { openFile } from "./file-streams";
import { toAppError } from "./native-errors";
import { borrow, scratchFolder } from "./temporary";

/** By PHAssetResourceType. Every other type, known today or not, is kept as a sidecar. */
const ROLES: Record<number, PartRole> = {
  1: "original", // photo
  2: "original", // video
  4: "raw", // alternatePhoto
  5: "edit", // fullSizePhoto
  6: "edit", // fullSizeVideo
  9: "clip", // pairedVideo
};
/** Stands in for a photo that the camera is still processing. */
const PHOTO_PROXY = 19;

// The keys of what expo-media-library reads where the native module cannot.
const LIBRARY_ORIGINAL = "library.original";
const LIBRARY_CLIP = "library.clip";

type Contents = Pick<GalleryAsset, "resources" | "complete">;

const localIdOf = (id: string) => id.replace(/^ph:\/\//, "");
const keyOf = ({ type, ordinal }: PhotoKitAsset["resources"][number]) => `${type}.${ordinal}`;

function contentsOf(asset: PhotoKitAsset): Contents {
  const resources = asset.resources.map((resource): GalleryResource => ({
    key: keyOf(resource),
    role: ROLES[resource.type] ?? "sidecar",
    name: resource.name,
  }));
  const has = (role: PartRole) => resources.some((resource) => resource.role === role);
  const processing = asset.resources.some(({ type }) => type === PHOTO_PROXY);
  // Deleting one picture of a burst can take the others with it.
  const complete = has("original") && (has("clip") || !asset.live) && !processing && !asset.burst;
  return { resources, complete };
}

/** The library cannot list an asset's resources, so what it offers is never known to be all. */
async function contentsByLibrary(id: string): Promise<Contents> {
  const asset = new Asset(id);
  const name = await asset.getFilename();
  const resources: GalleryResource[] = [{ key: LIBRARY_ORIGINAL, role: "original", name }];
  if ((await asset.getMediaSubtypes()).includes(MediaSubtype.LIVE_PHOTO)) {
    resources.push({ key: LIBRARY_CLIP, role: "clip", name: name.replace(/(\.\w+)?$/, ".MOV") });
  }
  return { resources, complete: false };
}

async function openByLibrary(id: string, key: string): Promise<ByteSource> {
  const asset = new Asset(id);
  const inCloud = await asset.getIsInCloud();
  try {
    const uri = await (key === LIBRARY_CLIP
      ? asset.getLivePhotoVideoUri()
      : asset.getUri({ version: AssetUriVersion.ORIGINAL }));
    if (!uri) throw new AppError(inCloud ? "inCloud" : "unreadable");
    // The clip is a temporary copy. The original lies in Photos' own storage, which is never touched.
    return await openFile(uri, borrow(uri));
  } catch (cause) {
    throw toAppError(cause, inCloud ? "inCloud" : "unreadable");
  }
}

/** PhotoKit reads only from start to end, so a resource is copied out. */
async function copyOut(id: string, key: string) {
  if (!vaultDevice) throw new AppError("unreadable");
  const asset = await vaultDevice.listResources(localIdOf(id));
  const resource = asset?.resources.find((candidate) => keyOf(candidate) === key);
  if (!resource) throw new AppError("notFound");
  const folder = scratchFolder();
  const giveBack = borrow(folder.uri);
  const { uri } = new File(folder, `resource${/\.\w+$/.exec(resource.name)?.[0] ?? ""}`);
  try {
    await vaultDevice.exportResource(localIdOf(id), resource.type, resource.ordinal, uri);
    return { uri, giveBack };
  } catch (error) {
    giveBack();
    throw error;
  }
}

const copying = new Map<string, { copy: ReturnType<typeof copyOut>; readers: number }>();

/** Readers that ask while a copy is being made share it. A later one gets a fresh copy. */
async function openByModule(id: string, key: string): Promise<ByteSource> {
  const name = `${id} ${key}`;
  const shared = copying.get(name) ?? {
    copy: copyOut(id, key).finally(() => copying.delete(name)),
    readers: 0,
  };
  copying.set(name, shared);
  shared.readers += 1;
  const { uri, giveBack } = await shared.copy;
  return openFile(uri, () => {
    if (--shared.readers === 0) giveBack();
  });
}

export const iosGallery: Pick<Gallery, "describe" | "open"> = {
  async describe(id) {
    const listed = await vaultDevice?.listResources(localIdOf(id)).catch(() => undefined);
    if (listed === null) return null;
    const contents = listed?.resources.length ? contentsOf(listed) : await contentsByLibrary(id);
    return { id, folder: null, redacted: false, revision: String(listed?.modified), ...contents };
  },

  open: (id, key) =>
    key === LIBRARY_ORIGINAL || key === LIBRARY_CLIP
      ? openByLibrary(id, key)
      : openByModule(id, key),
};
