import { accountRoutes, AppError, PASSWORD_COST, PASSWORD_SALT_BYTES } from "@photo-vault/core";
import type { Entry, NewDevice, Stretch } from "@photo-vault/core";

import type { Context } from "../context.ts";
import type { Db } from "../db/schema.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { digest, isSame, newId, sign } from "../secrets.ts";
import { admitDevice, refreshTokens } from "./tokens.ts";
import {
  findUser,
  lockUser,
  passwordColumns,
  profileOf,
  recoveryColumns,
  userOf,
} from "./users.ts";
import type { User } from "./users.ts";

async function enter(context: Context, db: Db, user: User, device: NewDevice): Promise<Entry> {
  if (user.suspended) throw new AppError("suspended");
  const admitted = await admitDevice(context, db, user.id, device);
  return { profile: profileOf(user), wrappedKey: user.password_wrap, ...admitted };
}

function madeUpStretch(context: Context, email: string): Stretch {
  const bytes = Buffer.from(sign(context.secret, "salt", email), "base64url");
  return { salt: bytes.toString("base64", 0, PASSWORD_SALT_BYTES), cost: PASSWORD_COST };
}

export function serveAccounts(router: Router, context: Context): void {
  const { db } = context;

  router.open(accountRoutes.checkUsername, async ({ username }, address) => {
    await throttle(context, "lookUp", address);
    return { available: !(await findUser(db, "username", username)) };
  });

  router.open(accountRoutes.stretch, async ({ email }, address) => {
    await throttle(context, "lookUp", address);
    const user = await findUser(db, "email", email);
    return user ? (JSON.parse(user.password_stretch) as Stretch) : madeUpStretch(context, email);
  });

  router.open(accountRoutes.signUp, async (input, address) => {
    await throttle(context, "signUp", address);
    return db.transaction().execute(async (transaction) => {
      const user = await transaction
        .insertInto("users")
        .values({
          id: newId(),
          email: input.email,
          username: input.username,
          ...passwordColumns(input.password),
          ...recoveryColumns(input.recovery),
          box_key: input.identity.boxKey,
          signing_key: input.identity.signingKey,
          created_at: context.now(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirst();
      if (user) return enter(context, transaction, user, input.device);
      const sameEmail = await findUser(transaction, "email", input.email);
      throw new AppError(sameEmail ? "emailTaken" : "usernameTaken");
    });
  });

  router.open(accountRoutes.signIn, async ({ email, password, device }, address) => {
    await throttle(context, "signIn", address);
    await throttle(context, "password", email);
    const entry = await db.transaction().execute(async (transaction) => {
      const found = await findUser(transaction, "email", email);
      // Under the lock, a password that is being changed cannot let one more device in.
      const user = found && (await lockUser(transaction, found.id));
      if (!user || !isSame(digest(password), user.password_hash)) {
        throw new AppError("wrongPassword");
      }
      return enter(context, transaction, user, device);
    });
    context.hub.drop([entry.deviceId]);
    return entry;
  });

  router.open(accountRoutes.refresh, ({ refreshToken }) => refreshTokens(context, refreshToken));

  router.handle(accountRoutes.me, async (_input, { userId }) => {
    const user = await userOf(db, userId);
    return {
      profile: profileOf(user),
      stretch: JSON.parse(user.password_stretch) as Stretch,
      unsavedRecoveryKey: user.recovery_unsaved,
    };
  });
}
