import Ban from "lucide-react-native/icons/ban";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import Timer from "lucide-react-native/icons/timer";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useEffect } from "react";
import { useStore } from "zustand";

import type { Chat, Contact } from "@photo-vault/chat";

import { Banner, IconButton, Screen, showError, useFocused, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useEngine } from "../../session/engine";
import { showMenu } from "../../session/library";
import { services } from "../../session/services";
import { nameOf } from "./Avatar";
import { ComposerBar } from "./ComposerBar";
import { chooseTimer, conversationMenu, toggleBlock } from "./conversation-menu";
import { Wallpaper } from "./look";
import { MessageList } from "./MessageList";
import { useContact, withChat } from "./with-chat";

/** What arrives while the conversation is in view is read, and needs no notification. */
function useReading(chat: Chat, peerId: string): void {
  const covered = useEngine((state) => state.covered);
  const inView = useFocused() && !covered;
  useEffect(() => {
    if (!inView) return;
    const markRead = () => void chat.markRead(peerId).catch(showError);
    const stops = [services().chat.watch(peerId), chat.history.changes.subscribe(markRead)];
    markRead();
    return () => stops.forEach((stop) => stop());
  }, [chat, peerId, inView]);
}

function Footer(props: { chat: Chat; contact: Contact; openProfile: () => void }) {
  const { chat, contact } = props;
  const { t } = useTranslation("chat");
  if (contact.gone) return <Banner text={t("gone")} />;
  if (contact.blocked) {
    const action = { label: t("blocked.unblock"), onPress: () => toggleBlock(chat, contact) };
    return <Banner testID="blocked" icon={Ban} text={t("blocked.banner")} action={action} />;
  }
  if (!contact.keyChanged) return <ComposerBar chat={chat} contact={contact} />;
  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title={t("keyChanged.title")}
      text={t("keyChanged.body")}
      action={{ label: t("keyChanged.review"), onPress: props.openProfile }}
    />
  );
}

export const ConversationScreen = withChat<ScreenProps<"Conversation">>(
  function Conversation(props) {
    const { chat, navigation } = props;
    const { peerId } = props.route.params;
    const { t } = useTranslation(["chat", "common"]);
    const contact = useContact(chat, peerId);
    const { connected } = useStore(chat.connection);
    useReading(chat, peerId);
    if (!contact) return <Screen />;

    const { timerSec } = contact;
    const timer = timerSec ? t("timer.mark", { time: t(`timer.${timerSec}`) }) : undefined;
    const openProfile = () => navigation.navigate("Profile", { userId: peerId });
    const context = { chat, contact, openProfile };
    return (
      <Screen
        key={peerId}
        testID="conversation"
        title={nameOf(contact)}
        subtitle={connected ? timer : t("offline")}
        scroll={false}
        footer={<Footer {...context} />}
        actions={
          <>
            <IconButton
              testID="timer"
              icon={timerSec ? Timer : TimerOff}
              tone={timerSec ? "text" : "tertiary"}
              label={t("timer.title")}
              disabled={contact.gone}
              onPress={() => chooseTimer(context)}
            />
            <IconButton
              testID="conversation-menu"
              icon={Ellipsis}
              label={t("common:more")}
              onPress={() => showMenu(nameOf(contact), conversationMenu, context)}
            />
          </>
        }
      >
        <Wallpaper wallpaper={contact.wallpaper} />
        <MessageList chat={chat} contact={contact} />
      </Screen>
    );
  },
);
