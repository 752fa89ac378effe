// oxlint-disable-next-line typescript/triple-slash-reference
/// <reference path="./pdf-lib.d.ts" />

import type { PDFObject } from "pdf-lib";
import {
  PDFArray,
  PDFDict,
  PDFDocument,
  PDFName,
  PDFRawStream,
  PDFRef,
  PDFStream,
} from "pdf-lib/dist/pdf-lib.js";

import { cleanJpeg } from "./simple-pictures.ts";

const DROPPED = ["Metadata", "PieceInfo", "Thumb", "LastModified"].map((key) => PDFName.of(key));
/** An attached file cannot be looked into, and a signature would not survive the rewriting. */
const REFUSED = ["EF", "ByteRange"].map((key) => PDFName.of(key));

function withCleanPicture(stream: PDFRawStream): PDFRawStream {
  const filter = stream.dict.lookup(PDFName.of("Filter"));
  const filters = (filter instanceof PDFArray ? filter.asArray() : [filter]).map(String).join("");
  if (filters === "/DCTDecode") return PDFRawStream.of(stream.dict, cleanJpeg(stream.contents));
  if (/DCT|JPX/u.test(filters)) throw new RangeError("A picture's tags are out of reach.");
  return stream;
}

/** Drops the document's properties, its XMP and thumbnails, the tags of its photos, and old versions. */
export async function cleanPdf(bytes: Uint8Array): Promise<Uint8Array> {
  const document = await PDFDocument.load(bytes, {
    updateMetadata: false,
    throwOnInvalidObject: true,
  });
  const { context } = document;
  context.trailerInfo = { Root: context.trailerInfo.Root };

  const reached = new Set<PDFObject | undefined>([context.trailerInfo.Root]);
  for (const object of reached) {
    if (object instanceof PDFRef) {
      const target = context.lookup(object);
      if (target instanceof PDFRawStream) context.assign(object, withCleanPicture(target));
      reached.add(target instanceof PDFStream ? target.dict : target);
    } else if (object instanceof PDFArray) {
      for (const member of object.asArray()) reached.add(member);
    } else if (object instanceof PDFDict) {
      if (REFUSED.some((key) => object.has(key)))
        throw new RangeError("The PDF must stay as it is.");
      for (const key of DROPPED) object.delete(key);
      for (const value of object.values()) reached.add(value);
    }
  }
  for (const [ref] of context.enumerateIndirectObjects())
    if (!reached.has(ref)) context.delete(ref);
  return document.save({ addDefaultPage: false, updateFieldAppearances: false });
}
