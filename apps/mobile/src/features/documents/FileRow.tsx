import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileText from "lucide-react-native/icons/file-text";
import { View } from "react-native";

import { radius, size, space } from "@photo-vault/design";
import { isDue, sizeOf } from "@photo-vault/vault";
import type { Item } from "@photo-vault/vault";

import { formatBytes, formatDate, Icon, makeStyles, Tap, Text } from "../../kit";
import { useVault } from "../../session/engine";
import { Thumbnail } from "../../session/library";
import { expiryText } from "./expiry-text";

interface FileRowProps {
  item: Item;
  /** Undefined outside selection. */
  selected?: boolean;
  onPress: () => void;
  onLongPress: () => void;
}

export function FileRow({ item, selected, ...presses }: FileRowProps) {
  const styles = useStyles();
  const now = useVault().ports.clock.now();
  const selecting = selected !== undefined;
  const when = item.expiresOn ? expiryText(item.expiresOn, now) : formatDate(item.addedAt);
  return (
    <Tap
      testID="file-row"
      role={selecting ? "checkbox" : "button"}
      aria-checked={selected}
      style={styles.row}
      {...presses}
    >
      <View style={styles.picture}>
        {item.preview ? <Thumbnail id={item.id} /> : <Icon icon={FileText} tone="secondary" />}
      </View>
      <View style={styles.words}>
        <Text numberOfLines={1} ellipsizeMode="middle">
          {item.name}
        </Text>
        <Text variant="caption" tone={isDue(item, now) ? "warning" : "secondary"}>
          {`${when} · ${formatBytes(sizeOf(item))}`}
        </Text>
      </View>
      {selecting && (
        <Icon icon={selected ? CircleCheck : Circle} tone={selected ? "fill" : "tertiary"} />
      )}
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.page,
    paddingVertical: space.sm,
  },
  picture: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.badge,
    backgroundColor: colors.tile,
  },
  words: { flex: 1 },
}));
