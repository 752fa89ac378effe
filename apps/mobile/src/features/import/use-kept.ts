import { useStore } from "zustand";

import type { KeptGroup } from "@photo-vault/vault";

import { useVault } from "../../session/engine";
import { useLibrary } from "../../session/library";

/** Undefined while it is read, as after each removal, so that an earlier answer is never shown as its result. */
export function useKept(itemIds?: readonly string[]): KeptGroup[] | undefined {
  const { removal } = useVault();
  const idle = useStore(removal.state, ({ phase }) => phase === "idle");
  return useLibrary(`${idle}/${itemIds?.join()}`, () => removal.ledger.kept(itemIds)).data;
}
