import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

import { useFocused } from "./use-focused";

/** Keyboard keys by name, for the screen in front. On a phone, Android's back is `Escape`. */
export function useKeys(keys: Partial<Record<string, () => void>>): void {
  const active = useFocused() && keys.Escape !== undefined;
  const onBack = useEffectEvent(() => keys.Escape?.());
  useEffect(() => {
    if (!active) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [active]);
}
