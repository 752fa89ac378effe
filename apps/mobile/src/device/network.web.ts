import { AppError } from "@photo-vault/core";
import type { Network } from "@photo-vault/vault";

export const network: Network = {
  async send({ url, body, ...request }) {
    try {
      const reply = await fetch(url, {
        ...request,
        body: body as BodyInit | undefined,
        cache: "no-store",
        credentials: "omit",
      });
      return { status: reply.status, body: new Uint8Array(await reply.arrayBuffer()) };
    } catch (cause) {
      throw new AppError(request.signal?.aborted ? "cancelled" : "offline", { cause });
    }
  },
  onReconnect(listener) {
    const notify = () => listener();
    addEventListener("online", notify);
    return () => removeEventListener("online", notify);
  },
};
