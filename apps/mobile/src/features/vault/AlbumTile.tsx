import { useNavigation } from "@react-navigation/native";
import Folder from "lucide-react-native/icons/folder";
import Users from "lucide-react-native/icons/users";
import { View } from "react-native";

import { radius, size, space } from "@photo-vault/design";
import { coverOf } from "@photo-vault/vault";
import type { AlbumOverview } from "@photo-vault/vault";

import { Icon, makeStyles, showError, Tap, Text, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { albumName, showMenu, syncIcons, Thumbnail, useLibrary } from "../../session/library";
import { albumMenu } from "./album-menu";

export function AlbumTile({ album, width }: { album: AlbumOverview; width: number }) {
  const styles = useStyles();
  const { t } = useTranslation(["vault", "sharing"]);
  const vault = useVault();
  const navigation = useNavigation();
  const { data: coverId } = useLibrary([album.coverItemId, ...album.familyIds].join(), (library) =>
    coverOf(library, album),
  );
  const name = albumName(album);
  const count = t("items", { count: album.total });
  // An offloaded album is as safe as a synced one, and says so.
  const state = album.syncState === "offloaded" ? "synced" : album.syncState;
  const sync = vault.cloud && state;
  return (
    <Tap
      testID="album-tile"
      aria-label={[name, count, album.share && t("sharing:shared"), sync && t(`sync.${sync}`)]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("Album", { albumId: album.id })}
      onLongPress={() => showMenu(name, albumMenu, { vault, navigation, album }).catch(showError)}
      style={{ width }}
    >
      <View style={styles.cover}>
        {coverId && <Thumbnail id={coverId} />}
        {album.total === 0 && <Icon icon={Folder} size={24} tone="tertiary" />}
      </View>
      <Text variant="strong" numberOfLines={2}>
        {name}
      </Text>
      <View style={styles.facts}>
        <Text variant="caption" tone="secondary">
          {count}
        </Text>
        {album.share && <Icon icon={Users} size={15} tone="secondary" />}
        {sync && (
          <View testID={`sync-${sync}`}>
            <Icon
              icon={syncIcons[sync]}
              size={15}
              tone={sync === "error" ? "danger" : "secondary"}
            />
          </View>
        )}
      </View>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  cover: {
    aspectRatio: 1.15,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    overflow: "hidden",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  facts: { flexDirection: "row", alignItems: "center", gap: 6 },
}));
