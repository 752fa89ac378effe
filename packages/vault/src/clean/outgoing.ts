import { withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import type { Library } from "../library/library.ts";
import type { Item, Part } from "../library/model.ts";
import type { PartRole } from "../ports/index.ts";
import { planCleaning } from "./clean.ts";
import { laidOut } from "./layout.ts";

export interface SharedFile {
  name: string;
  mime: string;
  role: PartRole;
  size: number;
  /** May be called more than once. */
  open(): Promise<ByteSource>;
}

/** A camera's file name tells its make, and often the time. A document's name is the user's own. */
function stemOf(item: Item): string {
  if (item.type === "document") return item.name.replace(/\.[^.]*$/u, "");
  return `${item.type === "video" ? "video" : "photo"}-${item.id.slice(0, 6)}`;
}

/**
 * What others get of an item: the part that is shown and a Live Photo's clip, never an edit's
 * original, a RAW twin or a sidecar. Throws `cannotClean`, or `notFound` while it is offloaded.
 */
export async function outgoingFiles(
  { items, ports }: Pick<Library, "items" | "ports">,
  item: Item,
  { clean = true } = {},
): Promise<[SharedFile, ...SharedFile[]]> {
  async function prepare(part: Part, role: PartRole): Promise<SharedFile> {
    const open = () => items.open(item, part);
    if (!clean) return { name: part.name, mime: part.mime, role, size: part.size, open };
    const { mime, extension, layout } = await withOpen(open(), (source) =>
      planCleaning(ports.previews, source),
    );
    const name = `${stemOf(item)}.${extension}`;
    return { name, mime, role, size: layout.size, open: async () => laidOut(await open(), layout) };
  }

  const [shown, ...others] = item.parts;
  const first = await prepare(shown, "original");
  // The clip of an edited photo would show what the edit cropped away.
  const clip = shown.role === "edit" ? undefined : others.find(({ role }) => role === "clip");
  return clip ? [first, await prepare(clip, "clip")] : [first];
}
