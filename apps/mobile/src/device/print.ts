import { printToFileAsync } from "expo-print";
import { fromByteArray } from "react-native-quick-base64";

import { AppError, readAll } from "@photo-vault/core";
import { pagesAsHtml } from "@photo-vault/vault";
import type { PdfLayout } from "@photo-vault/vault";

import { openFile } from "./phone/file-streams";
import { translated } from "./phone/native-errors";
import { borrow } from "./phone/temporary";

export async function printPdf({ paper, pages }: PdfLayout): Promise<Uint8Array> {
  const html = pagesAsHtml(
    paper,
    pages.map(({ jpeg }) => fromByteArray(jpeg)),
  );
  const { uri, numberOfPages } = await translated("pdfFailed", () =>
    printToFileAsync({ html, ...paper }),
  );
  const bytes = await readAll(openFile(uri, borrow(uri)));
  // A scan's pages are deleted once their PDF is stored, so a short one must not pass.
  if (numberOfPages < pages.length) throw new AppError("pdfFailed");
  return bytes;
}
