import { randomBytes } from "node:crypto";

import { expect, test } from "vitest";

import { accountRoutes, piecePath, sharingRoutes } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { startCircle } from "../testing/circle.ts";
import { base64, everyRow } from "../testing/harness.ts";

const remove = (client) =>
  client.call(accountRoutes.delete, { password: client.account.password.proof });

test("deleting an account removes its vault, albums, chats and reports, and nobody else's vault", async () => {
  const circle = await startCircle();
  const { server, owner, friend, record, item, friendsItem, sent, received } = circle;
  const own = await friend.upload(randomBytes(77));
  await friend.push(newId(), 0, base64(), [own]);
  const blobIds = [
    circle.looseBlobId,
    ...[record, item, friendsItem, sent, received].map((each) => each.blobId),
  ];
  const keys = await Promise.all(blobIds.map((id) => server.pieceKey(id, 0)));

  await expect(owner.call(accountRoutes.delete, { password: base64() })).rejects.toThrow("403");
  await remove(owner);

  const left = await everyRow(server);
  const traces = [
    owner.userId,
    owner.account.email,
    circle.share.shareId,
    sent.id,
    received.id,
    ...blobIds,
  ];
  expect(traces.filter((trace) => left.includes(trace))).toEqual([]);
  expect(await Promise.all(keys.map(server.store.get))).toEqual(keys.map(() => null));
  expect(await friend.usedBytes()).toBe(77);
  expect((await friend.send("GET", piecePath(own, 0))).statusCode).toBe(200);
  await circle.signUp("owner");
  await expect(owner.usedBytes()).rejects.toThrow("401 accountDeleted");
});

test("a guest's deletion takes only their own items out of a shared album", async () => {
  const { server, owner, friend, share, item } = await startCircle();
  await remove(friend);
  const { items } = await owner.call(sharingRoutes.items, { ...share, after: null });
  expect(items.map(({ id }) => id)).toEqual([item.id]);
  expect(await everyRow(server)).not.toContain(friend.userId);
});

test("people who share albums and chats can all delete their accounts at once", async () => {
  const { server, owner, friend, viewer, blocked, stranger } = await startCircle();
  await Promise.all([owner, friend, viewer, blocked, stranger].map(remove));
  await server.sweep();
  const tables = (await everyRow(server)).match(/^(?!kysely_)\w+/gmu);
  expect(new Set(tables)).toEqual(new Set(["devices", "settings"]));
});
