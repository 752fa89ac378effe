import { AppError, randomId, sharingRoutes } from "@photo-vault/core";
import type { GuestRole } from "@photo-vault/core";

import type { Album, AlbumShare } from "../library/model.ts";
import { AlbumKeys } from "./album-keys.ts";
import type { Sharer, Shares } from "./shares.ts";

export async function sharedAlbumsOf({ records }: Sharer) {
  const albums = await records.where<Album>("kind = 'album'");
  return albums.filter((album): album is Album & { share: AlbumShare } => Boolean(album.share));
}

/** Changes the mark of the album that feeds this share, if there is one. Null takes it off. */
export async function markShare(
  sharer: Sharer,
  shareId: string,
  change: Partial<AlbumShare> | null,
): Promise<void> {
  const album = (await sharedAlbumsOf(sharer)).find(({ share }) => share.id === shareId);
  if (!album) return;
  await sharer.records.change<Album>([album.id], {
    share: change && { ...album.share, ...change },
  });
}

async function createShare(sharer: Sharer, album: Album, clean: boolean): Promise<string> {
  const { api, people, ports, records, signal } = sharer;
  const shareId = randomId(ports.crypto);
  const keys = AlbumKeys.create(sharer, shareId);
  const { envelope } = await keys.grantTo(await people.me());
  const title = await keys.seal("title", album.name);
  await api.call(sharingRoutes.create, { shareId, title, envelope }, signal);
  await records.change<Album>([album.id], { share: { id: shareId, epoch: 1, clean } });
  return shareId;
}

export async function stopSharing(sharer: Sharer, shares: Shares, shareId: string) {
  await shares.refresh();
  if (shares.find(shareId)) await sharer.api.call(sharingRoutes.stop, { shareId }, sharer.signal);
  await markShare(sharer, shareId, null);
}

export interface Invitation {
  albumId: string;
  username: string;
  role: GuestRole;
  /** For the first invitation, which makes the album shared. Stripping is on unless this is false. */
  clean?: boolean;
}

/** Only a photo album that the user made has a record, so no built-in or protected one can be shared. */
export async function invite(sharer: Sharer, shares: Shares, invitation: Invitation) {
  const { api, people, records, signal } = sharer;
  const { albumId, username, role, clean = true } = invitation;
  const [album] = await records.read<Album>([albumId]);
  if (album?.kind !== "album" || album.section !== "photos") throw new AppError("forbidden");
  const guest = await people.find(username);
  await shares.refresh();
  const existing = shares.find(album.share?.id);
  const shareId = existing?.id ?? (await createShare(sharer, album, clean));
  try {
    await shares.with(shareId, async ({ epoch, keys }) => {
      const grant = await keys.grantTo(guest);
      await api.call(sharingRoutes.invite, { shareId, epoch, role, ...grant }, signal);
    });
  } catch (error) {
    if (!existing) await stopSharing(sharer, shares, shareId).catch(() => {});
    throw error;
  }
}

/** Gives the album a new key, which only the guests that stay, and that the owner admitted, receive. */
export async function changeKey(sharer: Sharer, shares: Shares, shareId: string, without?: string) {
  const { api, people, signal } = sharer;
  await shares.with(shareId, async ({ epoch, guests, keys, name }) => {
    const staying = guests.filter(
      (guest) => guest.id !== without && guest.voucher === keys.voucherFor(guest),
    );
    const removedIds = guests.filter((guest) => !staying.includes(guest)).map(({ id }) => id);
    const next = keys.withNewKey();
    const members = [await people.me(), ...staying];
    const grants = await Promise.all(members.map((member) => next.grantTo(member)));
    const title = await next.seal("title", name);
    await api.call(sharingRoutes.rekey, { shareId, epoch, title, grants, removedIds }, signal);
    await markShare(sharer, shareId, { epoch: next.epoch });
  });
  await shares.refresh();
}
