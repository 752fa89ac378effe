import type { Migration } from "kysely/migration";

import { userColumn } from "../db/columns.ts";
import type { Db } from "../db/schema.ts";

export interface BlockTables {
  blocks: { blocker_id: string; blocked_id: string; created_at: number };
}

export const blockMigrations: Record<string, Migration> = {
  "004-blocks": {
    async up({ schema }) {
      await schema
        .createTable("blocks")
        .addColumn("blocker_id", "text", userColumn)
        .addColumn("blocked_id", "text", userColumn)
        .addColumn("created_at", "bigint", (column) => column.notNull())
        .addPrimaryKeyConstraint("blocks_key", ["blocker_id", "blocked_id"])
        .execute();
    },
  },
};

/** Whether `by` has blocked `userId`. */
export async function isBlocked(db: Db, userId: string, by: string): Promise<boolean> {
  const query = db.selectFrom("blocks").select("created_at").where("blocker_id", "=", by);
  return (await query.where("blocked_id", "=", userId).executeTakeFirst()) !== undefined;
}
