import { Migrator } from "kysely/migration";

import { blockMigrations } from "../accounts/blocks.ts";
import { accountMigrations } from "../accounts/tables.ts";
import { billingMigrations } from "../billing/tables.ts";
import { blobMigrations } from "../blobs/tables.ts";
import { chatMigrations } from "../chat/tables.ts";
import { socketMigrations } from "../live/tables.ts";
import { moderationMigrations } from "../moderation/tables.ts";
import { sharingMigrations } from "../sharing/tables.ts";
import { syncMigrations } from "../sync/tables.ts";
import type { Db } from "./schema.ts";

/** They run in the order of their numbers. A released migration never changes. */
const migrations = {
  ...accountMigrations,
  ...blobMigrations,
  ...syncMigrations,
  ...blockMigrations,
  ...billingMigrations,
  ...chatMigrations,
  ...moderationMigrations,
  ...socketMigrations,
  ...sharingMigrations,
};

export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
