import pLimit from "p-limit";

import { AppError, parseInput, peopleRoutes, publicIdentityOf } from "@photo-vault/core";
import type { Person } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { Migrations } from "../storage/migrate.ts";

export const peopleTables: Migrations = [
  ["CREATE TABLE pinned_people (tag TEXT PRIMARY KEY, sealed BLOB NOT NULL)"],
];

export interface PinnedPerson extends Person {
  /** The keys were read from the person's own screen, not only from the server. */
  verified: boolean;
}

const isSame = (a: Person, b: Person) =>
  a.id === b.id &&
  a.username === b.username &&
  a.boxKey === b.boxKey &&
  a.signingKey === b.signingKey;

/**
 * Other accounts' public keys, pinned on this device at first use under both id and username.
 * Whatever is sealed to someone, or checked as theirs, takes the keys from here.
 */
export class People {
  readonly #library: Library;
  readonly #account: NonNullable<Library["account"]>;
  readonly #inTurn = pLimit(1);
  #me: Promise<PinnedPerson> | undefined;

  constructor(library: Library, account: NonNullable<Library["account"]>) {
    this.#library = library;
    this.#account = account;
  }

  /** This account, from its own key. */
  me(): Promise<PinnedPerson> {
    const { userId: id, username } = this.#account;
    this.#me ??= publicIdentityOf(this.#library.key).then((identity) => ({
      ...identity,
      id,
      username,
      verified: true,
    }));
    return this.#me;
  }

  /** Asks the server, and pins the answer. Throws `noSuchUser` or `keyChanged`. */
  async find(text: string): Promise<PinnedPerson> {
    const input = parseInput(peopleRoutes.find.input, { username: text.trim().replace(/^@/u, "") });
    const person = await this.#account.api.call(peopleRoutes.find, input, this.#library.signal);
    if (person.username !== input.username) throw new AppError("badReply");
    return this.pin(person);
  }

  /** For a person that the server names. Throws `keyChanged` if that id or name is known otherwise. */
  pin(person: Person): Promise<PinnedPerson> {
    return this.#inTurn(async () => {
      const [byId, byName] = [await this.get(person.id), await this.#named(person.username)];
      const known = byId ?? byName;
      if (!known) return this.#store(person, false);
      if (!isSame(known, person)) throw new AppError("keyChanged");
      return known;
    });
  }

  /** For keys read from the person's own QR code. They replace whatever was pinned. */
  verify(person: Person): Promise<PinnedPerson> {
    return this.#inTurn(() => this.#store(person, true));
  }

  /** For changed keys that the user chose to trust without a scan. */
  accept(person: Person): Promise<PinnedPerson> {
    return this.#inTurn(() => this.#store(person, false));
  }

  get(userId: string): Promise<PinnedPerson | undefined> {
    return userId === this.#account.userId ? this.me() : this.#read(`id/${userId}`);
  }

  #named(username: string): Promise<PinnedPerson | undefined> {
    return username === this.#account.username ? this.me() : this.#read(`name/${username}`);
  }

  async #read(name: string): Promise<PinnedPerson | undefined> {
    const { localKey, slot } = this.#library;
    const tag = localKey.blind(`person/${name}`);
    const [row] = await slot.db.query<{ sealed: Uint8Array }>(
      "SELECT sealed FROM pinned_people WHERE tag = ?",
      [tag],
    );
    return row && localKey.openJson(`person/${tag}`, row.sealed);
  }

  async #store({ id, username, boxKey, signingKey }: Person, verified: boolean) {
    const { localKey, slot } = this.#library;
    const pinned: PinnedPerson = { id, username, boxKey, signingKey, verified };
    const tags = [`id/${id}`, `name/${username}`].map((name) => localKey.blind(`person/${name}`));
    await slot.db.commit(
      await Promise.all(
        tags.map(async (tag) => {
          const values = [tag, await localKey.sealJson(`person/${tag}`, pinned)];
          return ["INSERT OR REPLACE INTO pinned_people VALUES (?, ?)", values] as const;
        }),
      ),
    );
    return pinned;
  }
}
