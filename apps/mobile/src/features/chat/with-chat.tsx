import type { ComponentType } from "react";
import { useStore } from "zustand";

import type { Chat } from "@photo-vault/chat";

import { Empty, errorText, Screen } from "../../kit";
import { useChat } from "../../session/use-chat";

/** Makes a screen that is drawn once chat has opened. */
export function withChat<Props extends object>(Content: ComponentType<Props & { chat: Chat }>) {
  return function ChatScreen(props: Props) {
    const { chat, error } = useChat();
    if (chat) return <Content {...props} chat={chat} />;
    return <Screen>{error ? <Empty title={errorText(error)} /> : null}</Screen>;
  };
}

export const useContact = (chat: Chat, userId: string) =>
  useStore(chat.contacts.state, ({ contacts }) => contacts.get(userId));
