import { cloudTables } from "../cloud/tables.ts";
import { Arrivals, IMPORT_PURPOSE } from "../import/arrivals.ts";
import { importTables } from "../import/tables.ts";
import { Inbox, inboxTables } from "../inbox/inbox.ts";
import { libraryTables } from "../library/tables.ts";
import { peopleTables } from "../people/people.ts";
import type { Database, Ports } from "../ports/index.ts";
import { originalTables } from "../removal/originals.ts";
import { migrate } from "./migrate.ts";
import { SealedFiles, sealedFileTables } from "./sealed-files.ts";

/** What one PIN guards: a database and a folder of sealed files. It stays open while locked. */
export interface Slot {
  name: string;
  db: Database;
  files: SealedFiles;
  inbox: Inbox;
  arrivals: Arrivals;
  /** Stops the work that outlives a lock. */
  closed: AbortSignal;
  close(): Promise<void>;
}

const areas = {
  files: sealedFileTables,
  library: libraryTables,
  inbox: inboxTables,
  imports: importTables,
  originals: originalTables,
  cloud: cloudTables,
  people: peopleTables,
};

/** Call once a launch for each slot. */
export async function openSlot(ports: Ports, name: string): Promise<Slot> {
  const db = await ports.databases.open(name);
  // Random ids scatter each commit over the indexes. With room for them in memory and in the log,
  // a large sync rewrites their pages far less often.
  await db.query("PRAGMA cache_size = -16000");
  await db.query("PRAGMA wal_autocheckpoint = 8000");
  for (const [area, steps] of Object.entries(areas)) await migrate(db, area, steps);
  const files = new SealedFiles(ports, db, name);
  await files.discardLeftovers();
  const inbox = new Inbox(ports, db, files);
  const arrivals = new Arrivals(inbox, await inbox.ids(IMPORT_PURPOSE));
  const life = new AbortController();
  const close = () => {
    life.abort();
    return db.close();
  };
  return { name, db, files, inbox, arrivals, closed: life.signal, close };
}

export async function eraseSlot(ports: Ports, name: string): Promise<void> {
  await ports.databases.remove(name);
  await ports.files.remove(name);
}
