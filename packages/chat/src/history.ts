import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { toHex } from "@photo-vault/core";
import { LIST, listOf } from "@photo-vault/vault";
import type { SqlValue, Statement } from "@photo-vault/vault";

import { later } from "./base.ts";
import type { AccountVault } from "./base.ts";
import { emptyContent } from "./model.ts";
import type { Body, Message, MessageRow } from "./model.ts";

export interface Conversation {
  peerId: string;
  last: Message | undefined;
  unread: number;
}

type StoredRow = MessageRow & { sealed: Uint8Array };

const COLUMNS = `id, peer_id AS peerId, outgoing, sequence, sent_at AS sentAt,
  expires_at AS expiresAt, state, opened, sealed`;
const UNREAD = "outgoing = 0 AND state <> 'read'";
const CURRENT = "coalesce(expires_at > ?, TRUE)";
const CACHED_BODIES = 2000;
const DAY_MS = 86_400_000;

export const unreadableBody: Body = {
  ...emptyContent,
  kind: "unreadable",
  myReaction: null,
  theirReaction: null,
};

/** The messages on this device. */
export class History {
  readonly changes = createStore(() => ({ revision: 0 }));
  /** Whatever reads a message in order to write it runs in here. */
  readonly inTurn = pLimit(1);
  readonly #vault: AccountVault;
  /** By the box's nonce, so that a receipt does not decrypt a whole screen again. */
  readonly #bodies = new Map<string, Body>();
  #serverStart: number | undefined;
  #cancelPurge = () => {};

  constructor(vault: AccountVault) {
    this.#vault = vault;
    vault.signal.addEventListener("abort", () => this.#bodies.clear());
  }

  /** The server's time, so that setting the phone's clock neither keeps a message nor loses one. */
  now(): number {
    const { clock } = this.#vault.ports;
    return this.#serverStart === undefined ? clock.now() : this.#serverStart + clock.monotonic();
  }

  setNow(serverTime: number): void {
    this.#serverStart = serverTime - this.#vault.ports.clock.monotonic();
  }

  /** Newest first. */
  latest(peerId: string, count: number): Promise<Message[]> {
    return this.where("peer_id = ? ORDER BY sequence DESC LIMIT ?", [peerId, count]);
  }

  /** The end of a conversation, oldest first, with the messages that it quotes. */
  async page(peerId: string, count: number) {
    const messages = (await this.latest(peerId, count)).reverse();
    const quoted = await this.all(messages.flatMap(({ replyToId }) => replyToId ?? []));
    for (const [id, message] of quoted) if (message.peerId !== peerId) quoted.delete(id);
    return { messages, quoted };
  }

  async get(id: string): Promise<Message | undefined> {
    return (await this.where("id = ?", [id]))[0];
  }

  async all(ids: readonly string[]): Promise<Map<string, Message>> {
    const messages = await this.where(`id IN ${LIST}`, [listOf(ids)]);
    return new Map(messages.map((message) => [message.id, message]));
  }

  async conversations(peerIds: readonly string[]): Promise<Conversation[]> {
    const unread = await this.unread();
    return Promise.all(
      peerIds.map(async (peerId) => {
        const [last] = await this.latest(peerId, 1);
        return { peerId, last, unread: unread.get(peerId) ?? 0 };
      }),
    );
  }

  async unread(): Promise<Map<string, number>> {
    const rows = await this.#vault.slot.db.query<{ peer_id: string; count: number }>(
      `SELECT peer_id, count(*) AS count FROM chat_messages INDEXED BY chat_unread
        WHERE ${UNREAD} AND ${CURRENT} GROUP BY peer_id`,
      [this.now()],
    );
    return new Map(rows.map((row) => [row.peer_id, row.count]));
  }

  /** Returns whether anything was unread. */
  markRead(peerId: string): Promise<boolean> {
    return this.inTurn(async () => {
      if (!(await this.unread()).has(peerId)) return false;
      const update = `UPDATE chat_messages INDEXED BY chat_unread SET state = 'read', owes_receipt = 1
        WHERE peer_id = ? AND ${UNREAD}`;
      await this.commit([[update, [peerId]]]);
      return true;
    });
  }

  /** An expired message is never returned, even before it is purged. */
  async where(condition: string, values: SqlValue[]): Promise<Message[]> {
    const rows = await this.#vault.slot.db.query<StoredRow>(
      `SELECT ${COLUMNS} FROM chat_messages WHERE ${CURRENT} AND ${condition}`,
      [this.now(), ...values],
    );
    return Promise.all(
      rows.map(async ({ sealed, ...row }) => ({
        ...(await this.#bodyOf(row.id, sealed)),
        ...row,
        outgoing: Boolean(row.outgoing),
        opened: Boolean(row.opened),
      })),
    );
  }

  /** A receipt that is owed stays owed. */
  async put(message: Message, owesReceipt = false): Promise<Statement> {
    const { id, peerId, outgoing, sequence, sentAt, expiresAt, state, opened, ...body } = message;
    const sealed = await this.#vault.localKey.sealJson(`chat/message/${id}`, body);
    const row = [id, peerId, +outgoing, sequence, sentAt, expiresAt, state, +opened];
    return [
      `INSERT INTO chat_messages VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?) ON CONFLICT (id) DO UPDATE SET
        sequence = excluded.sequence, sent_at = excluded.sent_at, expires_at = excluded.expires_at,
        state = excluded.state, opened = excluded.opened, sealed = excluded.sealed`,
      [...row, +owesReceipt, sealed],
    ];
  }

  /** Also deletes the `removed` messages, and the files of those and of the `spent` ones. */
  async commit(
    statements: readonly Statement[],
    removed: readonly string[] = [],
    spent: readonly string[] = [],
  ): Promise<void> {
    const { db, files } = this.#vault.slot;
    const owners = [listOf([...removed, ...spent])];
    const removals: Statement[] = [];
    let fileIds: string[] = [];
    if (removed.length + spent.length > 0) {
      const owned = `FROM chat_files WHERE message_id IN ${LIST}`;
      const rows = await db.query<{ file_id: string }>(`SELECT file_id ${owned}`, owners);
      fileIds = rows.map((row) => row.file_id);
      removals.push(
        files.release(fileIds),
        [`DELETE ${owned}`, owners],
        [`DELETE FROM chat_messages WHERE id IN ${LIST}`, [listOf(removed)]],
      );
      this.#bodies.clear();
    }
    await db.commit([...statements, ...removals]);
    this.changes.setState(({ revision }) => ({ revision: revision + 1 }));
    await files.discard(fileIds);
  }

  /** Deletes what has expired, and does so again when the next message does. Call it in turn. */
  async purge(): Promise<void> {
    const { db } = this.#vault.slot;
    // Until the server has told its time, expired messages are only hidden: the clock may be wrong.
    if (this.#serverStart !== undefined) {
      const due = "SELECT id FROM chat_messages WHERE expires_at <= ?";
      const ids = (await db.query<{ id: string }>(due, [this.now()])).map(({ id }) => id);
      if (ids.length > 0) await this.commit([], ids);
    }
    const [next] = await db.query<{ at: number | null }>(
      "SELECT min(expires_at) AS at FROM chat_messages WHERE expires_at > ?",
      [this.now()],
    );
    this.#cancelPurge();
    if (!next?.at) return;
    this.#cancelPurge = later(this.#vault, Math.min(DAY_MS, next.at - this.now()), () => {
      this.changes.setState(({ revision }) => ({ revision: revision + 1 }));
      // What a fault leaves is hidden, and goes with the next purge.
      this.inTurn(() => this.purge()).catch(() => {});
    });
  }

  async #bodyOf(id: string, sealed: Uint8Array): Promise<Body> {
    const { localKey } = this.#vault;
    const name = id + toHex(sealed.subarray(0, 13));
    const body =
      this.#bodies.get(name) ??
      (await localKey.openJson<Body>(`chat/message/${id}`, sealed).catch(() => unreadableBody));
    localKey.reveal();
    if (this.#bodies.size >= CACHED_BODIES) this.#bodies.clear();
    this.#bodies.set(name, body);
    return body;
  }
}
