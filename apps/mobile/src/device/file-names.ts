import { fromText } from "@photo-vault/core";

/** File systems take 255 bytes. The rest is room for a number and a temporary ending. */
const NAME_BYTES = 230;

function split(name: string) {
  const [, stem = "", ending = ""] = /^(.+?)(\.[a-z\d]{1,10})?$/isu.exec(name) ?? [];
  return { stem, ending };
}

/** The user's text as a name that every file system takes. `copy` numbers it: "a (2).jpg". */
export function safeFileName(name: string, copy = 1): string {
  const plain = name
    .replaceAll(/[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069/\\:*?"<>|]/gu, "_")
    .replaceAll(/^[\s.~]+|[\s.]+$/gu, "")
    .replace(/^(?=(?:con|prn|aux|nul|com\d|lpt\d)(?:\.|$))/iu, "_");
  const { stem, ending } = split(plain || "_");
  const letters = Array.from(stem).slice(0, NAME_BYTES);
  while (fromText(letters.join("") + ending).length > NAME_BYTES) letters.pop();
  return `${letters.join("")}${copy > 1 ? ` (${copy})` : ""}${ending}`;
}

/** Names that are all free and differ from each other. They share one number, so pairs stay pairs. */
export async function freeFileNames(
  names: readonly string[],
  isTaken: (name: string) => boolean | Promise<boolean>,
): Promise<string[]> {
  const folded = names.map((name) => safeFileName(name).toLowerCase());
  const repeats = folded.map((name, at) => folded.slice(0, at).filter((n) => n === name).length);
  for (let copy = 1; ; copy++) {
    const numbered = names.map((name, at) => safeFileName(name, copy + (repeats[at] ?? 0)));
    const distinct = new Set(numbered.map((name) => name.toLowerCase())).size === names.length;
    if (distinct && !(await Promise.all(numbered.map(isTaken))).includes(true)) return numbered;
  }
}
