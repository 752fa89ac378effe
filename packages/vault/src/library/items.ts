import { AppError, codeOf, fromBase64, readAll, sourceOf, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import { renderPreview } from "../media/preview.ts";
import type { SqlValue } from "../ports/index.ts";
import type { Session } from "../session.ts";
import type { StoredFile } from "../storage/sealed-files.ts";
import { LIST, listOf } from "../storage/sql.ts";
import type { Item, ItemChange, ItemRow, ItemType } from "./model.ts";
import type { Records } from "./records.ts";

/** Albums are always named, so that no filter can reach a protected one by accident. */
export interface ItemQuery {
  albumIds: readonly string[];
  type?: ItemType;
  favourite?: boolean;
}

/** A file that would not decode at import may on this device, but a long one is not worth the try. */
const RETRY_BYTES = 100 * 1000 ** 2;

const ROW = `id, album_id AS albumId, type, favourite, sort_time AS sortTime, deleted_at AS deletedAt,
  sync_state AS syncState, sync_hold AS syncHold`;

export class Items {
  /** Set by the cloud, for a preview that has not reached this device yet. */
  fetchPreview: ((item: Item) => Promise<void>) | undefined;
  /** Set by the cloud, as its `download`. */
  fetchOriginals: ((item: Item) => Promise<void>) | undefined;
  readonly #session: Session;
  readonly #records: Records;
  /** Tiles ask again at every change, and a failed decoding is slow. */
  readonly #undecodable = new Set<string>();

  constructor(session: Session, records: Records) {
    this.#session = session;
    this.#records = records;
  }

  /** Newest first, undated last. Decrypts nothing. */
  page(
    query: ItemQuery,
    limit: number,
    after?: Pick<ItemRow, "id" | "sortTime">,
  ): Promise<ItemRow[]> {
    const [onlyAlbum, ...otherAlbums] = query.albumIds;
    // One album is matched by equality so that its index also gives the order.
    const conditions: [string, ...SqlValue[]][] = [
      onlyAlbum && otherAlbums.length === 0
        ? ["album_id = ?", onlyAlbum]
        : [`+album_id IN ${LIST}`, listOf(query.albumIds)],
    ];
    if (query.type) conditions.push(["type = ?", query.type]);
    if (query.favourite) conditions.push(["favourite = 1"]);
    if (after) conditions.push(["(sort_time, id) < (?, ?)", after.sortTime, after.id]);
    return this.rowsWhere(
      `deleted_at IS NULL AND ${conditions.map(([sql]) => sql).join(" AND ")} ORDER BY sort_time DESC, id DESC LIMIT ?`,
      [...conditions.flatMap(([, ...values]) => values), limit],
    );
  }

  rows(ids: readonly string[]): Promise<ItemRow[]> {
    return this.rowsWhere(`id IN ${LIST}`, [listOf(ids)]);
  }

  async rowsWhere(condition: string, values: SqlValue[]): Promise<ItemRow[]> {
    const rows = await this.#session.slot.db.query<ItemRow>(
      `SELECT ${ROW} FROM records WHERE kind = 'item' AND purging = 0 AND ${condition}`,
      values,
    );
    return rows.map((row) => ({ ...row, favourite: Boolean(row.favourite) }));
  }

  async get(id: string): Promise<Item> {
    const [item] = await this.#records.read<Item>([id]);
    if (!item) throw new AppError("notFound");
    return item;
  }

  /** Items with an expiry date, protected ones too. */
  expiring(): Promise<Item[]> {
    return this.#records.where("has_expiry = 1 AND deleted_at IS NULL");
  }

  /** One of the item's files, decrypted as it is read. Throws `notFound` if it is not on this device. */
  open(item: Item, file: StoredFile): Promise<ByteSource> {
    return this.#session.slot.files.open(
      { id: file.id, key: fromBase64(item.key) },
      this.#session.signal,
    );
  }

  /** A JPEG. One that is lost, damaged or was never made is drawn again from the original. */
  async preview(item: Item): Promise<Uint8Array | null> {
    const { preview } = item;
    if (!preview) return item.parts[0].size <= RETRY_BYTES ? this.#redraw(item) : null;
    return readAll(this.open(item, preview)).catch(async (error: unknown) => {
      if (!["damaged", "notFound"].includes(codeOf(error))) throw error;
      const redrawn = await this.#redraw(item);
      if (redrawn) return redrawn;
      if (!this.fetchPreview) throw error;
      await this.fetchPreview(item);
      return readAll(this.open(item, preview));
    });
  }

  async #redraw(item: Item): Promise<Uint8Array | null> {
    if (this.#undecodable.has(item.id)) return null;
    const [part] = item.parts;
    const rendering = await withOpen(this.open(item, part), (source) =>
      renderPreview(this.#session.ports, source, { ...item, mime: part.mime }),
    ).catch(() => undefined);
    if (rendering === null) this.#undecodable.add(item.id);
    // One that cannot be stored, as on a full disk, is still shown.
    if (rendering) await this.#replacePreview(item, rendering.jpeg).catch(() => {});
    return rendering?.jpeg ?? null;
  }

  async #replacePreview(seen: Item, jpeg: Uint8Array): Promise<void> {
    const { files } = this.#session.slot;
    const records = this.#records;
    const preview = await files.write(fromBase64(seen.key), sourceOf(jpeg));
    const old = seen.preview ? [seen.preview.id] : [];
    try {
      await records.inTurn(async () => {
        const item = await this.get(seen.id);
        if (item.preview?.id !== seen.preview?.id) return;
        const changed = await records.put(records.stamped(item, { preview }));
        await records.commit([changed, files.keep([preview.id]), files.release(old)]);
      });
    } finally {
      await files.discard([preview.id, ...old]);
    }
  }

  change(ids: readonly string[], change: ItemChange): Promise<void> {
    return this.#records.change<Item>(ids, change);
  }
}
