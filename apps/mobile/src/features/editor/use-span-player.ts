import type { VideoPlayer } from "expo-video";
import { useEffect, useEffectEvent, useState } from "react";

import type { Span } from "@photo-vault/studio";

const POLL_MS = 80;
/** A player may land a little before the time that it was sent to. */
const SLACK_SECONDS = 0.15;

function seek(player: VideoPlayer, seconds: number) {
  player.currentTime = seconds;
}

/** Plays only what is kept: it jumps over the cuts, and stops at the last end. */
export function useSpanPlayer(player: VideoPlayer | null, spans: Span[]) {
  const [state, setState] = useState({ playing: false, time: 0 });
  const spanFrom = (time: number) => spans.find(({ end }) => time < end - SLACK_SECONDS / 3);

  const follow = useEffectEvent((active: VideoPlayer) => {
    const { playing, currentTime: time } = active;
    setState({ playing, time });
    if (!playing) return;
    const span = spanFrom(time);
    if (!span) active.pause();
    else if (time < span.start - SLACK_SECONDS) seek(active, span.start);
  });
  useEffect(() => {
    if (!player) return;
    const timer = setInterval(() => follow(player), POLL_MS);
    return () => clearInterval(timer);
  }, [player]);

  return {
    ...state,
    toggle() {
      if (!player || player.playing) return player?.pause();
      if (!spanFrom(player.currentTime)) seek(player, spans[0]?.start ?? 0);
      player.play();
    },
    show(seconds: number) {
      player?.pause();
      if (player) seek(player, seconds);
    },
  };
}
