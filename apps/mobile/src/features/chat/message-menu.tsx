import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import Flag from "lucide-react-native/icons/flag";
import Reply from "lucide-react-native/icons/reply";
import Trash2 from "lucide-react-native/icons/trash-2";
import { StyleSheet, View } from "react-native";

import { isUnsent, reactionChoices } from "@photo-vault/chat";
import type { Chat, Contact, Message } from "@photo-vault/chat";
import { radius, size } from "@photo-vault/design";
import { builtInAlbums } from "@photo-vault/vault";
import type { OpenVault } from "@photo-vault/vault";

import {
  ask,
  confirm,
  i18n,
  LinkRow,
  Rows,
  Sheet,
  showStatus,
  Tap,
  Text,
  useTheme,
} from "../../kit";
import { applicable } from "../../session/library";
import type { MenuEntry } from "../../session/library";
import { report } from "./report";

export interface MessageContext {
  vault: OpenVault;
  chat: Chat;
  contact: Contact;
  message: Message;
}

const t = i18n.getFixedT(null, "chat");

const isReachable = ({ blocked, gone, keyChanged }: Contact) => !blocked && !gone && !keyChanged;

export const canReply = ({ contact, message }: MessageContext) =>
  isReachable(contact) && !message.oneTime && message.kind !== "unreadable";

export function replyTo({ chat: { drafts }, message: { id, peerId } }: MessageContext): void {
  drafts.setText(peerId, {
    text: drafts.state.getState().texts[peerId]?.text ?? "",
    replyToId: id,
  });
}

export async function saveToVault({ vault, chat, message }: MessageContext): Promise<void> {
  const place = message.kind === "photo" || message.kind === "video" ? "imported" : "documents";
  const open = () => chat.attachments.open(message);
  // Downloaded first, so that being offline leaves no failed import behind.
  await (await open()).close();
  const file = { name: message.attachment?.name || t(`kinds.${message.kind}`), open };
  await vault.imports.addMade(file, { albumId: builtInAlbums[place] });
  showStatus(t(`saved.${place}`));
}

async function remove({ chat, contact, message }: MessageContext) {
  const forBoth = message.outgoing && !contact.isSelf;
  const question = {
    title: t("delete.question"),
    body: t(forBoth ? "delete.forBoth" : "delete.forMe"),
    action: i18n.t("delete"),
    danger: true,
  };
  if (await confirm(question)) await chat.composer.delete(message.id);
}

const entries: MenuEntry<MessageContext>[] = [
  { icon: Reply, testID: "reply", label: () => t("reply"), applies: canReply, run: replyTo },
  {
    icon: Copy,
    label: () => t("copy"),
    applies: ({ message }) => message.text !== "",
    run: ({ message }) => setStringAsync(message.text).then(() => showStatus(t("copied"))),
  },
  {
    icon: Download,
    testID: "save-to-vault",
    label: () => t("saved.action"),
    applies: ({ message }) => message.attachment !== null && !message.oneTime,
    run: saveToVault,
  },
  {
    icon: Flag,
    testID: "report",
    label: () => t("report.action"),
    applies: ({ contact, message }) => !message.outgoing && !contact.gone,
    run: ({ chat, contact, message }) => report(chat, contact, message),
  },
  { icon: Trash2, danger: true, testID: "delete", label: () => i18n.t("delete"), run: remove },
];

function Reactions(props: { mine: string | null; onChoose: (emoji: string | null) => void }) {
  const { colors } = useTheme();
  return (
    <View style={styles.reactions}>
      {reactionChoices.map((emoji) => (
        <Tap
          key={emoji}
          aria-label={emoji}
          chosen={emoji === props.mine}
          onPress={() => props.onChoose(emoji === props.mine ? null : emoji)}
          style={[styles.reaction, emoji === props.mine && { backgroundColor: colors.tile }]}
        >
          <Text variant="hero" maxFontSizeMultiplier={1}>
            {emoji}
          </Text>
        </Tap>
      ))}
    </View>
  );
}

export async function showMessageMenu(context: MessageContext): Promise<void> {
  const { chat, contact, message } = context;
  const chosen = await ask<() => unknown>((choose) => (
    <Sheet title={t(`kinds.${message.kind}`)} onClose={() => choose(null)}>
      {isReachable(contact) && !isUnsent(message) && (
        <Reactions
          mine={message.myReaction}
          onChoose={(emoji) => choose(() => chat.composer.react(message.id, emoji))}
        />
      )}
      <Rows>
        {applicable(entries, context).map(({ icon, label, run, danger, testID }) => (
          <LinkRow
            key={label(context)}
            {...{ icon, danger, testID }}
            label={label(context)}
            chevron={false}
            onPress={() => choose(() => run(context))}
          />
        ))}
      </Rows>
    </Sheet>
  ));
  await chosen?.();
}

const styles = StyleSheet.create({
  reactions: { flexDirection: "row", justifyContent: "space-between" },
  reaction: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
