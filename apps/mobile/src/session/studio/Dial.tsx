import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";

import { size, space } from "@photo-vault/design";

import { Text, useTheme } from "../../kit";

interface DialProps {
  label: string;
  value: number;
  min: number;
  max: number;
  /** Shown after the slider, in place of the label before it. */
  reading?: string;
  onChange: (value: number) => void;
}

const STEP = 0.01;

export function Dial({ label, value, min, max, reading, onChange }: DialProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      {reading === undefined && (
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      )}
      <Slider
        tapToSeek
        testID="dial"
        aria-label={label}
        value={value}
        step={STEP}
        minimumValue={min}
        maximumValue={max}
        onValueChange={(next) => onChange(Math.round(next / STEP) * STEP)}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.tertiary}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      {reading !== undefined && (
        <Text variant="caption" style={styles.reading}>
          {reading}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  slider: { flex: 1, height: size.touch },
  reading: { minWidth: space.xxl, textAlign: "right" },
});
