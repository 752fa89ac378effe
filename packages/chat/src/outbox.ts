import { AppError, chatCalls, codeOf, RECEIPT_BATCH } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";
import { LIST, listOf, rerun } from "@photo-vault/vault";

import type { Attachments } from "./attachments.ts";
import { later } from "./base.ts";
import { contentSchema, isUnsent } from "./model.ts";
import type { Message } from "./model.ts";
import { sealCopies, sealToPeer } from "./sealing.ts";
import { placed } from "./take-in.ts";
import type { Parts } from "./take-in.ts";

const TRIES = 3;
const PAUSE_MS = 2000;

/** Another try would get the same answer. */
const refusals: ErrorCode[] = ["attachmentsFull", "contactBlocked", "contactGone", "keyChanged"];

/** Sends what waits: in order within a conversation, and no conversation behind another's upload. */
export class Outbox {
  readonly #parts: Parts;
  readonly #attachments: Attachments;
  readonly #lanes = new Map<string, () => Promise<void>>();
  readonly #failures = new Map<string, number>();
  /** Conversations that are waiting out a pause. */
  readonly #paused = new Set<string>();

  constructor(parts: Parts, attachments: Attachments) {
    this.#parts = parts;
    this.#attachments = attachments;
  }

  /** Never throws. What is left waits for the next try, or for the connection. */
  flush(peerId: string): Promise<void> {
    const lane = this.#lanes.get(peerId) ?? rerun(() => this.#work(peerId));
    this.#lanes.set(peerId, lane);
    return lane();
  }

  async flushAll(): Promise<void> {
    const waiting = await this.#parts.vault.slot.db.query<{ peer_id: string }>(
      `SELECT peer_id FROM chat_errands
        UNION SELECT peer_id FROM chat_messages INDEXED BY chat_unsent WHERE state = 'queued'
        UNION SELECT peer_id FROM chat_messages INDEXED BY chat_receipts WHERE owes_receipt = 1`,
    );
    this.#paused.clear();
    await Promise.all(waiting.map((row) => this.flush(row.peer_id)));
  }

  /** Queues the conversation's failed messages again, in their order. */
  async retry(peerId: string): Promise<void> {
    const { history, contacts } = this.#parts;
    contacts.reachable(peerId);
    const update = `UPDATE chat_messages SET state = 'queued' WHERE peer_id = ? AND state = 'failed'`;
    await history.inTurn(() => history.commit([[update, [peerId]]]));
    this.#paused.delete(peerId);
    void this.flush(peerId);
  }

  async #work(peerId: string): Promise<void> {
    const { vault } = this.#parts;
    const { status } = vault.account.live;
    try {
      while (status.getState().connected && !this.#paused.has(peerId)) {
        const worked =
          (await this.#sendMessage(peerId)) ||
          (await this.#runErrand(peerId)) ||
          (await this.#sendReceipts(peerId));
        if (!worked) return;
      }
    } catch {
      this.#paused.add(peerId);
      later(vault, PAUSE_MS, () => {
        this.#paused.delete(peerId);
        void this.flush(peerId);
      });
    }
  }

  async #sendMessage(peerId: string): Promise<boolean> {
    const { vault, history, contacts } = this.#parts;
    const next = "peer_id = ? AND state = 'queued' ORDER BY sequence LIMIT 1";
    const [message] = await history.where(next, [peerId]);
    if (!message) return false;
    try {
      await this.#deliver(message);
    } catch (error) {
      const code = codeOf(error);
      // Being offline or locked is no failure: the message keeps its clock.
      if (!vault.account.live.status.getState().connected) return true;
      const failures = (this.#failures.get(message.id) ?? 0) + 1;
      this.#failures.set(message.id, failures);
      if (failures < TRIES && !refusals.includes(code)) throw error;
      if (refusals.includes(code)) await contacts.refresh().catch(() => {});
      await this.#giveUp(message.id, code);
    }
    this.#failures.delete(message.id);
    return true;
  }

  async #deliver(message: Message): Promise<void> {
    const { vault, history, contacts } = this.#parts;
    const { id, peerId, timerSec, withheldKey } = message;
    const blobIds = await this.#attachments.upload(message);
    const peer = contacts.reachable(peerId);
    const content = contentSchema.parse(message);
    // It may have been deleted during the upload.
    if (!(await history.get(id))) return;
    const view = await vault.account.live.ask(chatCalls.send, {
      id,
      peerId,
      boxKey: peer.boxKey,
      copies: await sealCopies(vault, { what: "message", id, peer }, content),
      blobIds,
      timerSec,
      withheldKey: withheldKey
        ? await sealToPeer(vault, { what: "one-time-key", id, peer }, withheldKey)
        : null,
    });
    if (view.id !== id) throw new AppError("badReply");
    await history.inTurn(async () => {
      // The feed is often quicker than this answer, and then knows better.
      const current = await history.get(id);
      if (!current || !isUnsent(current)) return;
      if (view.gone) return history.commit([], [id]);
      const sent = { ...content, ...placed(view, content), myReaction: null, theirReaction: null };
      await history.commit([await history.put(sent)], [], content.oneTime ? [id] : []);
    });
  }

  /** Those behind it fail with it, so that none overtakes. */
  #giveUp(id: string, error: ErrorCode): Promise<void> {
    const { history } = this.#parts;
    return history.inTurn(async () => {
      const message = await history.get(id);
      if (message?.state !== "queued") return;
      await history.commit([
        await history.put({ ...message, error }),
        [
          "UPDATE chat_messages SET state = 'failed' WHERE peer_id = ? AND state = 'queued'",
          [message.peerId],
        ],
      ]);
    });
  }

  async #runErrand(peerId: string): Promise<boolean> {
    const { vault, history, contacts } = this.#parts;
    const { db } = vault.slot;
    const [errand] = await db.query<{ turn: number; id: string; kind: "delete" | "react" }>(
      "SELECT turn, message_id AS id, kind FROM chat_errands WHERE peer_id = ? ORDER BY turn LIMIT 1",
      [peerId],
    );
    if (!errand) return false;
    const { id } = errand;
    try {
      if (errand.kind === "delete") await vault.account.live.ask(chatCalls.delete, { id });
      else {
        const binding = { what: "reaction", id, peer: contacts.reachable(peerId) } as const;
        const emoji = (await history.get(id))?.myReaction;
        const copies = emoji ? await sealCopies(vault, binding, emoji) : null;
        await vault.account.live.ask(chatCalls.react, { id, copies });
      }
    } catch (error) {
      if (![...refusals, "notFound", "badRequest"].includes(codeOf(error))) throw error;
    }
    await db.commit([["DELETE FROM chat_errands WHERE turn = ?", [errand.turn]]]);
    return true;
  }

  async #sendReceipts(peerId: string): Promise<boolean> {
    const { slot, account } = this.#parts.vault;
    const owed = await slot.db.query<{ id: string; state: "delivered" | "read" }>(
      `SELECT id, state FROM chat_messages INDEXED BY chat_receipts
        WHERE peer_id = ? AND owes_receipt = 1 LIMIT ?`,
      [peerId, RECEIPT_BATCH],
    );
    const state = owed[0]?.state;
    if (!state) return false;
    const ids = owed.filter((row) => row.state === state).map(({ id }) => id);
    await account.live.ask(chatCalls.receipt, { peerId, ids, state });
    const paid = `UPDATE chat_messages SET owes_receipt = 0 WHERE id IN ${LIST} AND state = ?`;
    await slot.db.commit([[paid, [listOf(ids), state]]]);
    return true;
  }
}
