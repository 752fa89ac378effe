import type { Ports } from "../ports/index.ts";
import { eraseSlot, openSlot } from "../storage/slot.ts";
import type { Slot } from "../storage/slot.ts";

/** Opens each slot once a launch. */
export class Slots {
  readonly #ports: Ports;
  readonly #opened = new Map<string, Promise<Slot>>();

  constructor(ports: Ports) {
    this.#ports = ports;
  }

  open(name: string): Promise<Slot> {
    const known = this.#opened.get(name);
    if (known) return known;
    const opening = openSlot(this.#ports, name);
    this.#opened.set(name, opening);
    opening.catch(() => this.#opened.delete(name));
    return opening;
  }

  async erase(name: string): Promise<void> {
    await this.#close(name);
    await eraseSlot(this.#ports, name);
  }

  async closeAll(): Promise<void> {
    for (const name of this.#opened.keys()) await this.#close(name);
  }

  async #close(name: string): Promise<void> {
    const opening = this.#opened.get(name);
    this.#opened.delete(name);
    const slot = await opening?.catch(() => undefined);
    await slot?.close();
  }
}
