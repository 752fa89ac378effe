import { AppError, limits } from "@photo-vault/core";

import type { IncomingFile } from "../inbox/bundle.ts";
import type { InboxEntry } from "../inbox/inbox.ts";
import type { Library } from "../library/library.ts";
import { builtInAlbums } from "../library/model.ts";
import type { Item } from "../library/model.ts";
import type { Original } from "../removal/originals.ts";
import type { Arrival, ArrivalSource } from "./arrivals.ts";
import type { Placement } from "./describe-item.ts";
import { resumeBatches, startBatch } from "./gallery-batches.ts";
import type { GalleryPick } from "./import-assets.ts";
import { importEntry } from "./import-entry.ts";
import { ImportQueue } from "./queue.ts";
import type { ImportRow, Job } from "./queue.ts";

function checkCount(count: number): void {
  if (count > limits.importItems) throw new AppError("tooManyItems");
}

/** The one way into the vault. Each call resolves with its rows, or throws `cancelled` on a lock. */
export class Imports extends ImportQueue {
  readonly #library: Library;

  constructor(library: Library) {
    super(library);
    this.#library = library;
  }

  /** Reads assets by the gallery's own ids, so that their originals can be removed afterwards. */
  async fromGallery(picks: readonly GalleryPick[], placement: Placement): Promise<ImportRow[]> {
    checkCount(picks.length);
    return picks.length === 0 ? [] : this.add(startBatch(this.#library, picks, placement));
  }

  /** Imports kept originals anew, each into the album of its item, so that a protected one stays so. */
  again(originals: readonly Original[]): Promise<ImportRow[]> {
    return this.add(this.#batchesByAlbum(originals));
  }

  async #batchesByAlbum(originals: readonly Original[]): Promise<Job[]> {
    const items = await this.#library.records.read<Item>(originals.map(({ itemId }) => itemId));
    const albumIds = new Map(items.map(({ id, albumId }) => [id, albumId]));
    const albumOf = ({ itemId }: Original) => albumIds.get(itemId) ?? builtInAlbums.imported;
    const jobs: Job[][] = [];
    for (const albumId of new Set(originals.map(albumOf))) {
      const picks = originals
        .filter((original) => albumOf(original) === albumId)
        .map(({ assetId, name }) => ({ id: assetId, name }));
      jobs.push(await startBatch(this.#library, picks, { albumId }));
    }
    return jobs.flat();
  }

  /** Copies from a system picker. Safe to call after a lock: the files then come in at the next unlock. */
  async fromFiles(files: readonly IncomingFile[], placement: Placement): Promise<ImportRow[]> {
    checkCount(files.length);
    return this.add(this.#arrive(files, placement, "copy"));
  }

  /** Something made in the app (a capture, scan or edit), as safely as `fromFiles`. Returns the item's id. */
  async addMade(file: IncomingFile, placement: Placement): Promise<string> {
    const [row] = await this.add(this.#arrive([file], placement, "made"));
    // A failed row stays, with its file, so that it can be retried.
    if (!row?.itemId) throw new AppError(row?.error ?? "unknown");
    await this.dismiss(({ id }) => id === row.id);
    return row.itemId;
  }

  /** Entries that waited for the user to choose an album, such as share-ins. */
  fromInbox(entries: readonly InboxEntry[], placement: Placement): Promise<ImportRow[]> {
    return this.add(entries.map((entry) => this.#entryJob(entry, placement)));
  }

  /** Takes up what a lock or a kill interrupted. */
  resume(): Promise<ImportRow[]> {
    return this.add(this.#interrupted());
  }

  async #interrupted(): Promise<Job[]> {
    const { localKey, slot } = this.#library;
    const arrivals = [...slot.arrivals.waiting];
    const jobs = [
      ...(await resumeBatches(this.#library)),
      ...arrivals.map((each) => this.#arrivalJob(each)),
    ];
    for (const id of slot.arrivals.leftByEarlierLaunch) {
      const entry = await slot.inbox.open<Placement>(localKey, id).catch(() => undefined);
      if (entry) jobs.push(this.#entryJob(entry, entry.note));
    }
    return jobs;
  }

  async #arrive(files: readonly IncomingFile[], placement: Placement, source: ArrivalSource) {
    const arrivals = await this.#library.slot.arrivals.add(files, placement, source);
    return arrivals.map((arrival) => this.#arrivalJob(arrival));
  }

  #entryJob(entry: InboxEntry, placement: Placement): Job {
    return {
      name: entry.files[0]?.name ?? "",
      albumId: placement.albumId,
      row: { source: "copy" },
      run: () => importEntry(this.#library, entry, placement),
    };
  }

  #arrivalJob(arrival: Arrival): Job {
    const { localKey, slot } = this.#library;
    return {
      name: arrival.name,
      albumId: arrival.placement.albumId,
      row: { source: arrival.source },
      run: async (options) => {
        arrival.watcher = options;
        const entry = await slot.inbox.open(localKey, await arrival.seal());
        const stored = await importEntry(this.#library, entry, arrival.placement);
        slot.arrivals.waiting.delete(arrival);
        return stored;
      },
      onCancel: () => arrival.cancel(),
      onDismiss: async () => {
        if (!slot.arrivals.waiting.delete(arrival)) return;
        const entryId = await arrival.sealed?.catch(() => undefined);
        if (entryId) await slot.inbox.remove(await slot.inbox.open(localKey, entryId));
        await arrival.release();
      },
    };
  }
}
