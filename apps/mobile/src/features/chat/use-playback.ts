import { createAudioPlayer } from "expo-audio";
import type { AudioPlayer } from "expo-audio";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { create } from "zustand";

import { AppError } from "@photo-vault/core";

import type { MediaUrl } from "../../device/types";
import { microphone } from "../../device/voice";
import { showError, useFocused } from "../../kit";
import { useMedia } from "../../session/library";

/** The one recording that is decrypted and may sound. */
const useCurrent = create<{ id: string | null }>(() => ({ id: null }));

export const stopPlayback = () => useCurrent.setState({ id: null });

/** Loads at the first play. Before that, seeking only moves the place where it will start. */
export function usePlayback(id: string, load: (signal: AbortSignal) => Promise<MediaUrl>) {
  const focused = useFocused();
  const isCurrent = useCurrent((current) => current.id === id) && focused;
  const { uri, error } = useMedia(isCurrent ? id : null, async (signal) => {
    await microphone.preparePlayback();
    return load(signal);
  });
  const player = useRef<AudioPlayer>(null);
  const [playing, setPlaying] = useState(false);
  const [seconds, setSeconds] = useState(0);
  const startAt = useEffectEvent(() => seconds);

  useEffect(() => {
    if (!error) return;
    showError(error);
    stopPlayback();
  }, [error]);

  useEffect(() => () => void (useCurrent.getState().id === id && stopPlayback()), [id, focused]);

  useEffect(() => {
    if (!uri) return;
    const made = createAudioPlayer(uri, { updateInterval: 100, allowsExternalPlayback: false });
    player.current = made;
    let started = false;
    const start = async () => {
      started = true;
      if (startAt() > 0) await made.seekTo(startAt());
      if (player.current === made) made.play();
    };
    const listener = made.addListener("playbackStatusUpdate", (status) => {
      if (status.error) showError(new AppError("unsupportedType"));
      if (status.error || status.didJustFinish) {
        setSeconds(0);
        return stopPlayback();
      }
      if (!started) return void (status.isLoaded && start().catch(showError));
      setPlaying(status.playing);
      if (status.playing) setSeconds(status.currentTime);
    });
    if (made.isLoaded) start().catch(showError);
    return () => {
      player.current = null;
      listener.remove();
      made.pause();
      made.remove();
      made.release();
      setPlaying(false);
    };
  }, [uri]);

  return {
    playing,
    seconds,
    loading: isCurrent && !uri,
    toggle() {
      if (!player.current) return useCurrent.setState({ id });
      if (playing) player.current.pause();
      else player.current.play();
      setPlaying(!playing);
    },
    seek(to: number) {
      setSeconds(to);
      player.current?.seekTo(to).catch(showError);
    },
  };
}
