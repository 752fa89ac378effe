import type { z } from "zod";

import { AppError, refusalSchema, toText } from "@photo-vault/core";

export interface Reply {
  status: number;
  body: Uint8Array;
}

function jsonOf({ body }: Reply): unknown {
  try {
    return JSON.parse(toText(body));
  } catch {
    return undefined;
  }
}

/** The cause of a refusal. One that is not in our server's form came from something in between. */
export function refusalOf(reply: Reply): AppError {
  const refusal = refusalSchema.safeParse(jsonOf(reply));
  if (refusal.success) return new AppError(refusal.data.error);
  if (reply.status === 401) return new AppError("signInNeeded");
  return new AppError(reply.status >= 500 ? "offline" : "badReply");
}

export function bodyOf(reply: Reply): Uint8Array {
  if (reply.status !== 200) throw refusalOf(reply);
  return reply.body;
}

export function parseReply<Schema extends z.ZodType>(schema: Schema, reply: Reply) {
  bodyOf(reply);
  const parsed = schema.safeParse(jsonOf(reply));
  if (!parsed.success) throw new AppError("badReply", { cause: parsed.error });
  return parsed.data;
}
