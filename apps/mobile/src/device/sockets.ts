import { io } from "socket.io-client";
import type { Socket } from "socket.io-client";

import { AppError } from "@photo-vault/core";
import type { Sockets } from "@photo-vault/vault";

const ANSWER_MS = 20_000;

let current: Socket | undefined;

/** Socket.IO over a WebSocket, the same on phones and in browsers. */
export const sockets: Sockets = {
  open(url, token, { onOpen, onEvent, onClose }) {
    const options = { transports: ["websocket"], reconnection: false, forceNew: true };
    const socket = (current = io(url, { ...options, auth: { token } }));
    const close = () => void socket.offAny().off().disconnect();
    const end = (reached: boolean) => {
      close();
      onClose(reached);
    };
    socket.onAny(onEvent);
    socket.on("connect", onOpen);
    // A socket that the server turned away is no longer `active`; one that got no answer still is.
    socket.on("connect_error", () => end(!socket.active));
    socket.on("disconnect", () => end(true));
    return close;
  },

  async ask(event, payload) {
    if (!current?.connected) throw new AppError("offline");
    try {
      return await current.timeout(ANSWER_MS).emitWithAck(event, payload);
    } catch (cause) {
      throw new AppError("offline", { cause });
    }
  },
};
