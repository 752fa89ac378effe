import { z } from "zod";

import { limits } from "../limits.ts";
import { idSchema, nothing, route } from "./route.ts";

export const reportReasons = ["spam", "abuse", "illegal", "other"] as const;
export type ReportReason = (typeof reportReasons)[number];

/** A message that the reporter chose to decrypt for the moderators. */
const evidenceSchema = z.object({
  text: z.string().max(limits.messageLength),
  file: z.object({ id: idSchema, key: z.base64().max(64), name: z.string().max(255) }).nullable(),
});
export type Evidence = z.infer<typeof evidenceSchema>;

export const reportRoutes = {
  file: route({
    path: "/api/reports/file",
    access: "account",
    input: z.object({
      userId: idSchema,
      reason: z.enum(reportReasons),
      note: z.string().max(limits.reportNoteLength),
      messageId: idSchema.nullable(),
      evidence: evidenceSchema.nullable(),
    }),
    reply: nothing,
  }),
};
