import type { Migration } from "kysely/migration";

import type { ReportReason } from "@photo-vault/core";

import { userColumn } from "../db/columns.ts";

export interface ModerationTables {
  reports: {
    id: string;
    reporter_id: string;
    reported_id: string;
    message_id: string | null;
    reason: ReportReason;
    note: string;
    /** JSON `Evidence`, until the report is resolved. */
    evidence: string | null;
    status: "open" | "reviewed" | "actioned";
    created_at: number;
  };
}

export const moderationMigrations: Record<string, Migration> = {
  "008-moderation": {
    async up({ schema }) {
      await schema
        .createTable("reports")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("reporter_id", "text", userColumn)
        .addColumn("reported_id", "text", userColumn)
        .addColumn("message_id", "text")
        .addColumn("reason", "text", (column) => column.notNull())
        .addColumn("note", "text", (column) => column.notNull())
        .addColumn("evidence", "text")
        .addColumn("status", "text", (column) => column.notNull())
        .addColumn("created_at", "bigint", (column) => column.notNull())
        .execute();
    },
  },
};
