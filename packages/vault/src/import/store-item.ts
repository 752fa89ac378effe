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

/** For an `unknown` twin, both copies are kept. */
type Condition = "sound" | "damaged" | "unknown";

const isDamage = (error: unknown) => ["damaged", "notFound"].includes(codeOf(error));

const isOffloaded = async ({ items }: Library, { id }: Item) =>
  (await items.rows([id]))[0]?.syncState === "offloaded";

/** For a copy that may be the only one: fetches its offloaded twin, so that it can be checked. */
export async function fetchTwin(library: Library, item: Item): Promise<Condition> {
  const twin = await findTwin(library, item);
  try {
    if (twin && (await isOffloaded(library, twin))) await library.items.fetchOriginals?.(twin);
    return "unknown";
  } catch (error) {
    return isDamage(error) ? "damaged" : "unknown";
  }
}

/** The new copy is given up only for one that is whole, and that no removal has found damaged. */
async function conditionOf(library: Library, twin: Item, ifOffloaded: Condition) {
  if (await isOffloaded(library, twin)) {
    const failedProofs = await library.slot.db.query(
      "SELECT 1 FROM originals WHERE item_id = ? AND reason = 'damaged'",
      [twin.id],
    );
    return failedProofs.length > 0 ? "damaged" : ifOffloaded;
  }
  return readBack(library, twin).then(
    (): Condition => "sound",
    (error: unknown): Condition => {
      if (isDamage(error)) return "damaged";
      throw error;
    },
  );
}

const inheritedFrom = ({ albumId, name, favourite, expiresOn, reminderDays }: Item) => ({
  albumId,
  name,
  favourite,
  expiresOn,
  reminderDays,
});

/**
 * Makes the item part of the vault, or finds that its content is there already. What `alongside`
 * returns commits with it, so an import is recorded exactly when it has happened.
 */
export function storeItem(
  library: Library,
  item: Item,
  ifOffloaded: Condition,
  alongside: (stored: Stored) => Promise<Statement[]>,
): Promise<Stored> {
  const { ports, records, slot } = library;
  const fileIds = filesOf(item).map(({ id }) => id);
  return records.inTurn(async () => {
    const twin = await findTwin(library, item);
    const condition = twin && (await conditionOf(library, twin, ifOffloaded));
    const statements: Statement[] = [];
    let stored: Stored;
    if (twin && condition === "sound") {
      stored = { state: "duplicate", itemId: twin.id };
      // Stamped even outside the Trash, to outrank a deletion that this device has not heard of.
      const place = twin.deletedAt === null ? {} : { albumId: item.albumId };
      statements.push(
        slot.files.release(fileIds),
        await records.put(records.stamped(twin, { deletedAt: null, ...place })),
      );
    } else {
      stored = { state: "stored", itemId: item.id };
      // A damaged twin gives its place to the new copy.
      const heir =
        condition === "damaged" && twin?.deletedAt === null ? inheritedFrom(twin) : undefined;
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
