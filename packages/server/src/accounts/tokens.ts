import type { Selectable } from "kysely";

import { AppError } from "@photo-vault/core";
import type { NewDevice, Tokens } from "@photo-vault/core";

import type { Caller, Context } from "../context.ts";
import type { Db, Tables } from "../db/schema.ts";
import { digest, isSame, newId, sign } from "../secrets.ts";

const ACCESS_MS = 15 * 60_000;
const SEEN_STEP_MS = 60_000;

type DeviceRow = Selectable<Tables["devices"]> & { suspended: number | null };

const refusals = {
  mustSignIn: "signInNeeded",
  revoked: "deviceRevoked",
  accountDeleted: "accountDeleted",
} as const;

/** Every token starts with its device's id. */
async function deviceNamedBy(db: Db, token: string): Promise<DeviceRow | undefined> {
  const id = /^[0-9a-f]{32}(?=\.)/u.exec(token)?.[0];
  if (!id) return undefined;
  return db
    .selectFrom("devices")
    .leftJoin("users", "users.id", "devices.user_id")
    .selectAll("devices")
    .select("users.suspended")
    .where("devices.id", "=", id)
    .executeTakeFirst();
}

async function holderOf(db: Db, refreshToken: string): Promise<DeviceRow | undefined> {
  const device = await deviceNamedBy(db, refreshToken);
  const hashes = [device?.refresh_hash, device?.former_refresh_hash];
  return hashes.includes(digest(refreshToken)) ? device : undefined;
}

/** Reached only with a genuine token, because "revoked" makes the device wipe itself. */
function callerOf(device: DeviceRow): Caller {
  if (device.state !== "active") throw new AppError(refusals[device.state]);
  if (device.user_id === null) throw new AppError("accountDeleted");
  if (device.suspended) throw new AppError("suspended");
  return { userId: device.user_id, deviceId: device.id };
}

function accessToken(context: Context, device: { id: string; session: string }, endsAt: number) {
  const claim = `${device.id}.${endsAt}`;
  return `${claim}.${sign(context.secret, "access", `${claim}.${device.session}`)}`;
}

/** Looks the device up every time, so a sign-out takes effect at once. A socket outlives its token. */
export async function authenticate(context: Context, token: string, onOpenSocket = false) {
  const device = await deviceNamedBy(context.db, token);
  const endsAt = Number(token.split(".")[1]);
  if (!device || !isSame(token, accessToken(context, device, endsAt))) {
    throw new AppError("signInNeeded");
  }
  const caller = callerOf(device);
  const now = context.now();
  if (endsAt <= now && !onOpenSocket) throw new AppError("signInNeeded");
  if (now - device.last_seen_at >= SEEN_STEP_MS) {
    const seen = context.db.updateTable("devices").set({ last_seen_at: now });
    await seen.where("id", "=", device.id).execute();
  }
  return caller;
}

export async function admitDevice(context: Context, db: Db, userId: string, device: NewDevice) {
  const former = await holderOf(db, device.formerToken ?? "");
  const id = former?.user_id === userId ? former.id : newId();
  const refreshToken = `${id}.${newId()}${newId()}`;
  const row = {
    id,
    user_id: userId,
    name: device.name,
    platform: device.platform,
    state: "active" as const,
    session: newId(),
    refresh_hash: digest(refreshToken),
    former_refresh_hash: null,
    last_seen_at: context.now(),
  };
  await db
    .insertInto("devices")
    .values(row)
    .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
    .execute();
  const tokens = {
    accessToken: accessToken(context, row, context.now() + ACCESS_MS),
    refreshToken,
  };
  return { deviceId: id, tokens };
}

/** The next token follows from this one, so a repeat after a lost reply gets the same answer. */
export async function refreshTokens(context: Context, token: string): Promise<Tokens> {
  const device = await holderOf(context.db, token);
  if (!device) throw new AppError("signInNeeded");
  callerOf(device);
  const refreshToken = `${device.id}.${sign(context.secret, "refresh", token)}`;
  await context.db
    .updateTable("devices")
    .set({ refresh_hash: digest(refreshToken), former_refresh_hash: digest(token) })
    .where("id", "=", device.id)
    .where("refresh_hash", "=", digest(token))
    .execute();
  return { accessToken: accessToken(context, device, context.now() + ACCESS_MS), refreshToken };
}
