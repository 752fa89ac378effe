import type { Item, ItemSource } from "@photo-vault/vault";

import type { MediaUrl, MediaUrls } from "../../device/types";

export interface Preview {
  item: Item;
  /** Null where the item has no picture, or it has not reached this device yet. */
  uri: string | null;
}

interface Entry {
  listeners: Set<() => void>;
  preview?: Preview;
  url?: MediaUrl;
  bytes: number;
  loading: boolean;
}

const AT_ONCE = 6;
/** What an entry is taken to cost besides its picture, so that entries without one are bounded too. */
const ENTRY_BYTES = 4000;

/**
 * Decrypted previews, in memory only. Those on screen stay; the rest go, least recently shown
 * first, once the budget is spent. A tile that scrolls away before its turn is never decrypted.
 */
export class PreviewCache {
  readonly #entries = new Map<string, Entry>();
  readonly #waiting = new Set<string>();
  readonly #library: ItemSource;
  readonly #urls: Pick<MediaUrls, "ofBytes">;
  readonly #budget: number;
  #bytes = 0;
  #running = 0;

  constructor(library: ItemSource, urls: Pick<MediaUrls, "ofBytes">, budgetBytes = 24_000_000) {
    this.#library = library;
    this.#urls = urls;
    this.#budget = budgetBytes;
    library.signal.addEventListener("abort", () => {
      for (const id of this.#entries.keys()) this.#drop(id);
    });
  }

  peek(id: string): Preview | undefined {
    return this.#entries.get(id)?.preview;
  }

  /** Loads the preview and keeps it until the returned function is called. */
  watch(id: string, listener: () => void): () => void {
    const entry = this.#entries.get(id) ?? { listeners: new Set(), bytes: 0, loading: false };
    this.#entries.delete(id);
    this.#entries.set(id, entry);
    entry.listeners.add(listener);
    if (!entry.url) this.#request(id);
    return () => {
      entry.listeners.delete(listener);
      if (entry.listeners.size > 0) return;
      this.#waiting.delete(id);
      if (!entry.url && this.#entries.get(id) === entry) this.#drop(id);
      this.#trim();
    };
  }

  /** Asks again for the plain tiles on screen: a picture may have been made or downloaded since. */
  retryMissing(): void {
    for (const [id, { url, listeners }] of this.#entries) {
      if (!url && listeners.size > 0) this.#request(id);
    }
  }

  #request(id: string): void {
    this.#waiting.add(id);
    this.#pump();
  }

  #pump(): void {
    for (const id of this.#waiting) {
      const entry = this.#entries.get(id);
      if (this.#running >= AT_ONCE || this.#library.signal.aborted) return;
      if (entry?.loading) continue;
      this.#waiting.delete(id);
      if (entry && !entry.url) void this.#load(id, entry);
    }
  }

  async #load(id: string, entry: Entry): Promise<void> {
    const { items } = this.#library;
    this.#running += 1;
    entry.loading = true;
    // A tile has no room for a reason. The viewer reads the item again and gives one.
    const item = await items.get(id).catch(() => null);
    const jpeg = item && (await items.preview(item).catch(() => null));
    entry.loading = false;
    this.#running -= 1;
    if (item && this.#entries.get(id) === entry) {
      if (jpeg) {
        entry.url = this.#urls.ofBytes(jpeg, "image/jpeg");
        entry.bytes = jpeg.length + ENTRY_BYTES;
        this.#bytes += entry.bytes;
      }
      entry.preview = { item, uri: entry.url?.uri ?? null };
      for (const listener of entry.listeners) listener();
      this.#trim();
    }
    this.#pump();
  }

  #trim(): void {
    for (const [id, entry] of this.#entries) {
      if (this.#bytes <= this.#budget) return;
      if (entry.listeners.size === 0) this.#drop(id);
    }
  }

  #drop(id: string): void {
    const entry = this.#entries.get(id);
    entry?.url?.release();
    this.#bytes -= entry?.bytes ?? 0;
    this.#entries.delete(id);
  }
}
