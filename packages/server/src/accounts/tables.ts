import type { Generated } from "kysely";
import type { Migration } from "kysely/migration";

import type { Device, Tier } from "@photo-vault/core";

export interface AccountTables {
  settings: { name: string; value: string };
  users: {
    id: string;
    email: string;
    username: string;
    password_hash: string;
    /** JSON: the salt and Argon2id cost that the client stretches the password with. */
    password_stretch: string;
    password_wrap: string;
    recovery_hash: string;
    recovery_wrap: string;
    recovery_unsaved: string | null;
    box_key: string;
    signing_key: string;
    tier: Generated<Tier>;
    /** From then on the account is on the free tier. Null never ends. */
    tier_ends_at: number | null;
    /** Replaces the tier's quota. */
    quota_bytes: number | null;
    used_bytes: Generated<number>;
    record_bytes: Generated<number>;
    feed_position: Generated<number>;
    suspended: Generated<number>;
    created_at: number;
  };
  /** A row outlives its revocation and its account, so that the device can be told to wipe. */
  devices: {
    id: string;
    user_id: string | null;
    name: string;
    platform: Device["platform"];
    state: "active" | "mustSignIn" | "revoked" | "accountDeleted";
    /** Changes with each sign-in, which retires the access tokens from before it. */
    session: string;
    refresh_hash: string;
    former_refresh_hash: string | null;
    last_seen_at: number;
    unsynced_count: number | null;
    unsynced_at: number | null;
  };
  attempts: { key: string; count: number; ends_at: number };
}

export const accountMigrations: Record<string, Migration> = {
  "001-accounts": {
    async up({ schema }) {
      await schema
        .createTable("settings")
        .addColumn("name", "text", (column) => column.primaryKey())
        .addColumn("value", "text", (column) => column.notNull())
        .execute();
      await schema
        .createTable("users")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("email", "text", (column) => column.notNull().unique())
        .addColumn("username", "text", (column) => column.notNull().unique())
        .addColumn("password_hash", "text", (column) => column.notNull())
        .addColumn("password_stretch", "text", (column) => column.notNull())
        .addColumn("password_wrap", "text", (column) => column.notNull())
        .addColumn("recovery_hash", "text", (column) => column.notNull())
        .addColumn("recovery_wrap", "text", (column) => column.notNull())
        .addColumn("recovery_unsaved", "text")
        .addColumn("box_key", "text", (column) => column.notNull())
        .addColumn("signing_key", "text", (column) => column.notNull())
        .addColumn("tier", "text", (column) => column.notNull().defaultTo("free"))
        .addColumn("tier_ends_at", "bigint")
        .addColumn("quota_bytes", "bigint")
        .addColumn("used_bytes", "bigint", (column) => column.notNull().defaultTo(0))
        .addColumn("record_bytes", "bigint", (column) => column.notNull().defaultTo(0))
        .addColumn("feed_position", "bigint", (column) => column.notNull().defaultTo(0))
        .addColumn("suspended", "integer", (column) => column.notNull().defaultTo(0))
        .addColumn("created_at", "bigint", (column) => column.notNull())
        .execute();
      await schema
        .createTable("devices")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("user_id", "text", (column) => column.references("users.id"))
        .addColumn("name", "text", (column) => column.notNull())
        .addColumn("platform", "text", (column) => column.notNull())
        .addColumn("state", "text", (column) => column.notNull())
        .addColumn("session", "text", (column) => column.notNull())
        .addColumn("refresh_hash", "text", (column) => column.notNull())
        .addColumn("former_refresh_hash", "text")
        .addColumn("last_seen_at", "bigint", (column) => column.notNull())
        .addColumn("unsynced_count", "integer")
        .addColumn("unsynced_at", "bigint")
        .execute();
      await schema.createIndex("devices_by_user").on("devices").column("user_id").execute();
      await schema
        .createTable("attempts")
        .addColumn("key", "text", (column) => column.primaryKey())
        .addColumn("count", "integer", (column) => column.notNull())
        .addColumn("ends_at", "bigint", (column) => column.notNull())
        .execute();
    },
  },
};
