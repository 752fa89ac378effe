import { StyleSheet } from "react-native";

import { size } from "@photo-vault/design";
import type { Tone } from "@photo-vault/design";

import type { Action } from "./Button";
import { Icon } from "./Icon";
import type { Glyph } from "./Icon";
import { Tap } from "./Tap";
import { useAction } from "./use-action";

interface IconButtonProps extends Action {
  icon: Glyph;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({ label, onPress, testID, disabled, ...icon }: IconButtonProps) {
  const [run] = useAction(onPress);
  return (
    <Tap aria-label={label} testID={testID} disabled={disabled} onPress={run} style={styles.button}>
      <Icon size={22} {...icon} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
});
