import { join } from "node:path";

import { AppError } from "@photo-vault/core";
import type { Clock, Network, Ports } from "@photo-vault/vault";

import { nodeCrypto } from "./crypto.ts";
import { diskDatabases } from "./databases.ts";
import { diskFiles } from "./files.ts";

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  after(ms, run) {
    const timer = setTimeout(run, ms).unref();
    return () => clearTimeout(timer);
  },
};

export const fetchNetwork: Network = {
  async send({ url, method, headers, body, signal }) {
    try {
      const response = await fetch(url, { method, headers, body: body as BodyInit, signal });
      return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
    } catch (cause) {
      throw new AppError(signal?.aborted ? "cancelled" : "offline", { cause });
    }
  },
  onReconnect: () => () => {},
};

/** The ports that Node has for real. Pass them to `new Phone({ ports })` for a benchmark. */
export function nodePorts(folder: string) {
  return {
    clock: systemClock,
    crypto: nodeCrypto,
    databases: diskDatabases(join(folder, "databases")),
    files: diskFiles(join(folder, "files")),
    network: fetchNetwork,
  } satisfies Partial<Ports>;
}
