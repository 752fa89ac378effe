import { AppError, shareChanged, sharingRoutes } from "@photo-vault/core";

import type { Live } from "../account/live.ts";
import { rerun } from "../cloud/rerun.ts";
import type { Imports } from "../import/imports.ts";
import { builtInAlbums, isProtected } from "../library/model.ts";
import { Mirror, sourcesOf } from "./mirror.ts";
import { changeKey, invite, markShare, sharedAlbumsOf, stopSharing } from "./owner.ts";
import type { Invitation } from "./owner.ts";
import { shareItem } from "./share-item.ts";
import { removeSharedItems, SharedAlbum } from "./shared-album.ts";
import type { SharedItem } from "./shared-record.ts";
import { Shares } from "./shares.ts";
import type { Sharer } from "./shares.ts";

/** Changes come in bursts, so what follows from them waits this long. */
const GATHER_MS = 400;

export type Sharing = ReturnType<typeof openSharing>;

/** Shared albums for one unlocked account vault. All of it needs a connection. */
export function openSharing(sharer: Sharer, live: Live, imports: Imports) {
  const { api, items, ports, records, signal } = sharer;
  const shares = new Shares(sharer);
  const mirror = new Mirror(sharer, shares);
  const albums = new Map<string, SharedAlbum>();
  const runMirror = rerun(() => mirror.pass());

  /** What fails in the background is taken up at the next change, connection or unlock. */
  function soon(work: () => Promise<unknown>): () => void {
    let waiting = false;
    return () => {
      if (waiting || signal.aborted) return;
      waiting = true;
      ports.clock.after(GATHER_MS, () => {
        waiting = false;
        if (!signal.aborted) work().catch(() => {});
      });
    };
  }

  async function refreshLists(): Promise<void> {
    await Promise.all([shares.refresh(), ...[...albums.values()].map((each) => each.refresh())]);
  }

  async function refresh(): Promise<void> {
    mirror.forget();
    try {
      await runMirror();
    } finally {
      await refreshLists();
    }
  }

  const mirrorSoon = soon(runMirror);
  const refreshSoon = soon(() => refreshLists().then(mirrorSoon));
  const catchUpSoon = soon(() => refreshLists().then(refresh));
  records.changes.subscribe(mirrorSoon);
  live.on(shareChanged, refreshSoon);
  live.status.subscribe(({ connected }) => connected && catchUpSoon());
  catchUpSoon();

  function open(shareId: string): SharedAlbum {
    const album = albums.get(shareId) ?? new SharedAlbum(sharer, shares, shareId);
    albums.set(shareId, album);
    return album;
  }

  /** The change is made once `work` resolves, so a list that then fails to load is no failure. */
  async function changing(work: Promise<unknown>): Promise<void> {
    await work;
    await refreshLists().catch(() => {});
  }

  return {
    state: shares.state,
    progress: mirror.progress,
    /** Brings the owner's albums up to date and reloads the lists. */
    refresh,
    reloadList: shares.refresh,
    open,

    /** For someone who is already in, this changes the role. */
    invite: (invitation: Invitation) => changing(invite(sharer, shares, invitation)),
    removeGuest: (shareId: string, userId: string) =>
      changing(shares.refresh().then(() => changeKey(sharer, shares, shareId, userId))),
    /** The owner's shared copies are replaced. */
    setClean: (shareId: string, clean: boolean) => markShare(sharer, shareId, { clean }),
    stop: (shareId: string) => changing(stopSharing(sharer, shares, shareId)),
    accept: (shareId: string) => changing(api.call(sharingRoutes.accept, { shareId }, signal)),
    leave: (shareId: string) => changing(api.call(sharingRoutes.leave, { shareId }, signal)),

    /** A guest adds a stripped copy of one of their own items. The owner adds to the vault album. */
    async add(shareId: string, itemId: string): Promise<void> {
      const { role } = await shares.with(shareId, async (share) => share);
      const { albumId } = await items.get(itemId);
      if (role !== "add" || isProtected(albumId)) throw new AppError("forbidden");
      await shareItem(sharer, shares, { shareId, itemId, clean: true });
      void sharer.cloud.sync();
    },

    /** Brings a copy into this account's own vault, where it outlasts the share. */
    async saveToVault(item: SharedItem, albumId: string): Promise<void> {
      const files = item.parts.map((part) => ({
        name: part.name,
        open: () => open(item.albumId).items.open(item, part),
      }));
      const rows = await imports.fromFiles(files, { albumId });
      await imports.dismiss(({ id }) => rows.some((row) => row.id === id));
      const failed = rows.find(({ itemId }) => !itemId);
      if (failed) throw new AppError(failed.error ?? "unknown");
    },

    /** One of the owner's own items also leaves the vault album, or it would be shared again. */
    async remove(shareId: string, sharedId: string): Promise<void> {
      const album = (await sharedAlbumsOf(sharer)).find(({ share }) => share.id === shareId);
      const source = album && (await sourcesOf(sharer, album)).get(sharedId);
      if (source) await items.change([source.itemId], { albumId: builtInAlbums.imported });
      await changing(removeSharedItems(sharer, shareId, [sharedId]));
    },
  };
}
