import AsyncStorage from "@react-native-async-storage/async-storage";
import { createContext, use } from "react";
import { StyleSheet, useColorScheme } from "react-native";
import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { themes } from "@photo-vault/design";
import type { Colors, Theme, ThemeName } from "@photo-vault/design";

/** Until a theme is chosen, Light and Black follow the system. */
const useThemeChoice = create(
  persist<{ name: ThemeName | null }>(() => ({ name: null }), {
    name: "theme",
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const setTheme = (name: ThemeName): void => void useThemeChoice.setState({ name });

export function useThemeName(): ThemeName {
  const system = useColorScheme() === "dark" ? "black" : "light";
  return useThemeChoice((choice) => choice.name) ?? system;
}

/** Overrides the user's theme below it, as the viewer does with `stage`. */
export const ThemeScope = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const name = useThemeName();
  return use(ThemeScope) ?? themes[name];
}

/** Makes a hook that gives these styles in the current theme. Each theme's sheet is built once. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = new Map<Colors, Styles>();
  return function useStyles() {
    const { colors } = useTheme();
    const sheet = sheets.get(colors) ?? (StyleSheet.create(build(colors)) as Styles);
    sheets.set(colors, sheet);
    return sheet;
  };
}
