import type { StyleProp, ViewStyle } from "react-native";

import { radius, size, space } from "@photo-vault/design";

import { Icon, Spinner } from "./Icon";
import type { Glyph } from "./Icon";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { useAction } from "./use-action";

const tones = { primary: "onFill", secondary: "text", plain: "text", danger: "danger" } as const;

export interface Action {
  label: string;
  onPress: () => unknown;
  testID?: string;
}

interface ButtonProps extends Action {
  /** One `primary` a view. */
  kind?: keyof typeof tones;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, kind = "secondary", icon, ...props }: ButtonProps) {
  const styles = useStyles();
  const [run, running] = useAction(onPress);
  const busy = props.busy || running;
  const tone = tones[kind];
  return (
    <Tap
      testID={props.testID}
      aria-label={label}
      aria-busy={busy}
      disabled={props.disabled}
      onPress={busy ? undefined : run}
      style={[styles.button, styles[kind], props.style]}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} size={18} tone={tone} />}
      <Text variant="strong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: size.border,
  },
  primary: { backgroundColor: colors.fill, borderColor: colors.fill },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline },
  plain: { borderColor: "transparent", paddingHorizontal: space.md },
  danger: { borderColor: colors.danger },
  label: { flexShrink: 1, textAlign: "center" },
}));
