import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { use, useState } from "react";
import type { ComponentProps } from "react";
import { TextInput, View } from "react-native";

import { fonts, radius, size, space, textScale } from "@photo-vault/design";

import { useTranslation } from "./i18n";
import { IconButton } from "./IconButton";
import { InSheet } from "./sheets/Sheet";
import { SheetInput } from "./sheets/SheetInput";
import { Text } from "./Text";
import { makeStyles, useTheme } from "./theme";

type FieldProps = ComponentProps<typeof TextInput> & {
  label: string;
  hint?: string;
  error?: string | null;
};

export function Field({ label, hint, error, secureTextEntry, style, ...input }: FieldProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const Input = use(InSheet) ? SheetInput : TextInput;
  const note = error || hint;
  return (
    <View style={styles.field}>
      <Text variant="caption" tone="secondary" aria-hidden>
        {label}
      </Text>
      <View style={[styles.box, focused && styles.focused, error ? styles.invalid : null]}>
        <Input
          aria-label={label}
          maxFontSizeMultiplier={textScale.most}
          placeholderTextColor={colors.tertiary}
          keyboardAppearance={dark ? "dark" : "light"}
          secureTextEntry={secureTextEntry && !revealed}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, style]}
        />
        {secureTextEntry && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            tone="secondary"
            label={t(revealed ? "hidePassword" : "showPassword")}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {note ? (
        <Text variant="caption" tone={error ? "danger" : "tertiary"} aria-live="polite">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: space.xs },
  box: {
    flexDirection: "row",
    backgroundColor: colors.recess,
    borderWidth: size.border,
    borderColor: colors.outline,
    borderRadius: radius.control,
  },
  focused: { borderColor: colors.fill },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    color: colors.text,
    fontFamily: fonts.regular,
    // Safari zooms the page into any smaller field.
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 2 * size.touch, paddingVertical: space.md, textAlignVertical: "top" },
}));
