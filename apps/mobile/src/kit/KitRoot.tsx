import { InstrumentSans_400Regular } from "@expo-google-fonts/instrument-sans/400Regular";
import { InstrumentSans_600SemiBold } from "@expo-google-fonts/instrument-sans/600SemiBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { fonts } from "@photo-vault/design";

import { keepScreensMeasured } from "./keep-screens-measured";
import { useTheme } from "./theme";

/** Everything the kit needs around the app. */
export function KitRoot({ children }: { children: ReactNode }) {
  const { colors, dark } = useTheme();
  const [loaded, failed] = useFonts({
    [fonts.regular]: InstrumentSans_400Regular,
    [fonts.strong]: InstrumentSans_600SemiBold,
  });
  useEffect(() => keepScreensMeasured(), []);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <StatusBar style={dark ? "light" : "dark"} />
      <SafeAreaProvider>{(loaded || failed) && children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
