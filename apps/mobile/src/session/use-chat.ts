import { useEffect, useEffectEvent, useState } from "react";

import type { Chat } from "@photo-vault/chat";
import { rerun } from "@photo-vault/vault";

import { useVault } from "./engine";
import { services } from "./services";

/** The open vault's chat, a moment after mounting. The demo and the decoy never get one. */
export function useChat(): { chat?: Chat; error?: unknown } {
  const vault = useVault();
  const [opened, setOpened] = useState({});
  useEffect(() => {
    if (!vault.account) return;
    services()
      .chat.chatOf(vault)
      .then(
        (chat) => setOpened({ chat }),
        (error: unknown) => setOpened({ error }),
      );
  }, [vault]);
  return opened;
}

/** What `read` answers, asked again as messages, contacts or `key` change. */
export function useChatData<Data>(
  chat: Chat | undefined,
  key: string | number,
  read: (chat: Chat) => Promise<Data>,
): { data?: Data; error?: unknown } {
  const ask = useEffectEvent(read);
  const [answer, setAnswer] = useState<{ data?: Data; error?: unknown }>({});
  useEffect(() => {
    if (!chat) return;
    let wanted = true;
    const refresh = rerun(async () => {
      const outcome = await ask(chat).then(
        (data) => ({ data }),
        (error: unknown) => ({ error }),
      );
      if (wanted) setAnswer(outcome);
    });
    const stops = [chat.history.changes.subscribe(refresh), chat.contacts.state.subscribe(refresh)];
    void refresh();
    return () => {
      wanted = false;
      for (const stop of stops) stop();
    };
  }, [chat, key]);
  return answer;
}

export function useUnreadCount(): number {
  const { data } = useChatData(useChat().chat, "unread", ({ history }) => history.unread());
  return [...(data?.values() ?? [])].reduce((sum, count) => sum + count, 0);
}
