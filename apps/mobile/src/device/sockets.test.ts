import { expect, onTestFinished, test, vi } from "vitest";

import { deviceRoutes, recordRoutes } from "@photo-vault/core";
import { createServer } from "@photo-vault/server";
import { httpNetwork, Phone } from "@photo-vault/test-kit";
import { ServerLink, signIn, signUp } from "@photo-vault/vault";

import { sockets } from "./sockets";

const form = { email: "ada@example.com", password: "correct horse", username: "ada" };
const patience = { timeout: 30_000 };

function listen(url, token) {
  const heard = [];
  const close = sockets.open(url, token, {
    onOpen: () => heard.push("open"),
    onEvent: (event) => heard.push(event),
    onClose: (reached) => heard.push(reached ? "closed" : "unreachable"),
  });
  onTestFinished(close);
  return (...expected) => vi.waitFor(() => expect(heard).toEqual(expected), patience);
}

test("a real socket hears its account, and closes when its device is signed out", async () => {
  const server = await createServer();
  const url = await server.listen();
  const newLink = () =>
    ServerLink.open(new Phone({ ports: { network: httpNetwork } }).ports, { defaultAddress: url });
  const [first, second] = [await newLink(), await newLink()];
  await signUp(first, form);
  await signIn(second, form);
  const { accessToken, deviceId } = second.access();

  const expectHeard = listen(url, accessToken);
  await expectHeard("open");
  expect(await sockets.ask("no:such", {})).toEqual({ error: "notFound" });
  const changes = [{ id: deviceId, baseVersion: 0, sealed: "AAAA", blobIds: [] }];
  await second.call(recordRoutes.push, { changes });
  await first.call(recordRoutes.push, { changes: [{ ...changes[0], baseVersion: 1 }] });
  await first.call(deviceRoutes.revoke, { id: deviceId });
  await expectHeard("open", "records:changed", "closed");
  await expect(sockets.ask("no:such", {})).rejects.toThrow("offline");
  await listen(url, accessToken)("closed");

  const expectOther = listen(url, first.access().accessToken);
  await expectOther("open");
  await server.close();
  await expectOther("open", "closed");
  await listen(url, accessToken)("unreachable");
});
