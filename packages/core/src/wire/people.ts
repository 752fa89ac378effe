import { z } from "zod";

import { usernameSchema } from "../account-forms.ts";
import { identitySchema } from "./accounts.ts";
import { idSchema, route } from "./route.ts";

/** All that one account learns of another. */
export const personSchema = identitySchema.extend({ id: idSchema, username: z.string() });
export type Person = z.infer<typeof personSchema>;

export const peopleRoutes = {
  /** By the whole username only. Refuses with `noSuchUser`. */
  find: route({
    path: "/api/people/find",
    access: "account",
    input: z.object({ username: usernameSchema }),
    reply: personSchema,
  }),
};
