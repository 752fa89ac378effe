import { Kysely, PostgresDialect } from "kysely";
import pg from "pg";

import { logFault } from "../log.ts";
import type { Db } from "./schema.ts";

export function openPostgres(connectionString: string): { db: Db; pool: pg.Pool } {
  const types = new pg.TypeOverrides();
  // Sizes and times stay far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, max: 20, connectionTimeoutMillis: 30_000 });
  // Unheard, a dropped connection would end the process. The pool opens another.
  pool.on("error", () => {}).on("connect", (client) => client.on("error", logFault));
  return { db: new Kysely({ dialect: new PostgresDialect({ pool }) }), pool };
}

const DEADLOCK = "40P01";

/** Work that spans accounts can lock them in any order. PostgreSQL then rolls one side back. */
export function despiteDeadlocks<Result>(work: () => Promise<Result>, tries = 4): Promise<Result> {
  return work().catch((error: unknown) => {
    if (tries === 1 || !(error instanceof pg.DatabaseError) || error.code !== DEADLOCK) throw error;
    return despiteDeadlocks(work, tries - 1);
  });
}
