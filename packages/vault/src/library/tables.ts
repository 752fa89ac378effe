import type { Migrations } from "../storage/migrate.ts";

const counted = (row: string) =>
  `${row}.kind = 'item' AND ${row}.deleted_at IS NULL AND ${row}.purging = 0`;
const count = (row: string, change: number) =>
  `INSERT INTO item_counts SELECT ${row}.album_id, ${row}.sync_state, ${change} WHERE ${counted(row)}
   ON CONFLICT DO UPDATE SET count = count + ${change};`;

export const libraryTables: Migrations = [
  [
    // `version` is the server's; `edits` counts local changes that the server has not taken.
    // `unconfirmed` marks what the server should hold but its feed has not yet shown.
    `CREATE TABLE records (
       id TEXT PRIMARY KEY, kind TEXT NOT NULL,
       album_id TEXT, type TEXT, favourite INTEGER, sort_time INTEGER, deleted_at INTEGER,
       has_expiry INTEGER, fingerprint TEXT,
       sync_state TEXT NOT NULL DEFAULT 'localOnly', sync_hold TEXT,
       purging INTEGER NOT NULL DEFAULT 0,
       version INTEGER NOT NULL DEFAULT 0, edits INTEGER NOT NULL DEFAULT 0,
       unconfirmed INTEGER NOT NULL DEFAULT 0, preview_wanted INTEGER NOT NULL DEFAULT 0,
       blobs TEXT NOT NULL, sealed BLOB NOT NULL)`,
    "CREATE INDEX records_by_album ON records (album_id, sort_time, id) WHERE deleted_at IS NULL",
    "CREATE INDEX records_by_type ON records (type, sort_time, id) WHERE deleted_at IS NULL",
    "CREATE INDEX records_held ON records (sync_hold) WHERE sync_hold IS NOT NULL",
    "CREATE INDEX records_favourite ON records (sort_time, id) WHERE favourite = 1",
    "CREATE INDEX records_trashed ON records (deleted_at) WHERE deleted_at IS NOT NULL",
    "CREATE INDEX records_expiring ON records (id) WHERE has_expiry = 1",
    "CREATE INDEX records_albums ON records (id) WHERE kind = 'album'",
    "CREATE INDEX records_edited ON records (id) WHERE edits > 0",
    "CREATE INDEX records_purging ON records (id) WHERE purging = 1",
    "CREATE INDEX records_unconfirmed ON records (id) WHERE unconfirmed = 1",
    "CREATE INDEX records_without_preview ON records (sort_time) WHERE preview_wanted = 1",
    "CREATE INDEX records_by_state ON records (sync_state, type)",
    "CREATE INDEX records_by_fingerprint ON records (fingerprint)",
    // Kept by triggers, so the first screen costs the same for any size of vault.
    "CREATE TABLE item_counts (album_id TEXT, sync_state TEXT, count INTEGER, PRIMARY KEY (album_id, sync_state))",
    `CREATE TRIGGER count_added AFTER INSERT ON records BEGIN ${count("new", 1)} END`,
    `CREATE TRIGGER count_removed AFTER DELETE ON records BEGIN ${count("old", -1)} END`,
    `CREATE TRIGGER count_changed AFTER UPDATE OF album_id, deleted_at, purging, sync_state ON records
     BEGIN ${count("old", -1)} ${count("new", 1)} END`,
  ],
];
