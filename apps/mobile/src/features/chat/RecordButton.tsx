import ArrowUp from "lucide-react-native/icons/arrow-up";
import Mic from "lucide-react-native/icons/mic";
import { useRef } from "react";
import type { GestureResponderEvent } from "react-native";

import { radius, size } from "@photo-vault/design";

import { Icon, makeStyles, showError, Tap, useTranslation } from "../../kit";
import type { useRecording } from "./use-recording";

const HOLD_MS = 500;
const DISCARD_DISTANCE = 80;

/** When it happened, not when a busy app got to it. A key press has only the second. */
const timeOf = (event: GestureResponderEvent) => event.nativeEvent.timestamp ?? event.timeStamp;

interface RecordButtonProps {
  recording: ReturnType<typeof useRecording>;
  onSend: () => Promise<unknown>;
}

/** Hold to record and let go to send, or slide left to discard. A short tap records hands-free. */
export function RecordButton({ recording, onSend }: RecordButtonProps) {
  const styles = useRoundStyles();
  const { t } = useTranslation("chat");
  const press = useRef<{ x: number; at: number; began: boolean }>(null);
  const active = recording.startedAt !== null;
  const send = () => void onSend().catch(showError);

  function down(event: GestureResponderEvent) {
    press.current = { x: event.nativeEvent.pageX, at: timeOf(event), began: !recording.isActive() };
    recording.start();
  }

  function up(event: GestureResponderEvent) {
    const { current } = press;
    press.current = null;
    if (!current) return;
    if (current.x - event.nativeEvent.pageX > DISCARD_DISTANCE)
      recording.discard().catch(showError);
    else if (!current.began || timeOf(event) - current.at > HOLD_MS) send();
  }

  return (
    <Tap
      testID="record"
      aria-label={t(active ? "send" : "voice.record")}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={() => (recording.isActive() ? send() : recording.start())}
      pressRetentionOffset={2000}
      onPressIn={down}
      onPressOut={up}
      // Without these a browser misses a quick tap, and shows its menu under a held finger.
      onPress={() => {}}
      onLongPress={() => {}}
      style={[styles.round, active && styles.filled]}
    >
      <Icon icon={active ? ArrowUp : Mic} size={22} tone={active ? "onFill" : "text"} />
    </Tap>
  );
}

export function SendButton({ onPress }: { onPress: () => void }) {
  const styles = useRoundStyles();
  const { t } = useTranslation("chat");
  return (
    <Tap
      testID="send"
      aria-label={t("send")}
      onPress={onPress}
      style={[styles.round, styles.filled]}
    >
      <Icon icon={ArrowUp} size={22} tone="onFill" />
    </Tap>
  );
}

const useRoundStyles = makeStyles((colors) => ({
  round: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  filled: { backgroundColor: colors.fill },
}));
