import { createStore } from "zustand/vanilla";

import {
  AppError,
  codeOf,
  contactRoutes,
  fromBase64,
  parseInput,
  toBase64,
} from "@photo-vault/core";
import type { Person } from "@photo-vault/core";
import { rerun } from "@photo-vault/vault";

import { readValue, writeValue } from "./base.ts";
import type { AccountVault } from "./base.ts";
import { contactCode, parseContactCode } from "./contact-code.ts";
import { settingsSchema } from "./model.ts";
import type { ConversationSettings } from "./model.ts";

export interface Contact extends Person, ConversationSettings {
  isSelf: boolean;
  verified: boolean;
  blocked: boolean;
  /** The keys above are the server's word, and differ from the pinned ones. Nothing uses them yet. */
  keyChanged: boolean;
  /** The account was deleted. The conversation stays on this device. */
  gone: boolean;
}

const defaults = settingsSchema.parse({});

export class Contacts {
  /** By user id. It always holds this account itself, for the notes. */
  readonly state = createStore(() => ({ contacts: new Map<string, Contact>() }));
  readonly #vault: AccountVault;
  readonly #onTrusted: () => Promise<void>;

  /** `onTrusted` runs once changed keys are accepted, for the messages that waited. */
  constructor(vault: AccountVault, onTrusted: () => Promise<void>) {
    this.#vault = vault;
    this.#onTrusted = onTrusted;
  }

  async load(): Promise<void> {
    const stored = await readValue<Contact[]>(this.#vault, "contacts");
    this.#publish(stored ?? [await this.#contactOf(await this.#vault.people.me())]);
  }

  get(userId: string): Contact | undefined {
    return this.state.getState().contacts.get(userId);
  }

  /** Someone that can be written to now. */
  reachable(userId: string): Contact {
    const contact = this.get(userId);
    if (!contact || contact.gone) throw new AppError("contactGone");
    if (contact.blocked) throw new AppError("contactBlocked");
    if (contact.keyChanged) throw new AppError("keyChanged");
    return contact;
  }

  readonly refresh = rerun(async () => {
    const { account, signal, slot } = this.#vault;
    const listed = (await account.api.call(contactRoutes.list, {}, signal)).contacts;
    const contacts = new Map<string, Contact>();
    for (const known of this.state.getState().contacts.values()) {
      contacts.set(known.id, { ...known, gone: !known.isSelf });
    }
    for (const { person, blocked, settings } of listed) {
      contacts.set(person.id, {
        ...(await this.#contactOf(person)),
        ...(await this.#openSettings(person.id, settings)),
        blocked,
      });
    }
    await slot.db.commit([await writeValue(this.#vault, "contacts", [...contacts.values()])]);
    this.#publish([...contacts.values()]);
  });

  /** By the whole username. Returns the user's id. */
  async add(text: string): Promise<string> {
    const { id } = await this.#ask(text.trim().replace(/^@/u, ""));
    await this.refresh();
    return id;
  }

  /** From a scanned QR code, which also verifies the keys. */
  async addByCode(code: string): Promise<string> {
    const scanned = parseContactCode(code);
    // Checked first, so that one person's code cannot replace the keys of another.
    if (contactCode(await this.#ask(scanned.username)) !== contactCode(scanned)) {
      throw new AppError("wrongContactCode");
    }
    await this.#vault.people.verify(scanned);
    await this.#trusted(scanned.id);
    return scanned.id;
  }

  /** Takes the very keys that the user was shown. */
  async accept(shown: Person): Promise<void> {
    await this.#vault.people.accept(shown);
    await this.#trusted(shown.id);
  }

  async setBlocked(userId: string, blocked: boolean): Promise<void> {
    const { account, signal } = this.#vault;
    await account.api.call(contactRoutes.block, { userId, blocked }, signal);
    await this.refresh();
  }

  async configure(userId: string, change: Partial<ConversationSettings>): Promise<void> {
    const { account, key, signal } = this.#vault;
    const chosen = settingsSchema.parse({ ...this.get(userId), ...change });
    const settings = toBase64(await key.sealJson(`chat/1/settings/${userId}`, chosen));
    await account.api.call(contactRoutes.configure, { userId, settings }, signal);
    await this.refresh();
  }

  async #trusted(userId: string): Promise<void> {
    if (this.get(userId)?.keyChanged) await this.#onTrusted();
    await this.refresh();
  }

  async #ask(username: string): Promise<Person> {
    const { account, signal } = this.#vault;
    const input = parseInput(contactRoutes.add.input, { username });
    const person = await account.api.call(contactRoutes.add, input, signal);
    if (person.username !== input.username) throw new AppError("badReply");
    return person;
  }

  async #contactOf(person: Person): Promise<Contact> {
    const { people, account } = this.#vault;
    const isSelf = person.id === account.userId;
    const pinned = await (isSelf ? people.me() : people.pin(person)).catch((error: unknown) => {
      if (codeOf(error) !== "keyChanged") throw error;
    });
    const standing = { isSelf, blocked: false, gone: false, keyChanged: !pinned };
    return { ...(pinned ?? { ...person, verified: false }), ...defaults, ...standing };
  }

  async #openSettings(userId: string, sealed: string | null): Promise<ConversationSettings> {
    if (sealed === null) return defaults;
    try {
      const context = `chat/1/settings/${userId}`;
      return settingsSchema.parse(await this.#vault.key.openJson(context, fromBase64(sealed)));
    } catch {
      return defaults;
    }
  }

  #publish(contacts: Contact[]): void {
    this.state.setState({ contacts: new Map(contacts.map((contact) => [contact.id, contact])) });
  }
}
