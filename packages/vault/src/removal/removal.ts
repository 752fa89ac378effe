import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { codeOf } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import type { Cloud } from "../cloud/cloud.ts";
import type { Library } from "../library/library.ts";
import type { Item, ItemRow } from "../library/model.ts";
import { batchesOf } from "../storage/sql.ts";
import { Ledger } from "./ledger.ts";
import type { Original } from "./originals.ts";
import { deleteOriginals, prove } from "./proof.ts";
import type { Outcome } from "./proof.ts";

export interface RemovalState {
  phase: "idle" | "backingUp" | "verifying" | "deleting";
  /** Originals in the present run, and those of them that are settled. */
  total: number;
  done: number;
  /** Since the vault was unlocked. */
  verifiedItems: ReadonlySet<string>;
  removed: readonly Pick<Original, "itemId" | "name" | "size">[];
  /** What stopped the last run, if anything did. */
  error: ErrorCode | null;
}

/** Android takes 2,000 a request. Fewer keeps each proof fresh; more means fewer system questions. */
const BATCH = 500;

/** Carries out the user's yes: waits for the backup, then proves and deletes a batch at a time. */
export class Removal {
  readonly state = createStore<RemovalState>(() => ({
    phase: "idle",
    total: 0,
    done: 0,
    verifiedItems: new Set(),
    removed: [],
    error: null,
  }));
  readonly ledger: Ledger;
  readonly #library: Library;
  readonly #cloud: Cloud | undefined;
  readonly #oneRun = pLimit(1);

  constructor(library: Library, cloud: Cloud | undefined) {
    this.#library = library;
    this.#cloud = cloud;
    this.ledger = new Ledger(library);
  }

  /** Resolves when each of the originals is removed or has its reason, or the vault has locked. */
  remove(originalIds: readonly string[]): Promise<void> {
    if (this.state.getState().phase === "idle") this.#begin(originalIds.length);
    // Written down at once, not in its turn, so that a lock during an earlier run does not lose it.
    const wanting = this.ledger.want(originalIds);
    wanting.catch(() => {});
    return this.#inTurn(() => wanting.then(() => this.#run()));
  }

  /** Goes on with what was asked before a lock or a kill, with fresh proofs. */
  resume(): Promise<void> {
    return this.#inTurn(() => this.#run());
  }

  #begin(total: number): void {
    this.state.setState({
      phase: this.#cloud ? "backingUp" : "verifying",
      total,
      done: 0,
      error: null,
    });
  }

  #inTurn(run: () => Promise<void>): Promise<void> {
    return this.#oneRun(async () => {
      try {
        await run();
      } catch (error) {
        if (!this.#library.signal.aborted) this.state.setState({ error: codeOf(error) });
      } finally {
        this.state.setState({ phase: "idle" });
      }
    });
  }

  async #run(): Promise<void> {
    const ids = await this.ledger.wantedIds();
    if (ids.length === 0) return;
    this.#begin(ids.length);
    await this.#cloud?.sync();
    for (const batch of batchesOf(ids, BATCH)) {
      const originals = await this.ledger.wanted(batch);
      const outcomes = await this.#attempt(originals);
      const spoiled = originals.filter((original) => outcomes.get(original) === "serverCopyBad");
      const declined = [...outcomes.values()].includes("declined");
      if (this.#cloud && spoiled.length > 0 && !declined) {
        this.state.setState({ phase: "backingUp" });
        await this.#cloud.resend(spoiled.map(({ itemId }) => itemId));
        for (const [original, outcome] of await this.#attempt(spoiled))
          outcomes.set(original, outcome);
      }
      this.state.setState(({ done }) => ({ done: done + batch.length }));
      // One no to the system's question is a no to the rest.
      if ([...outcomes.values()].includes("declined")) return this.ledger.decline();
    }
  }

  async #attempt(originals: readonly Original[]): Promise<Map<Original, Outcome>> {
    this.state.setState({ phase: "verifying" });
    const outcomes = await this.#library.records.custody(async () => {
      const hopeless = await this.#sortOut(originals);
      const { proof, failed } = await prove(
        this.#library,
        originals.filter((original) => !hopeless.has(original)),
      );
      this.state.setState(({ verifiedItems }) => ({
        phase: "deleting",
        verifiedItems: new Set([...verifiedItems, ...proof.originals.map(({ itemId }) => itemId)]),
      }));
      const deleted = await deleteOriginals(proof);
      // A lock takes the key, but what was deleted must still be recorded.
      await this.#insistOn(
        [...deleted.keys()].filter((each) => deleted.get(each) === "removed"),
      ).catch(() => {});
      return new Map([...hopeless, ...failed, ...deleted]);
    });
    const removed = originals.filter((original) => outcomes.get(original) === "removed");
    this.state.setState((state) => ({ removed: [...state.removed, ...removed] }));
    await this.ledger.settle(outcomes);
    return outcomes;
  }

  /**
   * Whoever deleted one of these items on another device, offline or during the system's question,
   * still had its original. This later change undoes that, before custody lets a tombstone act.
   */
  async #insistOn(removed: readonly Original[]): Promise<void> {
    if (!this.#cloud) return;
    const itemIds = [...new Set(removed.map(({ itemId }) => itemId))];
    await this.#library.records.change<Item>(itemIds, { deletedAt: null });
  }

  /** Names the plain reasons before any hashing, and fetches offloaded copies. It can only keep, never allow. */
  async #sortOut(originals: readonly Original[]): Promise<Map<Original, Outcome>> {
    const { items, ports } = this.#library;
    const allowed = (await ports.gallery.access()) === "full";
    const rows = new Map(
      (await items.rows(originals.map(({ itemId }) => itemId))).map((row) => [row.id, row]),
    );
    const hopeless = new Map<Original, Outcome>();
    for (const original of originals) {
      const reason = allowed ? await this.#obstacle(rows.get(original.itemId)) : "noPermission";
      if (reason) hopeless.set(original, reason);
    }
    return hopeless;
  }

  async #obstacle(row: ItemRow | undefined): Promise<Outcome | undefined> {
    if (!row) return "notInVault";
    if (row.deletedAt !== null) return "inTrash";
    if (!this.#cloud || row.syncState === "synced") return undefined;
    if (row.syncState !== "offloaded") return row.syncHold ?? "waitingForBackup";
    try {
      await this.#cloud.download(await this.#library.items.get(row.id));
      return undefined;
    } catch (error) {
      if (codeOf(error) === "diskFull") return "noRoom";
      return ["damaged", "notFound"].includes(codeOf(error)) ? "damaged" : "waitingForBackup";
    }
  }
}
