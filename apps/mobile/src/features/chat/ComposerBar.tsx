import Plus from "lucide-react-native/icons/plus";
import Reply from "lucide-react-native/icons/reply";
import Trash2 from "lucide-react-native/icons/trash-2";
import X from "lucide-react-native/icons/x";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { Chat, Contact, VoiceDraft } from "@photo-vault/chat";
import { fromBase64 } from "@photo-vault/core";
import { space } from "@photo-vault/design";
import { mimeOf } from "@photo-vault/vault";

import {
  formatDuration,
  Icon,
  IconButton,
  showError,
  Text,
  useAction,
  useTranslation,
} from "../../kit";
import { summaryOf } from "../../session/chat-notices";
import { useVault } from "../../session/engine";
import { useChatData } from "../../session/use-chat";
import { attach } from "./attach";
import { playerUrl } from "./media";
import { MessageInput } from "./MessageInput";
import { RecordButton, SendButton } from "./RecordButton";
import { useRecording } from "./use-recording";
import { VoicePlayer } from "./VoicePlayer";

const noDraft = { text: "", replyToId: null };

function Elapsed({ startedAt }: { startedAt: number }) {
  const { t } = useTranslation("chat");
  const { clock } = useVault().ports;
  const [now, setNow] = useState(startedAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.monotonic()), 250);
    return () => clearInterval(timer);
  }, [clock]);
  return (
    <View testID="recording" style={styles.middle}>
      <Text variant="strong" tone="danger">
        {t("voice.recording", { time: formatDuration(now - startedAt) })}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {t("voice.slide")}
      </Text>
    </View>
  );
}

function KeptVoice(props: { chat: Chat; voice: VoiceDraft; onSend: () => Promise<unknown> }) {
  const { chat, voice } = props;
  const { t } = useTranslation("chat");
  const vault = useVault();
  const [send] = useAction(props.onSend);

  async function load(signal: AbortSignal) {
    const file = { id: voice.files[0]?.id ?? "", key: fromBase64(voice.key) };
    const source = await vault.slot.files.open(file, vault.signal);
    return playerUrl(source, await mimeOf(source), signal);
  }

  return (
    <View testID="voice-draft" style={styles.bar}>
      <IconButton
        icon={Trash2}
        label={t("voice.discard")}
        onPress={() => chat.drafts.dropVoice(voice)}
      />
      <View style={[styles.middle, styles.player]}>
        <VoicePlayer id={voice.id} durationMs={voice.note.durationMs} load={load} />
      </View>
      <SendButton onPress={send} />
    </View>
  );
}

export function ComposerBar({ chat, contact }: { chat: Chat; contact: Contact }) {
  const { t } = useTranslation("chat");
  const vault = useVault();
  const peerId = contact.id;
  const { drafts } = chat;
  const { texts, voices } = useStore(drafts.state);
  const draft = texts[peerId] ?? noDraft;
  const { replyToId } = draft;
  const recording = useRecording(chat, peerId);
  const [sendingVoice, setSendingVoice] = useState(false);
  const { data: quoted } = useChatData(chat, replyToId ?? "", ({ history }) =>
    history.get(replyToId ?? ""),
  );

  const write = (text: string, to: string | null) =>
    drafts.setText(peerId, text || to ? { text, replyToId: to } : null);

  /** Takes only what was sent out of the field: the user may have typed on. */
  function clear(sent = "") {
    const { text } = drafts.state.getState().texts[peerId] ?? noDraft;
    write(text.startsWith(sent) ? text.slice(sent.length) : text, null);
  }

  const [sendText] = useAction(async () => {
    if (draft.text.trim() === "") return;
    await chat.composer.sendText(peerId, draft.text.trim(), replyToId);
    clear(draft.text);
  });

  /** Not awaited, so that the next file can be chosen while a large one is being sealed. */
  function startAttaching() {
    attach({ vault, chat, contact, replyToId }).then(
      (sent) => sent && replyToId && clear(),
      showError,
    );
  }

  const sendVoice = (voice: VoiceDraft) => chat.sendVoice(voice, replyToId).then(() => clear());

  async function sendRecording() {
    setSendingVoice(true);
    const sending = recording.keep().then((voice) => voice && sendVoice(voice));
    await sending.finally(() => setSendingVoice(false));
  }

  const { startedAt } = recording;
  const voice = sendingVoice ? undefined : voices.find(({ note }) => note.peerId === peerId);
  return (
    <>
      {quoted && (
        <View testID="replying" style={styles.reply}>
          <Icon icon={Reply} size={18} tone="secondary" />
          <Text tone="secondary" numberOfLines={1} style={styles.middle}>
            {summaryOf(quoted)}
          </Text>
          <IconButton icon={X} label={t("cancelReply")} onPress={() => clear()} />
        </View>
      )}
      {voice && (
        <KeptVoice key={voice.id} chat={chat} voice={voice} onSend={() => sendVoice(voice)} />
      )}
      <View style={styles.bar}>
        {startedAt === null ? (
          <>
            <IconButton
              icon={Plus}
              testID="attach"
              label={t("attach.title")}
              onPress={startAttaching}
            />
            <MessageInput
              draft={draft}
              onChange={(text) => write(text, replyToId)}
              onSend={sendText}
            />
          </>
        ) : (
          <>
            <IconButton icon={Trash2} label={t("voice.discard")} onPress={recording.discard} />
            <Elapsed startedAt={startedAt} />
          </>
        )}
        {draft.text.trim() && startedAt === null ? (
          <SendButton onPress={sendText} />
        ) : (
          <RecordButton recording={recording} onSend={sendRecording} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", alignItems: "flex-end", gap: 6, marginHorizontal: -space.sm },
  reply: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    margin: -space.sm,
    marginLeft: 5,
  },
  middle: { flex: 1, alignSelf: "center" },
  player: { paddingRight: space.sm },
});
