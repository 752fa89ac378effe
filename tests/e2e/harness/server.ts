import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import { join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { DatabaseSync } from "node:sqlite";

import type { Stored } from "./plaintext.ts";

const root = resolve(import.meta.dirname, "../../..");

/** The real server program on a data folder of its own, serving the browser build. */
export class Server {
  url = "";
  readonly dataDir: string;
  readonly #env: Record<string, string>;
  readonly #installed: string | undefined;
  #process: ChildProcess | undefined;

  /** `installed` is a `photo-vault` command, to run in place of the checkout's server. */
  constructor(dataDir: string, env: Record<string, string> = {}, installed?: string) {
    this.#installed = installed;
    this.dataDir = dataDir;
    this.#env = env;
  }

  /** After `stop`, comes back at the same address with the same data. */
  async start(): Promise<void> {
    const child = spawn(
      this.#installed ?? process.execPath,
      this.#installed ? [] : [join(root, "packages/server/src/cli.ts")],
      {
        stdio: ["ignore", "pipe", "inherit"],
        env: {
          PATH: process.env.PATH,
          PORT: this.url ? new URL(this.url).port : "0",
          VAULT_DATA_DIR: this.dataDir,
          VAULT_WEB_DIR: this.#installed ? undefined : join(root, "apps/mobile/dist/web"),
          ...this.#env,
        },
      },
    );
    this.#process = child;
    this.url = await new Promise((found, reject) => {
      child.once("exit", () => reject(new Error("The server ended before it listened.")));
      createInterface(child.stdout).on("line", (line) => {
        const address = /http:\/\/[\w.]+:\d+/.exec(line)?.[0];
        if (address) found(address);
      });
    });
  }

  async stop(): Promise<void> {
    // The installed command has a child, to which it must pass the signal on.
    const signal = this.#installed ? "SIGTERM" : "SIGKILL";
    if (this.#process?.kill(signal)) await once(this.#process, "exit");
  }

  /** Sets up what no route can, such as an account that is nearly full. */
  runSql(sql: string): void {
    using database = new DatabaseSync(join(this.dataDir, "vault.sqlite"), { timeout: 10_000 });
    database.exec(sql);
  }

  /** Every file in the data folder. */
  async stored(): Promise<Stored[]> {
    const entries = await readdir(this.dataDir, { recursive: true, withFileTypes: true });
    const paths = entries
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    return Promise.all(paths.map(async (place) => ({ place, bytes: await readFile(place) })));
  }
}
