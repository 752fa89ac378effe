import {
  AppError,
  codeOf,
  fromBase64,
  KEY_BYTES,
  randomId,
  SecretKey,
  toBase64,
} from "@photo-vault/core";
import type { Argon2Cost, Profile } from "@photo-vault/core";

import type { Ports } from "../ports/index.ts";
import type { DeviceStore } from "./device-store.ts";
import { checkNewPin, hasDeviceSecret, keyFromPin, makeDeviceSecret } from "./pin.ts";
import type { PinStretch } from "./pin.ts";

const KEYRING = "keyring";

export type Side = "main" | "spare";

/** What the device key opens. Keys are in base64. */
export interface Holdings {
  vaultKey: string;
  /** Null in the demo. */
  profile: Profile | null;
  decoyKey: string;
  hasDecoy: boolean;
  /** Held until its items have moved to the account, or for as long as they are kept apart. */
  demoKey: string | null;
}

/** Nothing here shows whether a decoy is set: an unused spare wrap is under a key nobody holds. */
export interface Ring {
  stretch: PinStretch;
  ownerId: string | null;
  /** Names are random, so a new key can never meet an earlier vault's data. */
  slots: { main: string; spare: string; keptDemo: string | null };
  /** The device key under the PIN. */
  main: string;
  /** The decoy's key under the decoy PIN. */
  spare: string;
  /** The device key under the vault's key, for a PIN reset by password. */
  rescue: string;
  /** The device key under a key that biometrics release. */
  biometric: string | null;
  holdings: string;
}

/** The wrapped keys of this device. Every change is one flushed write. Call one change at a time. */
export class Keyring {
  readonly #ports: Ports;
  readonly #store: DeviceStore;
  #ring: Ring | null;

  static async load(ports: Ports, store: DeviceStore): Promise<Keyring> {
    return new Keyring(ports, store, await store.get<Ring>(KEYRING));
  }

  private constructor(ports: Ports, store: DeviceStore, ring: Ring | null) {
    this.#ports = ports;
    this.#store = store;
    this.#ring = ring;
  }

  get exists(): boolean {
    return this.#ring !== null;
  }

  get ring(): Ring {
    if (!this.#ring) throw new AppError("locked");
    return this.#ring;
  }

  /** Returns the new device key. */
  async create(pin: string, cost: Argon2Cost, vaultKey: SecretKey, profile: Profile | null) {
    checkNewPin(pin);
    const { crypto } = this.#ports;
    await makeDeviceSecret(this.#ports);
    const stretch = { salt: toBase64(crypto.randomBytes(16)), cost };
    const deviceKey = this.randomKey();
    const holdings: Holdings = {
      vaultKey: toBase64(vaultKey.reveal()),
      profile,
      decoyKey: toBase64(crypto.randomBytes(KEY_BYTES)),
      hasDecoy: false,
      demoKey: null,
    };
    await this.#save({
      stretch,
      slots: { main: randomId(crypto), spare: randomId(crypto), keptDemo: null },
      main: await wrap(await keyFromPin(this.#ports, pin, stretch), "main", deviceKey),
      spare: await this.#unusedSpare(),
      biometric: null,
      ...(await this.#sealHoldings(deviceKey, holdings)),
    });
    return deviceKey;
  }

  /** One derivation and both wraps, whatever the PIN, so that the time taken tells nothing. */
  async tryPin(pin: string): Promise<{ side: Side; key: SecretKey } | null> {
    const pinKey = await keyFromPin(this.#ports, pin, this.ring.stretch);
    const [main, spare] = await Promise.all([
      this.#unwrap(pinKey, "main"),
      this.#unwrap(pinKey, "spare"),
    ]);
    pinKey.destroy();
    if (main) return { side: "main", key: main };
    return spare && { side: "spare", key: spare };
  }

  holdings(deviceKey: SecretKey): Promise<Holdings> {
    return deviceKey.openJson<Holdings>("holdings", fromBase64(this.ring.holdings));
  }

  async change(deviceKey: SecretKey, change: Partial<Holdings>, ring: Partial<Ring> = {}) {
    const holdings = { ...(await this.holdings(deviceKey)), ...change };
    await this.#save({ ...this.ring, ...ring, ...(await this.#sealHoldings(deviceKey, holdings)) });
  }

  async setPin(deviceKey: SecretKey, pin: string): Promise<void> {
    checkNewPin(pin);
    if (!(await hasDeviceSecret(this.#ports))) {
      // The decoy's items stay, and come back with the next decoy PIN.
      await this.setDecoyPin(deviceKey, null);
      await makeDeviceSecret(this.#ports);
    }
    await this.#save({ ...this.ring, main: await this.#wrapUnderPin(pin, "main", deviceKey) });
  }

  async setDecoyPin(deviceKey: SecretKey, pin: string | null): Promise<void> {
    const decoyKey = this.keyOf((await this.holdings(deviceKey)).decoyKey);
    const spare = await (pin === null
      ? this.#unusedSpare()
      : this.#wrapUnderPin(pin, "spare", decoyKey));
    decoyKey.destroy();
    await this.change(deviceKey, { hasDecoy: pin !== null }, { spare });
  }

  /** The device key, for someone who has shown the account's password. */
  async rescue(accountKey: SecretKey): Promise<SecretKey> {
    const deviceKey = await this.#unwrap(accountKey, "rescue");
    if (!deviceKey) throw new AppError("wrongAccount");
    return deviceKey;
  }

  async enrolBiometrics(deviceKey: SecretKey, prompt: string): Promise<void> {
    const released = this.randomKey();
    await this.#ports.secrets.biometric.set(toBase64(released.reveal()), prompt);
    await this.#save({ ...this.ring, biometric: await wrap(released, "biometric", deviceKey) });
  }

  async dropBiometrics(): Promise<void> {
    await this.#save({ ...this.ring, biometric: null });
    await this.#ports.secrets.biometric.remove();
  }

  /** The device key, or null once the enrolled faces or fingers have changed. */
  async tryBiometrics(prompt: string): Promise<SecretKey | null> {
    const value = await this.#ports.secrets.biometric.get(prompt);
    if (value === null) return null;
    const released = this.keyOf(value);
    return this.#unwrap(released, "biometric").finally(() => released.destroy());
  }

  /** For a wipe, which empties the store itself. */
  forget(): void {
    this.#ring = null;
  }

  keyOf(base64: string): SecretKey {
    return new SecretKey(this.#ports.crypto, fromBase64(base64));
  }

  randomKey(): SecretKey {
    return new SecretKey(this.#ports.crypto, this.#ports.crypto.randomBytes(KEY_BYTES));
  }

  async #wrapUnderPin(pin: string, side: Side, key: SecretKey): Promise<string> {
    checkNewPin(pin);
    const pinKey = await keyFromPin(this.#ports, pin, this.ring.stretch);
    const other = await this.#unwrap(pinKey, side === "main" ? "spare" : "main");
    other?.destroy();
    if (other) throw new AppError("pinInUse");
    return wrap(pinKey, side, key);
  }

  #unusedSpare(): Promise<string> {
    return wrap(this.randomKey(), "spare", this.randomKey());
  }

  async #unwrap(key: SecretKey, name: WrapName): Promise<SecretKey | null> {
    const box = this.ring[name];
    if (box === null) return null;
    try {
      const secret = await key.open(`keyring/${name}`, fromBase64(box));
      const unwrapped = new SecretKey(this.#ports.crypto, secret);
      secret.fill(0);
      return unwrapped;
    } catch (error) {
      if (codeOf(error) === "damaged") return null;
      throw error;
    }
  }

  async #sealHoldings(deviceKey: SecretKey, holdings: Holdings) {
    // "true" is a letter shorter than "false", and the sealed length would show which it is.
    const padded = { ...holdings, padding: holdings.hasDecoy ? " " : "" };
    return {
      ownerId: holdings.profile?.id ?? null,
      rescue: await wrap(this.keyOf(holdings.vaultKey), "rescue", deviceKey),
      holdings: toBase64(await deviceKey.sealJson("holdings", padded)),
    };
  }

  async #save(ring: Ring): Promise<void> {
    await this.#store.set(KEYRING, ring);
    this.#ring = ring;
  }
}

type WrapName = Side | "rescue" | "biometric";

/** Uses `wrapper` up. */
async function wrap(wrapper: SecretKey, name: WrapName, key: SecretKey): Promise<string> {
  const box = await wrapper.seal(`keyring/${name}`, Uint8Array.from(key.reveal()));
  wrapper.destroy();
  return toBase64(box);
}
