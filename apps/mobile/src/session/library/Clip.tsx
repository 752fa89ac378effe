import { useVideoPlayer, VideoView } from "expo-video";
import type { VideoPlayer } from "expo-video";
import { useEffectEvent, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";

interface ClipProps {
  uri: string;
  /** Given the player once it can play, and null when it is gone. */
  onPlayer?: (player: VideoPlayer | null) => void;
  onFail: () => void;
}

/**
 * Plays at once. It has none of the system's controls: their full screen, picture in picture and
 * casting would all stay in view above the lock.
 */
export function Clip({ uri, onPlayer, onFail }: ClipProps) {
  const view = useRef<VideoView>(null);
  const player = useVideoPlayer(uri, (made) => {
    made.allowsExternalPlayback = false;
  });
  const report = useEffectEvent((ready: VideoPlayer | null) => onPlayer?.(ready));
  const fail = useEffectEvent(onFail);

  // A layout effect, so that whoever holds the player lets go before it is released.
  useLayoutEffect(() => {
    let started = false;
    const onStatus = ({ status }: Pick<VideoPlayer, "status">) => {
      if (status === "error") return fail();
      if (status !== "readyToPlay" || started) return;
      started = true;
      // A browser without the codec reports no error, only a picture with no width.
      if (view.current?.nativeRef.current?.videoWidth === 0) return fail();
      player.play();
      report(player);
    };
    const listener = player.addListener("statusChange", onStatus);
    onStatus(player);
    return () => {
      listener.remove();
      report(null);
    };
  }, [player]);

  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <VideoView
        ref={view}
        player={player}
        playsInline
        contentFit="contain"
        nativeControls={false}
        allowsPictureInPicture={false}
        allowsVideoFrameAnalysis={false}
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: "100%", height: "100%" } });
