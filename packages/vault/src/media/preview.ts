import { codeOf, limits } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import type { Ports } from "../ports/index.ts";

const PREVIEW_EDGE = 640;

export async function renderPreview(
  ports: Ports,
  source: ByteSource,
  facts: { mime: string; width: number | null; height: number | null },
) {
  const visual = /^(?:image|video)\//u.test(facts.mime);
  if (!visual || (facts.width ?? 0) * (facts.height ?? 0) > limits.previewPixels) return null;
  return ports.previews.render(source, facts.mime, PREVIEW_EDGE).catch((error: unknown) => {
    // A picture that will not decode is still stored, with a plain tile.
    if (codeOf(error) === "cancelled") throw error;
    return null;
  });
}
