import { execFileSync } from "node:child_process";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";

import { build } from "rolldown";

const workersScript = join(import.meta.dirname, "../../../apps/mobile/scripts/build-workers.mts");

/** A web folder with the app's workers and one script, for trying the adapters without screens. */
export async function buildBarePage(script: string, folder: string): Promise<void> {
  execFileSync(process.execPath, [workersScript, folder]);
  await build({
    input: { page: script },
    platform: "browser",
    output: { dir: folder, format: "esm" },
  });
  await writeFile(
    join(folder, "index.html"),
    '<!doctype html><meta charset="utf-8"><script type="module" src="/page.js"></script><body>',
  );
}
