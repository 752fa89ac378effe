import { addNetworkStateListener } from "expo-network";

import { AppError } from "@photo-vault/core";
import type { Network } from "@photo-vault/vault";

export const network: Network = {
  async send({ method, url, headers, body, signal }) {
    try {
      // Expo's fetch, which takes and returns bytes without Base64.
      const response = await fetch(url, {
        method,
        headers,
        body: body as BodyInit | undefined,
        signal,
        credentials: "omit",
      });
      return { status: response.status, body: new Uint8Array(await response.arrayBuffer()) };
    } catch (cause) {
      throw new AppError(signal?.aborted ? "cancelled" : "offline", { cause });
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
