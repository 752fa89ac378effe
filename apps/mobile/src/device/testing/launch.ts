import { onTestFinished, vi } from "vitest";

import * as core from "@photo-vault/core";
import { tempFolder } from "@photo-vault/test-kit";
import { Handset, libraryDoubles, SensorsDouble } from "@photo-vault/test-kit/expo";

export function newHandset(platform: Handset["platform"], state: Partial<Handset> = {}): Handset {
  const folder = tempFolder();
  onTestFinished(() => folder[Symbol.dispose]());
  return Object.assign(new Handset(platform, folder.path), state);
}

/** Loads the phone adapters afresh over doubles of their libraries, as a launch of the app does. */
export async function launch(handset: Handset) {
  const sensors = new SensorsDouble(handset);
  vi.resetModules();
  // The test and the adapters must share one AppError.
  vi.doMock("@photo-vault/core", () => core);
  for (const [name, double] of Object.entries(libraryDoubles(handset, sensors))) {
    vi.doMock(name, () => double);
  }
  const { openPorts } = await import("../ports");
  const { filePicker } = await import("../file-picker");
  const { galleryPicker } = await import("../gallery-picker");
  const { mediaUrls } = await import("../media-url");
  const { saveOut } = await import("../save-out");
  const temporary = await import("../phone/temporary");
  const ports = await openPorts();
  return { handset, ports, sensors, filePicker, galleryPicker, mediaUrls, saveOut, temporary };
}
