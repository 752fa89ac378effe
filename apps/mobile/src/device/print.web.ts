import type { PdfLayout } from "@photo-vault/vault";

/** In a browser expo-print only opens the print dialog, so the file is put together here. */
export async function printPdf({ paper, pages }: PdfLayout): Promise<Uint8Array> {
  const { PDFDocument } = await import("pdf-lib/dist/pdf-lib.esm.js");
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const { jpeg } of pages) {
    // pdf-lib reads from the start of the underlying buffer, whatever the view's offset.
    const image = await pdf.embedJpg(jpeg.byteOffset === 0 ? jpeg : jpeg.slice());
    const { width, height } = image.scaleToFit(paper.width, paper.height);
    const [x, y] = [(paper.width - width) / 2, (paper.height - height) / 2];
    pdf.addPage([paper.width, paper.height]).drawImage(image, { x, y, width, height });
  }
  return pdf.save();
}
