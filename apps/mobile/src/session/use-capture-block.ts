import { useEffect, useEffectEvent, useId, useState } from "react";

import { screenCapture } from "../device/screen-capture";

/** "unavailable" is a browser. "recorded" is final: the screen is, or was, being recorded. */
type CaptureState = "pending" | "blocked" | "unavailable" | "failed" | "recorded";

/**
 * Blocks screenshots while the caller is mounted, whatever the setting and whoever else asks.
 * Draw what must not be captured only at "blocked" or "unavailable".
 */
export function useCaptureBlock(onRecording?: () => void): CaptureState {
  const caller = useId();
  const [state, setState] = useState<CaptureState>(
    screenCapture.canBlock ? "pending" : "unavailable",
  );
  const report = useEffectEvent(() => {
    setState("recorded");
    onRecording?.();
  });

  useEffect(() => {
    if (!screenCapture.canBlock) return;
    let mounted = true;
    const settle = (next: CaptureState) => setState((now) => (now === "pending" ? next : now));
    const stop = screenCapture.onRecording(() => report());
    screenCapture
      .block(caller)
      .then(screenCapture.isRecorded)
      .then(
        (recorded) => mounted && (recorded ? report() : settle("blocked")),
        () => settle("failed"),
      );
    return () => {
      mounted = false;
      stop();
      // If this fails, screenshots only stay blocked.
      screenCapture.allow(caller).catch(() => {});
    };
  }, [caller]);

  return state;
}
