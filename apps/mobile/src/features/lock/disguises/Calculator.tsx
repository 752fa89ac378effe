import { useReducer } from "react";
import { View } from "react-native";

import { fonts, radius, space } from "@photo-vault/design";

import { makeStyles, Tap, Text, useKeys, useTranslation } from "../../../kit";
import { emptySum, press, shownOf } from "./calculator-model";

const ROWS = ["C±%÷", "789×", "456−", "123+", "0.="];
const KEYBOARD = { "-": "−", "*": "×", "/": "÷", ",": ".", Enter: "=", Backspace: "C" };

export function Calculator() {
  const styles = useStyles();
  const { t } = useTranslation("disguise");
  const [sum, dispatch] = useReducer(press, emptySum);
  const keys = [
    ...Array.from(ROWS.join(""), (key) => [key, key] as const),
    ...Object.entries(KEYBOARD),
  ];
  useKeys(Object.fromEntries(keys.map(([typed, key]) => [typed, () => dispatch(key)])));
  const shown = shownOf(sum) ?? t("calculator.error");

  return (
    <View style={styles.pad}>
      <Text
        testID="calculator-display"
        aria-live="polite"
        maxFontSizeMultiplier={1}
        style={[styles.display, shown.length > 8 && styles.long]}
      >
        {shown}
      </Text>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {Array.from(row, (key) => {
            const last = row.endsWith(key);
            return (
              <Tap
                key={key}
                onPress={() => dispatch(key)}
                style={[styles.cell, key === "0" && styles.wide]}
              >
                <View style={[styles.key, last && styles.operator]}>
                  <Text variant="hero" tone={last ? "onFill" : "text"} maxFontSizeMultiplier={1.3}>
                    {key}
                  </Text>
                </View>
              </Tap>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pad: { flexGrow: 1, justifyContent: "flex-end" },
  display: {
    fontFamily: fonts.regular,
    fontSize: 56,
    lineHeight: 72,
    textAlign: "right",
    paddingHorizontal: space.sm,
  },
  long: { fontSize: 30 },
  row: { flexDirection: "row", flexGrow: 1, minHeight: 60, maxHeight: 88 },
  cell: { width: "25%", padding: space.xs },
  wide: { width: "50%" },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: colors.tile,
  },
  operator: { backgroundColor: colors.fill },
}));
