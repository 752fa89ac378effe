import { AppError } from "@photo-vault/core";
import type { SecretKey } from "@photo-vault/core";

import { Live } from "../account/live.ts";
import { openVault } from "../open-vault.ts";
import type { Session } from "../session.ts";
import { keyringFacts } from "./context.ts";
import type { AccessContext } from "./context.ts";
import { nothingOpen } from "./state.ts";
import type { EngineState } from "./state.ts";

/**
 * The one place where a vault opens and locks. Every way in takes `signal` before its first
 * await, so a lock that comes while it is under way wins.
 */
export class Door {
  readonly #context: AccessContext;
  #stretch = new AbortController();
  #deviceKey: SecretKey | undefined;
  /** Whether any vault has been open since launch. */
  hasOpened = false;

  constructor(context: AccessContext) {
    this.#context = context;
  }

  /** Aborts at the next lock. */
  get signal(): AbortSignal {
    return this.#stretch.signal;
  }

  /** Throws unless the real vault is open: the decoy can change nothing. */
  deviceKey(): SecretKey {
    if (this.#deviceKey) return this.#deviceKey;
    throw new AppError(this.#context.state.getState().session ? "forbidden" : "locked");
  }

  /** Nothing here waits: when it returns, the keys are gone and the new phase is out. */
  lock(phase: "locked" | "busy" | "welcome"): void {
    const { state, sweeper } = this.#context;
    const ending = this.#stretch;
    this.#stretch = new AbortController();
    this.#deviceKey = undefined;
    ending.abort();
    state.setState({ ...nothingOpen, phase });
    sweeper.sweep();
  }

  /** Has `key` destroyed when `signal` aborts. Throws `locked` if it already has. */
  hold(key: SecretKey, signal: AbortSignal): SecretKey {
    signal.addEventListener("abort", () => key.destroy());
    if (!signal.aborted) return key;
    key.destroy();
    throw new AppError("locked");
  }

  async openReal(deviceKey: SecretKey, signal: AbortSignal): Promise<void> {
    const { ports, keyring, link } = this.#context;
    const { vaultKey, profile, hasDecoy } = await keyring.holdings(this.hold(deviceKey, signal));
    const { slots } = keyring.ring;
    const account = profile && {
      userId: profile.id,
      username: profile.username,
      api: link,
      live: new Live(ports, link, signal),
    };
    const opened = await this.#start(slots.main, {
      kind: account ? "account" : "demo",
      key: keyring.keyOf(vaultKey),
      signal,
      ...(account && { account }),
    });
    const hasKeptDemo = slots.keptDemo !== null;
    this.#publish({ ...opened, profile, hasDecoy, hasKeptDemo }, signal, deviceKey);
  }

  async openDecoy(key: SecretKey, signal: AbortSignal): Promise<void> {
    const { spare } = this.#context.keyring.ring.slots;
    this.#publish(await this.#start(spare, { kind: "decoy", key, signal }), signal);
  }

  /** Locks at once, and then opens another vault. If that fails, the Lock screen is what is left. */
  async swap(open: (signal: AbortSignal) => Promise<void>): Promise<void> {
    this.lock("busy");
    const { signal } = this;
    try {
      await open(signal);
    } catch (error) {
      if (!signal.aborted) this.lock("locked");
      throw error;
    }
  }

  async #start(slotName: string, parts: Omit<Session, "ports" | "slot">) {
    const { ports, slots, sweeper } = this.#context;
    this.hold(parts.key, parts.signal);
    try {
      const session: Session = { ...parts, ports, slot: await slots.open(slotName) };
      await sweeper.settle();
      return { session, vault: await openVault(session) };
    } catch (error) {
      // Whatever had started must stop.
      if (!parts.signal.aborted) this.lock("locked");
      throw error;
    }
  }

  #publish(opened: Partial<EngineState>, signal: AbortSignal, deviceKey?: SecretKey): void {
    if (signal.aborted) throw new AppError("locked");
    const { state, keyring } = this.#context;
    this.#deviceKey = deviceKey;
    this.hasOpened = true;
    state.setState({ ...nothingOpen, ...keyringFacts(keyring), ...opened, phase: "open" });
  }
}
