import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import type { SQLInputValue } from "node:sqlite";
import { setImmediate } from "node:timers/promises";

import type { Handset } from "./handset.ts";

type Values = SQLInputValue[];

/** The library takes any list that starts with an object, a blob too, for a list of lists. */
function valueLists(values: Values | Values[] = []): Values[] {
  const [first] = values;
  if (typeof first !== "object" || first === null) return [values as Values];
  if (!Array.isArray(first)) throw new Error("Object is an object, expected an array");
  return values as Values[];
}

const withArrayBuffer = ([column, value]: [string, unknown]) => [
  column,
  value instanceof Uint8Array ? value.slice().buffer : value,
];

/** op-sqlite over node:sqlite. */
export function opSqliteDouble(handset: Handset) {
  return {
    open({ name, location }: { name: string; location: string }) {
      mkdirSync(location, { recursive: true });
      const sqlite = new DatabaseSync(join(location, name));
      // As the library is built with its performance flags.
      sqlite.exec("PRAGMA synchronous = NORMAL");
      return {
        async execute(sql: string, values: Values = []) {
          const rows = sqlite.prepare(sql).all(...values);
          return {
            rows: rows.map((row) => Object.fromEntries(Object.entries(row).map(withArrayBuffer))),
          };
        },
        async executeBatch(batch: [string, (Values | Values[])?][]) {
          await setImmediate();
          if (batch.length === 0) throw new Error("No SQL commands provided");
          if (handset.diskFull) throw new Error("[op-sqlite] database or disk is full");
          sqlite.exec("BEGIN");
          try {
            for (const [sql, values] of batch) {
              for (const list of valueLists(values)) sqlite.prepare(sql).run(...list);
            }
            sqlite.exec("COMMIT");
          } catch (error) {
            sqlite.exec("ROLLBACK");
            throw error;
          }
        },
        close: () => sqlite.close(),
      };
    },
  };
}
