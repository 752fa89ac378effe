import type { Contact } from "@photo-vault/chat";

import { LinkRow, Rows, Screen, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { services } from "../../session/services";
import { sendItems } from "./attach";
import { Avatar, nameOf } from "./Avatar";
import { askAndSend } from "./SendSheet";
import { useConversations } from "./use-conversations";
import { withChat } from "./with-chat";

export const SendToChatScreen = withChat<ScreenProps<"SendToChat">>(function SendToChat(props) {
  const { chat, navigation } = props;
  const { params } = props.route;
  const { t } = useTranslation("chat");
  const vault = useVault();
  const { data: entries = [] } = useConversations(chat);
  const contacts = entries
    .map(({ contact }) => contact)
    .filter((each) => !each.blocked && !each.gone);

  async function sendShared(contact: Contact, inboxIds: string[]) {
    const { entries: waiting } = await services().shareIn.list(vault);
    const senders = waiting
      .filter(({ id }) => inboxIds.includes(id))
      .map((entry) => (clean: boolean) => chat.composer.sendEntry(contact.id, entry, { clean }));
    // Nothing is discarded: this has the list of shared files read again.
    const refresh = () => services().shareIn.discard(vault, []);
    return askAndSend(nameOf(contact), senders).finally(refresh);
  }

  async function send(contact: Contact) {
    const peerId = chat.contacts.reachable(contact.id).id;
    const sent = await ("itemIds" in params
      ? sendItems({ vault, chat, contact }, params.itemIds)
      : sendShared(contact, params.inboxIds));
    if (!sent) return;
    if ("itemIds" in params) return navigation.replace("Conversation", { peerId });
    navigation.popToTop();
    navigation.navigate("Conversation", { peerId });
  }

  return (
    <Screen testID="send-to-chat" title={t("sendToChat")}>
      <Rows note={contacts.length === 1 ? t("attach.noContacts") : undefined}>
        {contacts.map((contact) => (
          <LinkRow
            key={contact.id}
            testID="chat-row"
            leading={<Avatar contact={contact} />}
            label={nameOf(contact)}
            onPress={() => send(contact)}
          />
        ))}
      </Rows>
    </Screen>
  );
});
