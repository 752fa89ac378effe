// What `npm start`, `npm test` and the other root scripts run. It works on a bare clone.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import { provideTestPrograms, provideToolchain, root } from "./toolchain.mjs";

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
  bench: { isTest: true, steps: [buildWeb, ["node", "tests/bench/run.ts", ...args]] },
};

provideToolchain();
if (tasks[task].isTest) provideTestPrograms();
process.env.VAULT_WEB_DIR ??= join(root, "apps/mobile/dist/web");

let running;
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => running.kill(signal));

for (const [command, ...rest] of tasks[task].steps) {
  running = spawn(command, rest, { cwd: root, stdio: "inherit" });
  const [status] = await once(running, "exit");
  if (status !== 0 || running.killed) process.exit(status ?? 1);
}
