import { useEffect } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useKeys } from "../use-keys";
import { countDialog } from "./open-dialogs";

export interface DialogProps {
  label?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Keeps a screen reader inside a sheet, and lets the system's back gesture close it. */
export function Dialog({ label, onClose, children }: DialogProps) {
  useEffect(() => countDialog(), []);
  useKeys({ Escape: onClose });
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
