import FileText from "lucide-react-native/icons/file-text";
import Folder from "lucide-react-native/icons/folder";
import FolderPlus from "lucide-react-native/icons/folder-plus";
import Images from "lucide-react-native/icons/images";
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

interface AlbumChoice {
  title: string;
  section?: Section;
  except?: string;
  /** Also offers the way from albums to document folders, or back. */
  eitherSection?: boolean;
}

const otherSections = {
  photos: { section: "documents", icon: FileText },
  documents: { section: "photos", icon: Images },
} as const;

/** Lets the user choose an album, or make one. The protected albums are never offered. */
export async function pickAlbum(
  vault: OpenVault,
  { title, section = "photos", except, eitherSection }: AlbumChoice,
): Promise<string | null> {
  const NEW = "";
  const OTHER = " ";
  const other = otherSections[section];
  const existing = albumOptions(await albumOverviews(vault, section));
  const elsewhere = { value: OTHER, label: t(`elsewhere.${other.section}`), icon: other.icon };
  const choice = await chooseOption({
    title,
    options: [
      { value: NEW, label: t(`new.${section}`), icon: FolderPlus },
      ...existing.filter(({ value }) => value !== except),
      ...(eitherSection ? [elsewhere] : []),
    ],
  });
  if (choice === OTHER) return pickAlbum(vault, { title, section: other.section });
  return choice === NEW ? askNewAlbum(vault, section) : choice;
}
