import type { ReactNode } from "react";
import { View } from "react-native";

import { radius, size, space } from "@photo-vault/design";

import { Button } from "./Button";
import type { Action } from "./Button";
import { Icon } from "./Icon";
import type { Glyph } from "./Icon";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { useRoom } from "./use-room";

/** With less room for the words, the button goes below them. */
const LEAST_WIDTH = 190;

interface BannerProps {
  text: string;
  title?: string;
  icon?: Glyph;
  tone?: "secondary" | "warning" | "danger" | "success";
  action?: Action;
  children?: ReactNode;
  testID?: string;
}

/** A fact that holds until someone acts on it. What passes by itself goes on the status line. */
export function Banner({ text, title, icon, tone = "secondary", action, ...props }: BannerProps) {
  const styles = useStyles();
  const flexBasis = LEAST_WIDTH * useRoom().scale;
  return (
    <View testID={props.testID} role={tone === "danger" ? "alert" : undefined} style={styles.card}>
      <View style={[styles.message, { flexBasis }]}>
        {icon && <Icon icon={icon} tone={tone} />}
        <View style={styles.words}>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text variant="caption" tone={tone}>
            {text}
          </Text>
          {props.children}
        </View>
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderWidth: size.border,
    borderRadius: radius.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  words: { flex: 1, gap: space.xs },
}));
