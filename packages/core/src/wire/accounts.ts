import { z } from "zod";

import { emailSchema, usernameSchema } from "../account-forms.ts";
import { PASSWORD_COST } from "../keys/account-key.ts";
import { idSchema, nothing, route } from "./route.ts";

const keySchema = z.base64().length(44);
const boxSchema = z.base64().max(400);

export const identitySchema = z.object({ boxKey: keySchema, signingKey: keySchema });

/** The floor stops a server from making the password cheap to guess; the ceiling, from stalling the phone. */
const stretchSchema = z.object({
  salt: z.base64().length(24),
  cost: z.object({
    memoryKiB: z.int().min(PASSWORD_COST.memoryKiB).max(524_288),
    passes: z.int().min(PASSWORD_COST.passes).max(16),
    lanes: z.int().min(1).max(4),
  }),
});
export type Stretch = z.infer<typeof stretchSchema>;

const newPassword = z.object({ proof: keySchema, stretch: stretchSchema, wrappedKey: boxSchema });
export type NewPassword = z.infer<typeof newPassword>;

const newRecovery = z.object({
  proof: keySchema,
  wrappedKey: boxSchema,
  /** The recovery key under the account key. The server keeps it only until the user has saved it. */
  unsaved: boxSchema,
});
export type NewRecovery = z.infer<typeof newRecovery>;

const tokenSchema = z.string().max(200);
const tokensSchema = z.object({ accessToken: tokenSchema, refreshToken: tokenSchema });
export type Tokens = z.infer<typeof tokensSchema>;

const platformSchema = z.enum(["ios", "android", "web"]);

const newDevice = z.object({
  name: z.string().regex(/^\P{Cc}{0,200}$/u),
  platform: platformSchema,
  /** The last refresh token of a device that signs in again, so that it is listed once. */
  formerToken: tokenSchema.optional(),
});
export type NewDevice = z.infer<typeof newDevice>;

const profileSchema = z.object({ id: idSchema, email: z.string(), username: z.string() });
export type Profile = z.infer<typeof profileSchema>;

const entrySchema = z.object({
  profile: profileSchema,
  wrappedKey: boxSchema,
  deviceId: idSchema,
  tokens: tokensSchema,
});
export type Entry = z.infer<typeof entrySchema>;

export const accountRoutes = {
  checkUsername: route({
    path: "/api/account/check-username",
    access: "public",
    input: z.object({ username: usernameSchema }),
    reply: z.object({ available: z.boolean() }),
  }),
  /** An unknown e-mail gets a stable made-up answer. */
  stretch: route({
    path: "/api/account/stretch",
    access: "public",
    input: z.object({ email: emailSchema }),
    reply: stretchSchema,
  }),
  signUp: route({
    path: "/api/account/sign-up",
    access: "public",
    input: z.object({
      email: emailSchema,
      username: usernameSchema,
      password: newPassword,
      recovery: newRecovery,
      identity: identitySchema,
      device: newDevice,
    }),
    reply: entrySchema,
  }),
  signIn: route({
    path: "/api/account/sign-in",
    access: "public",
    input: z.object({ email: emailSchema, password: keySchema, device: newDevice }),
    reply: entrySchema,
  }),
  /** Repeating it gives the same refresh token, so a lost reply signs nobody out. */
  refresh: route({
    path: "/api/account/refresh",
    access: "public",
    input: z.object({ refreshToken: tokenSchema }),
    reply: tokensSchema,
  }),
  signOut: route({
    path: "/api/account/sign-out",
    access: "account",
    input: nothing,
    reply: nothing,
  }),
  me: route({
    path: "/api/account/me",
    access: "account",
    input: nothing,
    reply: z.object({
      profile: profileSchema,
      stretch: stretchSchema,
      unsavedRecoveryKey: boxSchema.nullable(),
    }),
  }),
  delete: route({
    path: "/api/account/delete",
    access: "account",
    input: z.object({ password: keySchema }),
    reply: nothing,
  }),
};

const recoveryClaim = z.object({ email: emailSchema, proof: keySchema });

export const passwordRoutes = {
  change: route({
    path: "/api/password/change",
    access: "account",
    input: z.object({ password: keySchema, next: newPassword }),
    reply: nothing,
  }),
  replaceRecoveryKey: route({
    path: "/api/password/replace-recovery-key",
    access: "account",
    input: z.object({ password: keySchema, next: newRecovery }),
    reply: nothing,
  }),
  recoveryKeySaved: route({
    path: "/api/password/recovery-key-saved",
    access: "account",
    input: z.object({ proof: keySchema }),
    reply: nothing,
  }),
  /** Gives the account key under the recovery key, for wrapping with the new password. */
  startReset: route({
    path: "/api/password/start-reset",
    access: "public",
    input: recoveryClaim,
    reply: z.object({ wrappedKey: boxSchema }),
  }),
  reset: route({
    path: "/api/password/reset",
    access: "public",
    input: recoveryClaim.extend({ next: newPassword }),
    reply: nothing,
  }),
};

const deviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  platform: platformSchema,
  lastSeenAt: z.int(),
  current: z.boolean(),
  /** What the device last said it had not backed up. Null until it has said. */
  unsynced: z.object({ count: z.int(), at: z.int() }).nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const deviceRoutes = {
  /** Also the revocation check: it needs no vault key. */
  checkIn: route({
    path: "/api/devices/check-in",
    access: "account",
    input: z.object({ unsyncedCount: z.int32().min(0).optional() }),
    reply: nothing,
  }),
  list: route({
    path: "/api/devices/list",
    access: "account",
    input: nothing,
    reply: z.object({ devices: z.array(deviceSchema) }),
  }),
  revoke: route({
    path: "/api/devices/revoke",
    access: "account",
    input: z.object({ id: idSchema }),
    reply: nothing,
  }),
};
