import type { Cloud } from "../cloud/cloud.ts";
import type { Session } from "../session.ts";
import type { Items } from "./items.ts";
import type { Records } from "./records.ts";

/** What showing and saving items needs. A vault is one, and so is a shared album. */
export interface ItemSource extends Pick<Session, "ports" | "signal"> {
  items: Pick<Items, "get" | "open" | "preview">;
  records: Pick<Records, "changes">;
  cloud?: Pick<Cloud, "download">;
}
