import type { ComponentProps } from "react";
import { Platform, Pressable, StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

type TapProps = Omit<ComponentProps<typeof Pressable>, "style"> & {
  style?: StyleProp<ViewStyle>;
  /** For a button that stays on, such as a chosen photo. Each platform has its own word for it. */
  chosen?: boolean;
};

/** In a browser Space presses only buttons, though a switch, a choice and a tab should take it too. */
function pressOnSpace(event: KeyboardEvent) {
  const { key, repeat, target, currentTarget } = event;
  if (key !== " " || target !== currentTarget || !(target instanceof HTMLDivElement)) return;
  event.preventDefault();
  if (!repeat) target.click();
}

const keyboard: object | undefined = Platform.select({ web: { onKeyDown: pressOnSpace } });

/** A Pressable that is a button unless told otherwise, and shows that it is pressed or disabled. */
export function Tap({ style, chosen, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...keyboard}
      {...(chosen !== undefined && {
        accessibilityState: { selected: chosen },
        "aria-pressed": chosen,
      })}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
