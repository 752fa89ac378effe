import { AppError } from "@photo-vault/core";
import type { Network } from "@photo-vault/vault";

/** A browser can wait for ever on a dead connection. An 8 MiB piece gets by at 14 KB/s. */
const GIVE_UP_MS = 10 * 60_000;

export const network: Network = {
  async send({ url, body, signal, ...request }) {
    const deadline = AbortSignal.timeout(GIVE_UP_MS);
    try {
      const reply = await fetch(url, {
        ...request,
        body: body as BodyInit | undefined,
        signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
        cache: "no-store",
        credentials: "omit",
      });
      return { status: reply.status, body: new Uint8Array(await reply.arrayBuffer()) };
    } catch (cause) {
      throw new AppError(signal?.aborted ? "cancelled" : "offline", { cause });
    }
  },
  onReconnect(listener) {
    const notify = () => listener();
    addEventListener("online", notify);
    return () => removeEventListener("online", notify);
  },
};
