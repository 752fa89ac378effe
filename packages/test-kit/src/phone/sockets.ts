import { AppError } from "@photo-vault/core";
import type { Server } from "@photo-vault/server";
import type { Sockets } from "@photo-vault/vault";

type Connect = Server["connect"];

/** A socket that reaches one server in this process, for as long as the phone is online. */
export class SimulatedSockets {
  /** With none, the server is unreachable. */
  connect: Connect | undefined;
  /** Stands between the phone and the server, as the network's `intercept` does. */
  intercept: ((event: string, forward: () => Promise<unknown>) => Promise<unknown>) | undefined;
  /** Breaks the open socket, as a tunnel does. */
  cut = () => {};
  readonly #isOnline: () => boolean;
  #connection: Awaited<ReturnType<Connect>> | undefined;

  constructor(isOnline: () => boolean) {
    this.#isOnline = isOnline;
  }

  readonly port: Sockets = {
    open: (_url, token, { onOpen, onEvent, onClose }) => {
      let closed = false;
      const close = () => {
        if (closed) return;
        closed = true;
        this.#connection?.close();
        this.#connection = undefined;
      };
      const end = (reached: boolean) => {
        if (closed) return;
        close();
        onClose(reached);
      };
      this.cut = () => end(false);

      const connect = this.#isOnline() ? this.connect : undefined;
      Promise.resolve(connect?.(token, { onEvent, onClose: () => end(true) })).then(
        (connection) => {
          if (closed) return connection?.close();
          if (!connection) return end(false);
          this.#connection = connection;
          onOpen();
        },
        () => end(true),
      );
      return close;
    },

    ask: async (event, payload) => {
      const connection = this.#connection;
      if (!connection) throw new AppError("offline");
      const forward = () => connection.ask(event, structuredClone(payload));
      const answer = await (this.intercept?.(event, forward) ?? forward());
      if (this.#connection !== connection) throw new AppError("offline");
      return answer;
    },
  };
}
