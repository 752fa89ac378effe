import { AppError } from "@photo-vault/core";
import type { Databases, SqlValue } from "@photo-vault/vault";

import { rethrow } from "./browser/faults";
import { WorkerLink } from "./browser/worker";
import type { SqliteWorker } from "./workers/sqlite.worker";

const worker = new WorkerLink<SqliteWorker>("sqlite");

/** Claims the browser's storage for this tab until it closes. Throws `otherTab`. */
export async function openDatabases(): Promise<Databases> {
  if (!(await worker.call((sqlite) => sqlite.start()).catch(rethrow))) {
    worker.stop();
    throw new AppError("otherTab");
  }
  return {
    async open(name) {
      await worker.call((sqlite) => sqlite.open(name)).catch(rethrow);
      return {
        query: <Row>(sql: string, values?: readonly SqlValue[]) =>
          worker.call((sqlite) => sqlite.query(name, sql, values)) as Promise<Row[]>,
        commit: (statements) =>
          worker.call((sqlite) => sqlite.commit(name, statements)).catch(rethrow),
        close: () => worker.call((sqlite) => sqlite.close(name)),
      };
    },
    remove: (name) => worker.call((sqlite) => sqlite.remove(name)),
  };
}
