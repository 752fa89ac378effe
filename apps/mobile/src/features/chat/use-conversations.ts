import type { Chat, Contact, Conversation } from "@photo-vault/chat";

import { useChatData } from "../../session/use-chat";

export type Entry = Conversation & { contact: Contact };

const timeOf = ({ last }: Entry) => last?.sentAt ?? 0;

/** The notes first, then the most recent. */
const inOrder = (a: Entry, b: Entry) =>
  +b.contact.isSelf - +a.contact.isSelf ||
  timeOf(b) - timeOf(a) ||
  a.contact.username.localeCompare(b.contact.username);

export const useConversations = (chat: Chat) =>
  useChatData(chat, "all", async () => {
    const { contacts } = chat.contacts.state.getState();
    const conversations = await chat.history.conversations([...contacts.keys()]);
    const entries = conversations.flatMap((conversation) => {
      const contact = contacts.get(conversation.peerId);
      return contact && (conversation.last || !contact.gone) ? [{ ...conversation, contact }] : [];
    });
    return entries.sort(inOrder);
  });
