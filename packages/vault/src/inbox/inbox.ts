import {
  AppError,
  deriveKey,
  fromText,
  KEY_BYTES,
  openWithSeed,
  publicKeyOf,
  randomId,
  sealToPublicKey,
  SecretKey,
  toText,
} from "@photo-vault/core";

import type { Database, Ports, Statement } from "../ports/index.ts";
import type { Migrations } from "../storage/migrate.ts";
import type { SealedFiles } from "../storage/sealed-files.ts";
import { sealBundle } from "./bundle.ts";
import type { Bundle, BundleInput, BundleOptions } from "./bundle.ts";

export const inboxTables: Migrations = [
  [
    "CREATE TABLE inbox_key (only INTEGER PRIMARY KEY CHECK (only = 1), public_key BLOB NOT NULL, sealed BLOB NOT NULL)",
    "CREATE TABLE inbox (id TEXT PRIMARY KEY, purpose TEXT NOT NULL, added_at INTEGER NOT NULL, sealed BLOB NOT NULL)",
  ],
];

export interface InboxEntry<Note = unknown> extends Bundle {
  id: string;
  addedAt: number;
  note: Note;
}

const KEY_CONTEXT = "local-key";
const seedOf = (localKey: SecretKey) => deriveKey(localKey.reveal(), "inbox/1");

/** Takes what arrives while the vault is locked, or may lock any moment. Only the open vault reads it. */
export class Inbox {
  readonly #ports: Ports;
  readonly #db: Database;
  readonly #files: SealedFiles;

  constructor(ports: Ports, db: Database, files: SealedFiles) {
    this.#ports = ports;
    this.#db = db;
    this.#files = files;
  }

  /** Returns the vault's local key, which opens the entries. The first unlock makes it. */
  async unlock(vaultKey: SecretKey): Promise<SecretKey> {
    const { crypto } = this.#ports;
    const stored = await this.#keyRow();
    if (stored) return new SecretKey(crypto, await vaultKey.open(KEY_CONTEXT, stored.sealed));
    const localKey = new SecretKey(crypto, crypto.randomBytes(KEY_BYTES));
    const sealed = await vaultKey.seal(KEY_CONTEXT, localKey.reveal());
    await this.#db.commit([
      ["INSERT INTO inbox_key VALUES (1, ?, ?)", [await publicKeyOf(seedOf(localKey)), sealed]],
    ]);
    return localKey;
  }

  async rewrap(from: SecretKey, to: SecretKey): Promise<Statement> {
    const localKey = await this.unlock(from);
    const sealed = await to.seal(KEY_CONTEXT, localKey.reveal());
    localKey.destroy();
    return ["UPDATE inbox_key SET sealed = ?", [sealed]];
  }

  /** Needs no key. Once it resolves, the files and the note survive a kill. */
  async put(
    purpose: string,
    inputs: readonly BundleInput[],
    note: unknown,
    options?: BundleOptions,
  ): Promise<string> {
    const stored = await this.#keyRow();
    if (!stored) throw new AppError("unavailable");
    const id = randomId(this.#ports.crypto);
    const bundle = await sealBundle(this.#ports, this.#files, inputs, options);
    const fileIds = bundle.files.map((file) => file.id);
    try {
      const sealed = await sealToPublicKey(
        stored.public_key,
        `inbox/${id}`,
        fromText(JSON.stringify({ ...bundle, note })),
      );
      await this.#db.commit([
        ["INSERT INTO inbox VALUES (?, ?, ?, ?)", [id, purpose, this.#ports.clock.now(), sealed]],
        this.#files.keep(fileIds),
      ]);
    } finally {
      await this.#files.discard(fileIds);
    }
    return id;
  }

  /** Oldest first. */
  async ids(purpose: string): Promise<string[]> {
    const rows = await this.#db.query<{ id: string }>(
      "SELECT id FROM inbox WHERE purpose = ? ORDER BY rowid",
      [purpose],
    );
    return rows.map(({ id }) => id);
  }

  async open<Note>(localKey: SecretKey, id: string): Promise<InboxEntry<Note>> {
    const [row] = await this.#db.query<{ added_at: number; sealed: Uint8Array }>(
      "SELECT * FROM inbox WHERE id = ?",
      [id],
    );
    if (!row) throw new AppError("notFound");
    const plain = await openWithSeed(seedOf(localKey), `inbox/${id}`, row.sealed);
    localKey.reveal();
    return { ...(JSON.parse(toText(plain)) as Bundle & { note: Note }), id, addedAt: row.added_at };
  }

  /** Commit this with the record that takes over the entry's files. */
  handOver(id: string): Statement {
    return ["DELETE FROM inbox WHERE id = ?", [id]];
  }

  async remove(entry: InboxEntry): Promise<void> {
    const fileIds = entry.files.map((file) => file.id);
    await this.#db.commit([
      // An entry that was handed over meanwhile no longer owns its files.
      [
        "INSERT OR IGNORE INTO loose_files SELECT value FROM json_each(?) WHERE EXISTS (SELECT 1 FROM inbox WHERE id = ?)",
        [JSON.stringify(fileIds), entry.id],
      ],
      this.handOver(entry.id),
    ]);
    await this.#files.discard(fileIds);
  }

  async #keyRow() {
    const [row] = await this.#db.query<{ public_key: Uint8Array; sealed: Uint8Array }>(
      "SELECT * FROM inbox_key",
    );
    return row;
  }
}
