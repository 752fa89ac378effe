import { z } from "zod";

import { limits } from "../limits.ts";
import type { LiveEvent } from "./live.ts";
import { personSchema } from "./people.ts";
import { idSchema, nothing, route } from "./route.ts";

const guestRoleSchema = z.enum(["view", "add"]);
export type GuestRole = z.infer<typeof guestRoleSchema>;

const statusSchema = z.enum(["invited", "active"]);
const sealedSchema = z.base64().max(4000);
/** Every key that the album has had, sealed to one member and signed by the owner. */
const envelopeSchema = z.base64().max(18_000);
/** Counts the album's keys from 1. A call that names an old one is refused with `shareChanged`. */
const epochSchema = z.int().min(1);

/** The voucher is the owner's own mark that they admitted this member. Nobody else can make one. */
const grantSchema = z.object({ userId: idSchema, envelope: envelopeSchema, voucher: idSchema });

const shareSchema = z.object({
  id: idSchema,
  epoch: epochSchema,
  owner: personSchema,
  role: z.enum(["owner", ...guestRoleSchema.options]),
  status: statusSchema,
  envelope: envelopeSchema,
  /** The name, sealed by the newest key. */
  title: sealedSchema,
  /** Someone who holds the newest key has left. */
  keyStale: z.boolean(),
  itemCount: z.int(),
  /** Only the owner is told. */
  guests: z.array(
    personSchema.extend({ role: guestRoleSchema, status: statusSchema, voucher: idSchema }),
  ),
});
export type ServerShare = z.infer<typeof shareSchema>;

const sharedItemSchema = z.object({
  id: idSchema,
  adderId: idSchema,
  adderName: z.string(),
  addedAt: z.int(),
  epoch: epochSchema,
  sealed: sealedSchema,
});
export type ServerSharedItem = z.infer<typeof sharedItemSchema>;

const inShare = z.object({ shareId: idSchema });
const atEpoch = inShare.extend({ epoch: epochSchema });

const command = <Input extends z.ZodType>(name: string, input: Input) =>
  route({ path: `/api/shares/${name}`, access: "account", input, reply: nothing });

export const sharingRoutes = {
  /** The albums that the caller owns, has joined or is invited to. */
  list: route({
    path: "/api/shares/list",
    access: "account",
    input: nothing,
    reply: z.object({ shares: z.array(shareSchema) }),
  }),
  create: command("create", inShare.extend({ title: sealedSchema, envelope: envelopeSchema })),
  retitle: command("retitle", atEpoch.extend({ title: sealedSchema })),
  /** For someone who is already in, it changes the role. */
  invite: command("invite", atEpoch.extend({ ...grantSchema.shape, role: guestRoleSchema })),
  /** Moves on to the next key. Every member must be either granted it or removed, with their items. */
  rekey: command(
    "rekey",
    atEpoch.extend({
      title: sealedSchema,
      grants: z.array(grantSchema).max(limits.sharedAlbumGuests + 1),
      removedIds: z.array(idSchema).max(limits.sharedAlbumGuests),
    }),
  ),
  stop: command("stop", inShare),
  accept: command("accept", inShare),
  /** Declines an invitation too. The caller's items go. */
  leave: command("leave", inShare),
  /** In the order of their ids, a page at a time. */
  items: route({
    path: "/api/shares/items",
    access: "account",
    input: inShare.extend({ after: idSchema.nullable() }),
    reply: z.object({ items: z.array(sharedItemSchema), more: z.boolean() }),
  }),
  /** The blobs are the caller's own and count against their quota. */
  add: command(
    "add",
    atEpoch.extend({
      id: idSchema,
      sealed: sealedSchema,
      blobIds: z.array(idSchema).min(1).max(3),
    }),
  ),
  /** The owner may remove any item, a guest their own. */
  remove: command("remove", inShare.extend({ ids: z.array(idSchema).min(1).max(500) })),
};

export const shareChanged = { event: "share:changed", payload: inShare } satisfies LiveEvent;
