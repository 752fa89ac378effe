import { randomBytes } from "node:crypto";

import { expect, test } from "vitest";

import { AppError, blobRoutes, piecePath, planRoutes } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { base64, DAY, startServer } from "../testing/harness.ts";

const publicUrl = "https://vault.example.com";
const redeem = (client, receipt) => client.call(planRoutes.redeem, { receipt });
const localReceipt = ({ userId }, tier) => JSON.stringify({ userId, tier, period: "month" });

async function startWithStore() {
  const purchases = new Map();
  const verify = async (id) =>
    purchases.has(id) ? { id, ...purchases.get(id) } : Promise.reject(new AppError("badReceipt"));
  const started = await startServer({
    publicUrl,
    freeQuotaBytes: 10,
    verifier: { store: "shop", verify },
  });
  const sell = (id, { userId }, tier, days, status = "active") =>
    purchases.set(id, {
      userId,
      tier,
      period: "month",
      status,
      renewsAt: started.clock.now + days * DAY,
    });
  return { ...started, sell };
}

test("a local receipt works in local mode alone, for its own account, and renews", async () => {
  const { server, clock, signUp, signIn } = await startServer();
  const [ada, bob] = [await signUp("ada"), await signUp("bob")];
  await expect(redeem(bob, localReceipt(ada, "max"))).rejects.toThrow("400 badReceipt");
  await expect(redeem(ada, "max")).rejects.toThrow("400 badReceipt");
  await redeem(ada, localReceipt(ada, "pro"));
  expect(await redeem(ada, localReceipt(ada, "plus"))).toEqual({
    tier: "plus",
    store: "local",
    subscription: {
      tier: "plus",
      period: "month",
      status: "active",
      renewsAt: Date.UTC(2027, 1, 1),
    },
  });
  clock.now += 40 * DAY;
  await server.sweep();
  const usage = await (await signIn(ada)).call(blobRoutes.usage, {});
  expect(usage).toEqual({ usedBytes: 0, quotaBytes: 50e9, videoBackup: true });

  const hosted = await (await startServer({ publicUrl })).signUp("ada");
  await expect(redeem(hosted, localReceipt(hosted, "max"))).rejects.toThrow("400 noPurchases");
  expect(await hosted.call(planRoutes.current, {})).toEqual({
    tier: "free",
    subscription: null,
    store: null,
  });
});

test("a purchase stays with its first account, and the largest paid one counts", async () => {
  const { signUp, sell } = await startWithStore();
  const [ada, bob] = [await signUp("ada"), await signUp("bob")];
  sell("large", ada, "pro", 30);
  sell("small", ada, "plus", 300);
  sell("over", ada, "max", -1);
  for (const id of ["large", "small", "over"]) expect((await redeem(ada, id)).tier).toBe("pro");

  sell("large", bob, "pro", 30);
  await expect(redeem(bob, "large")).rejects.toThrow("400 badReceipt");
  expect((await bob.call(planRoutes.current, {})).tier).toBe("free");
});

test("a lapsed plan stops new uploads and deletes nothing", async () => {
  const { server, clock, signUp, signIn, sell } = await startWithStore();
  let ada = await signUp("ada");
  sell("one", ada, "plus", 30, "canceled");
  await redeem(ada, "one");
  const [id, bytes] = [newId(), randomBytes(500)];
  const blobId = await ada.upload(bytes);
  await ada.push(id, 0, base64(), [blobId]);

  clock.now += 400 * DAY;
  await server.sweep();
  ada = await signIn(ada);
  expect(await ada.call(planRoutes.current, {})).toMatchObject({
    tier: "free",
    subscription: { tier: "plus" },
  });
  await expect(ada.reserve(1)).rejects.toThrow("413 overQuota");
  expect((await ada.reserve(500, blobId, true)).blobs[0].missing).toEqual([]);
  expect((await ada.push(id, 1, base64(), [blobId])).outcome).toBe("accepted");
  expect((await ada.send("GET", piecePath(blobId, 0))).rawPayload).toEqual(bytes);
});
