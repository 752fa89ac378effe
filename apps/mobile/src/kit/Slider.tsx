import NativeSlider from "@react-native-community/slider";
import { StyleSheet } from "react-native";

import { size } from "@photo-vault/design";

import { useTheme } from "./theme";

export interface SliderProps {
  label: string;
  value: number;
  min?: number;
  max: number;
  step?: number;
  /** A finger has come down on it. */
  onStart?: () => void;
  onChange?: (value: number) => void;
  onEnd?: (value: number) => void;
  testID?: string;
}

/** Fills the rest of a row. */
export function Slider({ label, min = 0, max, onStart, onChange, onEnd, ...rest }: SliderProps) {
  const { colors } = useTheme();
  return (
    <NativeSlider
      tapToSeek
      aria-label={label}
      minimumValue={min}
      maximumValue={max}
      onSlidingStart={onStart}
      onValueChange={onChange}
      onSlidingComplete={onEnd}
      minimumTrackTintColor={colors.text}
      maximumTrackTintColor={`${colors.text}55`}
      thumbTintColor={colors.text}
      style={styles.slider}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: size.touch } });
