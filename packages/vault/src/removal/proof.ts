import pLimit from "p-limit";

// The rule for removing gallery originals. This is the only file that may delete from the gallery.
import { AppError, codeOf, CONFIRM_BATCH, stopIfAborted } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { Item } from "../library/model.ts";
import type { GalleryAsset } from "../ports/index.ts";
import { batchesOf } from "../storage/sql.ts";
import type { Original } from "./originals.ts";
import type { KeepReason } from "./reasons.ts";
import { steps } from "./steps.ts";
import type { Verdict } from "./steps.ts";

/** `gone`: something else had deleted the asset already. */
export type Outcome = "removed" | "gone" | KeepReason;

export interface Proof {
  readonly originals: readonly Original[];
}

const SIDE_BY_SIDE = 4;

/** A proof counts only if `prove` made it, for that very unlock, and only once. */
const unused = new WeakMap<Proof, Library>();

/** Steps 2 and 3, for each item that is in the vault and not in the Trash. */
async function proveCopies(
  library: Library,
  items: readonly Item[],
): Promise<Map<string, Verdict>> {
  const verdicts = new Map<string, Verdict>();
  // Two batches at once, so that the device reads one while the server reads the other.
  await pLimit(2).map(batchesOf(items, CONFIRM_BATCH / 4), async (batch) => {
    const stored = await pLimit(SIDE_BY_SIDE).map(batch, async (item) => {
      const pieces = await steps.stored(library, item);
      if (typeof pieces !== "string") return [{ item, pieces }];
      verdicts.set(item.id, pieces);
      return [];
    });
    const proven = stored.flat();
    const synced =
      library.account && proven.length > 0 ? await steps.synced(library, proven) : undefined;
    for (const [index, { item }] of proven.entries()) {
      verdicts.set(item.id, library.account ? (synced?.[index] ?? "waitingForBackup") : "pass");
    }
  });
  return verdicts;
}

/** Judges the asset as a fresh look-up finds it. */
async function judgeAsset(
  library: Library,
  original: Original,
  judge: (asset: GalleryAsset) => Verdict | Promise<Verdict>,
): Promise<Verdict | "gone"> {
  try {
    const asset = await library.ports.gallery.describe(original.assetId);
    return asset ? await judge(asset) : "gone";
  } catch (error) {
    return codeOf(error) === "noPermission" ? "noPermission" : "unreadable";
  }
}

async function liveItems(
  { records }: Library,
  originals: readonly Original[],
): Promise<Map<string, Item>> {
  const items = await records.read<Item>(originals.map(({ itemId }) => itemId));
  return new Map(items.filter((item) => item.deletedAt === null).map((item) => [item.id, item]));
}

/** Returns a proof for the originals that pass all four steps, and why the others did not. */
export async function prove(library: Library, originals: readonly Original[]) {
  const items = await liveItems(library, originals);
  const copies = await proveCopies(library, [...items.values()]);
  // Steps 1 and 4 come last, as near to the deletion as they can be.
  const seen = new Map<Original, string>();
  const hashed = await pLimit(SIDE_BY_SIDE).map(originals, async (original) => {
    const item = items.get(original.itemId);
    const copy = copies.get(original.itemId);
    if (!item || !copy) return "inTrash";
    if (copy !== "pass") return copy;
    return judgeAsset(library, original, (asset) => {
      seen.set(original, JSON.stringify(asset));
      const whole = steps.whole(original, asset, item);
      return whole === "pass" ? steps.unchanged(library, original) : whole;
    });
  });
  // The checks take time, in which an asset can be edited and an item put in the Trash.
  const verdicts = await pLimit(SIDE_BY_SIDE).map(originals, async (original, index) => {
    if (hashed[index] !== "pass") return hashed[index];
    return judgeAsset(library, original, (asset) =>
      JSON.stringify(asset) === seen.get(original) ? "pass" : "changed",
    );
  });
  const stillLive = await liveItems(library, originals);
  // After a lock the steps fail for that reason alone, so their verdicts mean nothing.
  stopIfAborted(library.signal);

  const passed: Original[] = [];
  const failed = new Map<Original, Outcome>();
  for (const [index, original] of originals.entries()) {
    const verdict = stillLive.has(original.itemId) ? verdicts[index] : "inTrash";
    if (verdict === "pass") passed.push(original);
    else failed.set(original, verdict ?? "unreadable");
  }
  const proof: Proof = Object.freeze({ originals: Object.freeze(passed) });
  unused.set(proof, library);
  return { proof, failed };
}

/** Asks the system to delete what the proof covers, then looks for each asset to learn what it really did. */
export async function deleteOriginals(proof: Proof): Promise<Map<Original, Outcome>> {
  const library = unused.get(proof);
  if (!library) throw new AppError("forbidden");
  unused.delete(proof);
  stopIfAborted(library.signal);
  if (proof.originals.length === 0) return new Map();

  const { gallery } = library.ports;
  const ifStillThere = await gallery.remove(proof.originals.map(({ assetId }) => assetId)).then(
    (): KeepReason => "refused",
    (error: unknown): KeepReason => (codeOf(error) === "cancelled" ? "declined" : "refused"),
  );
  const absent = await pLimit(SIDE_BY_SIDE).map(proof.originals, ({ assetId }) =>
    gallery.describe(assetId).then(
      (asset) => asset === null,
      () => false,
    ),
  );
  // With less than full access, an asset that cannot be found may only be out of sight.
  const inSight = (await gallery.access()) === "full";
  return new Map(
    proof.originals.map((original, index): [Original, Outcome] => {
      if (!inSight) return [original, "noPermission"];
      return [original, absent[index] ? "removed" : ifStillThere];
    }),
  );
}
