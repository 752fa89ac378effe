import { addNetworkStateListener } from "expo-network";

import { AppError, stopIfAborted } from "@photo-vault/core";
import type { Network } from "@photo-vault/vault";

/** Android's client never gives up on a dead connection. An 8 MiB piece gets by at 14 KB/s. */
const GIVE_UP_MS = 10 * 60_000;

export const network: Network = {
  async send({ url, body, signal, ...request }) {
    stopIfAborted(signal);
    const stop = new AbortController();
    const abort = () => stop.abort();
    const timer = setTimeout(abort, GIVE_UP_MS);
    signal?.addEventListener("abort", abort);
    try {
      // Expo's fetch, which takes and returns bytes without Base64.
      const response = await fetch(url, {
        ...request,
        body: body as BodyInit | undefined,
        signal: stop.signal,
        credentials: "omit",
      });
      return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
    } catch (cause) {
      throw new AppError(signal?.aborted ? "cancelled" : "offline", { cause });
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener("abort", abort);
    }
  },

  onReconnect(listener) {
    let last: string | undefined;
    const subscription = addNetworkStateListener(({ isConnected, isInternetReachable, type }) => {
      // Android repeats the state whenever the signal changes.
      const state = `${isConnected} ${isInternetReachable} ${type}`;
      if (isConnected && state !== last) listener();
      last = state;
    });
    return () => subscription.remove();
  },
};
