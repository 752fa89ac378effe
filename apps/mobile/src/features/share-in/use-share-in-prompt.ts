import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useStore } from "zustand";

import { showError } from "../../kit";
import { useVault } from "../../session/engine";
import { services } from "../../session/services";

/** Opens the ShareIn screen after an unlock if files wait, and whenever more arrive. */
export function useShareInPrompt(): void {
  const vault = useVault();
  const navigation = useNavigation();
  const { shareIn } = services();
  const deliveries = useStore(shareIn.changes, (changes) => changes.deliveries);

  useEffect(() => {
    let wanted = true;
    shareIn.list(vault).then(({ entries, arriving, refused }) => {
      if (wanted && entries.length + arriving + refused.length > 0) navigation.navigate("ShareIn");
    }, showError);
    return () => void (wanted = false);
  }, [shareIn, vault, navigation, deliveries]);
}
