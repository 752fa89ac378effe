import type { Engine, OpenVault } from "@photo-vault/vault";

import { openChat } from "./chat.ts";
import type { Chat } from "./chat.ts";
import type { Message } from "./model.ts";

/** All that a push ever carries. */
export const PUSH_PAYLOAD = "New message";

export interface PushService {
  register(token: string): Promise<void>;
  /** Returns a function that stops listening. */
  onReceive(handler: (payload: typeof PUSH_PAYLOAD) => void): () => void;
}

/** Needs no vendor: `fire` calls the handlers directly, once a device is registered. */
export class LocalPush implements PushService {
  readonly #handlers = new Set<(payload: typeof PUSH_PAYLOAD) => void>();
  #token: string | undefined;

  async register(token: string): Promise<void> {
    this.#token = token;
  }

  onReceive(handler: (payload: typeof PUSH_PAYLOAD) => void): () => void {
    this.#handlers.add(handler);
    return () => void this.#handlers.delete(handler);
  }

  fire(): void {
    if (this.#token) for (const handler of this.#handlers) handler(PUSH_PAYLOAD);
  }
}

export interface Notices {
  /** Without a preview it says only "New message". It replaces the one before it. */
  show(preview?: { username: string; message: Message }): void;
  clear(): void;
}

/** Opens chat with each unlock of the account's vault, and decides what a notification may say. */
export class ChatHost {
  readonly #engine: Pick<Engine, "state" | "link">;
  readonly #push: LocalPush;
  readonly #notices: Notices;
  readonly #chats = new WeakMap<OpenVault, Promise<Chat>>();
  readonly #watched = new Set<{ peerId: string }>();
  #preview: Parameters<Notices["show"]>[0];

  constructor(engine: Pick<Engine, "state" | "link">, push: LocalPush, notices: Notices) {
    this.#engine = engine;
    this.#push = push;
    this.#notices = notices;
    push.onReceive(() => this.#notify());
    engine.state.subscribe((state, before) => {
      const hidden = state.security.stealth && !before.security.stealth;
      // A preview must not outlive the open vault, and the decoy shows nothing of chat.
      if (hidden || state.vault !== before.vault) notices.clear();
      if (state.vault !== before.vault) this.#follow();
    });
    this.#follow();
  }

  /** A failure to open is tried again by the next call. */
  chatOf(vault: OpenVault): Promise<Chat> {
    let opening = this.#chats.get(vault);
    if (!opening) {
      const opened = openChat(vault, (message) => {
        void opened.then((chat) => this.#arrived(vault, chat, message));
      });
      this.#chats.set(vault, (opening = opened));
      opened.catch(() => this.#chats.delete(vault));
    }
    return opening;
  }

  /** A conversation that is on screen needs no notification. Returns a function that ends this. */
  watch(peerId: string): () => void {
    const watch = { peerId };
    this.#watched.add(watch);
    this.#notices.clear();
    return () => void this.#watched.delete(watch);
  }

  #follow(): void {
    const { vault } = this.#engine.state.getState();
    const deviceId = this.#engine.link.access()?.deviceId;
    if (deviceId) void this.#push.register(deviceId);
    if (vault?.account) void this.chatOf(vault);
  }

  #arrived(vault: OpenVault, chat: Chat, message: Message): void {
    const inView = [...this.#watched].some(({ peerId }) => peerId === message.peerId);
    if (inView || vault.signal.aborted) return;
    const username = chat.contacts.get(message.peerId)?.username;
    // A notification would outlast a timer.
    const shown = chat.preferences.getState().previews && username && message.timerSec === null;
    this.#preview = shown ? { username, message } : undefined;
    this.#push.fire();
    this.#preview = undefined;
  }

  #notify(): void {
    const { owner, session, security, phase } = this.#engine.state.getState();
    // "busy" is also the moment of switching to the decoy.
    if (owner !== "account" || session?.kind === "decoy" || phase === "busy") return;
    this.#notices.show(session && !security.stealth ? this.#preview : undefined);
  }
}
