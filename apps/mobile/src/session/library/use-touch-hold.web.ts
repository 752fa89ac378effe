import { useEffect, useEffectEvent } from "react";
import type { RefObject } from "react";

/** A browser scrolls under a moving finger, and ends the gesture, unless each move is refused. */
export function useTouchHold(area: RefObject<unknown>, isHeld: () => boolean): void {
  const refuse = useEffectEvent((event: TouchEvent) => {
    if (isHeld() && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const element = area.current;
    if (!(element instanceof HTMLElement)) return;
    element.addEventListener("touchmove", refuse, { passive: false });
    return () => element.removeEventListener("touchmove", refuse);
  }, [area]);
}
