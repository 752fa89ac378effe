import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useStore } from "zustand";

import { Empty, errorText, IconButton, Screen, useTranslation } from "../../kit";
import { StealthButton } from "../../session/StealthButton";
import { ChatRow } from "./ChatRow";
import { useConversations } from "./use-conversations";
import { withChat } from "./with-chat";

export const ChatsScreen = withChat(function Chats({ chat }) {
  const { t } = useTranslation("chat");
  const navigation = useNavigation();
  const { connected } = useStore(chat.connection);
  const drafts = useStore(chat.drafts.state);
  const { data: entries, error } = useConversations(chat);
  const add = { label: t("add.title"), onPress: () => navigation.navigate("AddContact") };
  const hasDraft = (peerId: string) =>
    Boolean(drafts.texts[peerId]?.text) || drafts.voices.some(({ note }) => note.peerId === peerId);

  return (
    <Screen
      testID="chats-screen"
      title={t("title")}
      subtitle={connected ? undefined : t("offline")}
      scroll={false}
      actions={
        <>
          <StealthButton />
          <IconButton icon={UserPlus} testID="add-contact" {...add} />
        </>
      }
    >
      {error ? <Empty inset title={errorText(error)} /> : null}
      <FlashList
        data={entries}
        extraData={drafts}
        keyExtractor={({ peerId }) => peerId}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => (
          <ChatRow
            entry={item}
            hasDraft={hasDraft(item.peerId)}
            now={chat.history.now()}
            onPress={() => navigation.navigate("Conversation", { peerId: item.peerId })}
          />
        )}
        ListFooterComponent={
          entries?.length === 1 ? (
            <Empty inset title={t("empty.title")} body={t("empty.body")} action={add} />
          ) : null
        }
      />
    </Screen>
  );
});
