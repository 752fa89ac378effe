import type { VideoPlayer } from "expo-video";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { onPhoto, radius, space } from "@photo-vault/design";

import { formatDuration, IconButton, Slider, Text, useKeys, useTranslation } from "../../kit";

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
        label={t("position")}
        // While it is held, the slider follows the finger and not the player.
        value={heldAt ?? time}
        max={length || 1}
        onStart={() => setHeldAt(time)}
        onChange={(seconds) => heldAt !== null && seek(player, seconds)}
        onEnd={(seconds) => {
          seek(player, seconds);
          setState({ playing, length, time: seconds });
          setHeldAt(null);
        }}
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
});
