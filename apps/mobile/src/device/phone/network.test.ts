import { expect, onTestFinished, test, vi } from "vitest";

import { startEchoServer } from "@photo-vault/test-kit";

import { launch, newHandset } from "../testing/launch";

test("a request that never gets an answer ends as offline", async () => {
  const { ports } = await launch(newHandset("android"));
  const { url, close } = await startEchoServer();
  onTestFinished(close);
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  const sending = ports.network.send({ method: "GET", url: `${url}/silent`, headers: {} });
  vi.runOnlyPendingTimers();
  vi.useRealTimers();
  await expect(sending).rejects.toMatchObject({ code: "offline" });
});

test("each new connection is reported once, until the listener stops", async () => {
  const { handset, ports } = await launch(newHandset("android"));
  let reports = 0;
  const stop = ports.network.onReconnect(() => reports++);
  for (const type of ["NONE", "WIFI", "WIFI", "CELLULAR", "NONE"]) {
    for (const listener of handset.networkListeners)
      listener({ type, isConnected: type !== "NONE" });
  }
  stop();
  expect([reports, handset.networkListeners.size]).toEqual([2, 0]);
});
