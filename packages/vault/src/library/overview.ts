import { LIST, listOf } from "../storage/sql.ts";
import { ancestorsOf } from "./album-tree.ts";
import type { AlbumSummary } from "./albums.ts";
import type { Library } from "./library.ts";
import type { Section, SyncHold, SyncState } from "./model.ts";

/** An album together with all below it, as its tile shows it. */
export interface AlbumOverview extends AlbumSummary {
  /** Nearest first. */
  ancestorIds: string[];
  /** The album itself, then all below it. */
  familyIds: string[];
  total: number;
  /** The state that most needs attention. Null for an empty album. */
  syncState: SyncState | null;
}

const COVER_CANDIDATES = 4;

const mostPressingFirst: SyncState[] = ["error", "uploading", "localOnly", "synced", "offloaded"];

export async function albumOverviews(library: Library, section: Section): Promise<AlbumOverview[]> {
  const albums = await library.albums.list(section);
  const parents = new Map(albums.map(({ id, parentId }) => [id, parentId]));
  const families = new Map(albums.map((album) => [album.id, [album]]));
  for (const album of albums) {
    for (const id of ancestorsOf(parents, album.id)) families.get(id)?.push(album);
  }
  return albums.map((album) => {
    const family = families.get(album.id) ?? [];
    return {
      ...album,
      ancestorIds: ancestorsOf(parents, album.id),
      familyIds: family.map(({ id }) => id),
      total: family.reduce((sum, { count }) => sum + count, 0),
      syncState:
        mostPressingFirst.find((state) => family.some(({ counts }) => counts[state])) ?? null,
    };
  });
}

/** The chosen cover while it is still in the album, or else the newest item that has a picture. */
export async function coverOf(
  { items }: Library,
  { coverItemId, familyIds }: Pick<AlbumOverview, "coverItemId" | "familyIds">,
): Promise<string | null> {
  const [chosen] = coverItemId ? await items.rows([coverItemId]) : [];
  if (chosen?.deletedAt === null && familyIds.includes(chosen.albumId)) return chosen.id;
  for (const albumId of familyIds) {
    const newest = await items.page({ albumIds: [albumId] }, COVER_CANDIDATES);
    for (const { id } of newest) if ((await items.get(id)).preview) return id;
    if (newest[0]) return newest[0].id;
  }
  return null;
}

/** The ids of all that these albums hold, outside the Trash. */
export async function itemIdsIn(library: Library, albumIds: readonly string[]): Promise<string[]> {
  const rows = await library.slot.db.query<{ id: string }>(
    `SELECT id FROM records WHERE album_id IN ${LIST}
     AND deleted_at IS NULL ORDER BY sort_time, id`,
    [listOf(albumIds)],
  );
  return rows.map(({ id }) => id);
}

/** Moves items to one album. Returns the undo, which sends each back where it was. */
export async function moveItems({ items }: Library, ids: readonly string[], albumId: string) {
  const origins = new Map<string, string[]>();
  for (const row of await items.rows(ids)) {
    const group = origins.get(row.albumId) ?? [];
    group.push(row.id);
    origins.set(row.albumId, group);
  }
  await items.change(ids, { albumId });
  return async () => {
    for (const [origin, group] of origins) await items.change(group, { albumId: origin });
  };
}

export type SyncTrouble = SyncHold | "error";

/** How many items of these albums are not backed up and will not be without the user, by cause. */
export function syncTroubles(library: Library, albumIds: readonly string[]) {
  return library.slot.db.query<{ trouble: SyncTrouble; count: number }>(
    `SELECT sync_hold AS trouble, count(*) AS count FROM records INDEXED BY records_held
     WHERE sync_hold IS NOT NULL AND sync_state = 'localOnly' AND deleted_at IS NULL
       AND album_id IN ${LIST} GROUP BY sync_hold
     UNION ALL SELECT 'error', sum(count) FROM item_counts
     WHERE sync_state = 'error' AND count > 0 AND album_id IN ${LIST} GROUP BY sync_state`,
    [listOf(albumIds), listOf(albumIds)],
  );
}
