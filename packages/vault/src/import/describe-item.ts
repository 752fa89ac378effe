import { AppError, fromBase64, randomId, sourceOf, withOpen } from "@photo-vault/core";
import type { ByteSource } from "@photo-vault/core";

import type { Bundle } from "../inbox/bundle.ts";
import type { Library } from "../library/library.ts";
import type { Item, ItemType, Part } from "../library/model.ts";
import { renderPreview } from "../media/preview.ts";
import type { PartRole, Ports, Rendering } from "../ports/index.ts";
import { inspect } from "./inspect.ts";
import type { Facts } from "./inspect.ts";

/** Where an import goes. */
export interface Placement {
  albumId: string;
  /** The item that this one is an edit of. */
  versionOf?: string;
  /** For something made in the app whose file names no date. As `Item.takenAt`. */
  madeAt?: string;
}

export interface Contents {
  /** One for each input, in order. */
  facts: Facts[];
  shown: number;
  rendering: Rendering | null;
}

const familyOf = (mime: string) => mime.split("/")[0];

/** Reads what the files are and draws the preview. An edit is shown in place of its original. */
export async function readContents(
  ports: Ports,
  inputs: readonly { role?: PartRole; open(): Promise<ByteSource> }[],
): Promise<Contents> {
  const facts: Facts[] = [];
  for (const input of inputs) facts.push(await withOpen(input.open(), inspect));
  const original = Math.max(
    0,
    inputs.findIndex(({ role = "original" }) => role === "original"),
  );
  const family = familyOf(facts[original]?.mime ?? "");
  const edit = facts.findIndex(
    ({ mime }, index) => inputs[index]?.role === "edit" && familyOf(mime) === family,
  );
  const shown = edit === -1 ? original : edit;
  const [input, shownFacts] = [inputs[shown], facts[shown]];
  if (!input || !shownFacts) throw new AppError("emptyFile");
  return {
    facts,
    shown,
    rendering: await withOpen(input.open(), (source) => renderPreview(ports, source, shownFacts)),
  };
}

function typeOf([shown, ...others]: Item["parts"]): ItemType {
  if (familyOf(shown.mime) === "video") return "video";
  if (familyOf(shown.mime) !== "image") return "document";
  return others.some(({ role }) => role === "clip") ? "live" : "photo";
}

/** The record for a sealed bundle. Writes the preview, which is loose like the bundle's files. */
export async function describeItem(
  { ports, slot, records }: Library,
  bundle: Bundle,
  { facts, shown, rendering }: Contents,
  { albumId, versionOf, madeAt }: Placement,
): Promise<Item> {
  const all = bundle.files.map((file, index): Part => ({
    ...file,
    mime: facts[index]?.mime ?? "",
  }));
  const [first, firstFacts] = [all[shown], facts[shown]];
  if (!first || !firstFacts) throw new AppError("emptyFile");
  const parts: Item["parts"] = [first, ...all.filter((part) => part !== first)];
  const [source] = versionOf ? await records.read<Item>([versionOf]) : [];
  return {
    kind: "item",
    id: randomId(ports.crypto),
    albumId,
    type: typeOf(parts),
    name: (all.find(({ role }) => role === "original") ?? first).name,
    key: bundle.key,
    parts,
    width: firstFacts.width ?? rendering?.width ?? null,
    height: firstFacts.height ?? rendering?.height ?? null,
    durationMs: firstFacts.durationMs,
    takenAt: source
      ? source.takenAt
      : (facts.find(({ takenAt }) => takenAt)?.takenAt ?? madeAt ?? null),
    addedAt: ports.clock.now(),
    favourite: false,
    deletedAt: null,
    versionOf: versionOf ?? null,
    expiresOn: null,
    reminderDays: null,
    stamps: {},
    preview:
      rendering && (await slot.files.write(fromBase64(bundle.key), sourceOf(rendering.jpeg))),
  };
}
