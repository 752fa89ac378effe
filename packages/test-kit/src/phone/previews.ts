import type { Previews } from "@photo-vault/vault";

import { makeJpeg } from "../fixtures/media.ts";

/** Decodes nothing: it reads the start of the source and answers with a small JPEG of its own. */
export class SimulatedPreviews {
  /** MIME types that this device cannot decode. */
  readonly undecodable = new Set(["image/jxl"]);

  readonly port: Previews = {
    render: async (source, mime, maxEdge) => {
      if (!/^(?:image|video)\//u.test(mime) || this.undecodable.has(mime)) return null;
      await source.read(0, Math.min(source.size, 64));
      return { jpeg: makeJpeg(), width: maxEdge, height: Math.round(maxEdge * 0.75) };
    },
  };
}
