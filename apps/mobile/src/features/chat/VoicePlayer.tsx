import Slider from "@react-native-community/slider";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { size, space } from "@photo-vault/design";

import type { MediaUrl } from "../../device/types";
import { formatDuration, IconButton, Spinner, Text, useTheme, useTranslation } from "../../kit";
import { usePlayback } from "./use-playback";

interface VoicePlayerProps {
  id: string;
  durationMs: number;
  load(signal: AbortSignal): Promise<MediaUrl>;
  onScrub?: (scrubbing: boolean) => void;
}

export function VoicePlayer({ id, durationMs, load, onScrub }: VoicePlayerProps) {
  const { t } = useTranslation("chat");
  const { colors } = useTheme();
  const { playing, loading, seconds, toggle, seek } = usePlayback(id, load);
  // While it is held, the slider follows the finger and not the player.
  const [held, setHeld] = useState<{ from: number; at: number }>();
  const shown = held?.at ?? seconds;

  return (
    <View style={styles.row}>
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
        tapToSeek
        testID="voice-seek"
        aria-label={t("voice.position")}
        value={held?.from ?? seconds}
        maximumValue={durationMs / 1000 || 1}
        onSlidingStart={() => {
          setHeld({ from: seconds, at: seconds });
          onScrub?.(true);
        }}
        onValueChange={(at) => setHeld((now) => now && { ...now, at })}
        onSlidingComplete={(at) => {
          seek(at);
          setHeld(undefined);
          onScrub?.(false);
        }}
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={`${colors.text}55`}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      <Text variant="caption" testID="voice-time">
        {formatDuration(shown > 0 ? shown * 1000 : durationMs)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, marginLeft: -space.sm },
  button: { width: size.touch, height: size.touch, justifyContent: "center" },
  slider: { flex: 1, minWidth: 0, height: size.touch },
});
