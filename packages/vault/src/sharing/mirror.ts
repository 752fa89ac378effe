import { createStore } from "zustand/vanilla";

import { codeOf, sharingRoutes } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import { isOutage } from "../cloud/watched-api.ts";
import type { Album, AlbumShare } from "../library/model.ts";
import { changeKey, sharedAlbumsOf, stopSharing } from "./owner.ts";
import { sharedIdOf, shareItem } from "./share-item.ts";
import { listSharedItems, removeSharedItems } from "./shared-album.ts";
import type { Sharer, Shares } from "./shares.ts";

type MarkedAlbum = Album & { share: AlbumShare };

/** Copying pauses this often, so that what the owner takes out never waits for a long upload. */
const STRETCH_MS = 15_000;

interface MirrorProgress {
  /** The album's items that its guests cannot see yet. */
  waiting: number;
  problem: ErrorCode | null;
}

/** The album's own items, by the id of their shared copies. */
export async function sourcesOf(sharer: Sharer, { id: albumId, share }: MarkedAlbum) {
  const rows = await sharer.slot.db.query<{ itemId: string; settled: number }>(
    `SELECT id AS itemId, edits = 0 AS settled FROM records
     WHERE album_id = ? AND deleted_at IS NULL AND type != 'document' ORDER BY sort_time, id`,
    [albumId],
  );
  const orders = rows.map((row) => ({ ...row, shareId: share.id, clean: share.clean }));
  return new Map(orders.map((order) => [sharedIdOf(sharer, order), order]));
}

/** Keeps the owner's side of each shared album equal to the vault album that it was made from. */
export class Mirror {
  /** By share. */
  readonly progress = createStore<Record<string, MirrorProgress>>(() => ({}));
  readonly #sharer: Sharer;
  readonly #shares: Shares;
  readonly #failed = new Map<string, ErrorCode>();
  #mirrored = "";
  #paused = false;

  constructor(sharer: Sharer, shares: Shares) {
    this.#sharer = sharer;
    this.#shares = shares;
  }

  /** Makes the next pass compare everything, and try again what failed. */
  forget(): void {
    this.#mirrored = "";
    this.#failed.clear();
  }

  /** Asks the server nothing unless a shared album has changed since the last whole pass. */
  async pass(): Promise<void> {
    const sharer = this.#sharer;
    if ((await this.#outline()) === this.#mirrored) return;
    // A device that is behind would share again what another one has just taken out.
    await sharer.cloud.pull();
    const outline = await this.#outline();
    const albums = await sharedAlbumsOf(sharer);
    await this.#shares.refresh();
    this.#paused = false;
    for (const album of albums) await this.#mirror(album);
    if (this.#paused) return this.pass();
    this.#mirrored = outline;
  }

  async #outline(): Promise<string> {
    const albums = await sharedAlbumsOf(this.#sharer);
    const outlines = albums.map(async ({ id, name, share }) => {
      const [row] = await this.#sharer.slot.db.query(
        "SELECT group_concat(id || (edits = 0)) AS items FROM records WHERE album_id = ? AND deleted_at IS NULL",
        [id],
      );
      return JSON.stringify([name, share, row, this.#shares.find(share.id)?.keyStale === true]);
    });
    return (await Promise.all(outlines)).join();
  }

  async #mirror(album: MarkedAlbum): Promise<void> {
    const [sharer, shares] = [this.#sharer, this.#shares];
    const shareId = album.share.id;
    const share = shares.find(shareId);
    if (share?.problem) return;
    // An older key than the album's own mark means a restored server, with removed guests back in.
    if (share?.role !== "owner" || share.epoch < album.share.epoch) {
      await stopSharing(sharer, shares, shareId);
      return shares.refresh();
    }
    if (share.keyStale) await changeKey(sharer, shares, shareId);
    if (share.name !== album.name) {
      await shares.with(shareId, async ({ epoch, keys }) => {
        const title = await keys.seal("title", album.name);
        await sharer.api.call(sharingRoutes.retitle, { shareId, epoch, title }, sharer.signal);
      });
    }
    await this.#mirrorItems(album);
  }

  async #mirrorItems(album: MarkedAlbum): Promise<void> {
    const sharer = this.#sharer;
    const shareId = album.share.id;
    const listed = await listSharedItems(sharer, shareId);
    const present = new Set(
      listed.filter(({ adderId }) => adderId === sharer.userId).map(({ id }) => id),
    );
    const sources = await sourcesOf(sharer, album);
    const takenOut = [...present].filter((id) => !sources.has(id));
    await removeSharedItems(sharer, shareId, takenOut);

    const missing = new Map([...sources].filter(([id]) => !present.has(id)));
    const report = () => {
      const problem = [...this.#failed].find(([id]) => missing.has(id))?.[1] ?? null;
      this.progress.setState({ [shareId]: { waiting: missing.size, problem } });
    };
    report();
    const pauseAt = sharer.ports.clock.monotonic() + STRETCH_MS;
    for (const [id, order] of missing) {
      this.#paused ||= sharer.ports.clock.monotonic() > pauseAt;
      if (this.#paused) return;
      // Until the server has an item's move, the owner's other devices would take it out again.
      if (!order.settled || this.#failed.has(id)) continue;
      if (!(await this.#isStillShared(album, order.itemId))) continue;
      await shareItem(sharer, this.#shares, order).then(
        () => missing.delete(id),
        (error: unknown) => {
          if (isOutage(error)) throw error;
          const hopeless = ["overQuota", "diskFull", "shareFull"].includes(codeOf(error));
          for (const each of hopeless ? missing.keys() : [id])
            this.#failed.set(each, codeOf(error));
        },
      );
      report();
    }
  }

  /** A pass can be long, and the owner may think better of an item before its turn comes. */
  async #isStillShared({ id, share }: MarkedAlbum, itemId: string): Promise<boolean> {
    const [row] = await this.#sharer.items.rows([itemId]);
    const [album] = await this.#sharer.records.read<Album>([id]);
    const sameTerms = album?.share?.id === share.id && album.share.clean === share.clean;
    return sameTerms && row?.albumId === id && row.deletedAt === null;
  }
}
