import type { Page } from "@playwright/test";

import type { TestFile } from "./plaintext.ts";

export const galleryFolder = "test-gallery";

/** The folder picker answers with a private folder, in which listing, reading and deleting are real. */
export const galleryPickerScript = `window.showDirectoryPicker = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle("${galleryFolder}", { create: true });`;

export async function addToGallery(page: Page, files: TestFile[]): Promise<void> {
  for (const { name, bytes } of files) {
    await page.evaluate(
      async (file) => {
        const root = await navigator.storage.getDirectory();
        const folder = await root.getDirectoryHandle(file.folder, { create: true });
        const handle = await folder.getFileHandle(file.name, { create: true });
        const text = atob(file.base64);
        const content = new Uint8Array(text.length).map((_, index) => text.charCodeAt(index));
        const writer = await handle.createWritable();
        await writer.write(content);
        await writer.close();
      },
      { folder: galleryFolder, name, base64: Buffer.from(bytes).toString("base64") },
    );
  }
}

export async function listGallery(page: Page): Promise<string[]> {
  return page.evaluate(async (name) => {
    const root = await navigator.storage.getDirectory();
    const names = [];
    for await (const key of (await root.getDirectoryHandle(name, { create: true })).keys()) {
      names.push(key);
    }
    return names.sort();
  }, galleryFolder);
}
