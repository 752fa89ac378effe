import { expect, test, vi } from "vitest";

import { deviceRoutes, nothing, vaultEvents } from "@photo-vault/core";

import { Live } from "./live.ts";
import { signIn, signUp } from "./sign-in.ts";
import { ada, startAccounts } from "./testing/accounts.ts";

const soon = (check) => vi.waitFor(check, { timeout: 30_000, interval: 5 });
const becomes = (live, connected) =>
  soon(() => expect(live.status.getState()).toEqual({ connected }));

test("the socket renews its token, comes back after a gap, and ends at the lock", async () => {
  const { server, clock, newDevice } = await startAccounts();
  const { phone, link } = await newDevice();
  const { profile } = await signUp(link, ada);
  clock.now += 3_600_000;
  const lock = new AbortController();
  const live = new Live(phone.ports, link, lock.signal);
  const heard = vi.fn();
  live.on(vaultEvents.planChanged, heard);
  const ask = () => live.ask({ event: "no:such", input: nothing, reply: nothing }, {});

  await becomes(live, true);
  clock.now += 3_600_000;
  await expect(ask()).rejects.toThrow("notFound");
  phone.network.sockets.cut();
  await expect(ask()).rejects.toThrow("offline");
  await soon(async () => {
    await phone.clock.advance(1000);
    expect(live.status.getState().connected).toBe(true);
  });

  await server.setTier(profile.id, "plus");
  lock.abort();
  await server.setTier(profile.id, "pro");
  expect(heard).toHaveBeenCalledTimes(1);
});

test("a connected device learns at once that it was signed out", async () => {
  const { newDevice } = await startAccounts();
  const [first, second] = [await newDevice(), await newDevice()];
  await signUp(first.link, ada);
  await signIn(second.link, ada);
  await becomes(new Live(second.phone.ports, second.link, new AbortController().signal), true);

  await first.link.call(deviceRoutes.revoke, { id: second.link.access().deviceId });
  await soon(() => expect(second.link.status.getState().standing).toBe("revoked"));
});
