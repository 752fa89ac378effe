import { useEffect, useRef } from "react";
import type { ComponentRef } from "react";
import { Platform, TextInput } from "react-native";
import type { TextInputKeyPressEvent, TextStyle } from "react-native";

import type { Draft } from "@photo-vault/chat";
import { fonts, radius, size, space, textScale } from "@photo-vault/design";

import { makeStyles, useTheme, useTranslation } from "../../kit";

interface MessageInputProps {
  draft: Draft;
  onChange: (text: string) => void;
  onSend: () => void;
}

const isWeb = Platform.OS === "web";
// A phone's field grows with its text by itself.
const growing = isWeb && ({ fieldSizing: "content" } as TextStyle);

export function MessageInput({ draft, onChange, onSend }: MessageInputProps) {
  const styles = useStyles();
  const { t } = useTranslation("chat");
  const { colors, dark } = useTheme();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => void (draft.replyToId && input.current?.focus()), [draft.replyToId]);

  function sendOnEnter(event: TextInputKeyPressEvent) {
    const { key, shiftKey, isComposing } = event.nativeEvent as Pick<KeyboardEvent, "key"> &
      Partial<Pick<KeyboardEvent, "shiftKey" | "isComposing">>;
    if (key !== "Enter" || shiftKey || isComposing) return;
    event.preventDefault();
    onSend();
  }

  return (
    <TextInput
      ref={input}
      multiline
      testID="message-input"
      aria-label={t("kinds.text")}
      placeholder={t("kinds.text")}
      placeholderTextColor={colors.tertiary}
      keyboardAppearance={dark ? "dark" : "light"}
      autoComplete="off"
      maxFontSizeMultiplier={textScale.most}
      value={draft.text}
      onChangeText={onChange}
      onKeyPress={isWeb ? sendOnEnter : undefined}
      style={[styles.input, growing]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    maxHeight: 3 * size.touch,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.recess,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
    lineHeight: 22,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
}));
