import type { Database, Ports } from "../ports/index.ts";
import { migrate } from "../storage/migrate.ts";

/**
 * The few values that decide who gets in. They sit in a database of their own because a commit is
 * flushed and all or nothing, and because it goes with an uninstall, which the Keychain may not.
 */
export class DeviceStore {
  readonly #db: Database;

  static async open(ports: Ports): Promise<DeviceStore> {
    const db = await ports.databases.open("device");
    await migrate(db, "access", [
      ["CREATE TABLE access (name TEXT PRIMARY KEY, value TEXT NOT NULL)"],
    ]);
    return new DeviceStore(db);
  }

  private constructor(db: Database) {
    this.#db = db;
  }

  async get<Value>(name: string): Promise<Value | null> {
    const [row] = await this.#db.query<{ value: string }>(
      "SELECT value FROM access WHERE name = ?",
      [name],
    );
    return row ? (JSON.parse(row.value) as Value) : null;
  }

  set(name: string, value: unknown): Promise<void> {
    return this.#db.commit([
      ["INSERT OR REPLACE INTO access VALUES (?, ?)", [name, JSON.stringify(value)]],
    ]);
  }

  /** Drops every value and keeps this one, in one step. */
  replaceAll(name: string, value: unknown): Promise<void> {
    return this.#db.commit([
      ["DELETE FROM access"],
      ["INSERT INTO access VALUES (?, ?)", [name, JSON.stringify(value)]],
    ]);
  }

  close(): Promise<void> {
    return this.#db.close();
  }
}
