import type { VaultRecord } from "../library/model.ts";

type Fields = Record<string, unknown>;

const textOf = (value: unknown) => JSON.stringify(value) ?? "";

/**
 * Each field takes its latest change, and a tie goes to the greater text. The order and the
 * number of merges make no difference, so every device ends with the same record.
 * Returns `theirs` itself where `ours` adds nothing to it.
 */
export function mergeRecords<Kind extends VaultRecord>(ours: Kind, theirs: Kind): Kind {
  const { stamps: ourStamps, ...ourFields } = ours;
  const theirFields: Fields = { ...(theirs as object) };
  const won = Object.entries(ourFields).filter(([field, value]) => {
    const lead = (ourStamps[field] ?? 0) - (theirs.stamps[field] ?? 0);
    return lead === 0 ? textOf(value) > textOf(theirFields[field]) : lead > 0;
  });
  if (won.length === 0) return theirs;
  const stamps = { ...theirs.stamps };
  for (const [field] of won) stamps[field] = ourStamps[field] ?? 0;
  return { ...theirs, ...Object.fromEntries(won), stamps };
}
