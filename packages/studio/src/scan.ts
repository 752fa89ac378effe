import { AppError, limits, sourceOf, withOpen } from "@photo-vault/core";
import type {
  InboxEntry,
  IncomingFile,
  OpenVault,
  PdfPicture,
  Placement,
} from "@photo-vault/vault";

import { openCapture, placedNow, sealCapture } from "./capture.ts";
import { entriesFor } from "./drafts.ts";
import { sideOf } from "./paint/find-page.ts";
import type { Corners } from "./paint/jobs.ts";
import { asJpeg, develop, fileOf } from "./studio.ts";
import type { Studio } from "./studio.ts";

const PURPOSE = "scan";
/** A page that fills two thirds of the photo still has its 200 dpi on A4. */
const PHOTO_EDGE = 3500;
const PAGE_EDGE = 2339;
const SEARCH_EDGE = 960;

/** A sealed photo of a page, waiting for the rest of its scan. */
export type ScanPage = InboxEntry<Placement>;

export const wholePhoto: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

/** Corners that cross over or fold in enclose no page. */
export function isOutline([a, b, c, d]: Corners): boolean {
  const bends = [sideOf(a, b, c), sideOf(b, c, d), sideOf(c, d, a), sideOf(d, a, b)];
  return bends.every((bend) => bend > 0.005);
}

/** The same outline, giving a page that is turned a quarter clockwise. */
export const turnPage = ([a, b, c, d]: Corners): Corners => [d, a, b, c];

export const allScanPages = (vault: OpenVault) => entriesFor<Placement>(vault, PURPOSE);

/** Each folder has its own scan, so pages for a protected one show nowhere else. */
export async function scanPages(vault: OpenVault, albumId: string): Promise<ScanPage[]> {
  return (await allScanPages(vault)).filter(({ note }) => note.albumId === albumId);
}

export function checkRoom(pages: readonly ScanPage[]): void {
  if (pages.length >= limits.pdfPages) throw new AppError("tooManyPages");
}

export async function addPage(vault: OpenVault, photo: IncomingFile, albumId: string) {
  const id = await sealCapture(vault, PURPOSE, photo, { albumId });
  return vault.slot.inbox.open<Placement>(vault.localKey, id);
}

export async function discardPages(vault: OpenVault, pages: readonly ScanPage[]): Promise<void> {
  for (const page of pages) await vault.slot.inbox.remove(page);
}

export const renderPage = (vault: OpenVault, page: ScanPage, maxEdge: number) =>
  withOpen(openCapture(vault, page), (source) => asJpeg(vault, source, "image/jpeg", maxEdge));

/** Null where no page stands out. */
export async function findPage(studio: Studio, page: ScanPage): Promise<Corners | null> {
  const { jpeg } = await renderPage(studio.vault, page, SEARCH_EDGE);
  const { corners } = await develop(studio, { kind: "findPage", picture: jpeg });
  return corners && isOutline(corners) ? corners : null;
}

export async function straighten(
  studio: Studio,
  page: ScanPage,
  chosen: Corners | undefined,
  maxEdge = PAGE_EDGE,
) {
  const corners = chosen ?? (await findPage(studio, page)) ?? wholePhoto;
  const photoEdge = Math.round((maxEdge * PHOTO_EDGE) / PAGE_EDGE);
  const { jpeg } = await renderPage(studio.vault, page, photoEdge);
  return develop(studio, { kind: "straighten", picture: jpeg, corners, maxEdge });
}

export interface Scan {
  name: string;
  albumId: string;
  pages: readonly ScanPage[];
  corners: Record<string, Corners>;
}

/** Adds one PDF and returns its id. The pages go only once it is stored. */
export async function saveScan(
  studio: Studio,
  { name, albumId, pages, corners }: Scan,
  makePdf: (pictures: PdfPicture[]) => Promise<Uint8Array>,
): Promise<string> {
  const pdf = await makePdf(
    pages.map((page) => ({
      mime: "image/jpeg",
      open: async () => sourceOf((await straighten(studio, page, corners[page.id])).bytes),
    })),
  );
  const file = fileOf(`${name.trim().replace(/\.pdf$/iu, "")}.pdf`, pdf);
  const itemId = await studio.vault.imports.addMade(file, placedNow(studio.vault, albumId));
  await discardPages(studio.vault, pages);
  return itemId;
}
