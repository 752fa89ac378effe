import Folder from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Users from "lucide-react-native/icons/users";

import { limits } from "@photo-vault/core";
import { albumOverviews } from "@photo-vault/vault";
import type { AlbumOverview, OpenVault, Section } from "@photo-vault/vault";

import { chooseOption, i18n, prompt } from "../../kit";
import type { Option } from "../../kit";
import { albumName, albumPath } from "./album-names";

const t = i18n.getFixedT(null, "vault");

/** Asks for a name and makes the album. Null if the user gives up. */
export async function askNewAlbum(
  vault: OpenVault,
  section: Section = "photos",
  parentId: string | null = null,
): Promise<string | null> {
  let id: string | null = null;
  await prompt({
    title: t(`new.${section}`),
    label: t("name"),
    action: t("create"),
    maxLength: limits.albumNameLength,
    submit: async (name) => (id = await vault.albums.create(section, name, parentId)),
  });
  return id;
}

/** One option an album, each below its parent. */
export function albumOptions(
  albums: readonly AlbumOverview[],
  parentId: string | null = null,
): Option<string>[] {
  return albums
    .filter((album) => album.parentId === parentId)
    .flatMap((album) => [
      {
        value: album.id,
        label: albumName(album),
        detail: album.share ? i18n.t("albumIsShared", { ns: "sharing" }) : albumPath(album, albums),
        icon: album.share ? Users : Folder,
      },
      ...albumOptions(albums, album.id),
    ]);
}

/** Lets the user choose an album, or make one. The protected albums are never offered. */
export async function pickAlbum(
  vault: OpenVault,
  { title, section = "photos", except }: { title: string; section?: Section; except?: string },
): Promise<string | null> {
  const NEW = "";
  const existing = albumOptions(await albumOverviews(vault, section));
  const choice = await chooseOption({
    title,
    options: [
      { value: NEW, label: t(`new.${section}`), icon: FolderPlus },
      ...existing.filter(({ value }) => value !== except),
    ],
  });
  return choice === NEW ? askNewAlbum(vault, section) : choice;
}
