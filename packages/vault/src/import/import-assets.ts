import { AppError } from "@photo-vault/core";

import { sealBundle } from "../inbox/bundle.ts";
import type { BundleInput, BundleOptions } from "../inbox/bundle.ts";
import type { Library } from "../library/library.ts";
import { filesOf } from "../library/model.ts";
import type { GalleryAsset, PartRole, Statement } from "../ports/index.ts";
import { rememberOriginal } from "../removal/originals.ts";
import { describeItem, readContents } from "./describe-item.ts";
import type { Placement } from "./describe-item.ts";
import { storeItem } from "./store-item.ts";
import type { Stored } from "./store-item.ts";

/** An asset that the user chose, by the gallery's own id. */
export interface GalleryPick {
  id: string;
  name: string;
}

/** Imports gallery assets that make up one item, and remembers exactly what was read of each. */
export async function importAssets(
  library: Library,
  picks: readonly (GalleryPick & { role?: PartRole })[],
  placement: Placement,
  options: BundleOptions,
  receipt: (stored: Stored) => Statement,
): Promise<Stored> {
  const { ports, slot } = library;
  const inputs: (BundleInput & { asset: GalleryAsset; key: string })[] = [];
  for (const pick of picks) {
    const asset = await ports.gallery.describe(pick.id);
    if (!asset) throw new AppError("notFound");
    for (const { key, name, role } of asset.resources) {
      inputs.push({
        asset,
        key,
        name,
        role: pick.role ?? role,
        open: () => ports.gallery.open(asset.id, key),
      });
    }
  }

  // Decoding takes longer than sealing and uses other threads, so the two run side by side.
  const [sealing, reading] = await Promise.allSettled([
    sealBundle(ports, slot.files, inputs, options),
    readContents(ports, inputs),
  ]);
  if (sealing.status === "rejected") throw sealing.reason;
  const bundle = sealing.value;
  let written: { id: string }[] = bundle.files;
  try {
    if (reading.status === "rejected") throw reading.reason;
    const item = await describeItem(library, bundle, reading.value, placement);
    written = filesOf(item);
    // An offloaded twin is not fetched: the original stays until a proof has done that.
    const stored = await storeItem(library, item, "sound", async (outcome) => {
      const originals = [...new Set(inputs.map(({ asset }) => asset))].map((asset) => {
        const read = bundle.files.flatMap((file, index) =>
          inputs[index]?.asset === asset ? [{ ...file, key: inputs[index].key }] : [],
        );
        return rememberOriginal(library, outcome.itemId, asset, read);
      });
      return [receipt(outcome), ...(await Promise.all(originals))];
    });
    if (stored.state === "stored") written = [];
    return stored;
  } finally {
    await slot.files.discard(written.map(({ id }) => id));
  }
}
