import type { Album } from "./model.ts";

/**
 * Each album's parent as shown. Two devices can each move one album into the other; the loop
 * is cut at its lowest id, so every device shows the same tree.
 */
export function settleParents(
  albums: readonly Pick<Album, "id" | "parentId">[],
): Map<string, string | null> {
  const ids = new Set(albums.map(({ id }) => id));
  const parents = new Map(
    albums.map(({ id, parentId }) => [id, parentId && ids.has(parentId) ? parentId : null]),
  );
  for (const id of [...ids].sort()) {
    if (ancestorsOf(parents, id).includes(id)) parents.set(id, null);
  }
  return parents;
}

/** Nearest first. */
export function ancestorsOf(parents: ReadonlyMap<string, string | null>, id: string): string[] {
  const ancestors: string[] = [];
  for (let at = parents.get(id); at && !ancestors.includes(at); at = parents.get(at))
    ancestors.push(at);
  return ancestors;
}

/** The album and all albums below it. */
export function familyOf(parents: ReadonlyMap<string, string | null>, id: string): string[] {
  return [id, ...[...parents.keys()].filter((other) => ancestorsOf(parents, other).includes(id))];
}
