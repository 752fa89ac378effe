import pLimit from "p-limit";
import type { LimitFunction } from "p-limit";
import { createStore } from "zustand/vanilla";

import type { InboxEntry, IncomingFile, Slot } from "@photo-vault/vault";

import { later } from "./base.ts";
import type { AccountVault } from "./base.ts";

export interface Draft {
  text: string;
  replyToId: string | null;
}

export type VoiceDraft = InboxEntry<{ peerId: string; durationMs: number }>;

const TEXT = "chat-text";
const VOICE = "chat-voice";
const SAVE_MS = 1000;
const SHORTEST_VOICE_MS = 300;

/** By slot, so that the next unlock waits for what the last lock is still saving. */
const turns = new WeakMap<Slot, LimitFunction>();

/** What is not sent yet. It goes through the inbox, which still takes it once the keys are gone. */
export class Drafts {
  readonly state = createStore(() => ({
    texts: {} as Record<string, Draft>,
    voices: [] as VoiceDraft[],
  }));
  readonly #vault: AccountVault;
  readonly #inTurn: LimitFunction;
  /** Set while there is something to save. */
  #cancelSave: (() => void) | undefined;

  constructor(vault: AccountVault) {
    this.#vault = vault;
    this.#inTurn = turns.get(vault.slot) ?? pLimit(1);
    turns.set(vault.slot, this.#inTurn);
    vault.signal.addEventListener("abort", () => {
      if (this.#cancelSave) this.#save();
      this.state.setState({ texts: {}, voices: [] });
    });
  }

  load(): Promise<void> {
    return this.#inTurn(async () => {
      const texts = (await this.#entries<Record<string, Draft>>(TEXT)).at(-1)?.note ?? {};
      const voices = await this.#entries<VoiceDraft["note"]>(VOICE);
      this.#vault.localKey.reveal();
      this.state.setState({ texts, voices });
    });
  }

  /** Null clears it, and at once, so that a kill cannot bring a sent text back. */
  setText(peerId: string, draft: Draft | null): void {
    if (this.#vault.signal.aborted) return;
    const { [peerId]: _former, ...others } = this.state.getState().texts;
    this.state.setState({ texts: draft ? { ...others, [peerId]: draft } : others });
    if (draft) this.#cancelSave ??= later(this.#vault, SAVE_MS, () => this.#save());
    else this.#save();
  }

  /** Call it as the recorder is told to stop. It works after a lock too. A mere blip is dropped. */
  keepVoice(
    peerId: string,
    stopping: Promise<{ file: IncomingFile; durationMs: number } | null>,
  ): Promise<VoiceDraft | undefined> {
    const { slot, localKey, signal } = this.#vault;
    return this.#inTurn(async () => {
      const recorded = await stopping;
      if (!recorded) return undefined;
      const { file, durationMs } = recorded;
      if (durationMs < SHORTEST_VOICE_MS) return void (await file.release?.());
      const id = await slot.inbox.put(VOICE, [file], { peerId, durationMs });
      await file.release?.();
      if (signal.aborted) return undefined;
      const voice = await slot.inbox.open<VoiceDraft["note"]>(localKey, id);
      this.state.setState(({ voices }) => ({ voices: [...voices, voice] }));
      return voice;
    });
  }

  async dropVoice(voice: VoiceDraft): Promise<void> {
    await this.#vault.slot.inbox.remove(voice);
    this.state.setState(({ voices }) => ({ voices: voices.filter(({ id }) => id !== voice.id) }));
  }

  #save(): void {
    const { inbox, db } = this.#vault.slot;
    const { texts } = this.state.getState();
    this.#cancelSave?.();
    this.#cancelSave = undefined;
    this.#inTurn(async () => {
      const former = await inbox.ids(TEXT);
      if (Object.keys(texts).length > 0) await inbox.put(TEXT, [], texts);
      if (former.length > 0) await db.commit(former.map((id) => inbox.handOver(id)));
      // After a fault the former draft is still there, and the lock tries again.
    }).catch(() => (this.#cancelSave ??= later(this.#vault, 10 * SAVE_MS, () => this.#save())));
  }

  async #entries<Note>(purpose: string): Promise<InboxEntry<Note>[]> {
    const { slot, localKey } = this.#vault;
    const ids = await slot.inbox.ids(purpose);
    const opened = await Promise.allSettled(ids.map((id) => slot.inbox.open<Note>(localKey, id)));
    return opened.flatMap((each) => (each.status === "fulfilled" ? [each.value] : []));
  }
}
