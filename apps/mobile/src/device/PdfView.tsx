import PdfRenderer from "react-native-pdf-renderer";

import { AppError } from "@photo-vault/core";

import type { PdfViewProps } from "./types";

export function PdfView({ uri, background, onPage, onError }: PdfViewProps) {
  return (
    <PdfRenderer
      testID="pdf-view"
      source={uri}
      style={{ flex: 1, backgroundColor: background }}
      onPageChange={(index, count) => onPage(index + 1, count)}
      // The system's renderers do not say whether a password or damage stopped them.
      onError={() => onError(new AppError("unreadablePdf"))}
    />
  );
}
