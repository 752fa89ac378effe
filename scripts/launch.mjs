// What `npm start`, `npm test` and the other root scripts run. It works on a bare clone.
import { join } from "node:path";

import { provideTestPrograms, provideToolchain, root, runInTurn } from "./toolchain.mjs";

const [task, ...args] = process.argv.slice(2);

const turbo = (name) => ["turbo", "run", name, "--output-logs=new-only", "--no-update-notifier"];
const buildWeb = turbo("build:web");

const checks = [
  ["oxlint"],
  ["oxfmt", "--check"],
  ["sherif"],
  ["knip"],
  turbo("typecheck"),
  ["tsc", "-p", "tests"],
];

const tasks = {
  start: { steps: [buildWeb, ["node", "packages/server/src/cli.ts", ...args]] },
  check: { steps: checks },
  test: { isTest: true, steps: [...checks, ["vitest", "run"], buildWeb, ["playwright", "test"]] },
  "test:cluster": { steps: [["node", "tests/cluster/run.ts", ...args]] },
  "test:phones": {
    steps: [["vitest", "run", "--config", "tests/phones/vitest.config.ts", ...args]],
  },
  "test:removal": {
    steps: [["env", "SCHEDULES=10000", "vitest", "run", "packages/vault/src/removal/simulation"]],
  },
  "test:package": { isTest: true, steps: [["playwright", "test", "-c", "tests/package", ...args]] },
  prepare: { steps: [buildWeb, ["node", "scripts/build-package.ts"]] },
  bench: { isTest: true, steps: [buildWeb, ["node", "tests/bench/run.ts", ...args]] },
};

provideToolchain();
if (tasks[task].isTest) provideTestPrograms();
process.env.VAULT_WEB_DIR ??= join(root, "apps/mobile/dist/web");

await runInTurn(tasks[task].steps, root);
