import { codeOf, stopIfAborted } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import { filesOf, isProtected } from "../library/model.ts";
import type { Item } from "../library/model.ts";
import type { Statement } from "../ports/index.ts";
import { readBack } from "../removal/checks.ts";

export interface Stored {
  state: "stored" | "duplicate";
  itemId: string;
}

/** Same content on the same side of the protected albums, so a match shows nothing they hold. */
async function findTwin({ records }: Library, item: Item): Promise<Item | undefined> {
  const twins = await records.where<Item>("fingerprint = ? AND purging = 0 ORDER BY deleted_at", [
    records.fingerprint(item.parts),
  ]);
  return twins.find((twin) =>
    isProtected(item.albumId) ? twin.albumId === item.albumId : !isProtected(twin.albumId),
  );
}

/** The new copy is given up only for one that is known to be whole. */
async function isSound(library: Library, twin: Item): Promise<boolean> {
  const [row] = await library.items.rows([twin.id]);
  if (row?.syncState === "offloaded") return true;
  return readBack(library, twin).then(
    () => true,
    (error: unknown) => {
      if (["damaged", "notFound"].includes(codeOf(error))) return false;
      throw error;
    },
  );
}

/**
 * Makes the item part of the vault, or finds that its content is there already. What `alongside`
 * returns commits with it, so an import is recorded exactly when it has happened.
 */
export function storeItem(
  library: Library,
  item: Item,
  alongside: (stored: Stored) => Promise<Statement[]>,
): Promise<Stored> {
  const { ports, records, slot } = library;
  const fileIds = filesOf(item).map(({ id }) => id);
  return records.inTurn(async () => {
    const twin = await findTwin(library, item);
    const statements: Statement[] = [];
    let stored: Stored;
    if (twin && (await isSound(library, twin))) {
      stored = { state: "duplicate", itemId: twin.id };
      statements.push(slot.files.release(fileIds));
      if (twin.deletedAt !== null) {
        statements.push(
          await records.put(records.stamped(twin, { deletedAt: null, albumId: item.albumId })),
        );
      }
    } else {
      stored = { state: "stored", itemId: item.id };
      // A damaged twin gives its place to the new copy.
      const heir =
        twin?.deletedAt === null ? { albumId: twin.albumId, favourite: twin.favourite } : undefined;
      if (twin && heir)
        statements.push(await records.put(records.stamped(twin, { deletedAt: ports.clock.now() })));
      statements.push(await records.put({ ...item, ...heir }), slot.files.keep(fileIds));
    }
    statements.push(...(await alongside(stored)));
    stopIfAborted(library.signal);
    await records.commit(statements);
    return stored;
  });
}
