import type { PartRole } from "../ports/index.ts";
import type { Facts } from "./inspect.ts";

export interface Pairable {
  name: string;
}

export type Group<File> = [File & { role?: PartRole }, ...(File & { role: PartRole })[]];

const LONGEST_LIVE_CLIP_MS = 5000;
const COMPANION = /\.(?:mov|mp4|dng|cr2|cr3|nef|arw|raf|orf|rw2)$/iu;
const isRaw = (mime: string) => mime.startsWith("image/x-") || mime === "image/tiff";
const stemOf = (name: string) => name.toLowerCase().replace(/\.[^.]*$/u, "");

type Look = { folder: string; facts: Facts };

function roleBeside(still: Pairable & Look, other: Pairable & Look): PartRole | null {
  if (still.folder !== other.folder) return null;
  const sameName = stemOf(still.name) === stemOf(other.name);
  if (isRaw(other.facts.mime)) return sameName ? "raw" : null;
  if (!other.facts.mime.startsWith("video/")) return null;
  if (still.facts.pairingId && other.facts.pairingId) {
    return still.facts.pairingId === other.facts.pairingId ? "clip" : null;
  }
  return sameName && (other.facts.durationMs ?? Infinity) <= LONGEST_LIVE_CLIP_MS ? "clip" : null;
}

/**
 * Groups a still with its Live clip or RAW twin. Names only say which files are worth a look;
 * the content decides. `look` gives null for a file that cannot pair.
 */
export async function pairUp<File extends Pairable>(
  files: readonly File[],
  look: (file: File) => Promise<Look | null>,
): Promise<Group<File>[]> {
  const prefixOf = (file: File) => file.name.toLowerCase().split(".")[0];
  const namesakes = new Map<string | undefined, File[]>();
  for (const file of files)
    namesakes.set(prefixOf(file), [...(namesakes.get(prefixOf(file)) ?? []), file]);

  const groups = new Map<File, Group<File>>(files.map((file) => [file, [file]]));
  for (const candidates of namesakes.values()) {
    if (candidates.length < 2 || !candidates.some(({ name }) => COMPANION.test(name))) continue;
    const seen: (Pairable & Look & { file: File })[] = [];
    for (const file of candidates) {
      // A file that cannot be read stands alone, and its own import names the cause.
      const found = await look(file).catch(() => null);
      if (found) seen.push({ ...found, name: file.name, file });
    }
    for (const still of seen.filter(
      ({ facts }) => facts.mime.startsWith("image/") && !isRaw(facts.mime),
    )) {
      const group = groups.get(still.file);
      for (const other of seen) {
        const role = roleBeside(still, other);
        if (
          !role ||
          !group ||
          group.some((member) => member.role === role) ||
          !groups.delete(other.file)
        )
          continue;
        group.push({ ...other.file, role });
      }
    }
  }
  return [...groups.values()];
}
