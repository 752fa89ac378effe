import ArrowRight from "lucide-react-native/icons/arrow-right";
import Delete from "lucide-react-native/icons/delete";
import { useEffect, useRef, useState } from "react";
import type { ComponentRef } from "react";
import { AccessibilityInfo, useWindowDimensions, View } from "react-native";

import { radius, size, space } from "@photo-vault/design";
import { isPin, pinLength } from "@photo-vault/vault";

import { useTranslation } from "./i18n";
import { Icon, Spinner } from "./Icon";
import { errorText } from "./status";
import { Tap } from "./Tap";
import { Text } from "./Text";
import { makeStyles } from "./theme";
import { useAction } from "./use-action";
import { useKeys } from "./use-keys";

const DIGITS = Array.from("0123456789");
const ROWS = ["123", "456", "789"];
const ROOMY_HEIGHT = 700;

interface PinPadProps {
  /** What it throws is shown above the keys. */
  onSubmit: (pin: string) => unknown;
  /** Shown in place of any error. */
  notice?: string;
  disabled?: boolean;
}

/** Draws no empty places and never submits by itself, so it does not tell how long the PIN is. */
export function PinPad({ onSubmit, notice, disabled }: PinPadProps) {
  const styles = useStyles();
  const { t } = useTranslation("lock");
  const keyStyle = [styles.key, useWindowDimensions().height >= ROOMY_HEIGHT && styles.roomy];
  const [pin, setPin] = useState("");
  const [error, setError] = useState<string>();
  const [submit, busy] = useAction(() => {
    setPin("");
    if (!isPin(pin)) return setError(t("badPin", { ns: "errors" }));
    const result = onSubmit(pin);
    if (result instanceof Promise) return result.catch((cause) => setError(errorText(cause)));
  });
  const off = disabled || busy;
  // Only a browser reads an alert out by itself.
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  function type(digit: string) {
    setError(undefined);
    setPin((typed) => (typed + digit).slice(0, pinLength.max));
  }
  const erase = () => setPin((typed) => typed.slice(0, -1));

  // Enter presses whatever has the focus, so typing moves it to the key that submits.
  const enterKey = useRef<ComponentRef<typeof View>>(null);
  const [keystrokes, setKeystrokes] = useState(0);
  useEffect(() => {
    if (keystrokes > 0) enterKey.current?.focus();
  }, [keystrokes]);
  const typeByKeyboard = (digit: string) => () => {
    type(digit);
    setKeystrokes((count) => count + 1);
  };
  const digitKeys = Object.fromEntries(DIGITS.map((digit) => [digit, typeByKeyboard(digit)]));
  useKeys(off ? {} : { ...digitKeys, Backspace: erase, Enter: submit });

  const digitKey = (digit: string) => (
    <Tap
      key={digit}
      testID={`key-${digit}`}
      disabled={off}
      onPress={() => type(digit)}
      style={[keyStyle, styles.digit]}
    >
      <Text variant="hero" maxFontSizeMultiplier={1.3}>
        {digit}
      </Text>
    </Tap>
  );

  const message = notice ?? error;
  return (
    <View style={styles.pad}>
      <View style={styles.readout}>
        {busy && <Spinner />}
        {!busy && pin === "" && message ? (
          <Text
            // A countdown would be read out every second.
            role={disabled ? undefined : "alert"}
            tone="danger"
            testID="pin-message"
            style={styles.message}
          >
            {message}
          </Text>
        ) : null}
        {pin !== "" && (
          <View role="img" aria-label={t("typed", { count: pin.length })} style={styles.dots}>
            {Array.from(pin, (_, index) => (
              <View key={index} style={styles.dot} />
            ))}
          </View>
        )}
      </View>
      {ROWS.map((row) => (
        <View key={row} style={styles.row}>
          {Array.from(row, digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Tap
          testID="key-erase"
          aria-label={t("erase")}
          disabled={off}
          onPress={erase}
          style={keyStyle}
        >
          <Icon icon={Delete} size={24} />
        </Tap>
        {digitKey("0")}
        <Tap
          ref={enterKey}
          testID="key-enter"
          aria-label={t("enter")}
          disabled={off}
          onPress={submit}
          style={[keyStyle, styles.enter]}
        >
          <Icon icon={ArrowRight} size={24} tone="onFill" />
        </Tap>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  pad: { width: "100%", maxWidth: 320, alignSelf: "center", gap: space.sm },
  readout: { minHeight: 48, alignItems: "center", justifyContent: "center" },
  message: { textAlign: "center" },
  dots: { flexDirection: "row", gap: space.md },
  dot: { width: 12, height: 12, borderRadius: radius.round, backgroundColor: colors.text },
  row: { flexDirection: "row", gap: space.sm },
  key: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: "transparent",
  },
  roomy: { minHeight: 66 },
  digit: { backgroundColor: colors.card, borderColor: colors.outline },
  enter: { backgroundColor: colors.fill },
}));
