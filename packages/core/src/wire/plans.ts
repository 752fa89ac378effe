import { z } from "zod";

import { nothing, route } from "./route.ts";

const GB = 1000 ** 3;

export const tierQuotas = { free: GB, plus: 50 * GB, pro: 200 * GB, max: 1000 * GB } as const;
export type Tier = keyof typeof tierQuotas;

export const paidTiers = ["plus", "pro", "max"] as const;
export type PaidTier = (typeof paidTiers)[number];

export const periods = ["month", "year"] as const;
export type Period = (typeof periods)[number];

const subscriptionSchema = z.object({
  tier: z.enum(paidTiers),
  period: z.enum(periods),
  status: z.enum(["active", "pastDue", "canceled"]),
  /** It is paid for until then, whatever its status. */
  renewsAt: z.int(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

const planSchema = z.object({
  tier: z.enum(["free", ...paidTiers]),
  /** The one that gives the tier, or else the one that lapsed last. */
  subscription: subscriptionSchema.nullable(),
  /** The store whose receipts this server can verify. */
  store: z.string().nullable(),
});
export type Plan = z.infer<typeof planSchema>;

/** What the local store hands out. Only a server in local mode accepts it. */
export const localReceiptSchema = subscriptionSchema
  .pick({ tier: true, period: true })
  .extend({ userId: z.string() });

export const planRoutes = {
  current: route({
    path: "/api/plan/current",
    access: "account",
    input: nothing,
    reply: planSchema,
  }),
  redeem: route({
    path: "/api/plan/redeem",
    access: "account",
    input: z.object({ receipt: z.string().regex(/^[^\0]{1,100000}$/u) }),
    reply: planSchema,
  }),
};
