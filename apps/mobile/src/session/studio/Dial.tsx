import { StyleSheet, View } from "react-native";

import { space } from "@photo-vault/design";

import { Slider, Text } from "../../kit";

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
  return (
    <View style={styles.row}>
      {reading === undefined && (
        <Text variant="caption" tone="secondary">
          {label}
        </Text>
      )}
      <Slider
        testID="dial"
        label={label}
        value={value}
        step={STEP}
        min={min}
        max={max}
        onChange={(next) => onChange(Math.round(next / STEP) * STEP)}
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
  reading: { minWidth: space.xxl, textAlign: "right" },
});
