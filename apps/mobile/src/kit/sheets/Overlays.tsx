import { PortalProvider } from "@gorhom/portal";
import { useLayoutEffect, useState } from "react";
import type { ReactNode } from "react";
import { View } from "react-native";

import { clearStatus, useStatus } from "../status";
import { useQuestions } from "./dialogs";
import { useOpenDialogs } from "./open-dialogs";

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
 * each sheet, answers an open question with no, and clears the status line. While `mute`, so
 * does any question or status that comes later.
 */
export function Overlays({ children, mute }: { children: ReactNode; mute?: boolean }) {
  const covered = useOpenDialogs((ids) => ids.length > 0);
  useLayoutEffect(() => {
    // Work that ends just after a lock may still ask or report. The next vault must not see that.
    dismissAll();
    return dismissAll;
  }, []);
  useLayoutEffect(() => {
    if (!mute) return;
    const stops = [
      useQuestions.subscribe(({ open }) => open[0]?.dismiss()),
      useStatus.subscribe(({ status }) => status && clearStatus()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [mute]);
  return (
    <View style={{ flex: 1 }}>
      <PortalProvider>
        <View
          role="main"
          collapsable={false}
          importantForAccessibility={covered ? "no-hide-descendants" : "auto"}
          style={{ flex: 1 }}
        >
          {children}
        </View>
        <OpenQuestions />
      </PortalProvider>
    </View>
  );
}
