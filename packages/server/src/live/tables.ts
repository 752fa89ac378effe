import { sql } from "kysely";
import type { Migration } from "kysely/migration";

export const socketMigrations: Record<string, Migration> = {
  /** Where Socket.IO's PostgreSQL adapter passes large events between servers. Empty on SQLite. */
  "009-sockets": {
    async up({ schema }) {
      await schema
        .createTable("socket_io_attachments")
        .addColumn("id", "bigserial", (column) => column.unique())
        .addColumn("created_at", "timestamptz", (column) =>
          column.defaultTo(sql`current_timestamp`),
        )
        .addColumn("payload", "bytea")
        .execute();
    },
  },
};
