import { request } from "node:http";
import type { IncomingMessage } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";

import { AppError } from "@photo-vault/core";
import type { Clock, Network, Ports } from "@photo-vault/vault";

import { plainBytes } from "./bytes.ts";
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

/** Not `fetch`, which under Node keeps several copies of each body. */
export const httpNetwork: Network = {
  async send({ url, method, headers, body, signal }) {
    try {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        request(url, { method, headers, signal }, resolve).on("error", reject).end(body);
      });
      return { status: response.statusCode ?? 0, body: plainBytes(await buffer(response)) };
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
    network: httpNetwork,
  } satisfies Partial<Ports>;
}
