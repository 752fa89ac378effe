import { useEffect, useLayoutEffect, useState } from "react";

import type { IncomingFile } from "@photo-vault/vault";

import type { Lens } from "../../device/types";
import { useVault } from "../engine";

const TICK_MS = 250;

/** A lock, or leaving the screen, ends the recording as the button does: `record` gives the file. */
export function useRecording(lens: Lens | null) {
  const { signal } = useVault();
  const [elapsedMs, setElapsedMs] = useState<number | null>(null);
  const recording = elapsedMs !== null;

  useEffect(() => {
    if (!recording) return;
    const start = performance.now();
    const tick = () => setElapsedMs((ms) => (ms === null ? ms : performance.now() - start));
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [recording]);

  // In the layout phase, while the camera's view still exists.
  useLayoutEffect(() => {
    if (!recording || !lens) return;
    const stop = () => lens.stopRecording();
    signal.addEventListener("abort", stop);
    return () => {
      signal.removeEventListener("abort", stop);
      stop();
    };
  }, [recording, lens, signal]);

  function record(using: Lens, stem: string): Promise<IncomingFile> {
    setElapsedMs(0);
    return using.record(stem).finally(() => setElapsedMs(null));
  }

  return { elapsedMs, record };
}
