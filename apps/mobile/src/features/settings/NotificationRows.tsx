import Bell from "lucide-react-native/icons/bell";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { Chat } from "@photo-vault/chat";
import type { AlarmAccess } from "@photo-vault/vault";

import { LinkRow, Rows, showError, showStatus, SwitchRow, useTranslation } from "../../kit";
import { withSystemDialog } from "../../session/engine";
import { services } from "../../session/services";
import { useChat } from "../../session/use-chat";

function Choices({ chat }: { chat: Chat }) {
  const { t } = useTranslation("chat");
  const { alarms } = services();
  const { previews } = useStore(chat.preferences);
  const [access, setAccess] = useState<AlarmAccess>();
  useEffect(() => void alarms.access().then(setAccess, showError), [alarms]);

  async function allow() {
    const answer = await withSystemDialog(() => alarms.request());
    setAccess(answer);
    if (answer === "granted") return;
    const action = alarms.openSettings && {
      label: t("openSettings"),
      onPress: alarms.openSettings,
    };
    showStatus(t("notifications.refused"), { action });
  }

  return (
    <Rows title={t("notifications.title")}>
      {(access === "notAsked" || access === "denied") && (
        <LinkRow icon={Bell} label={t("notifications.allow")} chevron={false} onPress={allow} />
      )}
      <SwitchRow
        icon={MessageSquareText}
        label={t("notifications.previews")}
        detail={t(previews ? "notifications.previewsOn" : "notifications.previewsOff")}
        on={previews}
        testID="setting-previews"
        onChange={chat.setPreviews}
      />
    </Rows>
  );
}

export function NotificationRows() {
  const { chat } = useChat();
  return chat ? <Choices chat={chat} /> : null;
}
