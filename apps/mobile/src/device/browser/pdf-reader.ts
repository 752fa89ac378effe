import type * as PdfJs from "pdfjs-dist";

import { AppError } from "@photo-vault/core";

/** scripts/build-workers.mts copies PDF.js here, so it loads only when a PDF is opened. */
const HOME = "/workers/pdf/";

export async function openPdf(url: string, signal: AbortSignal): Promise<PdfJs.PDFDocumentProxy> {
  const address = `${HOME}pdf.min.mjs`;
  const pdfJs = (await import(/* @metro-ignore */ address).catch((cause: unknown) => {
    throw new AppError("offline", { cause });
  })) as typeof PdfJs;
  if (signal.aborted) throw new AppError("cancelled");
  pdfJs.GlobalWorkerOptions.workerSrc = `${HOME}pdf.worker.min.mjs`;
  const loading = pdfJs.getDocument({
    url,
    cMapUrl: `${HOME}cmaps/`,
    iccUrl: `${HOME}iccs/`,
    standardFontDataUrl: `${HOME}standard_fonts/`,
    wasmUrl: `${HOME}wasm/`,
  });
  signal.addEventListener("abort", () => void loading.destroy());
  return loading.promise.catch((cause: Error) => {
    throw new AppError(cause.name === "PasswordException" ? "protectedPdf" : "unreadablePdf", {
      cause,
    });
  });
}

const MAX_PIXELS = 16_000_000;

/** Draws a page, sharp at `width` CSS pixels. */
export async function drawPage(
  page: PdfJs.PDFPageProxy,
  canvas: HTMLCanvasElement,
  width: number,
  signal: AbortSignal,
): Promise<void> {
  const natural = page.getViewport({ scale: 1 });
  const scale = Math.min(
    (width * Math.max(2, devicePixelRatio)) / natural.width,
    Math.sqrt(MAX_PIXELS / (natural.width * natural.height)),
  );
  const viewport = page.getViewport({ scale });
  Object.assign(canvas, { width: viewport.width, height: viewport.height });
  const drawing = page.render({ canvas, viewport });
  signal.addEventListener("abort", () => drawing.cancel());
  await drawing.promise;
}
