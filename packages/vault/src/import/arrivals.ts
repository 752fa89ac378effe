import pLimit from "p-limit";

import { withOpen } from "@photo-vault/core";

import type { BundleOptions, IncomingFile } from "../inbox/bundle.ts";
import type { Inbox } from "../inbox/inbox.ts";
import type { Placement } from "./describe-item.ts";
import { inspect } from "./inspect.ts";
import { pairUp } from "./pairing.ts";

export const IMPORT_PURPOSE = "import";

/** A "copy" has an original elsewhere. What was "made" in the app has none. */
export type ArrivalSource = "copy" | "made";

/** Loose files on their way into the inbox. They may be the only copy, so a lock does not stop them. */
export class Arrival {
  readonly name: string;
  readonly placement: Placement;
  readonly source: ArrivalSource;
  /** The import that shows this arrival listens here. */
  watcher: BundleOptions = {};
  readonly #files: readonly IncomingFile[];
  readonly #put: (options: BundleOptions) => Promise<string>;
  #stop = new AbortController();
  #entryId: Promise<string> | undefined;

  constructor(
    files: readonly IncomingFile[],
    placement: Placement,
    source: ArrivalSource,
    put: (options: BundleOptions) => Promise<string>,
  ) {
    this.placement = placement;
    this.source = source;
    this.name = files[0]?.name ?? "";
    this.#files = files;
    this.#put = put;
  }

  /** Resolves to the inbox entry. After a failure the files are still held, and this tries again. */
  seal(): Promise<string> {
    this.#entryId ??= this.#put({
      signal: this.#stop.signal,
      onSize: (size) => this.watcher.onSize?.(size),
      onBytes: (count) => this.watcher.onBytes?.(count),
    }).then(
      async (id) => {
        await this.release();
        return id;
      },
      (error: unknown) => {
        this.#entryId = undefined;
        this.#stop = new AbortController();
        throw error;
      },
    );
    return this.#entryId;
  }

  /** The attempt that is running or has succeeded, if any. */
  get sealed(): Promise<string> | undefined {
    return this.#entryId;
  }

  cancel(): void {
    this.#stop.abort();
  }

  async release(): Promise<void> {
    await Promise.allSettled(this.#files.map(async (file) => file.release?.()));
  }
}

/** The arrivals that no import has finished with. Outlives a lock, as the slot does. */
export class Arrivals {
  readonly waiting = new Set<Arrival>();
  /** Inbox entries that were sealed before a kill. */
  readonly leftByEarlierLaunch: readonly string[];
  readonly #inbox: Inbox;
  readonly #limit = pLimit(2);

  constructor(inbox: Inbox, leftByEarlierLaunch: readonly string[]) {
    this.leftByEarlierLaunch = leftByEarlierLaunch;
    this.#inbox = inbox;
  }

  async add(
    files: readonly IncomingFile[],
    placement: Placement,
    source: ArrivalSource = "made",
  ): Promise<Arrival[]> {
    const groups = await pairUp(files, async (file) => ({
      folder: "",
      facts: await withOpen(file.open(), inspect),
    }));
    return groups.map((group) => {
      const arrival = new Arrival(group, placement, source, (options) =>
        this.#limit(() => this.#inbox.put(IMPORT_PURPOSE, group, placement, options)),
      );
      this.waiting.add(arrival);
      // The import that takes this arrival up meets the failure again, and reports it.
      arrival.seal().catch(() => {});
      return arrival;
    });
  }
}
