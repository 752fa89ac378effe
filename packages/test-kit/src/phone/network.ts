import { AppError, stopIfAborted } from "@photo-vault/core";
import type { HttpRequest, Network } from "@photo-vault/vault";

import { SimulatedSockets } from "./sockets.ts";

export type HttpReply = Awaited<ReturnType<Network["send"]>>;
export type HttpHandler = (request: HttpRequest) => Promise<HttpReply>;

export interface RoutedRequest extends HttpRequest {
  path: string;
}

/** Stands between the phone and the server: it may answer, throw, or change what `forward` gives. */
export type Interceptor = (
  request: RoutedRequest,
  forward: () => Promise<HttpReply>,
) => HttpReply | Promise<HttpReply>;

export function jsonReply(value: unknown, status = 200): HttpReply {
  return { status, body: new TextEncoder().encode(JSON.stringify(value)) };
}

/** A connection that reaches one handler in this process, and nothing else. */
export class SimulatedNetwork {
  /** With none, every request finds the server unreachable. */
  handler: HttpHandler | undefined;
  intercept: Interceptor | undefined;
  /** Each request that left the phone, as "POST /api/records/push". */
  readonly log: string[] = [];
  readonly listeners = new Set<() => void>();
  #online = true;
  readonly sockets = new SimulatedSockets(() => this.#online);

  goOffline(): void {
    this.#online = false;
    this.sockets.cut();
  }

  goOnline(): void {
    this.#online = true;
    for (const listener of Array.from(this.listeners)) listener();
  }

  /** Changes the JSON of each successful reply to `path`, until `intercept` is cleared. */
  rewrite<Reply>(path: string, change: (reply: Reply) => unknown): void {
    this.intercept = async (request, forward) => {
      const reply = await forward();
      if (request.path !== path || reply.status !== 200) return reply;
      return jsonReply(change(JSON.parse(new TextDecoder().decode(reply.body))));
    };
  }

  readonly port: Network = {
    send: async (request) => {
      stopIfAborted(request.signal);
      const { handler } = this;
      if (!this.#online || !handler) throw new AppError("offline");
      const path = new URL(request.url).pathname;
      this.log.push(`${request.method} ${path}`);
      const forward = () => handler(request);
      const reply = await (this.intercept?.({ ...request, path }, forward) ?? forward());
      stopIfAborted(request.signal);
      // The server may have acted although its answer is lost.
      if (!this.#online) throw new AppError("offline");
      return reply;
    },
    onReconnect: (listener) => {
      this.listeners.add(listener);
      return () => void this.listeners.delete(listener);
    },
  };
}
