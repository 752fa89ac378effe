import type { FastifyInstance, FastifyRequest } from "fastify";
import type { z } from "zod";

import { parseInput } from "@photo-vault/core";
import type { Route } from "@photo-vault/core";

import { authenticate } from "../accounts/tokens.ts";
import type { Caller, Context } from "../context.ts";

/** A handler whose reply is empty returns nothing. */
type Answer<Reply extends z.ZodType> = Promise<
  z.output<Reply> extends Record<string, never> ? z.input<Reply> | void : z.input<Reply>
>;

type Handler<Input extends z.ZodType, Reply extends z.ZodType, Who> = (
  input: z.output<Input>,
  who: Who,
) => Answer<Reply>;

/** Binds the routes that core declares. Handlers get checked input and refuse with an `AppError`. */
export class Router {
  readonly app: FastifyInstance;
  readonly #context: Context;

  constructor(app: FastifyInstance, context: Context) {
    this.app = app;
    this.#context = context;
  }

  callerOf(request: FastifyRequest): Promise<Caller> {
    const token = request.headers.authorization?.replace(/^Bearer /u, "");
    return authenticate(this.#context, token ?? "");
  }

  /** A route for signed-in devices. */
  handle<Input extends z.ZodType, Reply extends z.ZodType>(
    route: Route<Input, Reply>,
    handler: Handler<Input, Reply, Caller>,
  ): void {
    this.#post(route, (request) => this.callerOf(request), handler);
  }

  /** A route for anyone. The handler gets the network address, to throttle by. */
  open<Input extends z.ZodType, Reply extends z.ZodType>(
    route: Route<Input, Reply>,
    handler: Handler<Input, Reply, string>,
  ): void {
    if (route.access !== "public") throw new Error(`${route.path} needs an account`);
    this.#post(route, async (request) => request.ip, handler);
  }

  #post<Input extends z.ZodType, Reply extends z.ZodType, Who>(
    route: Route<Input, Reply>,
    identify: (request: FastifyRequest) => Promise<Who>,
    handler: Handler<Input, Reply, Who>,
  ): void {
    this.app.post(route.path, async (request) => {
      const who = await identify(request);
      const reply = await handler(parseInput(route.input, request.body), who);
      // Parsing drops every field that the contract does not name, so a row cannot leak.
      return route.reply.parse(reply ?? {});
    });
  }
}
