import Check from "lucide-react-native/icons/check";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";

import { radius, space } from "@photo-vault/design";

import type { GalleryEntry } from "../../device/types";
import { Icon, makeStyles, Picture, Tap, Text } from "../../kit";
import { useGalleryThumbnail } from "./use-gallery";

export function GalleryTile(props: {
  entry: GalleryEntry;
  selected: boolean;
  onPress: () => void;
}) {
  const { entry, selected } = props;
  const styles = useStyles();
  const uri = useGalleryThumbnail(entry);
  return (
    <Tap
      role="checkbox"
      aria-checked={selected}
      aria-label={entry.name}
      testID="gallery-tile"
      onPress={props.onPress}
      style={styles.cell}
    >
      <View style={styles.picture}>
        {uri ? (
          <Picture uri={uri} fit="cover" />
        ) : (
          <Text variant="caption" numberOfLines={3}>
            {entry.name}
          </Text>
        )}
        {entry.isVideo && (
          <View style={[styles.mark, styles.video]}>
            <Icon icon={Play} size={11} filled />
          </View>
        )}
        {selected && <View style={styles.outline} />}
        <View style={[styles.mark, styles.tick, selected && styles.ticked]}>
          {selected && <Icon icon={Check} size={14} tone="onFill" />}
        </View>
      </View>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  cell: { aspectRatio: 1, padding: 1 },
  picture: { flex: 1, justifyContent: "flex-end", padding: space.sm, backgroundColor: colors.tile },
  outline: { position: "absolute", inset: 0, borderWidth: 2, borderColor: colors.fill },
  mark: {
    position: "absolute",
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  video: { top: 6, left: 6, backgroundColor: colors.page },
  tick: { top: 6, right: 6, borderWidth: 1.5, borderColor: colors.page },
  ticked: { backgroundColor: colors.fill },
}));
