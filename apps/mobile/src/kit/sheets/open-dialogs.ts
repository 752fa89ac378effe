import { create } from "zustand";

/** Android has no modal views, so the screens are hidden from TalkBack while this is above zero. */
export const useOpenDialogs = create<number>(() => 0);

export function countDialog(): () => void {
  useOpenDialogs.setState((count) => count + 1);
  return () => useOpenDialogs.setState((count) => count - 1);
}
