import { expect, test } from "vitest";

import { accountOf, Device, TEST_PIN } from "@photo-vault/test-kit";
import { deleteAccount } from "@photo-vault/vault";

import { contactCode } from "./contact-code.ts";
import { ChatHost, LocalPush } from "./notifications.ts";
import { friends, settle, soon, withChat } from "./testing/friends.ts";

test("a contact is found by the whole username only, and no answer holds an e-mail", async () => {
  const { ada, bob } = await friends();
  const answers = [];
  bob.phone.network.intercept = async (_request, forward) => {
    const reply = await forward();
    answers.push(Buffer.from(reply.body).toString());
    return reply;
  };
  expect(await bob.chat.contacts.add(" @ADA ")).toBe(ada.id);
  await expect(bob.chat.contacts.add("adam")).rejects.toThrow("noSuchUser");
  await expect(bob.chat.contacts.add("ada@example.com")).rejects.toThrow("badUsername");
  await ada.say(bob, "Hello");
  await settle(ada, bob);
  expect(answers.join()).toContain(ada.id);
  expect(answers.join()).not.toContain("ada@");
});

test("a scan verifies, and a code that does not match changes nothing", async () => {
  const { ada, bob } = await friends();
  const [code, own] = [bob, ada].map(({ chat, id }) => contactCode(chat.contacts.get(id)));
  const forged = [...code.split(" ").slice(0, 3), ...own.split(" ").slice(3)].join(" ");
  await expect(ada.chat.contacts.addByCode(forged)).rejects.toThrow("wrongContactCode");
  await expect(ada.chat.contacts.addByCode("https://a.b")).rejects.toThrow("notAContactCode");
  expect(ada.chat.contacts.get(bob.id).verified).toBe(false);
  await ada.chat.contacts.addByCode(code);
  expect(ada.chat.contacts.get(bob.id)).toMatchObject({ verified: true, keyChanged: false });
});

test("a key that the server swaps stops sending", async () => {
  const { server, ada, bob } = await friends();
  const box_key = ada.chat.contacts.get(ada.id).boxKey;
  await server.db.updateTable("users").set({ box_key }).where("id", "=", bob.id).execute();
  await ada.say(bob, "secret");
  await soon(async () =>
    expect(await ada.messages(bob)).toMatchObject([{ state: "failed", error: "keyChanged" }]),
  );
  await expect(ada.say(bob, "again")).rejects.toThrow("keyChanged");
  await expect(ada.chat.retry(bob.id)).rejects.toThrow("keyChanged");
  expect(await server.db.selectFrom("messages").selectAll().execute()).toEqual([]);
});

test("someone new under a known username waits until the user accepts them", async () => {
  const { server, ada, bob } = await friends();
  await ada.say(bob, "Hello");
  await settle(ada, bob);
  await deleteAccount(bob.device.engine.link, accountOf("bob").password);
  const newcomer = await withChat(await Device.signUp(server, "bob"));
  await newcomer.chat.contacts.add("ada");
  await newcomer.say(ada, "It's me");
  await settle(newcomer, ada);
  expect(ada.chat.contacts.get(bob.id).gone).toBe(true);
  expect([await ada.texts(bob), await ada.texts(newcomer)]).toEqual([["Hello"], []]);
  await expect(ada.say(newcomer, "Who?")).rejects.toThrow("keyChanged");

  await ada.chat.contacts.accept(ada.chat.contacts.get(newcomer.id));
  await ada.say(newcomer, "Welcome");
  await settle(ada, newcomer);
  expect(await ada.texts(newcomer)).toEqual(["It's me", "Welcome"]);
  expect(await newcomer.texts(ada)).toEqual(["It's me", "Welcome"]);
});

test("a block drops what is pending and all that follows, also after unblocking", async () => {
  const { ada, bob } = await friends();
  const seen = await ada.say(bob, "before");
  await settle(ada, bob);
  bob.phone.network.sockets.connect = undefined;
  bob.phone.network.sockets.cut();
  await ada.say(bob, "pending");
  await ada.chat.sync();
  await bob.chat.contacts.setBlocked(ada.id, true);
  await ada.say(bob, "blocked");
  await ada.chat.composer.react(seen, "😂");
  await settle(ada, bob);
  await expect(bob.say(ada, "Hi")).rejects.toThrow("contactBlocked");
  expect((await ada.messages(bob)).map(({ state }) => state)).toEqual([
    "delivered",
    "sent",
    "sent",
  ]);

  await bob.chat.contacts.setBlocked(ada.id, false);
  await ada.say(bob, "after");
  await settle(ada, bob);
  expect(await bob.texts(ada)).toEqual(["before", "after"]);
  expect((await bob.chat.history.get(seen)).theirReaction).toBeNull();
});

test("a notification shows a text only if asked to, and only in the open vault", async () => {
  const { server, bob } = await friends();
  const { engine } = await Device.launch({ server });
  const push = new LocalPush();
  let shown = [];
  const host = new ChatHost(engine, push, {
    show: (preview) => shown.push(preview?.message.text ?? "generic"),
    clear: () => (shown = []),
  });
  await engine.signUp(accountOf("cat"));
  await engine.setPin(TEST_PIN, { decoyPin: "1111" });
  const chat = await host.chatOf(engine.state.getState().vault);
  const cat = { id: await bob.chat.contacts.add("cat") };

  await bob.say(cat, "one");
  await soon(() => expect(shown).toEqual(["generic"]));
  await chat.setPreviews(true);
  await bob.say(cat, "two");
  await soon(() => expect(shown).toEqual(["generic", "two"]));
  await engine.setSecurity({ stealth: true });
  await bob.say(cat, "three");
  await soon(() => expect(shown).toEqual(["generic"]));

  engine.lock();
  expect(shown).toEqual([]);
  push.fire();
  expect(shown).toEqual(["generic"]);
  await engine.unlock("1111");
  push.fire();
  expect(shown).toEqual([]);
  await engine.close();
});
