import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";

import { onTestFinished } from "vitest";

const cli = join(import.meta.dirname, "../cli.ts");

export async function tempFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), "vault-server-"));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the real program with only these settings. */
export function runCli(settings: Record<string, string>, ...args: string[]) {
  const child = spawn(process.execPath, [cli, ...args], { env: { PORT: "0", ...settings } });
  const ended = Promise.all([once(child, "exit"), text(child.stderr)]);
  const printed = once(child.stdout, "data").then(String);
  onTestFinished(async () => {
    child.kill("SIGKILL");
    await ended;
  });
  const failure = async () => {
    const [[status], errors] = await ended;
    return { status: status as number | null, errors };
  };
  const url = async () => {
    const line = await Promise.race([printed, failure().then(({ errors }) => errors)]);
    const address = /running at (\S+)/u.exec(line)?.[1];
    if (!address) throw new Error(line);
    return address;
  };
  return { child, printed, url, ended: failure };
}
