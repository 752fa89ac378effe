import { codeOf } from "@photo-vault/core";
import type { SecretKey } from "@photo-vault/core";

import type { Statement } from "../ports/index.ts";
import type { Slot } from "../storage/slot.ts";
import { recordContext } from "./records.ts";

function unlessAnotherKeys(error: unknown): undefined {
  if (codeOf(error) !== "damaged") throw error;
}

/**
 * The statements that put a closed vault under another key, to be committed as one transaction.
 * Each record is read back under the new key first. The sealed files do not change. What `from`
 * does not open is left alone, so a vault that has moved gives no statements.
 */
export async function rekeyVault(slot: Slot, from: SecretKey, to: SecretKey): Promise<Statement[]> {
  const localKey = await slot.inbox.rewrap(from, to).catch(unlessAnotherKeys);
  const statements = localKey ? [localKey] : [];
  for (const row of await slot.db.query<{ id: string; sealed: Uint8Array }>(
    "SELECT id, sealed FROM records",
  )) {
    const context = recordContext(row.id);
    const plain = await from.open(context, row.sealed).catch(unlessAnotherKeys);
    if (!plain) continue;
    const sealed = await to.seal(context, plain);
    await to.open(context, sealed);
    statements.push([
      "UPDATE records SET sealed = ?, version = 0, edits = 1 WHERE id = ?",
      [sealed, row.id],
    ]);
  }
  return statements;
}
