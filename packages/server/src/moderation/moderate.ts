import { existsSync } from "node:fs";
import { parseArgs } from "node:util";

import { readSettings } from "../settings.ts";
import { openStorage } from "../storage.ts";
import { listReports, resolveReport, saveAttachment, setSuspended } from "./commands.ts";

const help = `Reviews reports and suspends accounts. Run it with the server's own settings.

Commands:
  reports [--all]                      List open reports, or all of them
  save <report> <file>                 Decrypt a report's attachment into a new file
  resolve <report> reviewed|actioned   Close a report, and delete what was attached
  suspend <username>                   Refuse the account everything. Its data is kept
  restore <username>                   End a suspension`;

const argumentCounts: Record<string, number> = {
  reports: 0,
  save: 2,
  resolve: 2,
  suspend: 1,
  restore: 1,
};

/** Returns what to print. */
export async function moderate(args: string[]): Promise<string> {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { help: { type: "boolean", short: "h" }, all: { type: "boolean" } },
  });
  if (values.help) return help;
  const [command = "", first = "", second = ""] = positionals;
  if (argumentCounts[command] !== positionals.length - 1) throw new Error(help);

  const settings = readSettings(process.env);
  // Opening would make an empty database, and then find no reports in it.
  if (!settings.databaseUrl && !existsSync(settings.dataDir)) {
    throw new Error(`There is no server data in ${settings.dataDir}. Check VAULT_DATA_DIR.`);
  }
  const storage = await openStorage(settings);
  try {
    if (command === "reports") return await listReports(storage, values.all ?? false);
    if (command === "save") return await saveAttachment(storage, first, second);
    if (command === "resolve") return await resolveReport(storage, first, second);
    return await setSuspended(storage, first, command === "suspend");
  } finally {
    await storage.db.destroy();
  }
}
