import pLimit from "p-limit";
import { createStore } from "zustand/vanilla";

import { codeOf, stopIfAborted } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import type { BundleOptions } from "../inbox/bundle.ts";
import { isProtected } from "../library/model.ts";
import type { Statement } from "../ports/index.ts";
import type { Session } from "../session.ts";
import type { Stored } from "./store-item.ts";

export interface ImportRow {
  id: number;
  /** Null for a protected album, since the list needs no second authentication. */
  name: string | null;
  /** Only an import from the gallery has an original that can be removed. */
  source: "gallery" | "copy" | "made";
  state: "waiting" | "working" | "stored" | "duplicate" | "failed";
  /** From 0 to 1. */
  progress: number;
  itemId?: string;
  error?: ErrorCode;
}

export interface Job {
  name: string;
  albumId: string;
  row: Pick<ImportRow, "source"> & Partial<Pick<ImportRow, "state" | "itemId" | "error">>;
  run(options: BundleOptions): Promise<Stored>;
  /** Records a failure, so that the job does not start again by itself after a lock. */
  failure?(error: ErrorCode): Statement;
  onCancel?(): void;
  onDismiss?(): Promise<void>;
}

interface Entry {
  job: Job;
  row: ImportRow;
}

/** Enough that the decoders stay busy while other items wait for the disk. */
const SIDE_BY_SIDE = 8;
const REDRAW_MS = 250;

export const isFinished = (row: ImportRow): boolean =>
  row.state !== "waiting" && row.state !== "working";

/** Something made in the app that is not in the vault yet. Only the user may give it up. */
export const isOnlyCopy = (row: ImportRow): boolean =>
  row.state === "failed" && row.source === "made";

/** Runs import jobs a few at a time, each succeeding or failing alone, and publishes their rows. */
export class ImportQueue {
  /** `preparing` counts requests whose rows are not known yet. */
  readonly state = createStore(() => ({ rows: [] as readonly ImportRow[], preparing: 0 }));
  readonly #session: Session;
  readonly #entries = new Map<number, Entry>();
  readonly #running = new Set<Promise<unknown>>();
  readonly #limit = pLimit(SIDE_BY_SIDE);
  #stop = new AbortController();
  #nextId = 0;
  #cancelRedraw: (() => void) | undefined;

  constructor(session: Session) {
    this.#session = session;
    session.signal.addEventListener("abort", () => {
      this.#stop.abort();
      this.#entries.clear();
      this.#publish();
    });
  }

  /** Resolves with the jobs' rows once all have ended. Throws `cancelled` if the vault locks first. */
  protected add(planned: readonly Job[] | Promise<readonly Job[]>): Promise<ImportRow[]> {
    return this.#track(this.#plan(planned));
  }

  async #plan(planned: readonly Job[] | Promise<readonly Job[]>): Promise<ImportRow[]> {
    const { signal } = this.#stop;
    this.state.setState(({ preparing }) => ({ preparing: preparing + 1 }));
    let entries: Entry[];
    try {
      entries = this.#enter(await planned);
    } finally {
      this.state.setState(({ preparing }) => ({ preparing: preparing - 1 }));
    }
    const waiting = entries.filter(({ row }) => !isFinished(row));
    await this.#start(waiting, signal);
    stopIfAborted(this.#session.signal);
    return entries.map(({ row }) => row);
  }

  #track<Result>(work: Promise<Result>): Promise<Result> {
    const tracked = work.finally(() => this.#running.delete(tracked));
    this.#running.add(tracked);
    return tracked;
  }

  #enter(jobs: readonly Job[]): Entry[] {
    stopIfAborted(this.#session.signal);
    const entries = jobs.map((job): Entry => ({
      job,
      row: {
        state: "waiting",
        ...job.row,
        id: this.#nextId++,
        name: isProtected(job.albumId) ? null : job.name,
        progress: 0,
      },
    }));
    for (const entry of entries) this.#entries.set(entry.row.id, entry);
    this.#publish();
    return entries;
  }

  /** Stops all that is unfinished. What was stored stays. */
  async cancel(): Promise<void> {
    this.#stop.abort();
    this.#stop = new AbortController();
    for (const { job, row } of this.#entries.values()) if (!isFinished(row)) job.onCancel?.();
    await this.idle();
  }

  retry(): Promise<void> {
    const failed = [...this.#entries.values()].filter(({ row }) => row.state === "failed");
    for (const entry of failed)
      entry.row = { ...entry.row, state: "waiting", progress: 0, error: undefined };
    return this.#track(this.#start(failed, this.#stop.signal));
  }

  async idle(): Promise<void> {
    while (this.#running.size > 0) await Promise.allSettled(this.#running);
  }

  /** Forgets the finished rows that `which` picks, and lets go of their files. */
  async dismiss(which = (row: ImportRow) => !isOnlyCopy(row)): Promise<void> {
    const finished = [...this.#entries.values()].filter(({ row }) => isFinished(row) && which(row));
    for (const { row } of finished) this.#entries.delete(row.id);
    this.#publish();
    for (const { job } of finished) await job.onDismiss?.();
  }

  async #start(entries: readonly Entry[], signal: AbortSignal): Promise<void> {
    this.#publish();
    await this.#limit.map(entries, (entry) => this.#run(entry, signal));
    await this.#recordFailures(entries);
    this.#publish();
  }

  async #run(entry: Entry, signal: AbortSignal): Promise<void> {
    const update = (change: Partial<ImportRow>) => {
      entry.row = { ...entry.row, ...change };
      this.#cancelRedraw ??= this.#session.ports.clock.after(REDRAW_MS, () => this.#publish());
    };
    let [done, total] = [0, 0];
    try {
      stopIfAborted(signal);
      stopIfAborted(this.#session.signal);
      update({ state: "working" });
      const stored = await entry.job.run({
        signal,
        onSize: (size) => (total += size),
        onBytes: (count) => update({ progress: Math.min(1, (done += count) / Math.max(1, total)) }),
      });
      update({ ...stored, progress: 1 });
    } catch (error) {
      if (this.#session.signal.aborted) return;
      update({ state: "failed", error: codeOf(error) });
    }
  }

  async #recordFailures(entries: readonly Entry[]): Promise<void> {
    const failures = entries.flatMap(({ job, row }) =>
      row.error && job.failure ? [job.failure(row.error)] : [],
    );
    // If even this cannot be written, the jobs are merely tried again after the next unlock.
    if (failures.length > 0) await this.#session.slot.db.commit(failures).catch(() => {});
  }

  #publish(): void {
    this.#cancelRedraw?.();
    this.#cancelRedraw = undefined;
    this.state.setState({ rows: [...this.#entries.values()].map(({ row }) => row) });
  }
}
