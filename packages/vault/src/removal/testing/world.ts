import { accountOf, Device, readFromPhone, readFromServer, TEST_PIN } from "@photo-vault/test-kit";
import type { SimulatedAsset, TestServer } from "@photo-vault/test-kit";

import type { Item } from "../../library/model.ts";

export interface Setting {
  platform: "ios" | "android";
  cloud: boolean;
}

let accounts = 0;

/** One user's phone and account, with a witness at each deletion from the gallery. */
export class World {
  readonly server: TestServer;
  readonly device: Device;
  readonly username: string | undefined;
  /** Each original that was deleted while an independent reader could not recover it. */
  readonly losses: string[] = [];
  /** Undoes the faults that last for one piece of work. */
  readonly passing: (() => void)[] = [];
  powerCut: "missing" | "cutShort" | "zeroed" | undefined;
  #second: Device | undefined;

  static async create(server: TestServer, { platform, cloud }: Setting): Promise<World> {
    const username = cloud ? `user${accounts++}` : undefined;
    const device = await (username
      ? Device.signUp(server, username, { platform })
      : Device.demo({ platform }));
    return new World(server, device, username);
  }

  private constructor(server: TestServer, device: Device, username: string | undefined) {
    this.server = server;
    this.device = device;
    this.username = username;
    device.phone.gallery.onDelete = (assets) => this.#witness(assets);
  }

  asset(choice: number): SimulatedAsset | undefined {
    const assets = [...this.device.phone.gallery.assets.values()];
    return assets[choice % assets.length];
  }

  /** Mostly an item whose original is still there, since faults matter most for those. */
  async item(choice: number, device = this.device): Promise<Item | undefined> {
    const listed = await this.device.vault.slot.db.query<{ id: string }>(
      "SELECT item_id AS id FROM originals ORDER BY rowid",
    );
    const id = listed[choice % listed.length]?.id;
    return (await device.vault.records.read<Item>(id ? [id] : []))[0];
  }

  async second(): Promise<Device | undefined> {
    if (this.username) this.#second ??= await Device.signIn(this.server, this.username);
    await this.#second?.cloud.sync();
    return this.#second;
  }

  /** Runs work that may be killed, locked or failed, then brings the phone back to rest. */
  async attempt(work: Promise<unknown>): Promise<void> {
    const { device } = this;
    await device.phone.process.survives(work.catch(() => {}));
    for (const undo of this.passing.splice(0)) undo();
    if (!device.phone.process.alive) await device.relaunch(this.powerCut);
    if (!device.engine.state.getState().vault) await device.unlock();
    await device.vault.imports.idle();
    await device.vault.removal.resume();
    await device.vault.cloud?.sync();
    await device.vault.cloud?.placeFiles();
  }

  async close(): Promise<void> {
    await this.device.engine.close();
    await this.#second?.engine.close();
  }

  async #witness(assets: readonly SimulatedAsset[]): Promise<void> {
    const places = { device: await readFromPhone(this.device.phone, TEST_PIN) } as Record<
      string,
      Buffer[][]
    >;
    if (this.username) places.server = await readFromServer(this.server, accountOf(this.username));
    for (const [place, items] of Object.entries(places)) {
      for (const { id, resources } of assets) {
        const holdsAll = (parts: Buffer[]) =>
          resources.every(({ bytes }) => parts.some((part) => part.equals(bytes as Uint8Array)));
        if (!items.some(holdsAll)) this.losses.push(`${id} cannot be read from the ${place}`);
      }
    }
  }
}
