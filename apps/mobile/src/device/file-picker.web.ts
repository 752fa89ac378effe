import type { IncomingFile } from "@photo-vault/vault";

import { blobSource } from "./browser/blob-source";
import type { FilePicker } from "./types";

function pick(accept: string): Promise<IncomingFile[]> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    multiple: true,
    hidden: true,
    accept,
  });
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    const finish = () => {
      const files = [...(input.files ?? [])];
      input.remove();
      resolve(files.map((file) => ({ name: file.name, open: async () => blobSource(file) })));
    };
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    input.click();
  });
}

export const filePicker: FilePicker = {
  pickMedia: () => pick("image/*,video/*,.heic,.heif,.avif,.jxl,.dng,.mov"),
  pickDocuments: () => pick(""),
};
