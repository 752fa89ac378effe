import { expose } from "comlink";

import { nullIfMissing } from "../browser/faults";
import { fileAt, locate, privateFolder } from "../browser/folders";
import { writeAll } from "./write-all";

const root = privateFolder();
const writing = new Map<string, FileSystemSyncAccessHandle>();

function close(path: string): void {
  writing.get(path)?.close();
  writing.delete(path);
}

const files = {
  async create(path: string) {
    const file = await fileAt(await root, path, true);
    const handle = await file.createSyncAccessHandle();
    writing.set(path, handle);
    handle.truncate(0);
  },

  append(path: string, bytes: Uint8Array) {
    const handle = writing.get(path);
    if (!handle) throw new DOMException("The file was removed.", "NotFoundError");
    writeAll(handle, bytes);
  },

  close,

  async flush(path: string) {
    const file = await fileAt(await root, path);
    const handle = await file.createSyncAccessHandle();
    try {
      handle.flush();
    } finally {
      handle.close();
    }
  },

  async remove(path: string) {
    // A browser refuses to delete a file that is open for writing.
    for (const open of writing.keys()) {
      if (open === path || open.startsWith(`${path}/`)) close(open);
    }
    const place = await locate(await root, path).catch(nullIfMissing);
    await place?.folder.removeEntry(place.name, { recursive: true }).catch(nullIfMissing);
  },
};

export type FilesWorker = typeof files;
expose(files);
