import { onTestFinished, vi } from "vitest";

import { sourceOf } from "@photo-vault/core";
import { Device, makeJpeg, startServer } from "@photo-vault/test-kit";

import { openChat } from "../chat.ts";

export const soon = (check) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** A simulated phone with chat open on it. */
export async function withChat(device) {
  const member = {
    device,
    phone: device.phone,
    id: device.userId,
    chat: undefined,
    async open() {
      member.chat = await openChat(device.vault);
    },
    async connected() {
      await soon(() => {
        if (!member.chat.connection.getState().connected) throw new Error("Not connected");
      });
      await member.chat.sync();
    },
    async relaunch() {
      await device.relaunch();
      await device.unlock();
      await member.open();
    },
    /** Oldest first. */
    messages: async (peer) => (await member.chat.history.latest(peer.id, 1000)).reverse(),
    texts: async (peer) => (await member.messages(peer)).map(({ text }) => text),
    say: (peer, text, replyToId?) => member.chat.composer.sendText(peer.id, text, replyToId),
  };
  onTestFinished(() => device.engine.lock());
  await member.open();
  await member.connected();
  return member;
}

/** Ada has added Bob. */
export async function friends(bobsOptions?) {
  const clock = { now: Date.UTC(2027, 0, 1) };
  const server = await startServer({ now: () => clock.now });
  onTestFinished(() => server.close());
  const ada = await withChat(await Device.signUp(server, "ada"));
  const bob = await withChat(await Device.signUp(server, "bob", bobsOptions));
  await ada.chat.contacts.add("bob");
  const signIn = async (name) => withChat(await Device.signIn(server, name));
  return { server, clock, ada, bob, signIn };
}

/** Lets everything that is under way between these members arrive. */
export async function settle(...members) {
  for (let round = 0; round < 2; round++) for (const member of members) await member.chat.sync();
}

export function photo(size = 5000) {
  const bytes = makeJpeg({ seed: size, size });
  return { name: "holiday.jpg", bytes, open: async () => sourceOf(bytes) };
}

export const serverHolds = async (server, text) =>
  JSON.stringify(await server.db.selectFrom("messages").selectAll().execute()).includes(text) ||
  [...server.pieces.values()].some((piece) => Buffer.from(piece).includes(Buffer.from(text)));

export const fileCount = async ({ device }) =>
  device.phone.disk.paths().filter((path) => path.startsWith(`${device.vault.slot.name}/`)).length;
