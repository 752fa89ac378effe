import { codeOf } from "@photo-vault/core";

import { authenticate } from "../accounts/tokens.ts";
import type { Caller, Context } from "../context.ts";
import { isAllowedIn } from "../http/app.ts";
import type { Router } from "../http/router.ts";
import { deviceRoom, userRoom } from "./hub.ts";

const tokenOf = ({ token }: Record<string, unknown>) => (typeof token === "string" ? token : "");

export function serveSockets(router: Router, context: Context): void {
  const { io } = context.hub;
  io.attach(router.app.server, {
    allowRequest: (request, answer) => answer(null, isAllowedIn(context, request.headers)),
  });
  // Open sockets would keep the HTTP server from closing.
  router.app.addHook("preClose", async () => void io.engine.close());
  router.app.addHook("onClose", async () => io.sockets.adapter.close());

  io.use((socket, next) => {
    authenticate(context, tokenOf(socket.handshake.auth)).then(
      (caller) => {
        socket.data = caller;
        next();
      },
      (error) => next(new Error(codeOf(error))),
    );
  });

  io.on("connection", (socket) => {
    const token = tokenOf(socket.handshake.auth);
    const { userId, deviceId } = socket.data as Caller;
    void socket.join([userRoom(userId), deviceRoom(deviceId)]);
    // A revocation since the handshake found no socket in the room to close.
    authenticate(context, token).catch(() => socket.disconnect(true));

    socket.onAny(async (event: unknown, payload: unknown, acknowledge: unknown) => {
      if (typeof acknowledge !== "function") return;
      acknowledge(await router.answer(token, String(event), payload));
    });
  });
}

export interface Listener {
  onEvent(event: string, payload: unknown): void;
  onClose(): void;
}

/** A socket without a network, for tests: the same events, checks and handlers. */
export async function connectInProcess(
  router: Router,
  context: Context,
  token: string,
  listener: Listener,
) {
  const { userId, deviceId } = await authenticate(context, token);
  const rooms = context.hub.inProcess;
  const deliver = (event: string, payload: unknown, exceptDeviceId: string) => {
    if (exceptDeviceId !== deviceId) listener.onEvent(event, structuredClone(payload));
  };
  const close = () => void rooms.off(userRoom(userId), deliver).off(deviceRoom(deviceId), drop);
  const drop = () => {
    close();
    listener.onClose();
  };
  rooms.on(userRoom(userId), deliver).on(deviceRoom(deviceId), drop);
  return { close, ask: (event: string, payload: unknown) => router.answer(token, event, payload) };
}
