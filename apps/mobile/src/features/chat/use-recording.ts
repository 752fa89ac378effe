import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { Chat, VoiceDraft } from "@photo-vault/chat";
import { AppError, limits } from "@photo-vault/core";
import type { IncomingFile } from "@photo-vault/vault";

import { microphone } from "../../device/voice";
import { showError, useFocused } from "../../kit";
import { getEngine, useVault, withSystemDialog } from "../../session/engine";
import { stopPlayback } from "./use-playback";

type Started = { stop(): Promise<IncomingFile>; at: number };

/** A lock, leaving the screen or the time limit ends a recording, and keeps it as a draft. */
export function useRecording(chat: Chat, peerId: string) {
  const { signal, ports } = useVault();
  const focused = useFocused();
  const take = useRef<Promise<Started | null>>(null);
  const [startedAt, setStartedAt] = useState<number | null>(null);

  async function begin(): Promise<Started | null> {
    if (!(await microphone.isAllowed())) {
      if (!(await withSystemDialog(microphone.request))) throw new AppError("noPermission");
    }
    // The finger may have left, or the vault locked, while the system asked.
    if (!take.current) return null;
    const stop = await microphone.record();
    return { stop, at: ports.clock.monotonic() };
  }

  function start(): void {
    if (take.current) return;
    stopPlayback();
    const starting = begin().catch((error: unknown) => {
      showError(error);
      if (take.current === starting) take.current = null;
      return null;
    });
    take.current = starting;
    void starting.then((started) => take.current === starting && setStartedAt(started?.at ?? null));
  }

  async function end() {
    const ending = take.current;
    take.current = null;
    setStartedAt(null);
    const started = await ending;
    if (!started) return null;
    const durationMs = Math.round(ports.clock.monotonic() - started.at);
    return { file: await started.stop(), durationMs };
  }

  async function keep(): Promise<VoiceDraft | undefined> {
    if (!take.current) return undefined;
    return getEngine().keepTemporaryFiles(() => chat.drafts.keepVoice(peerId, end()));
  }

  const interrupt = useEffectEvent(() => void keep().catch(showError));
  useEffect(() => {
    const stop = () => interrupt();
    signal.addEventListener("abort", stop);
    return () => {
      signal.removeEventListener("abort", stop);
      stop();
    };
  }, [signal, focused]);
  useEffect(() => {
    if (startedAt !== null) return ports.clock.after(limits.voiceMs, () => interrupt());
  }, [ports, startedAt]);

  return {
    /** On the monotonic clock. Null while nothing is recorded. */
    startedAt,
    isActive: () => take.current !== null,
    start,
    keep,
    discard: async () => (await end())?.file.release?.(),
  };
}
