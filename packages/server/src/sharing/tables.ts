import type { ColumnDefinitionBuilder } from "kysely";
import type { Migration } from "kysely/migration";

import type { ServerShare } from "@photo-vault/core";

import { userColumn } from "../db/columns.ts";

export interface SharingTables {
  shares: { id: string; owner_id: string; epoch: number; title: string; key_stale: number };
  /** The owner has a row too. */
  share_members: {
    share_id: string;
    user_id: string;
    role: ServerShare["role"];
    status: ServerShare["status"];
    envelope: string;
    voucher: string;
  };
  share_items: {
    share_id: string;
    id: string;
    adder_id: string;
    added_at: number;
    epoch: number;
    sealed: string;
  };
}

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const shareColumn = (column: ColumnDefinitionBuilder) =>
  column.notNull().references("shares.id").onDelete("cascade");

export const sharingMigrations: Record<string, Migration> = {
  "010-sharing": {
    async up({ schema }) {
      await schema
        .createTable("shares")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("owner_id", "text", userColumn)
        .addColumn("epoch", "integer", required)
        .addColumn("title", "text", required)
        .addColumn("key_stale", "integer", required)
        .execute();
      await schema.createIndex("shares_by_owner").on("shares").column("owner_id").execute();
      await schema
        .createTable("share_members")
        .addColumn("share_id", "text", shareColumn)
        .addColumn("user_id", "text", userColumn)
        .addColumn("role", "text", required)
        .addColumn("status", "text", required)
        .addColumn("envelope", "text", required)
        .addColumn("voucher", "text", required)
        .addPrimaryKeyConstraint("share_members_key", ["share_id", "user_id"])
        .execute();
      await schema.createIndex("members_by_user").on("share_members").column("user_id").execute();
      await schema
        .createTable("share_items")
        .addColumn("share_id", "text", shareColumn)
        .addColumn("id", "text", required)
        .addColumn("adder_id", "text", userColumn)
        .addColumn("added_at", "bigint", required)
        .addColumn("epoch", "integer", required)
        .addColumn("sealed", "text", required)
        .addPrimaryKeyConstraint("share_items_key", ["share_id", "id"])
        .execute();
      await schema.createIndex("items_by_adder").on("share_items").column("adder_id").execute();
    },
  },
};
