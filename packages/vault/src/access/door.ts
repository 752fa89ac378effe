import { AppError, SecretKey } from "@photo-vault/core";

import { Live } from "../account/live.ts";
import { rekeyVault } from "../library/rekey.ts";
import { openVault } from "../open-vault.ts";
import type { Session } from "../session.ts";
import { keyringFacts } from "./context.ts";
import type { AccessContext } from "./context.ts";
import type { Holdings } from "./keyring.ts";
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
  lock(phase: "locked" | "busy" | "welcome", faceDown = false): void {
    const { state, keyring, sweeper } = this.#context;
    const ending = this.#stretch;
    this.#stretch = new AbortController();
    this.#deviceKey = undefined;
    ending.abort();
    const lock = { count: state.getState().lock.count + 1, faceDown };
    state.setState({ ...nothingOpen, ...keyringFacts(keyring), phase, lock });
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
    const holdings = await keyring.holdings(this.hold(deviceKey, signal));
    await this.#finishDemoMove(deviceKey, holdings, signal);
    const { vaultKey, profile, hasDecoy } = holdings;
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

  async openKeptDemo(deviceKey: SecretKey, signal: AbortSignal): Promise<void> {
    const { keyring } = this.#context;
    const { demoKey } = await keyring.holdings(deviceKey);
    deviceKey.destroy();
    const { keptDemo } = keyring.ring.slots;
    if (demoKey === null || keptDemo === null) throw new AppError("notFound");
    const key = keyring.keyOf(demoKey);
    this.#publish(await this.#start(keptDemo, { kind: "demo", key, signal }), signal);
  }

  /** For a shake. The real vault is locked before this returns its promise. */
  switchToDecoy(): Promise<void> {
    return this.swap(async (deviceKey, signal) => {
      const { keyring } = this.#context;
      const { decoyKey } = await keyring.holdings(deviceKey);
      deviceKey.destroy();
      await this.openDecoy(keyring.keyOf(decoyKey), signal);
    });
  }

  /** Locks the real vault at once, and then opens another. If that fails, the Lock screen is left. */
  async swap(open: (deviceKey: SecretKey, signal: AbortSignal) => Promise<void>): Promise<void> {
    const copy = new SecretKey(this.#context.ports.crypto, this.deviceKey().reveal());
    this.lock("busy");
    const { signal } = this;
    try {
      await open(this.hold(copy, signal), signal);
    } catch (error) {
      if (!signal.aborted) this.lock("locked");
      throw error;
    }
  }

  /**
   * Puts what is still under the demo's key under the account's. The demo's key goes only at a
   * later unlock that finds nothing left, so a write that was late at the first one is not lost.
   */
  async #finishDemoMove(
    deviceKey: SecretKey,
    { demoKey, vaultKey }: Holdings,
    signal: AbortSignal,
  ) {
    const { keyring, slots } = this.#context;
    if (demoKey === null || keyring.ring.slots.keptDemo !== null) return;
    const from = this.hold(keyring.keyOf(demoKey), signal);
    const to = this.hold(keyring.keyOf(vaultKey), signal);
    const slot = await slots.open(keyring.ring.slots.main);
    const statements = await rekeyVault(slot, from, to);
    if (statements.length > 0) await slot.db.commit(statements);
    else await keyring.change(deviceKey, { demoKey: null });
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
    state.setState({ ...nothingOpen, ...keyringFacts(keyring), ...opened, phase: "open" });
  }
}
