import pLimit from "p-limit";

import { blobRoutes, codeOf } from "@photo-vault/core";

import type { Api } from "../account/api.ts";
import type { Ports } from "../ports/index.ts";
import type { Slot } from "../storage/slot.ts";
import { Attempts } from "./attempts.ts";
import { openLine } from "./line.ts";
import type { Line } from "./line.ts";
import { batchesToSend, marks, readPending, readReleasable } from "./outbox.ts";
import type { Pending } from "./outbox.ts";
import { finishAll, rerun } from "./rerun.ts";
import { Reserver } from "./reserver.ts";
import { BatchSender } from "./send-batch.ts";
import { writeValue } from "./tables.ts";
import { isOutage } from "./watched-api.ts";

const AFTER_OUTAGE_MS = 30_000;
/** One batch's pieces go up while another is reserved or pushed. */
const BATCHES_AT_ONCE = 2;

const uploaders = new WeakMap<Slot, Uploader>();

/** Sends what the server lacks. It needs no key, so it goes on while the vault is locked. */
export class Uploader {
  readonly line: Line;
  /** Sends all that is due. It never throws: what fails is tried again by a timer. */
  readonly run = rerun(() => this.#pass());
  readonly #ports: Ports;
  readonly #closed: AbortSignal;
  readonly #attempts: Attempts;
  #usageStale = false;
  #retryFailed = false;
  #cancelTimer = () => {};

  /** A slot has one, from its first use until the slot closes. */
  static of(ports: Ports, slot: Slot, api: Api): Uploader {
    const uploader = uploaders.get(slot) ?? new Uploader(ports, slot, api);
    uploaders.set(slot, uploader);
    return uploader;
  }

  private constructor(ports: Ports, slot: Slot, api: Api) {
    this.#ports = ports;
    this.#closed = slot.closed;
    this.#attempts = new Attempts(ports.clock);
    this.line = openLine(ports, slot, api);
    const stopListening = ports.network.onReconnect(() => void this.retryAll());
    slot.closed.addEventListener("abort", () => {
      stopListening();
      this.#cancelTimer();
    });
  }

  /** A run that also asks for the usage, and so finds room made elsewhere or by a new plan. */
  recheck(): Promise<void> {
    this.#usageStale = true;
    return this.run();
  }

  /** A run that gives every failed item three fresh tries. */
  retryAll(): Promise<void> {
    this.#retryFailed = true;
    return this.recheck();
  }

  async #pass(): Promise<void> {
    if (this.#closed.aborted) return;
    const { clock } = this.#ports;
    const started = clock.monotonic();
    let wait = Infinity;
    try {
      if (this.#retryFailed) {
        this.#retryFailed = false;
        this.#attempts.forgetAll();
        await this.line.commit([marks.waitingAgain("error"), marks.waitingAgain("uploading")]);
      }
      await this.#sendDue();
      if (this.#usageStale && (await this.#refreshUsage())) {
        await this.#sendDue();
        await this.#refreshUsage();
      }
    } catch (error) {
      wait = AFTER_OUTAGE_MS;
      // The server may have been restored from a backup, so everything is compared after the sign-in.
      if (codeOf(error) === "signInNeeded") {
        await this.line.db.commit([writeValue("cursor", null)]).catch(() => {});
      }
    }
    this.#cancelTimer();
    wait = Math.min(wait, this.#attempts.nextInMs(started));
    if (wait === Infinity || this.#closed.aborted) return;
    this.#cancelTimer = clock.after(wait, () => void this.run());
  }

  async #sendDue(): Promise<void> {
    const due = (await readPending(this.line.db)).filter(({ id }) => this.#attempts.isDue(id));
    if (due.length === 0) return;
    this.#usageStale = true;
    const reserver = new Reserver(this.line.api);
    const atOnce = pLimit(BATCHES_AT_ONCE);
    let stopped = false;
    const send = async (batch: Pending[]) => {
      if (stopped) return;
      await this.#sendBatch(batch, reserver).catch((error: unknown) => {
        stopped = true;
        throw error;
      });
    };
    // Albums go first, so that no device learns of an item before its album.
    for (const kind of ["album", "item"]) {
      const batches = batchesToSend(due.filter((record) => record.kind === kind));
      await finishAll(batches.map((batch) => atOnce(send, batch)));
    }
  }

  async #sendBatch(batch: readonly Pending[], reserver: Reserver): Promise<void> {
    const sender = new BatchSender(this.line, reserver);
    const ids = batch.map(({ id }) => id);
    try {
      await sender.send(batch);
    } catch (error) {
      if (isOutage(error)) throw error;
      sender.failed.push(...ids.filter((id) => !sender.accepted.includes(id)));
    } finally {
      for (const id of sender.accepted) this.#attempts.succeed(id);
      const givenUp = [...new Set(sender.failed)].filter((id) => this.#attempts.fail(id));
      if (sender.accepted.length < batch.length) {
        await this.line.commit([marks.paused(ids), marks.failed(givenUp)]);
      }
      if (sender.accepted.length > 0) this.line.unlocked?.onPushed();
    }
  }

  /** True if held items now have room. */
  async #refreshUsage(): Promise<boolean> {
    const { api, db, status } = this.line;
    const usage = await api.call(blobRoutes.usage, {});
    this.#usageStale = false;
    if (JSON.stringify(usage) !== JSON.stringify(status.getState().usage)) {
      status.setState({ usage });
      await db.commit([writeValue("usage", usage)]);
    }
    const released = await readReleasable(db, usage);
    if (released.length > 0) await this.line.commit([marks.released(released)]);
    return released.length > 0;
  }
}
