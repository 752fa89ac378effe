import type { IncomingFile } from "@photo-vault/vault";

import { blobSource } from "./browser/blob-source";

/** A browser's way to share in: files dropped on the window, or pasted into it. */
export async function listenForSharedFiles(onFiles: (files: IncomingFile[]) => void) {
  function take(event: Event, data: DataTransfer | null) {
    if (!data?.files.length) return;
    event.preventDefault();
    onFiles(
      [...data.files].map((file) => ({ name: file.name, open: async () => blobSource(file) })),
    );
  }

  addEventListener("dragover", (event) => {
    if (event.dataTransfer?.types.includes("Files")) event.preventDefault();
  });
  addEventListener("drop", (event) => take(event, event.dataTransfer));
  addEventListener("paste", (event) => {
    // Copied text often comes with a picture of itself.
    if (!event.clipboardData?.types.includes("text/html")) take(event, event.clipboardData);
  });
}
