import type { Server } from "@photo-vault/server";
import type { Ports } from "@photo-vault/vault";

import { quickCrypto } from "../node/crypto.ts";
import { HandClock } from "./clock.ts";
import { Disk } from "./disk.ts";
import type { Unflushed } from "./disk.ts";
import { AppProcess } from "./faults.ts";
import { SimulatedGallery } from "./gallery.ts";
import { Keychain, keyValueOver } from "./key-value.ts";
import { SimulatedMotion } from "./motion.ts";
import { SimulatedNetwork } from "./network.ts";
import type { HttpHandler } from "./network.ts";
import { SimulatedPreviews } from "./previews.ts";

export const platforms = ["ios", "android"] as const;

export interface PhoneOptions {
  platform?: Ports["device"]["platform"];
  name?: string;
  server?: { handle: HttpHandler; connect?: Server["connect"] };
  /** Take the place of the simulated ones. */
  ports?: Partial<Ports>;
  /** What an earlier run left in the key store and the settings. */
  secrets?: [string, string][];
  settings?: [string, string][];
}

/** A phone whose parts outlive the app's process, so that a test can kill the app and look. */
export class Phone {
  readonly clock = new HandClock();
  readonly disk = new Disk();
  readonly gallery: SimulatedGallery;
  readonly keychain = new Keychain();
  readonly motion = new SimulatedMotion();
  readonly network = new SimulatedNetwork();
  readonly previews = new SimulatedPreviews();
  readonly settings = new Map<string, string>();
  /** The running app: its call count, faults and kill. A restart replaces it. */
  process: AppProcess;
  readonly #hardware: Ports;

  constructor({
    platform = "ios",
    name = "Test phone",
    server,
    ports,
    ...left
  }: PhoneOptions = {}) {
    for (const [key, value] of left.secrets ?? []) this.keychain.values.set(key, value);
    for (const [key, value] of left.settings ?? []) this.settings.set(key, value);
    this.gallery = new SimulatedGallery(platform);
    this.network.handler = server?.handle;
    this.network.sockets.connect = server?.connect;
    const { now, monotonic, after } = this.clock;
    this.#hardware = {
      device: { platform, name },
      clock: { now, monotonic, after },
      crypto: quickCrypto,
      databases: this.disk.databases,
      files: this.disk.files,
      gallery: this.gallery.port,
      motion: this.motion.port,
      network: this.network.port,
      previews: this.previews.port,
      secrets: this.keychain.port,
      settings: { ...keyValueOver(this.settings), clear: async () => this.settings.clear() },
      sockets: this.network.sockets.port,
      ...ports,
    };
    this.process = new AppProcess(this.#hardware);
  }

  get ports(): Ports {
    return this.process.ports;
  }

  /** Kills the app and starts a new process. Unflushed writes survive, in the system's cache. */
  restart(): Ports {
    this.process.kill();
    this.clock.resetProcess();
    this.disk.resetProcess();
    this.process = new AppProcess(this.#hardware);
    return this.ports;
  }

  powerCut(unflushed: Unflushed = "missing"): Ports {
    this.disk.losePower(unflushed);
    return this.restart();
  }

  /** Deletes the app's data, as an uninstall does. The iOS keychain outlives that. */
  reinstall(): Ports {
    for (const path of this.disk.paths()) this.disk.tamper(path, () => null);
    this.disk.sqlite.clear();
    this.settings.clear();
    if (this.#hardware.device.platform !== "ios") {
      this.keychain.values.clear();
      this.keychain.changeEnrolment();
    }
    return this.restart();
  }

  /** Whether any file, database row, setting or secret holds these bytes unsealed. */
  holds(needle: string | Uint8Array): boolean {
    const rows = [...this.disk.sqlite.values()].flatMap((sqlite) =>
      sqlite
        .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
        .all()
        .flatMap(({ name }) => sqlite.prepare(`SELECT * FROM "${String(name)}"`).all()),
    );
    const stored = [
      ...this.disk.paths().flatMap((path) => [path, this.disk.read(path)]),
      ...rows.flatMap((row) => Object.values(row)),
      ...[...this.settings, ...this.keychain.values].flat(),
    ];
    return stored.some((value) =>
      Buffer.from(value instanceof Uint8Array ? value : String(value)).includes(
        Buffer.from(needle),
      ),
    );
  }
}
