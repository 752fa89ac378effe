import { codeOf, hashSource, withOpen } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { Item } from "../library/model.ts";
import type { GalleryAsset } from "../ports/index.ts";
import { askServer, readBack } from "./checks.ts";
import type { PieceHashes, ServerVerdict } from "./checks.ts";
import type { Original } from "./originals.ts";
import type { KeepReason } from "./reasons.ts";

/** A step passes only by saying so. Anything else, an error included, keeps the original. */
export type Verdict = "pass" | KeepReason;

const serverVerdicts: Record<ServerVerdict, Verdict> = {
  held: "pass",
  noRecord: "serverCopyBad",
  damaged: "serverCopyBad",
  trashed: "inTrash",
};

export const steps = {
  /** Every resource of the asset was read without redaction, and is a part of the item. */
  whole(original: Original, asset: GalleryAsset, item: Item): Verdict {
    if (!original.whole || !asset.complete || asset.redacted || asset.resources.length === 0)
      return "incomplete";
    const read = new Map(original.resources.map(({ key, sha256 }) => [key, sha256]));
    if (asset.resources.length !== read.size || asset.resources.some(({ key }) => !read.has(key)))
      return "changed";
    const held = new Set(item.parts.map(({ sha256 }) => sha256));
    return [...read.values()].every((sha256) => held.has(sha256)) ? "pass" : "incomplete";
  },

  /** Every part is flushed, and decrypts to the hash taken at import. Records flush as they commit. */
  async stored(library: Library, item: Item): Promise<PieceHashes | KeepReason> {
    const { account, ports, slot } = library;
    try {
      if (!account && !(await ports.files.isPermanent())) return "notDurable";
      await ports.files.flush(item.parts.map(({ id }) => slot.files.path(id)));
      return await readBack(library, item);
    } catch (error) {
      return ["unavailable", "diskFull"].includes(codeOf(error)) ? "notDurable" : "damaged";
    }
  },

  /** The server has just re-read the same sealed bytes, and holds the record that opens them. */
  async synced(
    library: Library,
    proven: readonly { item: Item; pieces: PieceHashes }[],
  ): Promise<Verdict[]> {
    const answers = await askServer(library, proven).catch(() => undefined);
    return proven.map(({ item }) => {
      const answer = answers?.get(item.id);
      return answer ? serverVerdicts[answer] : "waitingForBackup";
    });
  },

  /** Every resource hashes now as it did at import. */
  async unchanged({ ports, signal }: Library, original: Original): Promise<Verdict> {
    for (const { key, sha256 } of original.resources) {
      const now = await withOpen(ports.gallery.open(original.assetId, key), (source) =>
        hashSource(ports.crypto, source, signal),
      );
      if (now !== sha256) return "changed";
    }
    return "pass";
  },
};
