import { onTestFinished } from "vitest";

import { createServer } from "@photo-vault/server";
import type { ServerOptions } from "@photo-vault/server";
import { httpNetwork, Phone } from "@photo-vault/test-kit";

import { ServerLink } from "../server-link.ts";

export const ada = { email: "ada@example.com", password: "crème brûlée", username: "ada" };

/** A real server on loopback, and simulated phones that reach it. */
export async function startAccounts(options: ServerOptions = {}) {
  const clock = { now: Date.UTC(2027, 0, 1) };
  const server = await createServer({ now: () => clock.now, ...options });
  onTestFinished(() => server.close());
  const defaultAddress = await server.listen();
  const relaunch = (phone: Phone) => ServerLink.open(phone.restart(), { defaultAddress });
  async function newDevice() {
    const phone = new Phone({ server: { handle: httpNetwork.send, connect: server.connect } });
    return { phone, link: await relaunch(phone) };
  }
  return { server, clock, newDevice, relaunch };
}
