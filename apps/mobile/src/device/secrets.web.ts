import { AppError } from "@photo-vault/core";
import type { Databases, Secrets, Statement } from "@photo-vault/vault";

/** A lost secret is a lost vault, so they go to SQLite, whose commits are flushed. */
export async function openSecrets(databases: Databases): Promise<Secrets> {
  const db = await databases.open("browser-secrets");
  await db.commit([["CREATE TABLE IF NOT EXISTS secrets (key TEXT PRIMARY KEY, value TEXT)"]]);

  async function change(statement: Statement) {
    await db.commit([statement]);
    // The log would otherwise keep the replaced value.
    await db.query("PRAGMA wal_checkpoint(TRUNCATE)");
  }

  return {
    async get(key) {
      const [row] = await db.query<{ value: string }>("SELECT value FROM secrets WHERE key = ?", [
        key,
      ]);
      return row?.value ?? null;
    },
    set: (key, value) => change(["INSERT OR REPLACE INTO secrets VALUES (?, ?)", [key, value]]),
    remove: (key) => change(["DELETE FROM secrets WHERE key = ?", [key]]),
    // WebAuthn cannot tell a fingerprint from the computer's password.
    biometric: {
      available: async () => false,
      set: () => Promise.reject(new AppError("unavailable")),
      get: async () => null,
      remove: async () => {},
    },
  };
}
