import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";
import { PDFDocument, rgb } from "pdf-lib";

import type { Device } from "./device.ts";
import type { TestFile } from "./plaintext.ts";

/** Every page is red, with its number written on it. */
export async function makePdfFile(name: string, pageCount = 1): Promise<TestFile> {
  const pdf = await PDFDocument.create();
  for (let number = 1; number <= pageCount; number++) {
    const page = pdf.addPage();
    page.drawRectangle({ ...page.getSize(), color: rgb(1, 0, 0) });
    page.drawText(`${name}, page ${number}`, { x: 50, y: 750 });
  }
  return { name, bytes: await pdf.save() };
}

/** Picks files into the folder that is on show. */
export async function addDocuments(device: Device, files: TestFile[]): Promise<void> {
  await device.id("add").click();
  const choosing = device.page.waitForEvent("filechooser");
  await device.id("add-documents").click();
  await (
    await choosing
  ).setFiles(files.map(({ name, bytes }) => ({ name, mimeType: "", buffer: Buffer.from(bytes) })));
  await device.id("import-done").click();
}

export async function setExpiryDate(device: Device, day: string): Promise<void> {
  await device.id("expiry").click();
  await device.id("date").fill(day);
  await device.id("confirm").click();
  await expect(device.id("date")).toBeHidden();
}

/** Drops files on the window, which is how a browser shares into the app. */
export async function dropFiles(device: Device, files: TestFile[]): Promise<void> {
  await device.page.evaluate(
    (dropped) => {
      const dataTransfer = new DataTransfer();
      for (const { name, bytes } of dropped) {
        dataTransfer.items.add(new File([bytes as Uint8Array<ArrayBuffer>], name));
      }
      document.body.dispatchEvent(new DragEvent("drop", { dataTransfer, bubbles: true }));
    },
    files.map(({ name, bytes }) => ({ name, bytes: new Uint8Array(bytes) })),
  );
}

/** The file that `action` makes the browser download. */
export async function downloadOf(device: Device, action: () => Promise<unknown>) {
  const [download] = await Promise.all([device.page.waitForEvent("download"), action()]);
  const path = await download.path();
  return { name: download.suggestedFilename(), path, bytes: await readFile(path) };
}
