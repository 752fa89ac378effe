import { useEffect, useId } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useKeys } from "../use-keys";
import { listDialog, useOpenDialogs } from "./open-dialogs";

export interface DialogProps {
  label?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Keeps a screen reader inside a sheet, and lets the system's back gesture close it. */
export function Dialog({ label, onClose, children }: DialogProps) {
  const id = useId();
  const covered = useOpenDialogs((ids) => ids.slice(0, -1).includes(id));
  useEffect(() => listDialog(id), [id]);
  useKeys({ Escape: onClose });
  return (
    <View
      role="dialog"
      aria-modal={!covered}
      aria-hidden={covered}
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
