import { AppError, planRoutes, tierQuotas, vaultEvents } from "@photo-vault/core";
import type { Plan, Subscription } from "@photo-vault/core";

import { lockUser, userOf } from "../accounts/users.ts";
import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { tierOf } from "./plan.ts";
import type { ReceiptVerifier } from "./verifier.ts";

const HOUR = 3_600_000;

/** The largest that is paid for now, or else the one that lapsed last. */
async function leadingSubscription(db: Db, userId: string, now: number) {
  const all: Subscription[] = await db
    .selectFrom("subscriptions")
    .select(["tier", "period", "status", "renews_at as renewsAt"])
    .where("user_id", "=", userId)
    .orderBy("renews_at", "desc")
    .execute();
  const paid = all.filter(({ renewsAt }) => renewsAt > now);
  return paid.sort((a, b) => tierQuotas[b.tier] - tierQuotas[a.tier])[0] ?? all[0] ?? null;
}

/** The one place where an account's tier changes. */
async function redeem(
  context: Context,
  verifier: ReceiptVerifier,
  userId: string,
  receipt: string,
) {
  const { id, tier, period, status, renewsAt, userId: buyerId } = await verifier.verify(receipt);
  if (buyerId !== userId) throw new AppError("badReceipt");
  const now = context.now();
  const row = { receipt, tier, period, status, renews_at: renewsAt, checked_at: now };

  await context.db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const { user_id } = await transaction
      .insertInto("subscriptions")
      .values({ ...row, id, user_id: userId, store: verifier.store })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
      .returning("user_id")
      .executeTakeFirstOrThrow();
    if (user_id !== userId) throw new AppError("badReceipt");
    const leading = await leadingSubscription(transaction, userId, now);
    await transaction
      .updateTable("users")
      .set({ tier: leading?.tier, tier_ends_at: leading?.renewsAt })
      .where("id", "=", userId)
      .execute();
  });
  context.hub.send([userId], vaultEvents.planChanged, {});
}

/** Asks the store about each subscription hourly, from a day before its end until it is over. */
async function checkRenewals(context: Context, verifier: ReceiptVerifier): Promise<void> {
  const now = context.now();
  const due = await context.db
    .updateTable("subscriptions")
    .set({ checked_at: now })
    .where("store", "=", verifier.store)
    .where("renews_at", "<=", now + 24 * HOUR)
    .where("checked_at", "<=", now - HOUR)
    .where((row) =>
      row.or([row("status", "!=", "canceled"), row("checked_at", "<", row.ref("renews_at"))]),
    )
    .returning(["user_id", "receipt"])
    .execute();
  for (const { user_id, receipt } of due) {
    await redeem(context, verifier, user_id, receipt).catch(context.logFault);
  }
}

export function serveBilling(router: Router, context: Context): void {
  const { db, verifier } = context;
  if (verifier) context.sweeps.push(() => checkRenewals(context, verifier));

  const planOf = async (userId: string): Promise<Plan> => ({
    tier: tierOf(context, await userOf(db, userId)),
    subscription: await leadingSubscription(db, userId, context.now()),
    store: verifier?.store ?? null,
  });

  router.handle(planRoutes.current, (_input, { userId }) => planOf(userId));

  router.handle(planRoutes.redeem, async ({ receipt }, { userId }) => {
    if (!verifier) throw new AppError("noPurchases");
    await throttle(context, "lookUp", userId);
    await redeem(context, verifier, userId, receipt);
    return planOf(userId);
  });
}
