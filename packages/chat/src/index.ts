export { openChat, type Chat } from "./chat.ts";
export type { Contact } from "./contacts.ts";
export type { Draft, VoiceDraft } from "./drafts.ts";
export type { Conversation } from "./history.ts";
export * from "./model.ts";
export * from "./notifications.ts";
export { contactCode, safetyCode } from "./contact-code.ts";
export type { FileOptions } from "./composer.ts";
