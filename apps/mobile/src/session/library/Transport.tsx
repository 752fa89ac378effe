import Slider from "@react-native-community/slider";
import type { VideoPlayer } from "expo-video";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { onPhoto, radius, size, space } from "@photo-vault/design";

import { formatDuration, IconButton, Text, useKeys, useTheme, useTranslation } from "../../kit";

const POLL_MS = 200;
const SKIP_SECONDS = 5;

const stateOf = ({ playing, currentTime, duration }: VideoPlayer) => ({
  playing,
  time: currentTime,
  length: Number.isFinite(duration) ? duration : 0,
});

function seek(player: VideoPlayer, seconds: number) {
  player.currentTime = seconds;
}

/** Play, pause and seek. */
export function Transport({ player }: { player: VideoPlayer }) {
  const { t } = useTranslation("viewer");
  const { colors } = useTheme();
  const [{ playing, time, length }, setState] = useState(() => stateOf(player));
  const [heldAt, setHeldAt] = useState<number | null>(null);

  useEffect(() => {
    const timer = setInterval(() => setState(stateOf(player)), POLL_MS);
    return () => clearInterval(timer);
  }, [player]);

  function toggle() {
    if (player.playing) return player.pause();
    if (player.currentTime >= length - 0.1) seek(player, 0);
    player.play();
  }

  useKeys({
    k: toggle,
    j: () => player.seekBy(-SKIP_SECONDS),
    l: () => player.seekBy(SKIP_SECONDS),
  });

  return (
    <View style={styles.row}>
      <IconButton
        filled
        icon={playing ? Pause : Play}
        label={t(playing ? "pause" : "play")}
        onPress={toggle}
      />
      <Text variant="caption" testID="video-time">
        {formatDuration(1000 * time)}
      </Text>
      <Slider
        testID="video-seek"
        aria-label={t("position")}
        // While it is held, the slider follows the finger and not the player.
        value={heldAt ?? time}
        maximumValue={length || 1}
        onSlidingStart={() => setHeldAt(time)}
        onValueChange={(seconds) => heldAt !== null && seek(player, seconds)}
        onSlidingComplete={(seconds) => {
          seek(player, seconds);
          setState({ playing, length, time: seconds });
          setHeldAt(null);
        }}
        tapToSeek
        minimumTrackTintColor={colors.text}
        maximumTrackTintColor={colors.tertiary}
        thumbTintColor={colors.text}
        style={styles.slider}
      />
      <Text variant="caption">{formatDuration(1000 * length)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingRight: space.md,
    borderRadius: radius.card,
    backgroundColor: onPhoto.backing,
  },
  slider: { flex: 1, height: size.touch },
});
