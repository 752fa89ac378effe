import pLimit from "p-limit";

import { AppError, codeOf, stopIfAborted } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import { sizeOf } from "../library/model.ts";
import type { Item } from "../library/model.ts";
import { batchesOf } from "../storage/sql.ts";
import type { Downloads } from "./downloads.ts";
import type { Line } from "./line.ts";
import { offloadBatch, offloadCandidates } from "./offload.ts";
import { finishAll, rerun } from "./rerun.ts";
import { writeValue } from "./tables.ts";
import { isOutage } from "./watched-api.ts";

/** Downloads that nobody is waiting for leave this much of the device free. */
const SPARE_BYTES = 200_000_000;
const BATCH = 24;
const PREVIEWS_AT_ONCE = 6;
const ORIGINALS_AT_ONCE = 3;

/** Decides which files this device holds: every preview, and the originals unless they are offloaded. */
export class LocalCopies {
  /** Never throws: what stopped it is in the status, and the next sync tries again. */
  readonly run = rerun(() => this.#pass());
  readonly #library: Library;
  readonly #line: Line;
  readonly #downloads: Downloads;
  readonly #resend: (itemIds: readonly string[]) => Promise<void>;
  /** Work that failed for a reason of its own. It waits for `retryFailed`. */
  readonly #failed = new Set<string>();
  #lastRowAsked: Promise<number>;
  #interrupted = false;

  constructor(
    library: Library,
    line: Line,
    downloads: Downloads,
    resend: (itemIds: readonly string[]) => Promise<void>,
  ) {
    this.#library = library;
    this.#line = line;
    this.#downloads = downloads;
    this.#resend = resend;
    this.#lastRowAsked = this.#lastRow();
  }

  retryFailed(): void {
    this.#failed.clear();
  }

  async setOffload(offload: boolean): Promise<void> {
    const { db, status } = this.#line;
    if (!offload) await this.#needRoom(await this.offloadedBytes());
    await db.commit([writeValue("offload", offload)]);
    status.setState({ offload });
    this.#downloads.opened.clear();
    this.#lastRowAsked = this.#lastRow();
    this.#interrupted = true;
    this.retryFailed();
    void this.run();
  }

  async offloadedBytes(): Promise<number> {
    const [row] = await this.#line.db.query<{ bytes: number }>(
      `SELECT total(value ->> 'size') AS bytes FROM records, json_each(blobs)
       WHERE sync_state = 'offloaded' AND purging = 0 AND NOT value ->> 'preview'`,
    );
    return row?.bytes ?? 0;
  }

  async #pass(): Promise<void> {
    const { status } = this.#line;
    this.#interrupted = false;
    try {
      await this.#fetchPreviews();
      if (status.getState().offload) await this.#offload();
      await this.#fetchOriginals();
      if (status.getState().stalled) status.setState({ stalled: null });
    } catch (error) {
      if (codeOf(error) !== "cancelled") status.setState({ stalled: codeOf(error) });
    }
  }

  async #fetchPreviews(): Promise<void> {
    const ids = await this.#newestFirst("records_without_preview", "preview_wanted = 1");
    await this.#inBatches("preview", ids, async (items) => {
      await this.#each("preview", items, PREVIEWS_AT_ONCE, (item) => this.#downloads.preview(item));
      this.#line.unlocked?.onCommit();
    });
  }

  async #fetchOriginals(): Promise<void> {
    const types = this.#line.status.getState().offload ? "type = 'document'" : "TRUE";
    const ids = await this.#newestFirst(
      "records_by_state",
      `sync_state = 'offloaded' AND ${types}`,
    );
    await this.#inBatches("original", ids, (items) =>
      this.#each("original", items, ORIGINALS_AT_ONCE, async (item) => {
        await this.#needRoom(sizeOf(item));
        await this.#downloads.originals(item);
      }),
    );
  }

  async #offload(): Promise<void> {
    const candidates = await offloadCandidates(this.#line, await this.#lastRowAsked);
    const ids = candidates.filter((id) => !this.#downloads.opened.has(id));
    await this.#inBatches("offload", ids, async (items) => {
      const batch = items.map(({ id }) => id);
      const bad = await offloadBatch(this.#library, this.#line, this.#downloads, batch);
      for (const { id } of [...bad.badHere, ...bad.badThere]) this.#failed.add(`offload/${id}`);
      await this.#each("original", bad.badHere, 1, (item) => this.#downloads.originals(item));
      if (bad.badThere.length > 0) await this.#resend(bad.badThere.map(({ id }) => id));
    });
  }

  async #inBatches(job: string, ids: string[], work: (items: Item[]) => Promise<void>) {
    const open = ids.filter((id) => !this.#failed.has(`${job}/${id}`));
    for (const batch of batchesOf(open, BATCH)) {
      this.#stopIfInterrupted();
      await work(await this.#library.records.read<Item>(batch));
    }
  }

  #each(job: string, items: Item[], atOnce: number, work: (item: Item) => Promise<void>) {
    const limit = pLimit(atOnce);
    const attempt = async (item: Item) => {
      this.#stopIfInterrupted();
      await work(item).catch((error: unknown) => {
        if (isOutage(error) || codeOf(error) === "diskFull") throw error;
        this.#failed.add(`${job}/${item.id}`);
      });
    };
    return finishAll(items.map((item) => limit(attempt, item)));
  }

  #stopIfInterrupted(): void {
    stopIfAborted(this.#library.signal);
    if (this.#interrupted) throw new AppError("cancelled");
  }

  async #needRoom(bytes: number): Promise<void> {
    if (bytes > 0 && bytes + SPARE_BYTES > (await this.#library.ports.files.freeBytes())) {
      throw new AppError("diskFull");
    }
  }

  async #newestFirst(index: string, condition: string): Promise<string[]> {
    const rows = await this.#line.db.query<{ id: string }>(
      `SELECT id FROM records INDEXED BY ${index} WHERE ${condition} ORDER BY sort_time DESC`,
    );
    return rows.map(({ id }) => id);
  }

  #lastRow(): Promise<number> {
    return this.#line.db
      .query<{ last: number | null }>("SELECT max(rowid) AS last FROM records")
      .then(
        ([row]) => row?.last ?? 0,
        () => 0,
      );
  }
}
