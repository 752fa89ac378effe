import type { PartRole } from "../ports/index.ts";
import type { Facts } from "./inspect.ts";

interface Pairable {
  name: string;
}

export type Group<File> = [File & { role?: PartRole }, ...(File & { role: PartRole })[]];

interface Look {
  folder: string;
  facts: Facts;
}

const LONGEST_LIVE_CLIP_MS = 5000;
const COMPANION_NAME = /\.(?:mov|mp4|dng|cr2|cr3|nef|arw|raf|orf|rw2)$/iu;
const STILL = /^image\/(?:jpeg|heic|heif)$/u;
const RAW = /^image\/(?:tiff|x-(?:adobe|canon|fujifilm|nikon|olympus|panasonic|sony)-)/u;

/** Pixel phones end a pair's names with .RAW-01.COVER.jpg and .RAW-02.ORIGINAL.dng. */
const stemOf = ({ name }: Pairable) =>
  name
    .normalize()
    .toLowerCase()
    .replace(/\.raw-\d+\..*$|\.[^.]*$/u, "");

const agree = (one: string | null, other: string | null) => !one || !other || one === other;

function roleOf({ mime, durationMs, pairingId }: Facts): "clip" | "raw" | null {
  if (RAW.test(mime)) return "raw";
  const short = (durationMs ?? Infinity) <= LONGEST_LIVE_CLIP_MS;
  return mime.startsWith("video/") && (short || pairingId) ? "clip" : null;
}

/** For two files of one name. Cameras use a name again, so nothing may say that they differ. */
function belongTogether(still: Look, other: Look): boolean {
  if (still.folder !== other.folder || !STILL.test(still.facts.mime)) return false;
  const field = roleOf(other.facts) === "raw" ? "takenAt" : "pairingId";
  return agree(still.facts[field], other.facts[field]);
}

/**
 * Groups a still with its Live clip or RAW twin. Names only say which files are worth a look;
 * the content decides. `look` gives null for a file that cannot pair.
 */
export async function pairUp<File extends Pairable>(
  files: readonly File[],
  look: (file: File) => Promise<Look | null>,
): Promise<Group<File>[]> {
  const groups = new Map<File, Group<File>>(files.map((file) => [file, [file]]));
  const looks = new Map<File, Look | null>();
  const see = async (file: File) => {
    // A file that cannot be read stands alone, and its own import names the cause.
    if (!looks.has(file)) looks.set(file, await look(file).catch(() => null));
    return looks.get(file);
  };
  const join = (still: File, other: File, role: PartRole) => {
    const group = groups.get(still);
    if (!group || group.some((member) => member.role === role)) return false;
    group.push({ ...other, role });
    return groups.delete(other);
  };

  const stills = files.filter(({ name }) => !COMPANION_NAME.test(name));
  const namesakes = new Map<string, File[]>();
  for (const still of stills) {
    namesakes.set(stemOf(still), [...(namesakes.get(stemOf(still)) ?? []), still]);
  }

  const strayClips = new Map<string, File>();
  const tieOf = ({ folder, facts }: Look) => `${folder}/${facts.pairingId}`;
  for (const file of files.filter(({ name }) => COMPANION_NAME.test(name))) {
    const other = stills.length > 0 && (await see(file));
    const role = other && roleOf(other.facts);
    if (!other || !role) continue;
    for (const still of namesakes.get(stemOf(file)) ?? []) {
      const seen = await see(still);
      if (seen && belongTogether(seen, other) && join(still, file, role)) break;
    }
    if (role === "clip" && other.facts.pairingId && groups.has(file)) {
      strayClips.set(tieOf(other), file);
    }
  }

  // Apple's id still ties a pair of which one file was renamed.
  for (const still of stills) {
    if (strayClips.size === 0) break;
    const seen = await see(still);
    const clip = seen && STILL.test(seen.facts.mime) && strayClips.get(tieOf(seen));
    if (seen && clip && join(still, clip, "clip")) strayClips.delete(tieOf(seen));
  }
  return [...groups.values()];
}
