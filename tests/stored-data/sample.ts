import { join } from "node:path";

import {
  diskDatabases,
  diskFiles,
  nodeCrypto,
  seededBytes,
  startServer,
} from "@photo-vault/test-kit";

export const decoyPin = "1357";
export const message = "Grüße 👋";
/** One byte more than a frame, so that the sample holds both kinds. */
export const documentBytes = () => seededBytes(1024 ** 2 + 1, "document");

/** A device's ports over the sample's folder, with Argon2id at its real cost. */
export const portsIn = (folder: string) => ({
  crypto: nodeCrypto,
  databases: diskDatabases(join(folder, "device/databases")),
  files: diskFiles(join(folder, "device/files")),
});

/** Its clock stands still, so that nothing in the sample expires. */
export const serverIn = (folder: string) =>
  startServer({ dataDir: join(folder, "server"), now: () => Date.UTC(2030, 0, 15, 12) });
