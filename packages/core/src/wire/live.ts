import type { z } from "zod";

import { nothing } from "./route.ts";

/** A socket event that a device sends. The answer is `{ reply }`, or a refusal as over HTTP. */
export interface LiveCall<
  Input extends z.ZodType = z.ZodType,
  Reply extends z.ZodType = z.ZodType,
> {
  event: string;
  input: Input;
  reply: Reply;
}

/** A socket event that the server sends. It is never replayed, so the database is the truth. */
export interface LiveEvent<Payload extends z.ZodType = z.ZodType> {
  event: string;
  payload: Payload;
}

export const vaultEvents = {
  /** Another device of this account pushed records. */
  recordsChanged: { event: "records:changed", payload: nothing },
  planChanged: { event: "plan:changed", payload: nothing },
} satisfies Record<string, LiveEvent>;
