import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, size, space } from "@photo-vault/design";

import { makeStyles } from "../../kit";

export function Card(props: { children: ReactNode; buttons?: ReactNode; testID?: string }) {
  const styles = useStyles();
  return (
    <View testID={props.testID} style={styles.card}>
      {props.children}
      {props.buttons ? <View style={styles.buttons}>{props.buttons}</View> : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.xs,
    padding: space.lg,
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.sm },
}));
