/** Why an original is still in the gallery. */
export type KeepReason =
  | "notAsked"
  | "waitingForBackup"
  | "overQuota"
  | "videoNeedsPlan"
  | "serverCopyBad"
  | "changed"
  | "incomplete"
  | "damaged"
  | "notDurable"
  | "noRoom"
  | "inTrash"
  | "notInVault"
  | "noPermission"
  | "unreadable"
  | "declined"
  | "refused";
