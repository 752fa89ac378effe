import { createHmac, hash, randomBytes, timingSafeEqual } from "node:crypto";

import type { Db } from "./db/schema.ts";

export const newId = () => randomBytes(16).toString("hex");

/** For proofs and tokens. Each is 256 bits, random or already stretched, so a fast hash is enough. */
export const digest = (value: string) => hash("sha256", value, "base64url");

export function sign(secret: string, purpose: string, value: string): string {
  return createHmac("sha256", secret).update(`${purpose}\n${value}`).digest("base64url");
}

export function isSame(one: string, other: string): boolean {
  return timingSafeEqual(hash("sha256", one, "buffer"), hash("sha256", other, "buffer"));
}

export async function loadSecret(db: Db): Promise<string> {
  await db
    .insertInto("settings")
    .values({ name: "secret", value: randomBytes(32).toString("base64url") })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const query = db.selectFrom("settings").select("value").where("name", "=", "secret");
  return (await query.executeTakeFirstOrThrow()).value;
}
