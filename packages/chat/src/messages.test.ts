import * as fc from "fast-check";
import { expect, test } from "vitest";

import { AppError, chatRoutes, limits, readAll, sourceOf } from "@photo-vault/core";
import { Device, sampleMedia } from "@photo-vault/test-kit";

import { openChat } from "./chat.ts";
import { fileCount, friends, photo, serverHolds, settle, soon } from "./testing/friends.ts";

test("a text arrives by itself, and earns its receipts", async () => {
  const { server, ada, bob } = await friends();
  const text = "Grüße 👋 <b>秘密</b>\n\0'; --";
  const id = await ada.say(bob, text);
  await soon(async () => expect(await bob.texts(ada)).toEqual([text]));
  await soon(async () => expect((await ada.chat.history.get(id)).state).toBe("delivered"));
  expect(await bob.chat.history.unread()).toEqual(new Map([[ada.id, 1]]));

  await bob.chat.markRead(ada.id);
  await soon(async () => expect((await ada.chat.history.get(id)).state).toBe("read"));
  expect((await bob.chat.history.unread()).size).toBe(0);
  expect(await serverHolds(server, "Grüße")).toBe(false);
  expect([ada.phone.holds("Grüße"), bob.phone.holds("Grüße")]).toEqual([false, false]);
});

test("another device gets the same history, reactions, settings and notes", async () => {
  const { ada, bob, signIn } = await friends();
  const question = await ada.say(bob, "Lunch?");
  const mistake = await ada.say(bob, "Oops");
  await ada.say(ada, "Buy milk");
  await settle(ada, bob);
  await bob.say(ada, "Yes", question);
  await bob.chat.composer.react(question, "👍");
  await ada.chat.composer.react(question, "❤️");
  await ada.chat.composer.delete(mistake);
  await ada.chat.contacts.configure(bob.id, { wallpaper: "dots" });
  await settle(bob, ada);
  await ada.chat.markRead(bob.id);
  await settle(ada, bob);

  const tablet = await signIn("ada");
  expect(await tablet.messages(bob)).toEqual(await ada.messages(bob));
  expect(await tablet.messages(bob)).toMatchObject([
    { text: "Lunch?", myReaction: "❤️", theirReaction: "👍" },
    { text: "Yes", replyToId: question, state: "read" },
  ]);
  expect(await tablet.texts(ada)).toEqual(["Buy milk"]);
  expect(tablet.chat.contacts.get(bob.id).wallpaper).toBe("dots");
  expect(await bob.texts(ada)).toEqual(["Lunch?", "Yes"]);

  await bob.chat.composer.delete(question);
  await settle(bob, ada);
  expect([await bob.texts(ada), await ada.texts(bob)]).toEqual([["Yes"], ["Lunch?", "Yes"]]);
});

test("an attachment arrives whole, rests sealed, and goes everywhere with its message", async () => {
  const { server, ada, bob } = await friends();
  const file = photo(9_000_000);
  const id = await ada.chat.composer.sendFile(bob.id, file);
  await settle(ada, bob);
  const message = await bob.chat.history.get(id);
  expect(message.kind).toBe("photo");
  expect(Buffer.compare(await readAll(bob.chat.attachments.open(message)), file.bytes)).toBe(0);
  const sample = file.bytes.subarray(4000, 4064);
  expect([bob.phone.holds(sample), await serverHolds(server, sample)]).toEqual([false, false]);

  await ada.chat.composer.delete(id);
  await settle(ada, bob);
  expect([server.pieces.size, await fileCount(ada), await fileCount(bob)]).toEqual([0, 0, 0]);
});

test.skipIf(sampleMedia.missing)(
  "a shared-in photo loses its camera data unless told",
  async () => {
    const { ada, bob } = await friends();
    const { slot, localKey } = ada.device.vault;
    const bytes = sampleMedia.read("iphone6_gps.jpg");
    async function received(options) {
      const file = { name: "IMG_0001.jpg", open: async () => sourceOf(bytes) };
      const entry = await slot.inbox.open(localKey, await slot.inbox.put("share", [file], null));
      const id = await ada.chat.composer.sendEntry(bob.id, entry, options);
      await settle(ada, bob);
      const message = await bob.chat.history.get(id);
      const plain = Buffer.from(await readAll(bob.chat.attachments.open(message)));
      return [message.attachment.name, plain.includes("iPhone 6")];
    }
    expect(await received(undefined)).toEqual(["photo.jpg", false]);
    expect(await received({ clean: false })).toEqual(["IMG_0001.jpg", true]);
    expect(await slot.inbox.ids("share")).toEqual([]);
  },
);

test("offline sends wait through a kill, however long, and keep their order", async () => {
  const { ada, bob } = await friends();
  ada.phone.network.goOffline();
  await ada.say(bob, "one");
  await ada.chat.composer.sendFile(bob.id, photo());
  await ada.say(bob, "three");
  await ada.phone.clock.advance(600_000);
  await ada.relaunch();
  expect((await ada.messages(bob)).map(({ state }) => state)).toEqual(Array(3).fill("queued"));

  ada.phone.network.goOnline();
  await soon(async () => expect(await bob.texts(ada)).toEqual(["one", "", "three"]));
});

test("lost requests, lost answers and kills neither lose, double nor reorder", async () => {
  const { ada, bob } = await friends();
  const said = [];
  const mishaps = fc.constantFrom("none", "request", "answer", "kill");
  for (const mishap of await fc.sample(mishaps, { seed: 7, numRuns: 16 })) {
    const { sockets } = ada.phone.network;
    const struck = Promise.withResolvers();
    sockets.intercept = async (event, forward) => {
      if (event !== "message:send") return forward();
      sockets.intercept = undefined;
      const answer = mishap === "request" ? undefined : await forward();
      if (mishap !== "none") ada.phone.network.goOffline();
      struck.resolve();
      return answer;
    };
    said.push(`${said.length}: ${mishap}`);
    await ada.say(bob, said.at(-1));
    await struck.promise;
    if (mishap === "kill") await ada.relaunch();
    await ada.phone.clock.advance(0);
    ada.phone.network.goOnline();
  }
  await ada.connected();
  await settle(ada, bob);
  expect([await bob.texts(ada), await ada.texts(bob)]).toEqual([said, said]);
});

test("after three tries it is not sent, and a retry sends it in its place", async () => {
  const { ada, bob } = await friends();
  let tries = 0;
  ada.phone.network.sockets.intercept = async () => {
    tries++;
    throw new AppError("offline");
  };
  await ada.say(bob, "first");
  await ada.say(bob, "second");
  await soon(async () => {
    await ada.phone.clock.advance(2000);
    expect((await ada.messages(bob)).map(({ state }) => state)).toEqual(["failed", "failed"]);
  });
  expect(tries).toBe(3);

  ada.phone.network.sockets.intercept = undefined;
  await ada.chat.retry(bob.id);
  await soon(async () => expect(await bob.texts(ada)).toEqual(["first", "second"]));
});

test("a timer removes message and attachment everywhere, whatever a phone's date", async () => {
  const { server, clock, ada, bob, signIn } = await friends();
  const away = await signIn("bob");
  await ada.say(bob, "stays");
  await ada.chat.contacts.configure(bob.id, { timerSec: 30 });
  const id = await ada.chat.composer.sendFile(bob.id, photo());
  await settle(ada, bob, away);
  for (const { chat } of [bob, away])
    await readAll(chat.attachments.open(await chat.history.get(id)));
  away.phone.network.goOffline();
  away.phone.clock.setNow(0);
  await away.relaunch();

  for (const { phone } of [ada, bob]) await phone.clock.advance(29_000);
  expect(await bob.texts(ada)).toHaveLength(2);
  for (const { phone } of [ada, bob]) await phone.clock.advance(1000);
  await soon(async () => expect([await fileCount(ada), await fileCount(bob)]).toEqual([0, 0]));
  expect([await ada.texts(bob), await bob.texts(ada)]).toEqual([["stays"], ["stays"]]);

  clock.now += 30_000;
  away.phone.network.goOnline();
  await away.connected();
  expect([await away.texts(ada), await fileCount(away)]).toEqual([["stays"], 0]);
  await server.sweep();
  const row = await server.db.selectFrom("messages").selectAll().where("id", "=", id).execute();
  expect([row[0].copies, server.pieces.size]).toEqual([null, 0]);
});

test("a server that swaps or turns messages around gets none of them shown", async () => {
  const { ada, bob } = await friends();
  bob.phone.network.goOffline();
  await ada.say(bob, "yes");
  await ada.say(bob, "no");
  await ada.say(bob, "mine");
  await ada.chat.sync();
  bob.phone.network.rewrite(chatRoutes.feed.path, (page) => {
    const [yes, no, mine] = page.messages;
    if (!mine) return page;
    [yes.sealed, no.sealed, mine.outgoing] = [no.sealed, yes.sealed, true];
    return page;
  });
  bob.phone.network.goOnline();
  await bob.connected();
  expect((await bob.messages(ada)).map(({ kind }) => kind)).toEqual(Array(3).fill("unreadable"));
});

test("messages flow again after the server is restored from a backup", async () => {
  const { server, clock, ada, bob } = await friends();
  const restore = await server.backUp();
  for (const text of ["a", "b", "c"]) await ada.say(bob, text);
  await settle(ada, bob);
  await restore();
  clock.now += 60_000;
  await ada.say(bob, "d");
  await soon(async () => expect(await bob.texts(ada)).toEqual(["a", "b", "c", "d"]));
});

test("the longest text arrives, and what is past a limit is refused", async () => {
  const { ada, bob } = await friends();
  const longest = "\u0001".repeat(limits.messageLength - 1) + "x";
  await ada.say(bob, longest);
  await expect(ada.say(bob, `${longest}x`)).rejects.toThrow("messageTooLong");
  const huge = { ...sourceOf(new Uint8Array(1)), size: limits.attachmentBytes + 1 };
  const send = (file, options?) => ada.chat.composer.sendFile(bob.id, file, options);
  await expect(send({ name: "a", open: async () => huge })).rejects.toThrow("attachmentTooLarge");
  await expect(send(photo(), { voiceMs: 2 * limits.voiceMs })).rejects.toThrow("voiceTooLong");
  await settle(ada, bob);
  expect(await bob.texts(ada)).toEqual([longest]);
});

test("a typed text and a recording outlive a lock, sealed", async () => {
  const { ada, bob } = await friends();
  const { drafts } = ada.chat;
  drafts.setText(bob.id, { text: "half a thought", replyToId: null });
  ada.device.engine.lock();
  void drafts.keepVoice(bob.id, Promise.resolve({ file: photo(), durationMs: 1500 }));
  expect(drafts.state.getState().texts).toEqual({});

  await ada.device.unlock();
  await ada.open();
  await ada.relaunch();
  const { texts, voices } = ada.chat.drafts.state.getState();
  expect(texts[bob.id].text).toBe("half a thought");
  expect(ada.phone.holds("half a thought")).toBe(false);
  await ada.chat.sendVoice(voices[0]);
  await soon(async () => expect(await bob.messages(ada)).toMatchObject([{ kind: "voice" }]));
  await ada.relaunch();
  expect(ada.chat.drafts.state.getState().voices).toEqual([]);
});

test("the demo has no chat", async () => {
  await expect(openChat((await Device.demo()).vault)).rejects.toThrow("unavailable");
});
