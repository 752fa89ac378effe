import { PortalProvider } from "@gorhom/portal";
import { useLayoutEffect, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

import { clearStatus } from "../status";
import { useQuestions } from "./dialogs";

function OpenQuestions() {
  // Questions from before a lock are still in the store at the first render, and must not be drawn.
  const [stale] = useState(() => useQuestions.getState().open);
  const open = useQuestions((state) => state.open);
  return open.filter((question) => !stale.includes(question)).map(({ view }) => view);
}

function dismissAll() {
  for (const question of useQuestions.getState().open) question.dismiss();
  clearStatus();
}

/**
 * Draws sheets above its children. Give it a new key on every lock and unlock: unmounting closes
 * each sheet, answers an open question with no, and clears the status line.
 */
export function Overlays({ children }: { children: ReactNode }) {
  useLayoutEffect(() => {
    // Work that ends just after a lock may still ask or report. The next vault must not see that.
    dismissAll();
    return dismissAll;
  }, []);
  return (
    <View style={{ flex: 1 }}>
      <PortalProvider>
        <View style={{ flex: 1 }}>{children}</View>
        <OpenQuestions />
      </PortalProvider>
    </View>
  );
}
