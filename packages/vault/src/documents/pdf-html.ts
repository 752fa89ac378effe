import type { PdfLayout } from "./pdf.ts";

/**
 * One picture a page, and no text of the user's. Sizes follow the page's width, since iOS and Android
 * print at different scales, and stop just short of its height, or rounding would add blank pages.
 */
export function pagesAsHtml(paper: PdfLayout["paper"], base64Jpegs: readonly string[]): string {
  const style = `@page { margin: 0 } body { margin: 0 }
    img { display: block; width: 100%; aspect-ratio: ${paper.width} / ${paper.height - 8};
      object-fit: contain; break-inside: avoid }
    img + img { break-before: page }`;
  const pictures = base64Jpegs.map((jpeg) => `<img src="data:image/jpeg;base64,${jpeg}">`);
  return `<!doctype html><title>PDF</title><style>${style}</style>${pictures.join("")}`;
}
