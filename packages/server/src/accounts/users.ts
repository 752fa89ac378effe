import type { Selectable } from "kysely";

import { AppError } from "@photo-vault/core";
import type { NewPassword, NewRecovery, Profile } from "@photo-vault/core";

import type { Db, Tables } from "../db/schema.ts";
import { digest } from "../secrets.ts";

export type User = Selectable<Tables["users"]>;

export function findUser(db: Db, column: "id" | "email" | "username", value: string) {
  return db.selectFrom("users").selectAll().where(column, "=", value).executeTakeFirst();
}

export async function userOf(db: Db, userId: string): Promise<User> {
  const user = await findUser(db, "id", userId);
  if (!user) throw new AppError("accountDeleted");
  return user;
}

/** Starts a transaction's work on one account. Others that do the same wait until it ends. */
export async function lockUser(transaction: Db, userId: string): Promise<User> {
  const user = await transaction
    .updateTable("users")
    .set((row) => ({ used_bytes: row.ref("used_bytes") }))
    .where("id", "=", userId)
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new AppError("accountDeleted");
  return user;
}

export const profileOf = ({ id, email, username }: User): Profile => ({ id, email, username });

export const passwordColumns = (password: NewPassword) => ({
  password_hash: digest(password.proof),
  password_stretch: JSON.stringify(password.stretch),
  password_wrap: password.wrappedKey,
});

export const recoveryColumns = (recovery: NewRecovery) => ({
  recovery_hash: digest(recovery.proof),
  recovery_wrap: recovery.wrappedKey,
  recovery_unsaved: recovery.unsaved,
});
