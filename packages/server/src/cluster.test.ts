import { io } from "socket.io-client";
import { expect, onTestFinished, test, vi } from "vitest";

import { deviceRoutes } from "@photo-vault/core";
import { Device, httpNetwork } from "@photo-vault/test-kit";

import { clusterSettings } from "./testing/backing.ts";
import { runCli } from "./testing/process.ts";

const soon = (check) => vi.waitFor(check, { timeout: 30_000 });

/** What a simulated phone needs to reach one server process. */
const reach = (url) => ({
  handle: (request) => httpNetwork.send({ ...request, url: url + new URL(request.url).pathname }),
});

test.runIf(process.env.VAULT_TEST_CLUSTER)(
  "two devices sync through two server processes",
  async () => {
    const settings = { ...(await clusterSettings()), PUBLIC_URL: "https://vault.example.com" };
    const servers = [runCli(settings), runCli(settings)];
    const [one, two] = await Promise.all(servers.map((server) => server.url()));
    const first = await Device.signUp(reach(one), "ada");
    const second = await Device.signIn(reach(two), "ada");

    const { accessToken: token, deviceId } = second.engine.link.access();
    const socket = io(two, { transports: ["websocket"], reconnection: false, auth: { token } });
    onTestFinished(() => void socket.close());
    const heard = [];
    socket.onAny((event) => heard.push(event));
    await soon(() => expect(socket.connected).toBe(true));

    const [id] = await first.importPhotos(1, { size: 9_000_000 });
    await first.cloud.sync();
    await soon(() => expect(heard).toContain("records:changed"));
    await second.cloud.sync();
    await second.cloud.download(await second.vault.items.get(id));
    const [sent, received] = [await first.read(id), await second.read(id)];
    expect(Buffer.concat(received).equals(Buffer.concat(sent))).toBe(true);

    await first.engine.link.call(deviceRoutes.revoke, { id: deviceId });
    await soon(() => expect(socket.connected).toBe(false));
    for (const server of servers) server.child.kill("SIGTERM");
    for (const server of servers) expect(await server.ended()).toEqual({ status: 0, errors: "" });
  },
);
