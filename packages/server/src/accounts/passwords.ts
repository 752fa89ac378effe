import { AppError, passwordRoutes } from "@photo-vault/core";
import type { NewPassword } from "@photo-vault/core";

import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { digest, isSame } from "../secrets.ts";
import { findUser, lockUser, passwordColumns, recoveryColumns } from "./users.ts";

/** Runs `work` in a transaction, for a signed-in caller who has also shown the password. */
export async function withPassword<Result>(
  context: Context,
  userId: string,
  proof: string,
  work: (transaction: Db) => Promise<Result>,
): Promise<Result> {
  await throttle(context, "password", userId);
  return context.db.transaction().execute(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!isSame(digest(proof), user.password_hash)) throw new AppError("notYourPassword");
    return work(transaction);
  });
}

/** Every other device must sign in again. It keeps its data. Returns their ids. */
async function setPassword(transaction: Db, userId: string, next: NewPassword, deviceId = "") {
  const user = transaction.updateTable("users").where("id", "=", userId);
  await user.set(passwordColumns(next)).execute();
  const others = await transaction
    .updateTable("devices")
    .set({ state: "mustSignIn" })
    .where("user_id", "=", userId)
    .where("id", "!=", deviceId)
    .returning("id")
    .execute();
  return others.map((device) => device.id);
}

async function recoverableUser(db: Db, email: string, proof: string) {
  const found = await findUser(db, "email", email);
  const user = found && (await lockUser(db, found.id));
  if (!user || !isSame(digest(proof), user.recovery_hash)) throw new AppError("wrongRecoveryKey");
  return user;
}

export function servePasswords(router: Router, context: Context): void {
  const { db, hub } = context;

  router.handle(passwordRoutes.change, async ({ password, next }, { userId, deviceId }) => {
    const change = (transaction: Db) => setPassword(transaction, userId, next, deviceId);
    hub.drop(await withPassword(context, userId, password, change));
  });

  router.handle(passwordRoutes.replaceRecoveryKey, async ({ password, next }, { userId }) => {
    await withPassword(context, userId, password, (transaction) =>
      transaction
        .updateTable("users")
        .set(recoveryColumns(next))
        .where("id", "=", userId)
        .execute(),
    );
  });

  router.handle(passwordRoutes.recoveryKeySaved, async ({ proof }, { userId }) => {
    const { numUpdatedRows } = await db
      .updateTable("users")
      .set({ recovery_unsaved: null })
      .where("id", "=", userId)
      .where("recovery_hash", "=", digest(proof))
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new AppError("wrongRecoveryKey");
  });

  router.open(passwordRoutes.startReset, async ({ email, proof }, address) => {
    await throttle(context, "signIn", address);
    const user = await recoverableUser(db, email, proof);
    return { wrappedKey: user.recovery_wrap };
  });

  router.open(passwordRoutes.reset, async ({ email, proof, next }, address) => {
    await throttle(context, "signIn", address);
    const deviceIds = await db.transaction().execute(async (transaction) => {
      const user = await recoverableUser(transaction, email, proof);
      return setPassword(transaction, user.id, next);
    });
    hub.drop(deviceIds);
  });
}
