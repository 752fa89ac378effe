import { createHash } from "node:crypto";

export interface Stored {
  place: string;
  bytes: Buffer;
}

export interface TestFile {
  name: string;
  bytes: Uint8Array;
}

const runLength = 24;
const runsPerFile = 16;

/** Stretches from all over the file, leaving out padding that anything might hold. */
function runsOf(bytes: Buffer): Buffer[] {
  return Array.from({ length: runsPerFile }, (_, index) => {
    const start = Math.floor(((index + 0.5) * bytes.length) / runsPerFile);
    return bytes.subarray(start, start + runLength);
  }).filter((run) => new Set(run).size > 8);
}

/** As it is, in hex, and in base64 at each of the three alignments. */
function spellingsOf(bytes: Buffer): Buffer[] {
  const base64 = [0, 1, 2].map((skip) => bytes.subarray(skip).toString("base64").slice(0, -4));
  const texts = [bytes.toString("hex"), ...base64].filter((text) => text.length >= 8);
  return [bytes, ...texts.map((text) => Buffer.from(text))];
}

function tracesOf(secret: string | TestFile): Buffer[] {
  if (typeof secret === "string") {
    return [...spellingsOf(Buffer.from(secret)), Buffer.from(secret, "utf16le")];
  }
  const hash = createHash("sha256").update(secret.bytes).digest();
  const runs = runsOf(Buffer.from(secret.bytes));
  return [...tracesOf(secret.name), ...[hash, ...runs].flatMap(spellingsOf)];
}

/** Names each place that holds one of the texts, or a file's name, hash or a run of its bytes. */
export function findPlaintext(stored: Stored[], secrets: (string | TestFile)[]): string[] {
  return secrets.flatMap((secret) => {
    const traces = tracesOf(secret);
    return stored
      .filter(({ place, bytes }) => {
        const withName = Buffer.concat([Buffer.from(place), bytes]);
        return traces.some((trace) => withName.includes(trace));
      })
      .map(({ place }) => `${typeof secret === "string" ? secret : secret.name} in ${place}`);
  });
}
