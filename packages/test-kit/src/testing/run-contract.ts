import { describe, expect, test } from "vitest";

import type { Contract } from "../contracts/index.ts";

/** One Vitest test for each case, each with a subject of its own. */
export function runContract<Subject>(
  name: string,
  contract: Contract<Subject>,
  makeSubject: () => Subject | Promise<Subject>,
): void {
  describe(name, () => {
    test.each(Object.entries(contract))("%s", async (_, run) => {
      await expect(run(await makeSubject())).resolves.toBeUndefined();
    });
  });
}
