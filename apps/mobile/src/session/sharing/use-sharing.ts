import { useStore } from "zustand";

import { AppError } from "@photo-vault/core";
import type { ItemRow, SharedItem, Sharing } from "@photo-vault/vault";

import { useVault } from "../engine";

/** Only for what an account's vault shows. */
export function useSharing(): Sharing {
  const { sharing } = useVault();
  if (!sharing) throw new AppError("unavailable");
  return sharing;
}

export const useShares = () => useStore(useSharing().state);

export function useSharedAlbum(shareId: string) {
  const album = useSharing().open(shareId);
  const share = useShares().shares?.find(({ id }) => id === shareId);
  return { album, share, ...useStore(album.state) };
}

export function rowOf({ id, albumId, type }: SharedItem, syncState: ItemRow["syncState"]): ItemRow {
  return {
    id,
    albumId,
    type,
    syncState,
    favourite: false,
    sortTime: 0,
    deletedAt: null,
    syncHold: null,
  };
}
