import { AppError } from "@photo-vault/core";

import type { Context } from "../context.ts";
import { sign } from "../secrets.ts";

const MINUTE = 60_000;

const rates = {
  lookUp: { most: 60, ms: MINUTE },
  message: { most: 600, ms: MINUTE },
  report: { most: 30, ms: 60 * MINUTE },
  password: { most: 20, ms: 15 * MINUTE },
  signIn: { most: 20, ms: MINUTE },
  signUp: { most: 20, ms: 60 * MINUTE },
};

/** Counts one try by `who`. The count is in the database, so all copies of the server share it. */
export async function throttle(context: Context, kind: keyof typeof rates, who: string) {
  if (context.local) return;
  const { most, ms } = rates[kind];
  const period = Math.floor(context.now() / ms);
  const key = sign(context.secret, `${kind}/${period}`, who);
  const { count } = await context.db
    .insertInto("attempts")
    .values({ key, count: 1, ends_at: (period + 1) * ms })
    .onConflict((conflict) =>
      conflict.column("key").doUpdateSet((row) => ({ count: row("attempts.count", "+", 1) })),
    )
    .returning("count")
    .executeTakeFirstOrThrow();
  if (count > most) throw new AppError("rateLimited");
}

export async function forgetOldAttempts(context: Context): Promise<void> {
  await context.db.deleteFrom("attempts").where("ends_at", "<=", context.now()).execute();
}
