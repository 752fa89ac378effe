import { create } from "zustand";

/** The top one is last. Android has no modal views, so all below it is hidden from TalkBack. */
export const useOpenDialogs = create<readonly string[]>(() => []);

export function listDialog(id: string): () => void {
  useOpenDialogs.setState((ids) => [...ids, id], true);
  return () => useOpenDialogs.setState((ids) => ids.filter((other) => other !== id), true);
}
