import { onTestFinished } from "vitest";

import { Device } from "@photo-vault/test-kit";
import { builtInAlbums } from "@photo-vault/vault";

import { unedited } from "../edit.ts";
import { paint } from "../paint/paint.ts";
import { fileOf } from "../studio.ts";
import { nodeDarkroom, nodeTools } from "./darkroom.ts";
import { look } from "./pictures.ts";

/** Really decodes, where the simulated phone's port does not. It keeps the picture's size. */
const previews = {
  async render(source, mime) {
    if (!mime.startsWith("image/")) return null;
    const picture = await source.read(0, source.size);
    try {
      const { bytes, ...size } = paint(await nodeTools(), {
        kind: "edit",
        picture,
        edit: unedited,
      });
      return { jpeg: bytes, ...size };
    } catch {
      return null;
    }
  },
};

export async function openStudio(server?) {
  const options = { ports: { previews } };
  const device = await (server ? Device.signUp(server, "ada", options) : Device.demo(options));
  onTestFinished(() => device.engine.lock());
  const studio = {
    darkroom: nodeDarkroom,
    get vault() {
      return device.vault;
    },
  };
  return {
    device,
    /** For the vault that is open now. */
    studio: () => ({ ...studio }),
    async add(name: string, bytes: Uint8Array, albumId: string = builtInAlbums.imported) {
      const { imports, items } = device.vault;
      return items.get(await imports.addMade(fileOf(name, bytes), { albumId }));
    },
    see: async (itemId: string) => look((await device.read(itemId))[0]),
  };
}
