import type { ColumnDefinitionBuilder, Selectable } from "kysely";
import type { Migration } from "kysely/migration";

import { userColumn } from "../db/columns.ts";

export interface ChatTables {
  contacts: { owner_id: string; contact_id: string; settings: string | null; added_at: number };
  /** Where each account's feed ends, and ended before its last change. */
  chat_feeds: { user_id: string; position: number; previous: number };
  messages: {
    id: string;
    sender_id: string;
    recipient_id: string;
    /** Where its last change is in each member's feed. Null if it never entered that feed. */
    sender_position: number;
    recipient_position: number | null;
    sequence: number;
    /** JSON `Copies`, as are the reactions. Null once deleted: the row stays, to refuse a resend. */
    copies: string | null;
    sender_reaction: string | null;
    recipient_reaction: string | null;
    state: "sent" | "delivered" | "read";
    /** The recipient deleted it, or had blocked the sender. */
    hidden: number;
    sent_at: number;
    expires_at: number | null;
    withheld_key: string | null;
    /** Set for as long as the key is kept after the opening. */
    claim: string | null;
    opened_at: number | null;
  };
}

export type Message = Selectable<ChatTables["messages"]>;

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const chatMigrations: Record<string, Migration> = {
  "007-chat": {
    async up({ schema }) {
      await schema
        .createTable("contacts")
        .addColumn("owner_id", "text", userColumn)
        .addColumn("contact_id", "text", userColumn)
        .addColumn("settings", "text")
        .addColumn("added_at", "bigint", required)
        .addPrimaryKeyConstraint("contacts_key", ["owner_id", "contact_id"])
        .execute();
      await schema.createIndex("contacts_by_contact").on("contacts").column("contact_id").execute();
      await schema
        .createTable("chat_feeds")
        .addColumn("user_id", "text", (column) => userColumn(column).primaryKey())
        .addColumn("position", "bigint", required)
        .addColumn("previous", "bigint", required)
        .execute();
      await schema
        .createTable("messages")
        .addColumn("id", "text", (column) => column.primaryKey())
        .addColumn("sender_id", "text", userColumn)
        .addColumn("recipient_id", "text", userColumn)
        .addColumn("sender_position", "bigint", required)
        .addColumn("recipient_position", "bigint")
        .addColumn("sequence", "bigint", required)
        .addColumn("copies", "text")
        .addColumn("sender_reaction", "text")
        .addColumn("recipient_reaction", "text")
        .addColumn("state", "text", required)
        .addColumn("hidden", "integer", required)
        .addColumn("sent_at", "bigint", required)
        .addColumn("expires_at", "bigint")
        .addColumn("withheld_key", "text")
        .addColumn("claim", "text")
        .addColumn("opened_at", "bigint")
        .execute();
      for (const member of ["sender", "recipient"]) {
        const index = schema.createIndex(`messages_by_${member}`).on("messages");
        await index.columns([`${member}_id`, `${member}_position`]).execute();
      }
      for (const column of ["expires_at", "claim"]) {
        const index = schema.createIndex(`messages_by_${column}`).on("messages").column(column);
        await index.where(column, "is not", null).execute();
      }
    },
  },
};
