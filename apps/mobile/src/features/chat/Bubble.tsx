import Check from "lucide-react-native/icons/check";
import CheckCheck from "lucide-react-native/icons/check-check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Timer from "lucide-react-native/icons/timer";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import type { GestureResponderEvent } from "react-native";

import type { Message } from "@photo-vault/chat";
import { AppError } from "@photo-vault/core";
import { radius, size, space } from "@photo-vault/design";

import { formatDate, Icon, makeStyles, Tap, Text, useAction, useTranslation } from "../../kit";
import { summaryOf } from "../../session/chat-notices";
import { playerUrl } from "./media";
import { showMessageMenu } from "./message-menu";
import type { MessageContext } from "./message-menu";
import { MessageBody } from "./MessageBody";
import { openAttachment } from "./viewers";
import { VoicePlayer } from "./VoicePlayer";

const stateIcons = {
  queued: Clock,
  failed: CircleAlert,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
};

function press(context: MessageContext) {
  const { chat, message } = context;
  if (message.state === "failed") return chat.retry(message.peerId);
  if (!message.oneTime) {
    const isShown = message.kind === "photo" || message.kind === "video";
    return isShown ? openAttachment(context) : showMessageMenu(context);
  }
  const refusal = chat.oneTime.refusal(message);
  if (refusal === "phoneOnly") throw new AppError(refusal);
  return refusal ? showMessageMenu(context) : openAttachment(context);
}

function Marks({ contact, message }: MessageContext) {
  const { t } = useTranslation("chat");
  const { state, timerSec } = message;
  return (
    <View pointerEvents="none" style={useStyles().marks}>
      {timerSec && (
        <View role="img" aria-label={t("timer.mark", { time: t(`timer.${timerSec}`) })}>
          <Icon icon={Timer} size={13} tone="secondary" />
        </View>
      )}
      <Text variant="caption" tone="secondary">
        {formatDate(message.sentAt, "time")}
        {message.outgoing && state === "read" && ` · ${t("states.read")}`}
      </Text>
      {message.outgoing && !(contact.isSelf && state === "sent") && (
        <View role="img" aria-label={t(`states.${state}`)} testID={`state-${state}`}>
          <Icon icon={stateIcons[state]} size={14} tone="secondary" />
        </View>
      )}
    </View>
  );
}

interface BubbleProps extends MessageContext {
  /** Looked up on this device, so a quote goes when its message does. */
  quoted: Message | undefined;
  onScrub: (scrubbing: boolean) => void;
}

export function Bubble({ quoted, onScrub, ...context }: BubbleProps) {
  const styles = useStyles();
  const { t } = useTranslation("chat");
  const { chat, message } = context;
  const [tap] = useAction(() => press(context));
  const [hold] = useAction(() => showMessageMenu(context));
  const pressedAt = useRef(NaN);
  const presses = {
    onPressIn: ({ nativeEvent }: GestureResponderEvent) => (pressedAt.current = nativeEvent.pageX),
    onLongPress: hold,
    onPress({ nativeEvent }: GestureResponderEvent) {
      // In a browser, a swipe also ends in a press.
      const swiped = Math.abs(nativeEvent.pageX - pressedAt.current) > space.md;
      pressedAt.current = NaN;
      if (!swiped) tap();
    },
  };
  const voice = message.kind === "voice" && !message.oneTime ? message.attachment : null;
  const quote = message.replyToId && (
    <View testID="quote" pointerEvents="none" style={styles.quote}>
      <Text variant="caption" tone="secondary" numberOfLines={2}>
        {quoted && !quoted.oneTime ? summaryOf(quoted) : t("quoteGone")}
      </Text>
    </View>
  );

  if (!voice) {
    return (
      <Tap testID="message" {...presses} style={styles.bubble}>
        {quote}
        <MessageBody chat={chat} message={message} />
        <Marks {...context} />
      </Tap>
    );
  }
  return (
    <View testID="message" style={[styles.bubble, styles.voice]}>
      {/* Behind the player, since a screen reader cannot reach controls inside a button. */}
      <Tap aria-label={t("kinds.voice")} {...presses} style={StyleSheet.absoluteFill} />
      {quote}
      <VoicePlayer
        id={message.id}
        durationMs={voice.durationMs ?? 0}
        onScrub={onScrub}
        load={async (signal) => playerUrl(await chat.attachments.open(message), voice.mime, signal)}
      />
      <Marks {...context} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bubble: {
    maxWidth: "82%",
    gap: 2,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  voice: { width: 260, paddingTop: 0 },
  quote: {
    marginVertical: 2,
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderLeftColor: colors.tertiary,
  },
  marks: { flexDirection: "row", alignItems: "center", alignSelf: "flex-end", gap: space.xs },
}));
