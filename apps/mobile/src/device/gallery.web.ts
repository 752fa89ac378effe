import { AppError } from "@photo-vault/core";
import type { Gallery } from "@photo-vault/vault";

import { blobSource } from "./browser/blob-source";
import { nullIfMissing, rethrow } from "./browser/faults";
import { fileAt, locate } from "./browser/folders";
import { grants, idOf, placeOf, WRITABLE } from "./browser/granted-folders";

async function find(assetId: string) {
  const { grant, path } = await placeOf(assetId);
  const handle = path === null ? null : await fileAt(grant.handle, path).catch(nullIfMissing);
  if (handle && path !== null) return { grant, path, handle };
  // An unplugged drive answers "not found" too. Only a folder that still lists shows a file gone.
  await grant.handle.keys().next();
  return null;
}

/** The gallery of a browser is a folder that the user granted, and each file in it is an asset. */
export const gallery: Gallery = {
  async access() {
    if (!("showDirectoryPicker" in globalThis)) return "unavailable";
    const [newest] = await grants();
    return (await newest?.handle.queryPermission(WRITABLE)) === "granted" ? "full" : "denied";
  },

  async describe(assetId) {
    const found = await find(assetId).catch(rethrow);
    if (!found) return null;
    const { grant, path, handle } = found;
    const { size, lastModified } = await handle.getFile().catch(rethrow);
    return {
      id: assetId,
      folder: idOf(grant, path.slice(0, -handle.name.length)),
      resources: [{ key: "file", role: "original", name: handle.name }],
      complete: true,
      redacted: false,
      revision: `${size}/${lastModified}`,
    };
  },

  async open(assetId, resourceKey) {
    const found = resourceKey === "file" ? await find(assetId).catch(rethrow) : null;
    if (!found) throw new AppError("notFound");
    return found.handle.getFile().then(blobSource, rethrow);
  },

  async remove(assetIds) {
    for (const assetId of assetIds) {
      const found = await find(assetId).catch(rethrow);
      if (!found) continue;
      const { folder, name } = await locate(found.grant.handle, found.path).catch(rethrow);
      // One locked file must not keep the rest. The caller looks each one up again.
      await folder.removeEntry(name).catch(() => {});
    }
  },
};
