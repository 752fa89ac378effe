import type { RefObject } from "react";

/** On a phone the active gesture already keeps the list from scrolling. */
export function useTouchHold(_area: RefObject<unknown>, _isHeld: () => boolean): void {}
