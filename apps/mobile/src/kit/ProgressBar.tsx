import { View } from "react-native";

import { radius } from "@photo-vault/design";
import type { Tone } from "@photo-vault/design";

import { makeStyles, useTheme } from "./theme";

/** `value` runs from 0 to 1. */
export function ProgressBar(props: { value: number; label: string; tone?: Tone }) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[props.tone ?? "fill"];
  const percent = Math.ceil(100 * Math.min(1, Math.max(0, props.value || 0)));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={props.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor }} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.tile,
    overflow: "hidden",
  },
}));
