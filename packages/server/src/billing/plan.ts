import { tierQuotas } from "@photo-vault/core";
import type { Tier, Usage } from "@photo-vault/core";

import type { User } from "../accounts/users.ts";
import type { Context } from "../context.ts";

/** A lapsed plan only lowers the quota. Nothing is deleted. */
export function tierOf(context: Context, user: User): Tier {
  return user.tier_ends_at !== null && user.tier_ends_at <= context.now() ? "free" : user.tier;
}

export function usageOf(context: Context, user: User): Usage {
  const tier = tierOf(context, user);
  const tierQuota = tier === "free" ? context.freeQuotaBytes : tierQuotas[tier];
  return {
    usedBytes: user.used_bytes,
    quotaBytes: user.quota_bytes ?? tierQuota,
    videoBackup: tier !== "free",
  };
}
