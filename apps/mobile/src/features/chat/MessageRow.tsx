import Reply from "lucide-react-native/icons/reply";
import { useRef, useState } from "react";
import { View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { SharedValue } from "react-native-reanimated";

import type { Message } from "@photo-vault/chat";
import { radius, size, space } from "@photo-vault/design";

import {
  formatDate,
  Icon,
  makeStyles,
  Text,
  ThemeScope,
  useTheme,
  useTranslation,
} from "../../kit";
import { Bubble } from "./Bubble";
import { useBubbleTheme } from "./look";
import { canReply, replyTo } from "./message-menu";
import type { MessageContext } from "./message-menu";

interface MessageRowProps extends MessageContext {
  quoted: Message | undefined;
  startsDay: boolean;
}

function ReplyMark({ progress }: { progress: SharedValue<number> }) {
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.value) }));
  return (
    <Animated.View style={[useStyles().replyMark, fade]}>
      <Icon icon={Reply} tone="secondary" />
    </Animated.View>
  );
}

export function MessageRow({ quoted, startsDay, ...context }: MessageRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(["chat", "errors"]);
  const { contact, message } = context;
  const [theme, ownTheme] = [useTheme(), useBubbleTheme(contact.bubbleColour)];
  const swipeable = useRef<SwipeableMethods>(null);
  const [scrubbing, setScrubbing] = useState(false);
  const reactions = [message.theirReaction, message.myReaction].filter(Boolean).join(" ");

  return (
    <View>
      {startsDay && (
        <Text variant="caption" tone="secondary" style={styles.day}>
          {formatDate(message.sentAt)}
        </Text>
      )}
      {/* To the left, as a swipe to the right goes back on iOS. */}
      <Swipeable
        ref={swipeable}
        enabled={canReply(context) && !scrubbing}
        rightThreshold={size.touch}
        overshootFriction={8}
        renderRightActions={(progress) => <ReplyMark progress={progress} />}
        onSwipeableWillOpen={() => {
          replyTo(context);
          swipeable.current?.close();
        }}
      >
        <View style={[styles.row, message.outgoing && styles.own]}>
          <ThemeScope value={message.outgoing ? ownTheme : theme}>
            <Bubble key={message.id} {...context} quoted={quoted} onScrub={setScrubbing} />
          </ThemeScope>
          {reactions ? (
            <View testID="reactions" style={styles.reactions}>
              <Text variant="caption">{reactions}</Text>
            </View>
          ) : null}
          {message.state === "failed" && (
            <Text variant="caption" tone="danger" role="alert" style={styles.failure}>
              {t("notSent")}
              {message.error && `\n${t(`errors:${message.error}`)}`}
            </Text>
          )}
        </View>
      </Swipeable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  day: { alignSelf: "center", paddingVertical: space.md },
  row: { alignItems: "flex-start", paddingHorizontal: space.page, paddingVertical: 3 },
  own: { alignItems: "flex-end" },
  replyMark: { width: size.header, alignItems: "center", justifyContent: "center" },
  reactions: {
    marginTop: -space.xs,
    marginHorizontal: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  failure: { maxWidth: "82%", paddingTop: 2, textAlign: "right" },
}));
