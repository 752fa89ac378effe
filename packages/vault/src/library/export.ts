import { AppError, codeOf, stopIfAborted } from "@photo-vault/core";
import type { ByteSource, ErrorCode } from "@photo-vault/core";

import type { PartRole } from "../ports/index.ts";
import type { ItemSource } from "./item-source.ts";
import type { Item, Part } from "./model.ts";

export interface OutgoingFile {
  /** The user's own text: adapters make it safe as a file name. */
  name: string;
  mime: string;
  role: PartRole;
  open(): Promise<ByteSource>;
}

/** Takes one item's files at a time, so that a Live Photo stays a pair. Overwrites nothing. */
export type Destination = (files: readonly OutgoingFile[], signal: AbortSignal) => Promise<void>;

async function orFromCloud<Result>(
  vault: ItemSource,
  item: Item,
  cause: ErrorCode,
  read: () => Promise<Result>,
) {
  try {
    return await read();
  } catch (error) {
    if (!vault.cloud || codeOf(error) !== cause) throw error;
    await vault.cloud.download(item);
    return read();
  }
}

/** One part's plain bytes, fetched from the cloud first if this device does not hold them. */
export const openOriginal = (vault: ItemSource, item: Item, part: Part): Promise<ByteSource> =>
  orFromCloud(vault, item, "notFound", () => vault.items.open(item, part));

/** Damage shows only while reading. `read` then starts again, on the cloud's copy. */
export const withMending = <Result>(vault: ItemSource, item: Item, read: () => Promise<Result>) =>
  orFromCloud(vault, item, "damaged", read);

/** Every part of the item exactly as it was imported. */
const originalsOf = (vault: ItemSource, item: Item): OutgoingFile[] =>
  item.parts.map((part) => ({
    name: part.role === "original" ? item.name : part.name,
    mime: part.mime,
    role: part.role,
    open: () => openOriginal(vault, item, part),
  }));

export interface ExportJob {
  destination: Destination;
  /** What to send of an item, in place of its originals. */
  filesOf?: (item: Item) => Promise<readonly OutgoingFile[]>;
  signal?: AbortSignal;
  onProgress?: (done: number) => void;
}

interface ExportResult {
  saved: number;
  failed: { id: string; code: ErrorCode }[];
}

/** After one of these every further item would fail the same way. */
const hopeless: ErrorCode[] = ["diskFull", "noPermission"];

async function send(vault: ItemSource, item: Item, job: ExportJob, signal: AbortSignal) {
  const attempt = async () =>
    job.destination((await job.filesOf?.(item)) ?? originalsOf(vault, item), signal);
  await withMending(vault, item, attempt);
}

/** Saves originals one item at a time. An item fails alone; cancelling or a lock throws. */
export async function exportItems(
  vault: ItemSource,
  ids: readonly string[],
  job: ExportJob,
): Promise<ExportResult> {
  const either = new AbortController();
  const stop = () => either.abort();
  const signals = [vault.signal, job.signal];
  for (const signal of signals) signal?.addEventListener("abort", stop);
  const result: ExportResult = { saved: 0, failed: [] };
  try {
    for (const [index, id] of ids.entries()) {
      for (const signal of signals) stopIfAborted(signal);
      job.onProgress?.(index);
      try {
        await send(vault, await vault.items.get(id), job, either.signal);
        result.saved += 1;
      } catch (error) {
        const code = codeOf(error);
        if (either.signal.aborted || code === "cancelled") throw new AppError("cancelled");
        if (hopeless.includes(code)) {
          return {
            ...result,
            failed: [...ids.slice(index).map((rest) => ({ id: rest, code })), ...result.failed],
          };
        }
        result.failed.push({ id, code });
      }
    }
    // The caller reports the result, and after a lock the screen may be another vault's.
    stopIfAborted(vault.signal);
    return result;
  } finally {
    for (const signal of signals) signal?.removeEventListener("abort", stop);
  }
}
