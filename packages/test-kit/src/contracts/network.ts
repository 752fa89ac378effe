import { fromText } from "@photo-vault/core";
import type { HttpRequest, Network } from "@photo-vault/vault";

import { failsWith, pattern, same } from "./check.ts";
import type { Contract } from "./check.ts";

export interface NetworkSubject {
  network: Network;
  /** The address of `startEchoServer`, or of something that answers as it does. */
  url: string;
}

const send = ({ network, url }: NetworkSubject, path: string, request?: Partial<HttpRequest>) =>
  network.send({ method: "POST", url: url + path, headers: {}, ...request });

export const networkContract: Contract<NetworkSubject> = {
  async "carries bytes and text unchanged"(subject) {
    const body = pattern(70_000).subarray(3);
    same(await send(subject, "/echo", { method: "PUT", body }), { status: 200, body });
    same((await send(subject, "/echo", { body: "写真 🙂" })).body, fromText("写真 🙂"));
  },

  async "sends headers, and resolves for a refusal"(subject) {
    for (const status of [401, 413, 500]) {
      const headers = { "x-status": String(status) };
      same(await send(subject, "/echo", { headers, body: "why" }), {
        status,
        body: fromText("why"),
      });
    }
  },

  async "calls an answer that was cut short offline"(subject) {
    await failsWith("offline", send(subject, "/cut"));
  },

  async "calls an abort cancelled, before or during the request"(subject) {
    const stop = new AbortController();
    const waiting = send(subject, "/silent", { signal: stop.signal });
    stop.abort();
    await failsWith("cancelled", waiting);
    await failsWith("cancelled", send(subject, "/echo", { signal: stop.signal }));
  },
};
