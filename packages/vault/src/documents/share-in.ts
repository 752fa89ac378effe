import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";
import type { StoreApi } from "zustand/vanilla";

import { AppError, codeOf, limits, withOpen } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import type { EngineState } from "../access/state.ts";
import { inspect } from "../import/inspect.ts";
import { pairUp } from "../import/pairing.ts";
import type { IncomingFile } from "../inbox/bundle.ts";
import type { InboxEntry } from "../inbox/inbox.ts";
import type { Library } from "../library/library.ts";
import type { Slot } from "../storage/slot.ts";

const PURPOSE = "share";

interface Host {
  state: StoreApi<EngineState>;
  mainSlot(): Promise<Slot | null>;
}

export interface SharedFiles {
  /** Sealed, and waiting for the user to say where they go. */
  entries: InboxEntry[];
  /** How many are still being sealed. */
  arriving: number;
  refused: { name: string; error: ErrorCode }[];
}

type Progress = Omit<SharedFiles, "entries">;

/** Files from other apps. They are sealed at once, locked or not, and wait for a vault to open. */
export class ShareIn {
  readonly changes = createStore(() => ({ revision: 0, deliveries: 0 }));
  readonly #host: Host;
  /** By slot, so that the decoy learns nothing of what came for the real vault. */
  readonly #progress = new WeakMap<Slot, Progress>();
  /** By unlock, so that what an import or a chat did not finish with is offered again. */
  readonly #handedOver = new WeakMap<Library, string[]>();
  readonly #limit = pLimit(2);

  constructor(host: Host) {
    this.#host = host;
  }

  /** Each file succeeds or fails alone. A Live Photo's two files stay together. */
  async receive(files: readonly IncomingFile[]): Promise<void> {
    if (files.length === 0) return;
    if (files.length > limits.importItems) throw new AppError("tooManyItems");
    const slot = await this.#slot();
    const progress = this.#progressOf(slot);
    progress.arriving += files.length;
    this.changes.setState(({ deliveries }) => ({ deliveries: deliveries + 1 }));
    this.#changed();
    const groups = await pairUp(files, async (file) => ({
      folder: "",
      facts: await withOpen(file.open(), inspect),
    }));
    await this.#limit.map(groups, async (group) => {
      const error = await slot.inbox.put(PURPOSE, group, null).then(() => null, codeOf);
      if (error) progress.refused.push({ name: group[0]?.name ?? "", error });
      // With a full disk the temporary copy stays, and the next launch takes it in.
      if (error !== "diskFull")
        await Promise.allSettled(group.map(async (file) => file.release?.()));
      progress.arriving -= group.length;
      this.#changed();
    });
  }

  async list(library: Library): Promise<SharedFiles> {
    const { slot, localKey } = library;
    const { arriving, refused } = this.#progressOf(slot);
    const taken = new Set(this.#handedOver.get(library));
    const ids = (await slot.inbox.ids(PURPOSE)).filter((id) => !taken.has(id));
    const opened = await Promise.allSettled(ids.map((id) => slot.inbox.open(localKey, id)));
    const entries = opened.flatMap((each) => (each.status === "fulfilled" ? [each.value] : []));
    return { entries, arriving, refused: [...refused] };
  }

  /** Stops listing entries that an import or a chat is taking over, and what was refused. */
  handOver(library: Library, entries: readonly InboxEntry[]): void {
    const earlier = this.#handedOver.get(library) ?? [];
    this.#handedOver.set(library, [...earlier, ...entries.map(({ id }) => id)]);
    this.#progressOf(library.slot).refused = [];
  }

  /** Deletes those of the entries that nothing has taken over, and forgets what was refused. */
  async discard({ slot }: Library, entries: readonly InboxEntry[]): Promise<void> {
    for (const entry of entries) await slot.inbox.remove(entry);
    this.#progressOf(slot).refused = [];
    this.#changed();
  }

  /** The open vault's, else the real vault's. On a new device, that of the first to open. */
  async #slot(): Promise<Slot> {
    const { state } = this.#host;
    const { vault, phase } = state.getState();
    const slot = vault?.slot ?? (phase === "locked" ? await this.#host.mainSlot() : null);
    if (slot) return slot;
    if (state.getState().phase === phase) {
      await new Promise<void>((resolve) => {
        const stop = state.subscribe(() => {
          stop();
          resolve();
        });
      });
    }
    return this.#slot();
  }

  #progressOf(slot: Slot): Progress {
    const progress = this.#progress.get(slot) ?? { arriving: 0, refused: [] };
    this.#progress.set(slot, progress);
    return progress;
  }

  #changed(): void {
    this.changes.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}
