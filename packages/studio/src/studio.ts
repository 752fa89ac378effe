import { AppError, sourceOf, stopIfAborted, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";
import { openOriginal, withMending } from "@photo-vault/vault";
import type { IncomingFile, Item, OpenVault, Rendering } from "@photo-vault/vault";

import type { Job, Outcome, Painting, Shape } from "./paint/jobs.ts";

/** Draws pictures off the JavaScript thread, so that nothing it does can delay a lock. */
export interface Darkroom {
  paint<Given extends Job>(job: Given, signal: AbortSignal): Promise<Outcome<Given>>;
  /** Turns, mirrors and crops with the platform's own library, where there is one. */
  reshape?(picture: Uint8Array, mime: string, shape: Shape): Promise<Uint8Array>;
}

export interface Studio {
  vault: OpenVault;
  darkroom: Darkroom;
}

/** A picture that is drawn on again must not show that it was encoded on the way. */
const BETWEEN_STEPS_QUALITY = 0.97;

export async function develop<Given extends Job>({ vault, darkroom }: Studio, job: Given) {
  stopIfAborted(vault.signal);
  try {
    return await darkroom.paint(job, vault.signal);
  } catch (cause) {
    throw new AppError("cannotEdit", { cause });
  } finally {
    stopIfAborted(vault.signal);
  }
}

/** Any format that the device decodes, as a JPEG of at most `maxEdge` a side. */
export async function asJpeg(
  { ports }: OpenVault,
  source: ByteSource,
  mime: string,
  maxEdge: number,
): Promise<Rendering> {
  const rendering = await ports.previews.render(source, mime, maxEdge, BETWEEN_STEPS_QUALITY);
  if (!rendering) throw new AppError("cannotEdit");
  return rendering;
}

/** Reads the part that is shown, from the cloud if this device does not hold it. */
export function withShown<Result>(
  vault: OpenVault,
  item: Item,
  read: (source: ByteSource) => Promise<Result>,
): Promise<Result> {
  return withMending(vault, item, () => withOpen(openOriginal(vault, item, item.parts[0]), read));
}

export const renderItem = (vault: OpenVault, item: Item, maxEdge: number): Promise<Rendering> =>
  withShown(vault, item, (source) => asJpeg(vault, source, item.parts[0].mime, maxEdge));

export const fileOf = (name: string, bytes: Uint8Array): IncomingFile => ({
  name,
  open: async () => sourceOf(bytes),
});

export const paintingFile = (stem: string, { bytes, mime }: Painting): IncomingFile =>
  fileOf(`${stem}.${mime === "image/png" ? "png" : "jpg"}`, bytes);
