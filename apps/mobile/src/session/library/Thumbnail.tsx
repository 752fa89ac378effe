import { BlurView } from "expo-blur";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileText from "lucide-react-native/icons/file-text";
import Film from "lucide-react-native/icons/film";
import ImageIcon from "lucide-react-native/icons/image";
import { StyleSheet, View } from "react-native";

import { radius, space } from "@photo-vault/design";

import { Icon, makeStyles, Picture, Text, useTheme } from "../../kit";
import { useEngine } from "../engine";
import { usePreview } from "./use-preview";

const plainIcons = { photo: ImageIcon, live: ImageIcon, video: Film, document: FileText };

export const useStealth = () => useEngine((state) => state.security.stealth);

/** A blur can be undone, and on Android it is only a tint, so what lies under this one is made up. */
function Hidden({ id }: { id: string }) {
  const styles = useStyles();
  const { dark } = useTheme();
  const offset = (at: number) => `${((id.codePointAt(at) ?? 0) % 7) * 10 - 10}%` as const;
  return (
    <>
      <View style={[styles.shape, { left: offset(0), top: offset(1) }]} />
      <BlurView intensity={70} tint={dark ? "dark" : "light"} style={StyleSheet.absoluteFill} />
      <Icon icon={EyeOff} tone="tertiary" size={18} />
    </>
  );
}

/** An item's picture, filling its parent. In stealth mode nothing of the item is decrypted. */
export function Thumbnail({ id }: { id: string }) {
  const styles = useStyles();
  const stealth = useStealth();
  const preview = usePreview(stealth ? null : id);
  return (
    <View pointerEvents="none" style={[StyleSheet.absoluteFill, styles.frame]}>
      {stealth && <Hidden id={id} />}
      {preview?.uri ? <Picture uri={preview.uri} fit="cover" recyclingKey={id} /> : null}
      {preview?.uri === null && (
        <>
          <Icon icon={plainIcons[preview.item.type]} tone="secondary" />
          <Text
            variant="small"
            tone="secondary"
            numberOfLines={1}
            ellipsizeMode="middle"
            style={styles.name}
          >
            {preview.item.name}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    overflow: "hidden",
    backgroundColor: colors.tile,
  },
  name: { maxWidth: "88%" },
  shape: {
    position: "absolute",
    width: "60%",
    height: "60%",
    borderRadius: radius.round,
    backgroundColor: colors.tertiary,
    opacity: 0.4,
  },
}));
