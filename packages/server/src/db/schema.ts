import type { Kysely } from "kysely";

import type { BlockTables } from "../accounts/blocks.ts";
import type { AccountTables } from "../accounts/tables.ts";
import type { BillingTables } from "../billing/tables.ts";
import type { BlobTables } from "../blobs/tables.ts";
import type { ChatTables } from "../chat/tables.ts";
import type { ModerationTables } from "../moderation/tables.ts";
import type { SharingTables } from "../sharing/tables.ts";
import type { SyncTables } from "../sync/tables.ts";

/** One schema for SQLite and PostgreSQL: text ids, epoch milliseconds in bigint, 0/1 flags. */
export interface Tables
  extends
    AccountTables,
    BlobTables,
    ChatTables,
    ModerationTables,
    SharingTables,
    SyncTables,
    BlockTables,
    BillingTables {}

/** The database or a transaction. SQLite has one connection: inside a transaction, use only it. */
export type Db = Kysely<Tables>;
