import type { Migration } from "kysely/migration";

import type { PaidTier, Period, Subscription } from "@photo-vault/core";

import { userColumn } from "../db/columns.ts";

export interface BillingTables {
  subscriptions: {
    id: string;
    user_id: string;
    store: string;
    receipt: string;
    tier: PaidTier;
    period: Period;
    status: Subscription["status"];
    renews_at: number;
    checked_at: number;
  };
}

export const billingMigrations: Record<string, Migration> = {
  "005-billing": {
    async up({ schema }) {
      let table = schema
        .createTable("subscriptions")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("user_id", "text", userColumn)
        .addColumn("renews_at", "bigint", (column) => column.notNull())
        .addColumn("checked_at", "bigint", (column) => column.notNull());
      for (const name of ["store", "receipt", "tier", "period", "status"]) {
        table = table.addColumn(name, "text", (column) => column.notNull());
      }
      await table.execute();
      await schema.createIndex("subscribers").on("subscriptions").column("user_id").execute();
    },
  },
};
