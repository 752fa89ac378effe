import { AppError, sourceOf, stopIfAborted } from "@photo-vault/core";
import { dayOf, layOutPdf, openOriginal } from "@photo-vault/vault";
import type { Item, OpenVault, PdfOptions, PdfPicture } from "@photo-vault/vault";

import { printPdf } from "../device/print";
import { saveOut } from "../device/save-out";
import { i18n, showStatus } from "../kit";
import { getEngine, withSystemDialog } from "./engine";

const t = i18n.getFixedT(null, "documents");

/** One A4 page a picture, upright and without location or camera data. */
export async function makePdf(pictures: readonly PdfPicture[], options: PdfOptions) {
  const layout = await layOutPdf(getEngine().ports.previews, pictures, options);
  const pdf = await printPdf(layout);
  stopIfAborted(options.signal);
  return pdf;
}

/** Makes a PDF of photos, in the order given, and hands it to the share sheet. False if a photo must be left out. */
export async function exportAsPdf(vault: OpenVault, itemIds: readonly string[]): Promise<boolean> {
  const names = new Map<unknown, string>();
  const stop = new AbortController();
  const cancel = () => stop.abort();
  const onProgress = (progress: number) =>
    showStatus(t("pdf.making"), { progress, action: { label: i18n.t("cancel"), onPress: cancel } });
  vault.signal.addEventListener("abort", cancel);
  try {
    onProgress(0);
    const items = new Map((await vault.records.read<Item>(itemIds)).map((item) => [item.id, item]));
    const pictures = itemIds.map((id) => {
      const item = items.get(id);
      if (!item) throw new AppError("notFound");
      const [part] = item.parts;
      const picture = { mime: part.mime, open: () => openOriginal(vault, item, part) };
      names.set(picture, part.name);
      return picture;
    });
    const pdf = await makePdf(pictures, { signal: stop.signal, onProgress });
    const file = {
      name: `${t("pdf.name", { day: dayOf(vault.ports.clock.now()) })}.pdf`,
      mime: "application/pdf",
      role: "original" as const,
      open: async () => sourceOf(pdf),
    };
    await withSystemDialog(() => saveOut.share([file], stop.signal));
    // After a lock, the status line is another vault's.
    stopIfAborted(stop.signal);
    showStatus(t("pdf.done", { count: pictures.length }));
    return true;
  } catch (error) {
    const name = error instanceof AppError && names.get(error.cause);
    if (!name) throw error;
    showStatus(t("pdf.unreadable", { name }), { failed: true });
    return false;
  } finally {
    vault.signal.removeEventListener("abort", cancel);
  }
}
