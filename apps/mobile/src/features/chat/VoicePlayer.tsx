import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@photo-vault/design";

import type { MediaUrl } from "../../device/types";
import { formatDuration, IconButton, Slider, Spinner, Text, useTranslation } from "../../kit";
import { usePlayback } from "./use-playback";

interface VoicePlayerProps {
  id: string;
  durationMs: number;
  load(signal: AbortSignal): Promise<MediaUrl>;
  onScrub?: (scrubbing: boolean) => void;
}

export function VoicePlayer({ id, durationMs, load, onScrub }: VoicePlayerProps) {
  const { t } = useTranslation("chat");
  const { playing, loading, seconds, toggle, seek } = usePlayback(id, load);
  // While it is held, the slider follows the finger and not the player.
  const [held, setHeld] = useState<{ from: number; at: number }>();
  const shown = held?.at ?? seconds;

  return (
    <View pointerEvents="box-none" style={styles.row}>
      {loading ? (
        <View style={styles.button}>
          <Spinner />
        </View>
      ) : (
        <IconButton
          filled
          testID="voice-play"
          icon={playing ? Pause : Play}
          label={t(playing ? "voice.pause" : "voice.play")}
          onPress={toggle}
        />
      )}
      <Slider
        testID="voice-seek"
        label={t("voice.position")}
        value={held?.from ?? seconds}
        max={durationMs / 1000 || 1}
        onStart={() => {
          setHeld({ from: seconds, at: seconds });
          onScrub?.(true);
        }}
        onChange={(at) => setHeld((now) => now && { ...now, at })}
        onEnd={(at) => {
          seek(at);
          setHeld(undefined);
          onScrub?.(false);
        }}
      />
      <Text variant="caption" testID="voice-time" style={styles.time}>
        {formatDuration(shown > 0 ? shown * 1000 : durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, marginLeft: -space.sm },
  time: { pointerEvents: "none" },
  button: { width: size.touch, height: size.touch, justifyContent: "center" },
});
