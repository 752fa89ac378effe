import { AppError } from "@photo-vault/core";
import type { Migrations, OpenVault, People, Statement } from "@photo-vault/vault";

/** An open vault that has an account. */
export type AccountVault = OpenVault & {
  account: NonNullable<OpenVault["account"]>;
  people: People;
};

export const chatTables: Migrations = [
  [
    `CREATE TABLE chat_messages (
      id TEXT PRIMARY KEY, peer_id TEXT NOT NULL, outgoing INTEGER NOT NULL,
      sequence INTEGER NOT NULL, sent_at INTEGER NOT NULL, expires_at INTEGER,
      state TEXT NOT NULL, opened INTEGER NOT NULL, owes_receipt INTEGER NOT NULL,
      sealed BLOB NOT NULL)`,
    "CREATE INDEX chat_in_order ON chat_messages (peer_id, sequence)",
    "CREATE INDEX chat_unread ON chat_messages (peer_id) WHERE outgoing = 0 AND state <> 'read'",
    "CREATE INDEX chat_unsent ON chat_messages (peer_id, sequence) WHERE state = 'queued'",
    "CREATE INDEX chat_receipts ON chat_messages (peer_id) WHERE owes_receipt = 1",
    "CREATE INDEX chat_expiry ON chat_messages (expires_at) WHERE expires_at IS NOT NULL",
    `CREATE TABLE chat_files (
      message_id TEXT NOT NULL, blob_id TEXT NOT NULL, file_id TEXT NOT NULL,
      PRIMARY KEY (message_id, blob_id))`,
    // Deletions and reactions that the server has yet to hear of. `turn` is new with each change.
    `CREATE TABLE chat_errands (
      turn INTEGER PRIMARY KEY AUTOINCREMENT, message_id TEXT NOT NULL UNIQUE,
      peer_id TEXT NOT NULL, kind TEXT NOT NULL)`,
    "CREATE TABLE chat_values (name TEXT PRIMARY KEY, sealed BLOB NOT NULL)",
  ],
];

export async function readValue<Value>(vault: AccountVault, name: string) {
  const [row] = await vault.slot.db.query<{ sealed: Uint8Array }>(
    "SELECT sealed FROM chat_values WHERE name = ?",
    [name],
  );
  return row && vault.localKey.openJson<Value>(`chat/value/${name}`, row.sealed);
}

export async function writeValue(
  vault: AccountVault,
  name: string,
  value: unknown,
): Promise<Statement> {
  const sealed = await vault.localKey.sealJson(`chat/value/${name}`, value);
  return ["INSERT OR REPLACE INTO chat_values VALUES (?, ?)", [name, sealed]];
}

/** A timer that ends at the lock. Returns a function that cancels it. */
export function later({ ports, signal }: AccountVault, ms: number, run: () => void): () => void {
  if (signal.aborted) return () => {};
  const cancel = () => {
    stop();
    signal.removeEventListener("abort", cancel);
  };
  const stop = ports.clock.after(ms, () => {
    cancel();
    run();
  });
  signal.addEventListener("abort", cancel);
  return cancel;
}

/** Resolves once the socket is up. Throws `offline` after `ms`. */
export function whenConnected(vault: AccountVault, ms: number): Promise<void> {
  const { live } = vault.account;
  if (live.status.getState().connected) return Promise.resolve();
  live.connect();
  return new Promise((resolve, reject) => {
    const cancel = vault.ports.clock.after(ms, () => {
      stop();
      reject(new AppError("offline"));
    });
    const stop = live.status.subscribe(({ connected }) => {
      if (!connected) return;
      stop();
      cancel();
      resolve();
    });
  });
}
