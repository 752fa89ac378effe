import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { Device, type DeviceOptions } from "./device.ts";
import { Server } from "./server.ts";

/** A server and its devices in one temporary folder, for tests, benchmarks and screenshots. */
export class Rig {
  readonly devices: Device[] = [];
  readonly folder: string;
  readonly server: Server;

  private constructor(folder: string, server: Server) {
    this.folder = folder;
    this.server = server;
  }

  static async start(serverEnv: Record<string, string> = {}, installed?: string): Promise<Rig> {
    const folder = await mkdtemp(join(tmpdir(), "vault-e2e-"));
    const server = new Server(join(folder, "server"), serverEnv, installed);
    await server.start();
    return new Rig(folder, server);
  }

  /** Opens one more device at the Welcome screen. */
  async newDevice(options?: DeviceOptions): Promise<Device> {
    const profile = await mkdtemp(join(this.folder, "device-"));
    const device = await Device.open(profile, this.server.url, options);
    this.devices.push(device);
    return device;
  }

  async [Symbol.asyncDispose](): Promise<void> {
    for (const device of this.devices) await device.close();
    await this.server.stop();
    await rm(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
