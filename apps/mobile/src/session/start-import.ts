import { AppError, limits } from "@photo-vault/core";
import type { OpenVault } from "@photo-vault/vault";

import { showError } from "../kit";

/** Starts an import that the ImportProgress screen then shows. */
export function startImport({ imports }: OpenVault, count: number, run: () => Promise<unknown>) {
  if (count > limits.importItems) throw new AppError("tooManyItems");
  // An earlier import's successes would be taken for this one's; its failures stay for a retry.
  void imports.dismiss((row) => row.state !== "failed");
  run().catch(showError);
}
