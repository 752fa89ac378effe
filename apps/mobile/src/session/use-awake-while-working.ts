import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";
import { useStore } from "zustand";

import { isFinished } from "@photo-vault/vault";

import { useVault } from "./engine";

const TAG = "import";

/** A screen that dims would lock the vault, and so pause an import or a removal. */
export function useAwakeWhileWorking(): void {
  const { imports, removal } = useVault();
  const importing = useStore(imports.state, ({ rows }) => !rows.every(isFinished));
  const removing = useStore(removal.state, ({ phase }) => phase !== "idle");
  const working = importing || removing;
  useEffect(() => {
    if (!working) return;
    // A browser may refuse, and the work then merely pauses with the screen.
    const awake = activateKeepAwakeAsync(TAG);
    awake.catch(() => {});
    return () => void awake.then(() => deactivateKeepAwake(TAG)).catch(() => {});
  }, [working]);
}
