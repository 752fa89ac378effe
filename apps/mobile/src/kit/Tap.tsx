import type { ComponentProps } from "react";
import { Pressable, StyleSheet } from "react-native";
import type { StyleProp, ViewStyle } from "react-native";

type TapProps = Omit<ComponentProps<typeof Pressable>, "style"> & { style?: StyleProp<ViewStyle> };

/** A Pressable that is a button unless told otherwise, and shows that it is pressed or disabled. */
export function Tap({ style, ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed, rest.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.4 } });
