import { useEffect } from "react";

import { builtInAlbums } from "@photo-vault/vault";

import { Empty, errorText, Screen, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { albumName, useAlbums } from "../../session/library";
import { FolderView } from "./FolderView";

/** A folder, or the ID wallet, to which only the second authentication leads. */
export function FolderScreen({ route, navigation }: ScreenProps<"Folder">) {
  const { albumId } = route.params;
  const { t } = useTranslation("documents");
  const { data: folders, error } = useAlbums("documents");
  const folder = folders?.find(({ id }) => id === albumId);
  const title =
    albumId === builtInAlbums.idWallet ? t("places.idWallet") : folder && albumName(folder);

  const isGone = folders !== undefined && !title;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  if (!title) return <Screen>{error ? <Empty title={errorText(error)} /> : null}</Screen>;
  return <FolderView testID="folder-screen" albumId={albumId} title={title} folder={folder} />;
}
