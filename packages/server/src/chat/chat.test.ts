import { expect, test } from "vitest";

import { chatCalls, chatRoutes, contactRoutes, limits, piecePath } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { copies } from "../testing/circle.ts";
import { base64, everyRow, startServer } from "../testing/harness.ts";

async function startPair() {
  const started = await startServer();
  const [ada, bob] = [await started.signUp("ada"), await started.signUp("bob")];
  async function ask(client, { event }, input) {
    const socket = await started.server.connect(client.token, { onEvent() {}, onClose() {} });
    const { reply, error } = await socket.ask(event, input).finally(socket.close);
    if (error) throw new Error(error);
    return reply;
  }
  async function send(from, to, more = {}) {
    const plain = { id: newId(), copies: copies(), blobIds: [], timerSec: null, withheldKey: null };
    const message = { ...plain, peerId: to.userId, boxKey: to.account.identity.boxKey, ...more };
    await ask(from, chatCalls.send, message);
    return message;
  }
  return { ...started, ada, bob, ask, send };
}

async function wholeFeed(client) {
  const messages = [];
  for (let page = { to: 0, more: true }; page.more; messages.push(...page.messages)) {
    page = await client.call(chatRoutes.feed, { from: page.to });
  }
  return messages;
}

test("sends in both directions at once, each repeated, are stored once and all listed", async () => {
  const { ada, bob, send } = await startPair();
  const ids = Array.from({ length: 210 }, newId);
  const sendTwice = (id, index) =>
    [0, 1].map(() => (index % 2 ? send(ada, bob, { id }) : send(bob, ada, { id })));
  await Promise.all(ids.flatMap(sendTwice));
  for (const member of [ada, bob]) {
    expect((await wholeFeed(member)).map(({ id }) => id).sort()).toEqual(ids.sort());
  }
});

test("messages that are stored together reach only their own members", async () => {
  const { server, signUp, ada, bob, send } = await startPair();
  const [cat, dan] = [await signUp("cat"), await signUp("dan")];
  const heard = [];
  const onEvent = (_event, { messages = [] }) => heard.push(...messages.map(({ id }) => id));
  const socket = await server.connect(bob.token, { onEvent, onClose() {} });
  const [toBob, toDan, refused] = await Promise.all([
    send(ada, bob),
    send(cat, dan),
    send(dan, bob, { boxKey: base64() }).catch(String),
  ]).finally(socket.close);
  expect([heard, refused]).toEqual([[toBob.id], "Error: keyChanged"]);
  expect(await wholeFeed(dan)).toMatchObject([{ id: toDan.id, sealed: toDan.copies.envelope }]);
});

test("an expired message is withheld at once, then erased, and cannot be sent again", async () => {
  const { server, clock, ada, bob, ask, send } = await startPair();
  const blobId = newId();
  await ada.call(chatRoutes.reserve, { id: blobId, size: 3 });
  await ada.send("PUT", piecePath(blobId, 0), Buffer.from("abc"));
  const message = await send(ada, bob, { timerSec: 30, blobIds: [blobId] });
  const download = async () => (await bob.send("GET", piecePath(blobId, 0))).statusCode;
  expect([await download(), await ada.usedBytes()]).toEqual([200, 0]);

  clock.now += 30_000;
  expect([await download(), await wholeFeed(bob)]).toMatchObject([404, [{ gone: true }]]);
  await server.sweep();
  expect(await ask(ada, chatCalls.send, message)).toMatchObject({ gone: true });
  const rows = await everyRow(server);
  expect([blobId, ...Object.values(message.copies)].filter((text) => rows.includes(text))).toEqual(
    [],
  );
});

test("one of many claims gets a one-time key, and only for a minute", async () => {
  const { server, clock, ada, bob, ask, send } = await startPair();
  const { id, withheldKey } = await send(ada, bob, { withheldKey: base64() });
  expect(JSON.stringify(await wholeFeed(bob))).not.toContain(withheldKey);
  const open = (claim) => ask(bob, chatCalls.openPhoto, { id, claim }).then(() => claim);
  const claims = await Promise.allSettled(Array.from({ length: 8 }, () => open(newId())));
  const won = claims.filter(({ status }) => status === "fulfilled");
  expect(won).toHaveLength(1);

  await open(won[0].value);
  clock.now += 61_000;
  await expect(open(won[0].value)).rejects.toThrow("alreadyOpened");
  await server.sweep();
  expect(await everyRow(server)).not.toContain(withheldKey);
});

test("no message that races a block is left for the blocker", async () => {
  const { ada, bob, send } = await startPair();
  const sending = Array.from({ length: 20 }, () => send(ada, bob));
  await sending[0];
  await Promise.all([
    bob.call(contactRoutes.block, { userId: ada.userId, blocked: true }),
    ...sending,
  ]);
  expect((await wholeFeed(bob)).filter(({ gone }) => !gone)).toEqual([]);
});

test("attachments stop at their limit", async () => {
  const { ada } = await startPair();
  const reserve = () => ada.call(chatRoutes.reserve, { id: newId(), size: limits.attachmentBytes });
  for (let used = 0; used < limits.allAttachmentsBytes; used += limits.attachmentBytes)
    await reserve();
  await expect(reserve()).rejects.toThrow("attachmentsFull");
});
