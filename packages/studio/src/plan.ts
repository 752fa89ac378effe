import { AppError, codeOf, planRoutes } from "@photo-vault/core";
import type { Session } from "@photo-vault/vault";

/** By the server's word, or while it cannot be asked, by its last. */
export async function hasPaidPlan({ account, ports }: Session): Promise<boolean> {
  if (!account) return false;
  const setting = `tier/${account.userId}`;
  try {
    const { tier } = await account.api.call(planRoutes.current, {});
    await ports.settings.set(setting, tier);
    return tier !== "free";
  } catch (error) {
    if (codeOf(error) === "cancelled") throw error;
    return ((await ports.settings.get(setting)) ?? "free") !== "free";
  }
}

export async function requirePaidPlan(session: Session): Promise<void> {
  if (!(await hasPaidPlan(session))) throw new AppError("toolNeedsPlan");
}
