import type { AlbumOverview, AlbumSummary } from "@photo-vault/vault";

import { i18n } from "../../kit";

export const albumName = ({ name, section }: Pick<AlbumSummary, "name" | "section">): string =>
  name ?? i18n.t(`home.${section}`, { ns: "vault" });

/** The albums above this one, outermost first. */
export const albumPath = (album: AlbumOverview, all: readonly AlbumOverview[]): string =>
  album.ancestorIds
    .flatMap((id) => all.filter((other) => other.id === id).map(albumName))
    .reverse()
    .join(" / ");

/** The built-in album has no tile while it is empty. */
export const isShown = (album: AlbumSummary): boolean => album.name !== null || album.count > 0;
