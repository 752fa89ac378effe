import { useEffect, useEffectEvent } from "react";

import { useFocused } from "./use-focused";

export function useKeys(keys: Partial<Record<string, () => void>>): void {
  const focused = useFocused();
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const handler = keys[event.key];
    const modified = event.altKey || event.ctrlKey || event.metaKey;
    const taken = event.target instanceof Element && event.target.closest("input, textarea, video");
    if (!handler || modified || (taken && event.key !== "Escape")) return;
    event.preventDefault();
    handler();
  });
  useEffect(() => {
    if (!focused) return;
    document.addEventListener("keydown", onKey);
    return () => document.removeEventListener("keydown", onKey);
  }, [focused]);
}
