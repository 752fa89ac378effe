// Fills dist/ with what the `photo-vault` command runs: the server in one bundle, and the browser build.
import { cp, rm } from "node:fs/promises";

import { build } from "rolldown";

await rm("dist", { recursive: true, force: true });
await cp("apps/mobile/dist/web", "dist/web", { recursive: true });
await build({
  input: "packages/server/src/cli.ts",
  platform: "node",
  // Native speed-ups that pg and ws use only where they are installed.
  external: ["pg-native", "bufferutil", "utf-8-validate"],
  output: { dir: "dist/server", format: "esm" },
});
