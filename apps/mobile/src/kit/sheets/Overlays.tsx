import { PortalProvider } from "@gorhom/portal";
import { useEffect } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

import { clearStatus } from "../status";
import { useQuestion } from "./dialogs";

function OpenQuestion() {
  return useQuestion((state) => state.open?.view);
}

function dismissAll() {
  useQuestion.getState().open?.dismiss();
  clearStatus();
}

/**
 * Draws sheets above its children. Give it a new key on every lock and unlock: unmounting closes
 * each sheet, answers an open question with no, and clears the status line.
 */
export function Overlays({ children }: { children: ReactNode }) {
  useEffect(() => dismissAll, []);
  return (
    <View style={{ flex: 1 }}>
      <PortalProvider>
        <View style={{ flex: 1 }}>{children}</View>
        <OpenQuestion />
      </PortalProvider>
    </View>
  );
}
