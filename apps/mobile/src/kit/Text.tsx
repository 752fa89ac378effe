import { createContext, use } from "react";
import type { ComponentProps } from "react";
import { Text as NativeText, StyleSheet } from "react-native";

import { textScale, typeScale } from "@photo-vault/design";
import type { TextVariant, Tone } from "@photo-vault/design";

import { useTheme } from "./theme";

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({ numbers: { fontVariant: ["tabular-nums"] } });

/** Lowers how far the text below it grows with the system's size. */
export const TextScaleLimit = createContext<number>(textScale.most);

const headingLevel = (variant: TextVariant) => (variant === "overline" ? 2 : 1);

type TextProps = ComponentProps<typeof NativeText> & { variant?: TextVariant; tone?: Tone };

export function Text({ variant = "body", tone = "text", style, ...rest }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={use(TextScaleLimit)}
      aria-level={rest.role === "heading" ? headingLevel(variant) : undefined}
      {...rest}
      style={[variants[variant], styles.numbers, { color: colors[tone] }, style]}
    />
  );
}
