import type { PDFDocumentProxy } from "pdfjs-dist";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { size, space } from "@photo-vault/design";

import { drawPage, openPdf } from "./browser/pdf-reader";
import type { PdfViewProps } from "./types";

const A4_RATIO = 595 / 842;

/** Holds pixels only while it is near the screen, so a long document costs no more than a short one. */
function Page({ pdf, number }: { pdf: PDFDocumentProxy; number: number }) {
  const ref = useRef<HTMLCanvasElement>(null);
  const [aspectRatio, setAspectRatio] = useState(A4_RATIO);

  useEffect(() => {
    const canvas = ref.current;
    if (!canvas) return;
    let stop = new AbortController();
    const draw = async (signal: AbortSignal) => {
      const page = await pdf.getPage(number);
      if (signal.aborted) return;
      const { width, height } = page.getViewport({ scale: 1 });
      setAspectRatio(width / height);
      await drawPage(page, canvas, canvas.clientWidth, signal);
    };
    const observer = new IntersectionObserver(
      (entries) => {
        stop.abort();
        stop = new AbortController();
        // A page that is damaged, or was left meanwhile, stays blank; the others still show.
        if (entries.at(-1)?.isIntersecting) draw(stop.signal).catch(() => {});
        else Object.assign(canvas, { width: 0, height: 0 });
      },
      { root: canvas.parentElement, rootMargin: "100% 0px" },
    );
    observer.observe(canvas);
    return () => {
      stop.abort();
      observer.disconnect();
    };
  }, [pdf, number]);

  return <canvas ref={ref} data-testid="pdf-page" style={{ ...pageStyle, aspectRatio }} />;
}

export function PdfView({ uri, background, onPage, onError }: PdfViewProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const onFailed = useEffectEvent(onError);
  const onOpened = useEffectEvent((opened: PDFDocumentProxy) => {
    setPdf(opened);
    onPage(1, opened.numPages);
  });

  useEffect(() => {
    const stop = new AbortController();
    openPdf(uri, stop.signal).then(
      (opened) => stop.signal.aborted || onOpened(opened),
      (error: unknown) => stop.signal.aborted || onFailed(error),
    );
    return () => stop.abort();
  }, [uri]);

  if (!pdf) return null;
  return (
    <div
      data-testid="pdf-view"
      // So that the arrow keys can scroll it.
      tabIndex={0}
      style={{ flex: "1 1 0", overflowY: "auto", padding: space.sm, background }}
      onScroll={({ currentTarget: { scrollTop, scrollHeight, clientHeight } }) => {
        const part = scrollTop / (scrollHeight - clientHeight);
        onPage(1 + Math.round(part * (pdf.numPages - 1)), pdf.numPages);
      }}
    >
      {Array.from({ length: pdf.numPages }, (_, index) => (
        <Page key={index} pdf={pdf} number={index + 1} />
      ))}
    </div>
  );
}

const pageStyle = {
  display: "block",
  width: "100%",
  maxWidth: size.readable * 1.5,
  margin: `0 auto ${space.sm}px`,
  background: "white",
};
