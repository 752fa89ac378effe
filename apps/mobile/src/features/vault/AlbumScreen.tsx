import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useEffect, useState } from "react";

import { Empty, errorText, IconButton, Screen, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { albumName, showMenu, useAlbums } from "../../session/library";
import { SharedBanner } from "../../session/sharing";
import { albumMenu } from "./album-menu";
import { AlbumShelf } from "./AlbumGrid";
import type { Filter } from "./filters";
import { AddButton, StealthButton } from "./HeaderButtons";
import { ItemsScreen } from "./ItemsScreen";

export function AlbumScreen({ route, navigation }: ScreenProps<"Album">) {
  const { albumId } = route.params;
  const { t } = useTranslation(["vault", "common"]);
  const vault = useVault();
  const { data: albums, error } = useAlbums();
  const [filter, onFilter] = useState<Filter>("all");
  const album = albums?.find(({ id }) => id === albumId);

  const isGone = albums !== undefined && !album;
  useEffect(() => {
    if (isGone) navigation.goBack();
  }, [isGone, navigation]);

  if (!albums || !album)
    return <Screen>{error ? <Empty title={errorText(error)} /> : null}</Screen>;

  const name = albumName(album);
  const children = albums.filter(({ parentId }) => parentId === albumId);
  const startImport = {
    label: t("import"),
    testID: "import",
    onPress: () => navigation.navigate("Import", { albumId }),
  };
  return (
    <ItemsScreen
      testID="album-screen"
      title={name}
      subtitle={t("items", { count: album.total })}
      // A filter looks through the sub-albums too, as it does on the Vault screen.
      albumIds={filter === "all" ? [albumId] : album.familyIds}
      filter={filter}
      onFilter={onFilter}
      allLabel={t("filter.all")}
      bare={album.total === 0}
      actions={
        <>
          <StealthButton />
          <AddButton albumId={albumId} />
          <IconButton
            icon={Ellipsis}
            testID="album-more"
            label={t("common:more")}
            onPress={() => showMenu(name, albumMenu, { vault, navigation, album })}
          />
        </>
      }
      notice={album.share && <SharedBanner shareId={album.share.id} />}
      header={filter === "all" && children.length > 0 ? <AlbumShelf albums={children} /> : null}
      empty={
        album.total === 0 ? (
          <Empty inset title={t("emptyAlbum")} body={t("emptyAlbumHelp")} action={startImport} />
        ) : null
      }
    />
  );
}
