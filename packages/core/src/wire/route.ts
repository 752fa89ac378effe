import { z } from "zod";

import { errorCodes } from "../errors.ts";

/** One JSON call, declared once for the client and the server. */
export interface Route<Input extends z.ZodType = z.ZodType, Reply extends z.ZodType = z.ZodType> {
  /** Every JSON call is a POST, so no cache can answer it and no log sees its values. */
  path: `/api/${string}`;
  access: "public" | "account";
  input: Input;
  reply: Reply;
}

export function route<Input extends z.ZodType, Reply extends z.ZodType>(
  definition: Route<Input, Reply>,
) {
  return definition;
}

export const idSchema = z.string().regex(/^[0-9a-f]{32}$/u);
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/u);
export const nothing = z.object({});

/** The body of every refusal that comes from this server. */
export const refusalSchema = z.object({ error: z.enum(errorCodes) });
