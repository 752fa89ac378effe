import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import type { ConversationSettings } from "@photo-vault/chat";
import { bubbleFills, onPhoto, radius, size } from "@photo-vault/design";
import type { Theme } from "@photo-vault/design";

import { useTheme } from "../../kit";

type Look = Pick<ConversationSettings, "wallpaper" | "bubbleColour">;

const TILE = 24;

const patterns = {
  dots: "M10.5 12a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0m1 0h1",
  grid: "M0 12h24M12 0v24",
  waves: "M0 12q6-8 12 0t12 0",
};

/** Fills its parent. */
export function Wallpaper({ wallpaper }: Pick<Look, "wallpaper">) {
  const { colors } = useTheme();
  const id = `paper${useId().replace(/\W/gu, "")}`;
  if (wallpaper === "plain") return null;
  return (
    <View aria-hidden testID={`wallpaper-${wallpaper}`} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <Path d={patterns[wallpaper]} stroke={colors.outline} strokeWidth={1.2} fill="none" />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const bubbleThemes = new Map<string, Theme>();

/** The theme inside one's own bubble, so that the kit's text and icons can be used there. */
export function useBubbleTheme(colour: Look["bubbleColour"]): Theme {
  const { dark, colors } = useTheme();
  const [card, ink] =
    colour === "theme" ? [colors.fill, colors.onFill] : [bubbleFills[colour], onPhoto.text];
  const inks = { text: ink, secondary: ink, tertiary: ink };
  const name = card + colors.page;
  const theme = bubbleThemes.get(name) ?? {
    dark,
    colors: { ...colors, ...inks, card, outline: card },
  };
  bubbleThemes.set(name, theme);
  return theme;
}

export function Swatch({ wallpaper = "plain", bubbleColour }: Partial<Look>) {
  const { colors } = useTheme();
  const { card } = useBubbleTheme(bubbleColour ?? "theme").colors;
  const paint = { backgroundColor: bubbleColour ? card : colors.page, borderColor: colors.outline };
  return (
    <View style={[styles.swatch, paint]}>
      <Wallpaper wallpaper={wallpaper} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 48,
    height: TILE,
    overflow: "hidden",
    borderRadius: radius.control,
    borderWidth: size.border,
  },
});
