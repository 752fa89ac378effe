import { randomBytes } from "node:crypto";

import { expect, onTestFinished, test } from "vitest";

import {
  accountRoutes,
  blobRoutes,
  chatCalls,
  chatRoutes,
  contactRoutes,
  deviceRoutes,
  passwordRoutes,
  peopleRoutes,
  piecePath,
  planRoutes,
  recordRoutes,
  reportRoutes,
  sharingRoutes,
} from "@photo-vault/core";

import { newId } from "./secrets.ts";
import { copies, startCircle } from "./testing/circle.ts";
import {
  base64,
  Client,
  everyRow,
  newPassword,
  newRecovery,
  phone,
  signUpInput,
} from "./testing/harness.ts";

const OUTSIDERS = ["stranger", "viewer", "blocked"];
const ownerOnly = ["notFound", "forbidden", "notFound"];
const guestsOnly = ["notFound", "ok", "notFound"];

/** Each row aims at the owner's things: what is called, with what, and what each outsider is told. */
function table(circle, caller) {
  const { owner, friend, record, looseBlobId, share, item, sent, received } = circle;
  const { email } = owner.account;
  const guess = { email, password: base64(), proof: base64() };
  const grant = { userId: caller.userId, envelope: base64(), voucher: newId() };
  const change = { id: record.id, baseVersion: 1, sealed: null, blobIds: [] };
  const taking = { id: newId(), baseVersion: 0, sealed: base64(), blobIds: [record.blobId] };
  const piece = (method, blobId) => ({ method, path: piecePath(blobId, 0), access: "account" });
  const blobIds = [record.blobId, looseBlobId, item.blobId, sent.blobId];
  const complaint = { userId: friend.userId, reason: "spam", note: "", evidence: null };

  return [
    [accountRoutes.checkUsername, { username: "owner" }, "ok"],
    [accountRoutes.stretch, { email }, "ok"],
    [accountRoutes.signUp, signUpInput("owner"), "emailTaken"],
    [accountRoutes.signIn, { ...guess, device: phone }, "wrongPassword"],
    [accountRoutes.refresh, { refreshToken: `${owner.deviceId}.guess` }, "signInNeeded"],
    [accountRoutes.me, {}, "ok"],
    [accountRoutes.delete, { password: owner.account.password.proof }, "notYourPassword"],
    [passwordRoutes.change, { ...guess, next: newPassword() }, "notYourPassword"],
    [passwordRoutes.replaceRecoveryKey, { ...guess, next: newRecovery() }, "notYourPassword"],
    [passwordRoutes.recoveryKeySaved, owner.account.recovery, "wrongRecoveryKey"],
    [passwordRoutes.startReset, guess, "wrongRecoveryKey"],
    [passwordRoutes.reset, { ...guess, next: newPassword() }, "wrongRecoveryKey"],
    [deviceRoutes.checkIn, { unsyncedCount: 1 }, "ok"],
    [deviceRoutes.list, {}, "ok"],
    [deviceRoutes.revoke, { id: owner.deviceId }, "notFound"],
    [planRoutes.current, {}, "ok"],
    [planRoutes.redeem, { receipt: circle.receipt }, "badReceipt"],
    [peopleRoutes.find, { username: "owner" }, "ok"],

    [blobRoutes.usage, {}, "ok"],
    [blobRoutes.reserve, { blobs: [{ id: record.blobId, size: 10, video: false }] }, "forbidden"],
    [blobRoutes.discard, { ids: blobIds }, "ok"],
    ...blobIds.map((id) => [piece("PUT", id), randomBytes(10), "notFound"]),
    ...blobIds.map((id) => [
      piece("GET", id),
      undefined,
      id === item.blobId ? guestsOnly : "notFound",
    ]),
    [recordRoutes.push, { changes: [change, { ...change, baseVersion: 0 }, taking] }, "ok"],
    [recordRoutes.changes, { cursor: null }, "ok"],
    [recordRoutes.confirm, { ids: [record.id, taking.id] }, "ok"],

    [chatRoutes.feed, { from: 0 }, "ok"],
    [chatRoutes.reserve, { id: sent.blobId, size: 10 }, "forbidden"],
    [chatCalls.send, { ...received.message, copies: copies() }, "forbidden"],
    [chatCalls.send, { ...sent.message, id: newId() }, "notFound"],
    [chatCalls.react, { id: sent.id, copies: copies() }, "notFound"],
    [chatCalls.delete, { id: sent.id }, "notFound"],
    [chatCalls.openPhoto, { id: received.id, claim: newId() }, "notFound"],
    [chatCalls.receipt, { peerId: owner.userId, ids: [sent.id], state: "read" }, "ok"],
    [contactRoutes.add, { username: "owner" }, "ok"],
    [contactRoutes.configure, { userId: owner.userId, settings: base64() }, "ok"],
    [contactRoutes.block, { userId: owner.userId, blocked: false }, "ok"],
    [contactRoutes.list, {}, "ok"],
    [reportRoutes.file, { ...complaint, messageId: received.id }, "notFound"],

    [sharingRoutes.list, {}, "ok"],
    [sharingRoutes.create, { ...share, title: base64(), envelope: base64() }, "badRequest"],
    [sharingRoutes.items, { ...share, after: null }, guestsOnly],
    [sharingRoutes.accept, share, guestsOnly],
    [sharingRoutes.retitle, { ...share, title: base64() }, ownerOnly],
    [sharingRoutes.invite, { ...share, ...grant, role: "add" }, ownerOnly],
    [
      sharingRoutes.rekey,
      { ...share, title: base64(), grants: [grant], removedIds: [] },
      ownerOnly,
    ],
    [sharingRoutes.add, { ...share, ...taking }, ownerOnly],
    [sharingRoutes.remove, { ...share, ids: [item.id] }, ownerOnly],
    [sharingRoutes.stop, share, ownerOnly],

    // These two end the caller's standing, so they come last.
    [sharingRoutes.leave, share, guestsOnly],
    [accountRoutes.signOut, {}, "ok"],
  ];
}

const nameOf = (contract) => contract.event ?? `${contract.method ?? "POST"} ${contract.path}`;

async function connect({ server }, client) {
  const heard = [];
  const socket = await server.connect(client.token, {
    onEvent: (...event) => heard.push(event),
    onClose() {},
  });
  onTestFinished(socket.close);
  return { ...socket, heard };
}

async function attempt(client, socket, contract, input) {
  if (contract.event) {
    const answer = await socket.ask(contract.event, input);
    return { outcome: answer.error ?? "ok", text: JSON.stringify(answer) };
  }
  const reply = await client.send(contract.method ?? "POST", contract.path, input);
  return { outcome: reply.statusCode === 200 ? "ok" : reply.json().error, text: reply.body };
}

test("the table names every route and socket event", async () => {
  const circle = await startCircle();
  const named = table(circle, circle.stranger).map(([contract]) => nameOf(contract));
  expect(circle.server.served.map(nameOf).filter((name) => !named.includes(name))).toEqual([]);
});

test.each(OUTSIDERS)("%s: reads and changes nothing of the owner's", async (role) => {
  const circle = await startCircle();
  const { server, owner, record, item, sent, received, [role]: caller } = circle;
  const { email, password, recovery } = owner.account;
  const secrets = [
    email,
    owner.deviceId,
    password.wrappedKey,
    recovery.wrappedKey,
    recovery.unsaved,
  ];
  secrets.push(record.sealed, record.blobId, ...(role === "viewer" ? [] : [item.sealed]));
  for (const photo of [sent, received])
    secrets.push(photo.withheldKey, ...Object.values(photo.copies));
  const isCallers = (row) => row.includes(caller.userId) && !row.startsWith("blocks");
  const othersRows = async () =>
    (await everyRow(server)).split("\n").filter((row) => !isCallers(row));
  const ownersPiece = async () => (await owner.send("GET", piecePath(record.blobId, 0))).rawPayload;
  const [before, pieceBefore] = [await othersRows(), await ownersPiece()];
  const socket = await connect(circle, caller);

  let othersChanged = false;
  for (const [contract, input, told] of table(circle, caller)) {
    const name = nameOf(contract);
    const { outcome, text } = await attempt(caller, socket, contract, input);
    // A guest who leaves marks the album's key as stale. Nothing else may touch another's row.
    othersChanged ||= contract === sharingRoutes.leave && outcome === "ok";
    expect({
      name,
      outcome,
      leaked: secrets.filter((secret) => text.includes(secret)),
      othersChanged: (await othersRows()).join() !== before.join(),
    }).toEqual({
      name,
      outcome: Array.isArray(told) ? told[OUTSIDERS.indexOf(role)] : told,
      leaked: [],
      othersChanged,
    });
  }
  expect(await ownersPiece()).toEqual(pieceBefore);
  expect(secrets.filter((secret) => JSON.stringify(socket.heard).includes(secret))).toEqual([]);
});

test.each([
  ["a revoked device", "deviceRevoked"],
  ["a suspended account", "suspended"],
  ["a signed-out device", "signInNeeded"],
  ["a request with no token", "signInNeeded"],
])("%s is refused everywhere, on a socket that was open too", async (who, code) => {
  const circle = await startCircle();
  const { server, owner } = circle;
  const device = await circle.signIn(owner);
  const socket = await connect(circle, device);
  const client = who.includes("no token") ? new Client(server) : device;
  if (code === "deviceRevoked") await owner.call(deviceRoutes.revoke, { id: device.deviceId });
  else if (code === "suspended") await server.db.updateTable("users").set("suspended", 1).execute();
  else await device.call(accountRoutes.signOut, {});
  const before = await everyRow(server);

  for (const [contract, input] of table(circle, owner)) {
    if (contract.access === "public") continue;
    const { outcome } = await attempt(client, socket, contract, input);
    expect([nameOf(contract), outcome]).toEqual([nameOf(contract), code]);
  }
  await expect(server.connect(client.token ?? "", {})).rejects.toThrow(code);
  expect(await everyRow(server)).toBe(before);
});

test("every route and event refuses input of the wrong shape, and survives odd text", async () => {
  const circle = await startCircle();
  const { server, stranger } = circle;
  const socket = await connect(circle, stranger);
  for (const [contract, input] of table(circle, stranger).filter(([each]) =>
    server.served.includes(each),
  )) {
    const outcomeOf = async (body) => (await attempt(stranger, socket, contract, body)).outcome;
    const name = nameOf(contract);
    expect([name, await outcomeOf([])]).toEqual([name, "badRequest"]);
    for (const field of Object.keys(contract.input.shape)) {
      for (const odd of ["\0'%\ud800", 2 ** 52]) {
        expect(
          await outcomeOf({ ...input, [field]: odd }),
          `${nameOf(contract)} ${field}`,
        ).not.toBe("serverFault");
      }
    }
  }
});

test("a blocked user's message reaches nobody", async () => {
  const circle = await startCircle();
  const { owner, blocked } = circle;
  const { heard } = await connect(circle, owner);
  const photo = await circle.sendPhoto(blocked, owner);

  expect(JSON.stringify([heard, await owner.call(chatRoutes.feed, { from: 0 })])).not.toContain(
    photo.id,
  );
  expect((await owner.send("GET", piecePath(photo.blobId, 0))).statusCode).toBe(404);
});
