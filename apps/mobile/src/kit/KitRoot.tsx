import { InstrumentSans_400Regular } from "@expo-google-fonts/instrument-sans/400Regular";
import { InstrumentSans_600SemiBold } from "@expo-google-fonts/instrument-sans/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { fonts } from "@photo-vault/design";

import { useTheme } from "./theme";
import { usePageStyles } from "./use-page-styles";

/** Everything the kit needs around the app. */
export function KitRoot({ children }: { children: ReactNode }) {
  const { colors, dark } = useTheme();
  const [loaded, failed] = useFonts({
    [fonts.regular]: InstrumentSans_400Regular,
    [fonts.strong]: InstrumentSans_600SemiBold,
  });
  usePageStyles();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={dark ? "light" : "dark"} />
      <SafeAreaProvider>{(loaded || failed) && children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
