import type { Page } from "@playwright/test";

import type { Stored } from "./plaintext.ts";

/** Runs in the page, so it can use nothing from this module. */
async function dump(skippedFolder: string): Promise<[place: string, dataUrl: string][]> {
  const found: [string, Blob][] = [];

  function addValue(place: string, value: unknown): void {
    if (value instanceof Blob || value instanceof ArrayBuffer || value instanceof Uint8Array) {
      found.push([place, new Blob([value as BlobPart])]);
    } else if (typeof value === "object" && value !== null) {
      for (const [key, inner] of Object.entries(value)) addValue(`${place}/${key}`, inner);
    } else {
      found.push([place, new Blob([String(value)])]);
    }
  }

  async function addFolder(place: string, folder: FileSystemDirectoryHandle): Promise<void> {
    for await (const [name, entry] of folder.entries()) {
      if (entry.kind === "file") {
        // The app may delete or rewrite a file, such as a journal, while it is being read.
        const bytes = await entry
          .getFile()
          .then((file) => file.arrayBuffer())
          .catch(() => entry.getFile().then((file) => file.arrayBuffer()))
          .catch((error: DOMException) =>
            error.name === "NotFoundError" ? "" : Promise.reject(error),
          );
        addValue(`${place}/${name}`, bytes);
      } else if (name !== skippedFolder) {
        await addFolder(`${place}/${name}`, entry);
      }
    }
  }

  const resultOf = <T>(request: IDBRequest<T>) =>
    new Promise<T>((resolve, reject) => {
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });

  await addFolder("files", await navigator.storage.getDirectory());
  addValue("localStorage", localStorage);
  addValue("sessionStorage", sessionStorage);
  addValue("cookies", document.cookie);
  for (const { name = "" } of await indexedDB.databases()) {
    const database = await resultOf(indexedDB.open(name));
    for (const storeName of database.objectStoreNames) {
      const store = database.transaction(storeName).objectStore(storeName);
      const rows = await Promise.all([resultOf(store.getAllKeys()), resultOf(store.getAll())]);
      addValue(`indexedDB/${name}/${storeName}`, rows);
    }
    database.close();
  }
  for (const name of await caches.keys()) {
    for (const response of await (await caches.open(name)).matchAll()) {
      // The app's own program files hold common words.
      if (/^\/(?:_expo|workers)\//u.test(new URL(response.url).pathname)) continue;
      addValue(`caches/${response.url}`, await response.blob());
    }
  }

  return Promise.all(
    found.map(
      ([place, blob]) =>
        new Promise<[string, string]>((resolve) => {
          const reader = new FileReader();
          reader.onload = () => resolve([place, String(reader.result)]);
          reader.readAsDataURL(blob);
        }),
    ),
  );
}

/** All that the app's origin has stored, but for one folder of its private file system. */
export async function readBrowserStorage(page: Page, skippedFolder: string): Promise<Stored[]> {
  return (await page.evaluate(dump, skippedFolder)).map(([place, dataUrl]) => ({
    place,
    bytes: Buffer.from(dataUrl.split(",")[1] ?? "", "base64"),
  }));
}
