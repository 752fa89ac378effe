import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, space } from "@photo-vault/design";

import { makeStyles, Tap, useAction } from "../../kit";
import type { Action } from "../../kit";

interface ShutterProps extends Action {
  look?: "photo" | "video" | "recording";
  disabled?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

export function Shutter({ label, onPress, look = "photo", disabled, left, right }: ShutterProps) {
  const styles = useStyles();
  const [run, busy] = useAction(onPress);
  return (
    <View style={styles.row}>
      <View style={styles.side}>{left}</View>
      <Tap
        testID="shutter"
        aria-label={label}
        disabled={disabled || busy}
        onPress={run}
        style={styles.ring}
      >
        <View style={[styles.disc, styles[look]]} />
      </Tap>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", paddingVertical: space.sm },
  side: { flex: 1, alignItems: "center" },
  ring: {
    width: 72,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.text,
  },
  disc: { width: 58, height: 58, borderRadius: radius.round },
  photo: { backgroundColor: colors.text },
  video: { backgroundColor: colors.danger },
  recording: { width: 28, height: 28, borderRadius: radius.badge, backgroundColor: colors.danger },
}));
