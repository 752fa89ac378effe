import type { Migration } from "kysely/migration";

export interface BlobTables {
  blobs: {
    id: string;
    owner_id: string;
    size: number;
    /** What it takes of the owner's quota. */
    charged: number;
    /** New with each reservation, so that a late deletion cannot hit a later upload of the same id. */
    storage_key: string;
    /** When it counts as abandoned. Null while something holds it. */
    expires_at: number | null;
  };
  /** The pieces that have been flushed. */
  pieces: { blob_id: string; position: number };
  /** What needs a blob: a record, a message, a shared item. */
  blob_holds: { holder: string; blob_id: string };
  /** Deleted blobs whose bytes are still to be removed from the store. */
  doomed_blobs: { storage_key: string; size: number };
}

export const blobMigrations: Record<string, Migration> = {
  "002-blobs": {
    async up({ schema }) {
      await schema
        .createTable("blobs")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("owner_id", "text", (column) => column.notNull().references("users.id"))
        .addColumn("size", "bigint", (column) => column.notNull())
        .addColumn("charged", "bigint", (column) => column.notNull())
        .addColumn("storage_key", "text", (column) => column.notNull())
        .addColumn("expires_at", "bigint")
        .execute();
      await schema
        .createIndex("blobs_by_owner")
        .on("blobs")
        .columns(["owner_id", "expires_at"])
        .execute();
      await schema.createIndex("blobs_by_expiry").on("blobs").column("expires_at").execute();
      await schema
        .createTable("pieces")
        .addColumn("blob_id", "text", (column) =>
          column.notNull().references("blobs.id").onDelete("cascade"),
        )
        .addColumn("position", "integer", (column) => column.notNull())
        .addPrimaryKeyConstraint("pieces_key", ["blob_id", "position"])
        .execute();
      await schema
        .createTable("blob_holds")
        .addColumn("holder", "text", (column) => column.notNull())
        .addColumn("blob_id", "text", (column) =>
          column.notNull().references("blobs.id").onDelete("cascade"),
        )
        .addPrimaryKeyConstraint("blob_holds_key", ["holder", "blob_id"])
        .execute();
      await schema.createIndex("holds_by_blob").on("blob_holds").column("blob_id").execute();
      await schema
        .createTable("doomed_blobs")
        .addColumn("storage_key", "text", (column) => column.primaryKey())
        .addColumn("size", "bigint", (column) => column.notNull())
        .execute();
    },
  },
};
