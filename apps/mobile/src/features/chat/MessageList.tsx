import { FlashList } from "@shopify/flash-list";
import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef, useState } from "react";

import type { Chat, Contact, Message } from "@photo-vault/chat";

import { Empty, errorText, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { useChatData } from "../../session/use-chat";
import { isSameDay } from "./days";
import { MessageRow } from "./MessageRow";

const PAGE = 50;

const fromBottom = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

export function MessageList({ chat, contact }: { chat: Chat; contact: Contact }) {
  const { t } = useTranslation("chat");
  const vault = useVault();
  const list = useRef<FlashListRef<Message>>(null);
  const [count, setCount] = useState(PAGE);
  const { data, error } = useChatData(chat, count, ({ history }) =>
    history.page(contact.id, count),
  );

  // Sending brings the end into view, wherever the user had scrolled to.
  const last = data?.messages.at(-1);
  const justQueued = last?.state === "queued" && last.id;
  useEffect(() => void (justQueued && list.current?.scrollToEnd()), [justQueued]);

  if (error) return <Empty inset title={errorText(error)} />;
  if (!data) return null;
  const { messages, quoted } = data;
  if (messages.length === 0) {
    const body = t(contact.isSelf ? "notesNote" : "encrypted");
    return <Empty inset title={t("noMessages")} body={body} />;
  }
  return (
    <FlashList
      ref={list}
      testID="messages"
      data={messages}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={fromBottom}
      keyboardShouldPersistTaps="handled"
      onStartReached={() => messages.length === count && setCount(count + PAGE)}
      renderItem={({ item: message, index }) => (
        <MessageRow
          {...{ vault, chat, contact, message }}
          quoted={quoted.get(message.replyToId ?? "")}
          startsDay={!isSameDay(message.sentAt, messages[index - 1]?.sentAt ?? 0)}
        />
      )}
    />
  );
}
