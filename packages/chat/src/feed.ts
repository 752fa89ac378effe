import pLimit from "p-limit";

import { chatRoutes, contactsChanged, messageEvents } from "@photo-vault/core";
import type { Changes } from "@photo-vault/core";
import { rerun } from "@photo-vault/vault";

import { later, readValue, writeValue } from "./base.ts";
import type { Message } from "./model.ts";
import { takeIn } from "./take-in.ts";
import type { Parts } from "./take-in.ts";

const RETRY_MS = 5000;

/** Follows the account's feed: by events while none is missed, and by asking otherwise. */
export class Feed {
  readonly #parts: Parts;
  readonly #onArrival: (messages: Message[]) => void;
  readonly #inTurn = pLimit(1);
  #position = 0;
  #cancelRetry = () => {};

  constructor(parts: Parts, onArrival: (messages: Message[]) => void) {
    this.#parts = parts;
    this.#onArrival = onArrival;
  }

  async start(): Promise<void> {
    const { vault } = this.#parts;
    const { live } = vault.account;
    this.#position = (await readValue<number>(vault, "position")) ?? 0;
    for (const event of Object.values(messageEvents)) {
      live.on(event, (changes) => {
        this.#inTurn(() => this.#hear(changes)).catch(() => this.keepUp());
      });
    }
    live.on(contactsChanged, () => this.keepUp());
  }

  /** Resolves once this device has all that the server had at the call. */
  readonly catchUp = rerun(async () => {
    await this.#parts.contacts.refresh();
    await this.#inTurn(() => this.#pull());
  });

  /** Catches up in the background, and keeps trying for as long as the socket is up. */
  keepUp(): void {
    const { vault } = this.#parts;
    this.#cancelRetry();
    if (!vault.account.live.status.getState().connected) return;
    this.catchUp().catch(() => {
      this.#cancelRetry();
      this.#cancelRetry = later(vault, RETRY_MS, () => this.keepUp());
    });
  }

  /** The next catch-up reads the whole feed again. */
  rewind(): Promise<void> {
    const { vault, contacts } = this.#parts;
    return this.#inTurn(async () => {
      await vault.slot.db.commit([await writeValue(vault, "position", 0)]);
      this.#position = 0;
      await contacts.refresh();
      await this.#pull();
    });
  }

  async #hear(changes: Changes): Promise<void> {
    if (changes.to <= this.#position) return;
    await (changes.from === this.#position ? this.#apply(changes) : this.#pull());
  }

  async #pull(): Promise<void> {
    const { account, signal } = this.#parts.vault;
    for (let more = true; more;) {
      const page = await account.api.call(chatRoutes.feed, { from: this.#position }, signal);
      await this.#apply(page);
      more = page.more && page.to > page.from;
    }
  }

  async #apply({ to, now, messages }: Changes): Promise<void> {
    const { vault, history, contacts } = this.#parts;
    history.setNow(now);
    if (messages.some((view) => !view.gone && !contacts.get(view.peerId))) await contacts.refresh();
    const arrived = await history.inTurn(async () => {
      const arrived = await takeIn(this.#parts, messages, await writeValue(vault, "position", to));
      this.#position = to;
      await history.purge();
      return arrived;
    });
    if (arrived.length > 0) this.#onArrival(arrived);
  }
}
