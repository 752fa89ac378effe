import { expect, test } from "vitest";

import { AppError } from "@photo-vault/core";
import { flipBit } from "@photo-vault/test-kit";

import { fileCount, friends, photo, settle, soon } from "./testing/friends.ts";

const file = photo();

async function sendOnce(from, to, choices = {}) {
  const oneTime = { moreSecure: true, inBrowser: false, ...choices };
  const id = await from.chat.composer.sendFile(to.id, file, { oneTime });
  await settle(from, to);
  return id;
}

const downloads = ({ phone }) => phone.network.log.filter((line) => line.startsWith("GET")).length;

test("More Secure fetches nothing until the tap, opens once and leaves nothing", async () => {
  const { server, ada, bob } = await friends();
  const id = await sendOnce(ada, bob);
  expect(downloads(bob)).toBe(0);
  await expect(ada.chat.oneTime.open(id)).rejects.toThrow("forbidden");

  expect(Buffer.compare((await bob.chat.oneTime.open(id)).bytes, file.bytes)).toBe(0);
  await expect(bob.chat.oneTime.open(id)).rejects.toThrow("alreadyOpened");
  await settle(bob, ada);
  expect((await ada.chat.history.get(id)).opened).toBe(true);
  expect([server.pieces.size, await fileCount(ada), await fileCount(bob)]).toEqual([0, 0, 0]);
});

test("of two devices that have the ciphertext and tap together, one sees it", async () => {
  const { ada, bob, signIn } = await friends();
  const tablet = await signIn("bob");
  const id = await sendOnce(ada, bob, { moreSecure: false });
  await soon(async () => expect([await fileCount(bob), await fileCount(tablet)]).toEqual([1, 1]));
  const taps = await Promise.allSettled([bob, tablet].map(({ chat }) => chat.oneTime.open(id)));
  expect(taps.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
  await settle(bob, tablet);
  expect([await fileCount(bob), await fileCount(tablet)]).toEqual([0, 0]);
});

test("it cannot be opened another way, or quoted", async () => {
  const { ada, bob } = await friends();
  const id = await sendOnce(ada, bob);
  const message = await bob.chat.history.get(id);
  expect(message.attachment).toMatchObject({ key: null, preview: null });
  await expect(bob.chat.attachments.open(message)).rejects.toThrow("oneTimeOnly");
  await expect(bob.say(ada, "Look", id)).rejects.toThrow("oneTimeOnly");
});

test("a broken, damaged or cancelled download does not use it up", async () => {
  const { ada, bob } = await friends();
  const id = await sendOnce(ada, bob);
  const onDownload = (change) => {
    bob.phone.network.intercept = async ({ method }, forward) =>
      method === "GET" ? change(await forward()) : forward();
  };
  onDownload(() => Promise.reject(new AppError("offline")));
  await expect(bob.chat.oneTime.open(id)).rejects.toThrow("offline");
  onDownload((reply) => ({ ...reply, body: reply.body.subarray(1) }));
  await expect(bob.chat.oneTime.open(id)).rejects.toThrow("damaged");
  onDownload((reply) => ({ ...reply, body: flipBit(reply.body, 100) }));
  await expect(bob.chat.oneTime.open(id)).rejects.toThrow("damaged");
  onDownload((reply) => reply);
  await expect(bob.chat.oneTime.open(id, AbortSignal.abort())).rejects.toThrow("cancelled");
  expect((await bob.chat.oneTime.open(id)).bytes).toHaveLength(file.bytes.length);
});

test("a lost answer is asked for again", async () => {
  const { ada, bob } = await friends();
  const id = await sendOnce(ada, bob);
  const { sockets } = bob.phone.network;
  sockets.intercept = async (_event, forward) => {
    sockets.intercept = undefined;
    await forward();
    throw new AppError("offline");
  };
  expect((await bob.chat.oneTime.open(id)).bytes).toHaveLength(file.bytes.length);
});

test("a kill just after the claim gives no second look", async () => {
  const { ada, bob } = await friends();
  const id = await sendOnce(ada, bob, { moreSecure: false });
  const { sockets } = bob.phone.network;
  sockets.intercept = async (event, forward) => {
    if (event === "photo:open") bob.phone.process.kill();
    return forward();
  };
  expect(await bob.phone.process.survives(bob.chat.oneTime.open(id))).toBe(false);
  sockets.intercept = undefined;
  await bob.relaunch();
  await bob.connected();
  await expect(bob.chat.oneTime.open(id)).rejects.toThrow("alreadyOpened");
  expect(await fileCount(bob)).toBe(0);
});

test("a browser opens only what the sender allowed", async () => {
  const { ada, bob, signIn } = await friends({ platform: "web" });
  const [kept, allowed] = [await sendOnce(ada, bob), await sendOnce(ada, bob, { inBrowser: true })];
  await expect(bob.chat.oneTime.open(kept)).rejects.toThrow("phoneOnly");
  expect((await bob.chat.oneTime.open(allowed)).mime).toBe("image/jpeg");
  expect((await (await signIn("bob")).chat.oneTime.open(kept)).mime).toBe("image/jpeg");
});
