import { AppError, peopleRoutes } from "@photo-vault/core";
import type { Person } from "@photo-vault/core";

import type { Context } from "../context.ts";
import type { Router } from "../http/router.ts";
import { throttle } from "../http/throttle.ts";
import { findUser } from "./users.ts";
import type { User } from "./users.ts";

export const personOf = (
  user: Pick<User, "id" | "username" | "box_key" | "signing_key">,
): Person => ({
  id: user.id,
  username: user.username,
  boxKey: user.box_key,
  signingKey: user.signing_key,
});

export function servePeople(router: Router, context: Context): void {
  router.handle(peopleRoutes.find, async ({ username }, { userId }) => {
    await throttle(context, "lookUp", userId);
    const user = await findUser(context.db, "username", username);
    if (!user || user.suspended) throw new AppError("noSuchUser");
    return personOf(user);
  });
}
