import { useEffect } from "react";

import type { ScreenStack } from "./use-browser-back";

/** The state of one spare history entry. It has the page's own address, so it names no screen. */
const SPARE = "spare";

function addSpare(): void {
  if (history.state !== SPARE) history.pushState(SPARE, "");
}

/** Closes a sheet, ends a selection or leaves a screen. False if there is nothing to leave. */
function stepBack(stack: ScreenStack): boolean {
  const top = [...document.querySelectorAll("[role=dialog]")].at(-1) ?? document.body;
  const escape = new KeyboardEvent("keydown", { key: "Escape", bubbles: true, cancelable: true });
  if (!top.dispatchEvent(escape)) return true;
  if (!stack.canGoBack()) return false;
  stack.goBack();
  return true;
}

/** Makes the browser's Back button work as Android's does, so that it leaves the app last. */
export function useBrowserBack(stack: ScreenStack): void {
  useEffect(() => {
    addSpare();
    const onMove = () => {
      if (history.state === SPARE) return;
      history.go(stepBack(stack) ? 1 : -1);
    };
    addEventListener("popstate", onMove);
    // With no page before this one, Back has left the spare entry and gone nowhere.
    addEventListener("click", addSpare, true);
    return () => {
      removeEventListener("popstate", onMove);
      removeEventListener("click", addSpare, true);
    };
  }, [stack]);
}
