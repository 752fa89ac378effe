import Check from "lucide-react-native/icons/check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Heart from "lucide-react-native/icons/heart";
import Play from "lucide-react-native/icons/play";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { onPhoto, radius, space } from "@photo-vault/design";
import type { ItemRow } from "@photo-vault/vault";

import {
  formatDuration,
  formatWallTime,
  Icon,
  makeStyles,
  Tap,
  Text,
  useTranslation,
} from "../../kit";
import type { Glyph } from "../../kit";
import { useVault } from "../engine";
import { syncIcons } from "./sync-marks";
import { Thumbnail, useStealth } from "./Thumbnail";
import { usePreview } from "./use-preview";

interface ItemTileProps {
  row: ItemRow;
  edge: number;
  /** Undefined outside selection. */
  selected?: boolean;
  /** Takes the place of the sync mark, as the days left do in the Trash. */
  note?: string;
  onPress: (row: ItemRow) => void;
}

function Mark({ icons, text, right }: { icons: (Glyph | false)[]; text?: string; right?: true }) {
  const styles = useStyles();
  const shown = icons.filter((icon) => icon !== false);
  if (shown.length === 0 && !text) return null;
  return (
    <View pointerEvents="none" style={[styles.mark, right ? styles.right : styles.left]}>
      {shown.map((icon, index) => (
        <Icon key={index} icon={icon} size={12} color={onPhoto.text} filled={icon === Heart} />
      ))}
      {text ? (
        <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.markText}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}

export const ItemTile = memo(function ItemTile(props: ItemTileProps) {
  const { row, edge, selected, note, onPress } = props;
  const styles = useStyles();
  const { t } = useTranslation("vault");
  const hasCloud = useVault().cloud !== undefined;
  const stealth = useStealth();
  const durationMs = usePreview(row.type === "video" && !stealth ? row.id : null)?.item.durationMs;
  const duration = durationMs ? formatDuration(durationMs) : undefined;
  const selecting = selected !== undefined;
  const label = [
    t(`type.${row.type}`),
    duration,
    row.sortTime !== 0 && formatWallTime(row.sortTime, "dateTime"),
    row.favourite && t("favourite"),
    note ?? (hasCloud && t(`sync.${row.syncState}`)),
  ];
  const showSync = hasCloud && !note && row.syncState !== "synced";
  return (
    <Tap
      testID="item-tile"
      // The role stays "button": with another, a browser makes a new element and drops a held touch.
      chosen={selected}
      aria-label={label.filter(Boolean).join(", ")}
      onPress={() => onPress(row)}
      style={{ width: edge, height: edge }}
    >
      <Thumbnail id={row.id} />
      <Mark icons={[showSync && syncIcons[row.syncState], row.favourite && Heart]} text={note} />
      <Mark
        right
        icons={[row.type === "live" && CircleDot, row.type === "video" && !durationMs && Play]}
        text={duration}
      />
      {selected && <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.outline]} />}
      {selecting && (
        <View style={[styles.tick, selected && styles.ticked]}>
          {selected && <Icon icon={Check} size={13} tone="onFill" />}
        </View>
      )}
    </Tap>
  );
});

const useStyles = makeStyles((colors) => ({
  left: { left: space.xs, maxWidth: "60%" },
  right: { right: space.xs },
  mark: {
    position: "absolute",
    bottom: space.xs,
    minHeight: 18,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    backgroundColor: onPhoto.backing,
  },
  markText: { flexShrink: 1, color: onPhoto.text },
  outline: { borderWidth: 2, borderColor: colors.fill },
  tick: {
    position: "absolute",
    top: 6,
    right: 6,
    width: 20,
    height: 20,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: onPhoto.text,
    backgroundColor: "rgba(11, 11, 11, 0.25)",
  },
  ticked: { backgroundColor: colors.fill, borderColor: colors.onFill },
}));
