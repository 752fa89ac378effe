import { useRef, useState } from "react";

import { showError } from "./status";

/** Runs a press that may be slow: a second press meanwhile is ignored, and a failure is shown. */
export function useAction(action: (() => unknown) | undefined): [run: () => void, busy: boolean] {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run() {
    if (running.current) return;
    running.current = true;
    try {
      const result = action?.();
      if (result instanceof Promise) {
        setBusy(true);
        await result;
      }
    } catch (error) {
      showError(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return [() => void run(), busy];
}
