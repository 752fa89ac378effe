import { ScrollView, View } from "react-native";

import { radius, size, space } from "@photo-vault/design";

import { Tap } from "./Tap";
import { Text } from "./Text";
import { makeStyles } from "./theme";

interface ChipsProps<Value> {
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Adds the page margin, where the parent has none. */
  inset?: boolean;
}

/** One choice out of a few, in a row that scrolls sideways. */
export function Chips<Value>({ options, value, onChange, inset }: ChipsProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={[styles.row, inset && styles.inset]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={selected}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.chip, selected && styles.selected]}>
              <Text variant="caption" tone={selected ? "text" : "secondary"}>
                {option.label}
              </Text>
            </View>
          </Tap>
        );
      })}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  row: { gap: 6 },
  inset: { paddingHorizontal: space.page },
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: "center" },
  chip: {
    alignItems: "center",
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
  selected: { borderColor: colors.fill, backgroundColor: colors.card },
}));
