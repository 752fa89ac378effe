import { AppError, limits, randomId } from "@photo-vault/core";

import type { Session } from "../session.ts";
import { LIST, listOf } from "../storage/sql.ts";
import { ancestorsOf, familyOf, settleParents } from "./album-tree.ts";
import { builtInAlbums } from "./model.ts";
import type { Album, AlbumShare, Item, Section, SyncState } from "./model.ts";
import type { Records } from "./records.ts";

export interface AlbumSummary extends Pick<Album, "id" | "section" | "parentId" | "coverItemId"> {
  /** Null for a built-in album. */
  name: string | null;
  share: AlbumShare | null;
  /** The album's own items, by state. */
  counts: Partial<Record<SyncState, number>>;
  count: number;
}

const homes = { photos: builtInAlbums.imported, documents: builtInAlbums.documents };

function cleanName(name: string): string {
  const clean = name.normalize("NFC").trim();
  if (clean === "" || [...clean].length > limits.albumNameLength) throw new AppError("badName");
  return clean;
}

/** Photo albums and document folders. The protected albums are never listed here. */
export class Albums {
  readonly #session: Session;
  readonly #records: Records;

  constructor(session: Session, records: Records) {
    this.#session = session;
    this.#records = records;
  }

  /** Every level of one section, by name, after the built-in album, which may be empty. */
  async list(section: Section): Promise<AlbumSummary[]> {
    const [albums, counts] = await Promise.all([this.#all(), this.#counts()]);
    const parents = settleParents(albums);
    const inUse = albums.filter((album) => album.deletedAt === null || counts.has(album.id));
    const shown = new Set(inUse.flatMap(({ id }) => [id, ...ancestorsOf(parents, id)]));
    const named = albums
      .filter((album) => album.section === section && shown.has(album.id))
      .sort((a, b) => a.name.localeCompare(b.name) || a.id.localeCompare(b.id));
    return [{ id: homes[section], name: null, coverItemId: null, share: null }, ...named].map(
      ({ id, name, coverItemId, share = null }) => {
        const own = counts.get(id) ?? {};
        const count = Object.values(own).reduce((sum, each) => sum + each, 0);
        return {
          id,
          name,
          coverItemId,
          share,
          section,
          parentId: parents.get(id) ?? null,
          counts: own,
          count,
        };
      },
    );
  }

  async create(section: Section, name: string, parentId: string | null = null): Promise<string> {
    const { clock, crypto } = this.#session.ports;
    const album: Album = {
      kind: "album",
      id: randomId(crypto),
      section,
      parentId,
      name: cleanName(name),
      coverItemId: null,
      createdAt: clock.now(),
      deletedAt: null,
      stamps: {},
    };
    await this.#checkPlace(album.id, parentId);
    await this.#records.commit([await this.#records.put(album)]);
    return album.id;
  }

  async rename(id: string, name: string): Promise<void> {
    await this.#records.change<Album>([id], { name: cleanName(name) });
  }

  async move(id: string, parentId: string | null): Promise<void> {
    await this.#checkPlace(id, parentId);
    await this.#records.change<Album>([id], { parentId });
  }

  setCover(id: string, coverItemId: string): Promise<void> {
    return this.#records.change<Album>([id], { coverItemId });
  }

  /** Puts all that the album and those below it hold in the Trash. Returns the undo. */
  async remove(id: string): Promise<() => Promise<void>> {
    const albums = await this.#all();
    const family = familyOf(settleParents(albums), id);
    const items = await this.#session.slot.db.query<{ id: string }>(
      `SELECT id FROM records WHERE album_id IN ${LIST} AND deleted_at IS NULL`,
      [listOf(family)],
    );
    const ids = [
      ...items,
      ...albums.filter((album) => family.includes(album.id) && album.deletedAt === null),
    ].map((record) => record.id);
    await this.#records.change<Item | Album>(ids, { deletedAt: this.#session.ports.clock.now() });
    return () => this.#records.change<Item | Album>(ids, { deletedAt: null });
  }

  #all(): Promise<Album[]> {
    return this.#records.where<Album>("kind = 'album'");
  }

  async #counts(): Promise<Map<string, AlbumSummary["counts"]>> {
    const rows = await this.#session.slot.db.query<{
      album_id: string;
      sync_state: SyncState;
      count: number;
    }>("SELECT * FROM item_counts WHERE count > 0");
    const counts = new Map<string, AlbumSummary["counts"]>();
    for (const row of rows)
      counts.set(row.album_id, { ...counts.get(row.album_id), [row.sync_state]: row.count });
    return counts;
  }

  async #checkPlace(id: string, parentId: string | null): Promise<void> {
    if (parentId === null) return;
    const parents = settleParents(await this.#all());
    const family = familyOf(parents, id);
    if (!parents.has(parentId) || family.includes(parentId)) throw new AppError("albumInItself");
    parents.set(id, parentId);
    if (family.some((member) => ancestorsOf(parents, member).length >= limits.albumDepth)) {
      throw new AppError("albumTooDeep");
    }
  }
}
