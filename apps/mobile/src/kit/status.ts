import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

import { codeOf } from "@photo-vault/core";
import { motion } from "@photo-vault/design";

import { i18n } from "./i18n";

interface Status {
  text: string;
  action?: { label: string; onPress: () => unknown };
  /** From 0 to 1. A line with progress stays until it is replaced. */
  progress?: number;
  failed?: boolean;
  /** Stays until it is closed, for the result of long work that nobody may have watched. */
  sticky?: boolean;
}

export const useStatus = create<{ status: Status | null }>(() => ({ status: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function clearStatus(): void {
  clearTimeout(timer);
  useStatus.setState({ status: null });
}

/** Replaces what the one status line says. */
export function showStatus(
  text: string,
  { undo, ...rest }: Omit<Status, "text"> & { undo?: () => unknown } = {},
): void {
  clearTimeout(timer);
  const action = undo && { label: i18n.t("undo"), onPress: undo };
  useStatus.setState({ status: { text, action, ...rest } });
  if (rest.progress !== undefined || !useStatus.getState().status) return;
  if (!rest.sticky) timer = setTimeout(clearStatus, motion.statusMs);
  AccessibilityInfo.announceForAccessibility(text);
}

export const errorText = (error: unknown): string => i18n.t(codeOf(error), { ns: "errors" });

/** Shows a caught error. Cancelling and locking are the user's own doing, so they say nothing. */
export function showError(error: unknown): void {
  const code = codeOf(error);
  if (code === "cancelled" || code === "locked") clearStatus();
  else showStatus(errorText(error), { failed: true });
}
