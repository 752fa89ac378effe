import type { Migration } from "kysely/migration";

import { userColumn } from "../db/columns.ts";

export interface SyncTables {
  /** `position` is the record's place in its account's change feed. */
  records: {
    user_id: string;
    id: string;
    version: number;
    sealed: string | null;
    position: number;
  };
  /** A random mark for each end that the feed has had. A restored backup lacks the later ones. */
  feed_marks: { user_id: string; position: number; mark: string };
}

export const syncMigrations: Record<string, Migration> = {
  "003-sync": {
    async up({ schema }) {
      const ownedTable = (name: string) =>
        schema
          .createTable(name)
          .addColumn("user_id", "text", userColumn)
          .addColumn("position", "bigint", (column) => column.notNull());

      await ownedTable("records")
        .addColumn("id", "text", (column) => column.notNull())
        .addColumn("version", "integer", (column) => column.notNull())
        .addColumn("sealed", "text")
        .addPrimaryKeyConstraint("records_key", ["user_id", "id"])
        .execute();
      await schema.createIndex("feed").on("records").columns(["user_id", "position"]).execute();
      await ownedTable("feed_marks")
        .addColumn("mark", "text", (column) => column.notNull())
        .addPrimaryKeyConstraint("feed_marks_key", ["user_id", "position"])
        .execute();
    },
  },
};
