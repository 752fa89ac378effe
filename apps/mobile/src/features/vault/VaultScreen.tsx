import { useNavigation } from "@react-navigation/native";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";
import { builtInAlbums, syncTroubles } from "@photo-vault/vault";
import type { AlbumOverview } from "@photo-vault/vault";

import { Button, Empty, errorText, LinkRow, Rows, Screen, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { ImportBanner } from "../../session/ImportBanner";
import { applicable, isShown, SyncBanner, useAlbums, useLibrary } from "../../session/library";
import { MotionBanner } from "../../session/MotionBanner";
import { RecoveryKeyOffer } from "../../session/RecoveryKeyOffer";
import { InvitationBanner } from "../../session/sharing";
import { SignInBanner } from "../../session/SignInBanner";
import { UnfinishedBanners } from "../../session/studio";
import { AlbumGrid } from "./AlbumGrid";
import type { Filter } from "./filters";
import { AddButton, StealthButton } from "./HeaderButtons";
import { FilterChips, ItemsScreen } from "./ItemsScreen";
import { places } from "./menus";
import { StorageBar } from "./StorageBar";

const albumId = builtInAlbums.imported;

function Places({ albums }: { albums: AlbumOverview[] }) {
  const { data: folders = [] } = useAlbums("documents");
  // Protected items do not count, or a row would tell that there are some.
  const hasItems = [...albums, ...folders].some(({ total }) => total > 0);
  const context = { vault: useVault(), navigation: useNavigation(), hasItems };
  return (
    <Rows>
      {applicable(places, context).map(({ icon, label, run, testID }) => (
        <LinkRow
          key={label(context)}
          icon={icon}
          label={label(context)}
          testID={testID}
          onPress={() => run(context)}
        />
      ))}
    </Rows>
  );
}

function SyncBanners({ albumIds }: { albumIds: string[] }) {
  const { data } = useLibrary(albumIds.join(), (vault) => syncTroubles(vault, albumIds));
  // On the free plan a video's hold is no news, and it would stand here for good. The viewer says it.
  const pressing = data?.filter(({ trouble }) => trouble !== "videoNeedsPlan");
  return pressing?.map((banner) => (
    <View key={banner.trouble} style={styles.banner}>
      <SyncBanner {...banner} />
    </View>
  ));
}

export function VaultScreen() {
  const { t } = useTranslation("vault");
  const navigation = useNavigation();
  const { sharing } = useVault();
  const { data: albums, error } = useAlbums();
  const [filter, onFilter] = useState<Filter>("all");
  const chips = { filter, onFilter, allLabel: t("albums") };
  const frame = {
    testID: "vault-screen",
    title: t("title"),
    actions: (
      <>
        <StealthButton />
        <AddButton albumId={albumId} />
      </>
    ),
  };
  if (albums && filter !== "all") {
    return <ItemsScreen {...frame} {...chips} albumIds={albums.map(({ id }) => id)} />;
  }

  const top = albums?.filter((album) => album.parentId === null && isShown(album)) ?? [];
  const isEmpty = albums !== undefined && top.length === 0;
  const startImport = {
    label: t("import"),
    testID: "import",
    onPress: () => navigation.navigate("Import", { albumId }),
  };
  const header = (
    <View>
      {error ? <Empty title={errorText(error)} /> : null}
      <ImportBanner />
      <UnfinishedBanners style={styles.banner} />
      {sharing && <InvitationBanner />}
      <SignInBanner style={styles.banner} />
      <MotionBanner style={styles.banner} />
      <RecoveryKeyOffer style={styles.banner} />
      {albums && <SyncBanners albumIds={albums.map(({ id }) => id)} />}
      {isEmpty && (
        <Empty hero title={t("noAlbums")} body={t("noAlbumsHelp")} action={startImport} />
      )}
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <StorageBar />
      {top.length > 0 && <Button kind="primary" icon={ImagePlus} {...startImport} />}
    </View>
  );
  return (
    <Screen wide scroll={false} footer={footer} {...frame}>
      {top.length > 0 && <FilterChips {...chips} />}
      <AlbumGrid
        albums={top}
        header={header}
        footer={albums ? <Places albums={albums} /> : <View />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { paddingBottom: space.md },
  footer: { flexDirection: "row", alignItems: "center", gap: space.md },
});
