import type { KeepReason } from "@photo-vault/vault";

export type NextStep = "remove" | "retry" | "plan" | "reimport" | "trash" | "allow";

export const nextSteps: Record<KeepReason, readonly NextStep[]> = {
  notAsked: ["remove"],
  waitingForBackup: ["retry"],
  overQuota: ["plan", "retry"],
  videoNeedsPlan: ["plan", "retry"],
  serverCopyBad: ["retry"],
  changed: ["reimport"],
  incomplete: ["reimport"],
  damaged: ["reimport"],
  notDurable: ["retry"],
  noRoom: ["retry"],
  inTrash: ["trash", "retry"],
  notInVault: ["reimport"],
  noPermission: ["allow"],
  unreadable: ["retry"],
  declined: ["remove"],
  refused: ["retry"],
};
