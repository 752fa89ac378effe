import { randomBytes } from "node:crypto";

import { expect, test } from "vitest";

import { piecePath, sharingRoutes } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { base64, startServer } from "../testing/harness.ts";

const grantFor = ({ userId }) => ({ userId, envelope: base64(), voucher: newId() });

async function sharedAlbum() {
  const { server, signUp } = await startServer();
  const names = ["owner", "adder", "viewer", "invited", "blocked", "blocker", "stranger"];
  const people = {};
  for (const name of names) people[name] = await signUp(name);
  const shareId = newId();
  const call = (who, name, input = {}) =>
    people[who].call(sharingRoutes[name], { shareId, epoch: 1, title: base64(), ...input });
  const invite = (who, role) => call("owner", "invite", { role, ...grantFor(people[who]) });
  const block = (by, who) =>
    server.db
      .insertInto("blocks")
      .values({ blocker_id: people[by].userId, blocked_id: people[who].userId, created_at: 0 })
      .execute();
  async function add(who, epoch = 1) {
    const [id, blobId] = [newId(), await people[who].upload(randomBytes(100))];
    await call(who, "add", { id, epoch, sealed: base64(), blobIds: [blobId] });
    return { id, blobId };
  }

  await call("owner", "create", { envelope: base64() });
  for (const who of names.slice(1, -1)) {
    await invite(who, who === "viewer" ? "view" : "add");
    if (who !== "invited") await call(who, "accept");
  }
  await block("owner", "blocked");
  await block("blocker", "owner");
  const rekey = (removed, staying = names.slice(0, -1).filter((who) => who !== removed)) =>
    call("owner", "rekey", {
      grants: staying.map((who) => grantFor(people[who])),
      removedIds: [people[removed].userId],
    });
  return { server, people, names, call, invite, block, add, rekey };
}

const succeeds = (calling) =>
  calling.then(
    () => true,
    (error) => (/^40[34] /u.test(error.message) ? false : Promise.reject(error)),
  );

test("each role can do what it may, and nothing else", async () => {
  const { people, names, call, add } = await sharedAlbum();
  const { id, blobId } = await add("owner");
  const allowed = async (attempt) => {
    const who = [];
    // The owner goes last, since their attempt may end the others' chance.
    for (const name of names.toReversed()) if (await succeeds(attempt(name))) who.unshift(name);
    return who;
  };
  const read = async (who, method) => {
    const body = method === "PUT" ? randomBytes(100) : undefined;
    const { statusCode } = await people[who].send(method, piecePath(blobId, 0), body);
    if (statusCode !== 200) throw new Error(`${statusCode} refused`);
  };

  const members = ["owner", "adder", "viewer"];
  expect(await allowed((who) => call(who, "items", { after: null }))).toEqual(members);
  expect(await allowed((who) => read(who, "GET"))).toEqual(members);
  expect(await allowed((who) => read(who, "PUT"))).toEqual(["owner"]);
  expect(await allowed(add)).toEqual(["owner", "adder"]);
  expect(await allowed((who) => call(who, "accept"))).toEqual(["adder", "viewer", "invited"]);
  const everyone = names.map((who) => grantFor(people[who]));
  for (const [name, input] of [
    ["remove", { ids: [id] }],
    ["retitle", {}],
    ["invite", { role: "add", ...grantFor(people.stranger) }],
    ["rekey", { grants: everyone, removedIds: [] }],
    ["stop", {}],
  ]) {
    expect([name, await allowed((who) => call(who, name, input))]).toEqual([name, ["owner"]]);
  }
});

test("a block hides the album and stops invitations, and only the owner sees the guests", async () => {
  const { names, call, invite, block } = await sharedAlbum();
  const guestCounts = [];
  for (const who of names) guestCounts.push((await call(who, "list")).shares[0]?.guests.length);
  expect(guestCounts).toEqual([5, 0, 0, 0, undefined, undefined, undefined]);

  await block("stranger", "owner");
  for (const who of ["stranger", "blocked", "owner"]) {
    await expect(invite(who, "view")).rejects.toThrow("cannotInvite");
  }
});

test("an item needs the adder's own whole blobs, and counts against their quota", async () => {
  const { people, call, add } = await sharedAlbum();
  const unfinished = newId();
  await people.adder.reserve(10, unfinished);
  for (const blobId of [await people.owner.upload(randomBytes(10)), unfinished]) {
    const item = { id: newId(), sealed: base64(), blobIds: [blobId] };
    await expect(call("adder", "add", item)).rejects.toThrow("badRequest");
  }
  const { id } = await add("adder");
  expect(await people.adder.usedBytes()).toBe(110);
  await call("adder", "remove", { ids: [id] });
  expect(await people.adder.usedBytes()).toBe(10);
});

test("removing a guest takes their access and their items, and retires the key", async () => {
  const { people, call, add, rekey } = await sharedAlbum();
  const kept = await add("owner");
  await add("adder");
  await expect(rekey("adder", ["owner"])).rejects.toThrow("shareChanged");
  await rekey("adder");

  expect((await call("adder", "list")).shares).toEqual([]);
  expect((await people.adder.send("GET", piecePath(kept.blobId, 0))).statusCode).toBe(404);
  expect(await people.adder.usedBytes()).toBe(0);
  expect((await call("viewer", "items", { after: null })).items).toMatchObject([{ id: kept.id }]);
  await expect(add("owner", 1)).rejects.toThrow("shareChanged");
  await add("owner", 2);
});

test("stopping gives every member their quota back", async () => {
  const { server, people, call, add } = await sharedAlbum();
  await Promise.all([add("owner"), add("adder")]);
  await call("owner", "stop");
  expect([await people.owner.usedBytes(), await people.adder.usedBytes()]).toEqual([0, 0]);
  expect(await server.db.selectFrom("blobs").select("id").execute()).toEqual([]);
});
