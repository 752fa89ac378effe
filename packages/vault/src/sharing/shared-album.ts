import { createStore } from "zustand/vanilla";

import {
  AppError,
  codeOf,
  fromBase64,
  openSealedFile,
  readAll,
  sealedSize,
  sharingRoutes,
} from "@photo-vault/core";
import type { ErrorCode, ServerSharedItem } from "@photo-vault/core";

import { remoteSource } from "../cloud/pieces.ts";
import { rerun } from "../cloud/rerun.ts";
import type { ItemSource } from "../library/item-source.ts";
import { batchesOf } from "../storage/sql.ts";
import type { AlbumKeys } from "./album-keys.ts";
import { openSharedRecord } from "./shared-record.ts";
import type { SharedItem } from "./shared-record.ts";
import type { Sharer, Shares } from "./shares.ts";

export async function listSharedItems({ api, signal }: Sharer, shareId: string) {
  const items: ServerSharedItem[] = [];
  for (let more = true; more;) {
    const after = items.at(-1)?.id ?? null;
    const page = await api.call(sharingRoutes.items, { shareId, after }, signal);
    items.push(...page.items);
    more = page.more && page.items.length > 0;
  }
  return items;
}

export async function removeSharedItems({ api, signal }: Sharer, shareId: string, ids: string[]) {
  for (const batch of batchesOf(ids, 500)) {
    await api.call(sharingRoutes.remove, { shareId, ids: batch }, signal);
  }
}

/** One shared album's items. They are read from the server as they are shown, and never stored. */
export class SharedAlbum implements ItemSource {
  /** Newest first. */
  readonly state = createStore<{ items: SharedItem[] | null; error: ErrorCode | null }>(() => ({
    items: null,
    error: null,
  }));
  /** Never throws: the cause is in the state. */
  readonly refresh: () => Promise<void>;
  readonly ports: ItemSource["ports"];
  readonly signal: AbortSignal;
  readonly items: ItemSource["items"];
  readonly records = { changes: createStore(() => ({ revision: 0 })) };
  #byId = new Map<string, SharedItem>();

  constructor(sharer: Sharer, shares: Shares, shareId: string) {
    const { api, ports, signal } = sharer;
    this.ports = ports;
    this.signal = signal;
    signal.addEventListener("abort", () => this.#show(null, null));
    this.refresh = rerun(() =>
      this.#load(sharer, shares, shareId).catch((error: unknown) => {
        const code = codeOf(error);
        if (code === "notFound" || code === "forbidden") this.#show(null, code);
        else this.state.setState({ error: code });
      }),
    );

    this.items = {
      get: async (id) => {
        const item = this.#byId.get(id);
        if (!item) throw new AppError("notFound");
        return item;
      },
      open: (item, { id, size }) => {
        const sealed = remoteSource(sealedSize(size), (index) => api.getPiece(id, index, signal));
        return openSealedFile(ports.crypto, { id, key: fromBase64(item.key) }, sealed, signal);
      },
      preview: async (item) => item.preview && readAll(this.items.open(item, item.preview)),
    };
  }

  async #load(sharer: Sharer, shares: Shares, shareId: string): Promise<void> {
    const listed = await listSharedItems(sharer, shareId);
    const opened = await shares.with(shareId, ({ keys }) =>
      Promise.all(listed.map((each) => this.#open(keys, each))),
    );
    sharer.key.reveal();
    this.#show(
      opened.flat().sort((a, b) => b.addedAt - a.addedAt),
      null,
    );
  }

  async #open(keys: AlbumKeys, listed: ServerSharedItem): Promise<SharedItem[]> {
    const known = this.#byId.get(listed.id);
    if (known?.addedAt === listed.addedAt) return [known];
    try {
      return [await openSharedRecord(keys, listed)];
    } catch (error) {
      if (codeOf(error) === "shareChanged") throw error;
      // One member's bad record must not shut the album for the others.
      return [];
    }
  }

  #show(items: SharedItem[] | null, error: ErrorCode | null): void {
    this.#byId = new Map(items?.map((item) => [item.id, item]));
    this.state.setState({ items, error });
    this.records.changes.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}
