import pLimit from "p-limit";

import { AppError, limits, stopIfAborted, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import type { Previews, Rendering } from "../ports/index.ts";

export interface PdfPicture {
  mime: string;
  open(): Promise<ByteSource>;
}

export interface PdfOptions {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

export interface PdfLayout {
  /** In points. Each picture fills its page as far as it can without being cut. */
  paper: { width: number; height: number };
  pages: Rendering[];
}

const A4 = { short: 595, long: 842 };
const SIDE_BY_SIDE = 3;

/** 200 dpi on A4, and 140 for a long document, all of which is in memory at once. */
const edgeFor = (pageCount: number) => (pageCount <= 40 ? 2339 : 1637);

/** Draws each picture anew, so a page is upright and holds none of its file's metadata. */
export async function layOutPdf(
  previews: Previews,
  pictures: readonly PdfPicture[],
  { signal, onProgress }: PdfOptions,
): Promise<PdfLayout> {
  if (pictures.length === 0) throw new AppError("nothingForPdf");
  if (pictures.length > limits.pdfPages) throw new AppError("tooManyPages");
  const limit = pLimit(SIDE_BY_SIDE);
  let done = 0;
  let failed = false;

  async function draw(picture: PdfPicture): Promise<Rendering> {
    const { mime, open } = picture;
    stopIfAborted(signal);
    const page = await withOpen(open(), (source) =>
      previews.render(source, mime, edgeFor(pictures.length)),
    );
    stopIfAborted(signal);
    if (!page) throw new AppError("unreadablePicture", { cause: picture });
    if (!failed) onProgress?.(++done / pictures.length);
    return page;
  }

  try {
    const pages = await limit.map(pictures, draw);
    const mostlyWide = pages.filter((page) => page.width > page.height).length > pages.length / 2;
    const [width, height] = mostlyWide ? [A4.long, A4.short] : [A4.short, A4.long];
    return { paper: { width, height }, pages };
  } catch (error) {
    failed = true;
    limit.clearQueue();
    throw error;
  }
}
