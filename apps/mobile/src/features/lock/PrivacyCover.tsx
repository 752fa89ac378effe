import { useEffect } from "react";
import { AppState, StyleSheet, View } from "react-native";

import { useTheme } from "../../kit";
import { getEngine, useEngine } from "../../session/engine";

/** Tells the engine when the app leaves the front, and hides the app from the switcher. */
export function PrivacyCover() {
  const { colors } = useTheme();
  const covered = useEngine((state) => state.covered);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      getEngine().setPresence(state === "active" || state === "background" ? state : "inactive");
    });
    return () => subscription?.remove();
  }, []);

  if (!covered) return null;
  return (
    <View testID="cover" style={[StyleSheet.absoluteFill, { backgroundColor: colors.page }]} />
  );
}
