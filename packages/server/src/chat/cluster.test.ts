import { io } from "socket.io-client";
import { expect, onTestFinished, test, vi } from "vitest";

import { openChat } from "@photo-vault/chat";
import { sourceOf } from "@photo-vault/core";
import { Device, httpNetwork, makeJpeg } from "@photo-vault/test-kit";

import { clusterSettings } from "../testing/backing.ts";
import { runCli } from "../testing/process.ts";

const soon = (check) => vi.waitFor(check, { timeout: 60_000 });

/** A simulated phone's way to one server process, over a real socket. */
const reach = (url) => ({
  handle: (request) => httpNetwork.send({ ...request, url: url + new URL(request.url).pathname }),
  connect: (token, { onEvent, onClose }) =>
    new Promise((resolve, reject) => {
      const socket = io(url, { transports: ["websocket"], forceNew: true, auth: { token } });
      const close = () => void socket.off().close();
      const ask = (event, payload) => socket.emitWithAck(event, payload);
      socket.onAny(onEvent).on("disconnect", onClose).on("connect_error", reject);
      socket.on("connect", () => resolve({ close, ask }));
    }),
});

async function chatOn(joining) {
  const device = await joining;
  onTestFinished(() => device.engine.lock());
  const chat = await openChat(device.vault);
  await soon(() => expect(chat.connection.getState().connected).toBe(true));
  return chat;
}

const textsOf = async (chat, peer) =>
  (await chat.history.page(peer.myId, 1000)).messages.map(({ text }) => text);

test.runIf(process.env.VAULT_TEST_CLUSTER)("chat crosses two server processes", async () => {
  const settings = { ...(await clusterSettings()), PUBLIC_URL: "https://vault.example.com" };
  const [one, two] = await Promise.all([runCli(settings).url(), runCli(settings).url()]);
  const ada = await chatOn(Device.signUp(reach(one), "ada"));
  const bob = await chatOn(Device.signUp(reach(two), "bob"));
  const tablet = await chatOn(Device.signIn(reach(one), "bob"));
  await Promise.all([ada.contacts.add("bob"), bob.contacts.add("ada")]);

  // Nobody is told to sync, so only the adapter can carry these. The long one needs its table.
  const said = { ada: ["ada ".repeat(4000)], bob: [] };
  for (let index = 0; index < 25; index++) {
    said.ada.push(`ada ${index}`);
    said.bob.push(`bob ${index}`);
  }
  await Promise.all([
    ...said.ada.map((text) => ada.composer.sendText(bob.myId, text)),
    ...said.bob.map((text) => bob.composer.sendText(ada.myId, text)),
  ]);
  await soon(async () => {
    const texts = await textsOf(ada, bob);
    for (const [name, own] of Object.entries(said)) {
      expect(texts.filter((text) => text.startsWith(name))).toEqual(own);
    }
    expect([await textsOf(bob, ada), await textsOf(tablet, ada)]).toEqual([texts, texts]);
  });

  const photo = { name: "a.jpg", open: async () => sourceOf(makeJpeg({ seed: 1 })) };
  const oneTime = { moreSecure: false, inBrowser: false };
  for (let round = 0; round < 5; round++) {
    const id = await ada.composer.sendFile(bob.myId, photo, { oneTime });
    for (const chat of [bob, tablet]) {
      await soon(async () => chat.oneTime.prepare(await chat.history.get(id)));
    }
    const taps = await Promise.allSettled([bob, tablet].map((chat) => chat.oneTime.open(id)));
    expect(taps.map(({ status }) => status).sort()).toEqual(["fulfilled", "rejected"]);
    await soon(async () => expect((await ada.history.get(id)).opened).toBe(true));
  }
});
