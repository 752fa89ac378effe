import type { FastifyInstance, FastifyRequest } from "fastify";
import type { z } from "zod";

import { AppError, parseInput } from "@photo-vault/core";
import type { LiveCall, Route } from "@photo-vault/core";

import { authenticate } from "../accounts/tokens.ts";
import type { Caller, Context } from "../context.ts";
import { despiteDeadlocks } from "../db/postgres.ts";

/** A handler whose reply is empty returns nothing. */
type Answer<Reply extends z.ZodType> = Promise<
  z.output<Reply> extends Record<string, never> ? z.input<Reply> | void : z.input<Reply>
>;

type Handler<Input extends z.ZodType, Reply extends z.ZodType, Who> = (
  input: z.output<Input>,
  who: Who,
) => Answer<Reply>;

async function run<Input extends z.ZodType, Reply extends z.ZodType, Who>(
  contract: { input: Input; reply: Reply },
  handler: Handler<Input, Reply, Who>,
  body: unknown,
  who: Who,
) {
  const input = parseInput(contract.input, body);
  const reply = await despiteDeadlocks(async () => handler(input, who));
  // Parsing drops every field that the contract does not name, so a row cannot leak.
  return contract.reply.parse(reply ?? {});
}

/** Binds the routes that core declares. Handlers get checked input and refuse with an `AppError`. */
export class Router {
  readonly app: FastifyInstance;
  readonly #context: Context;
  readonly served: (Route | LiveCall)[] = [];
  readonly #calls = new Map<string, (payload: unknown, caller: Caller) => Promise<unknown>>();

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

  /** A socket event from a signed-in device. */
  listen<Input extends z.ZodType, Reply extends z.ZodType>(
    call: LiveCall<Input, Reply>,
    handler: Handler<Input, Reply, Caller>,
  ): void {
    this.served.push(call);
    this.#calls.set(call.event, (payload, caller) => run(call, handler, payload, caller));
  }

  /** What a socket's event is acknowledged with. It never throws. */
  async answer(token: string, event: string, payload: unknown) {
    try {
      const caller = await authenticate(this.#context, token, true);
      const call = this.#calls.get(event);
      if (!call) throw new AppError("notFound");
      return { reply: await call(payload, caller) };
    } catch (error) {
      if (error instanceof AppError) return { error: error.code };
      this.#context.logFault(error);
      return { error: "serverFault" };
    }
  }

  #post<Input extends z.ZodType, Reply extends z.ZodType, Who>(
    route: Route<Input, Reply>,
    identify: (request: FastifyRequest) => Promise<Who>,
    handler: Handler<Input, Reply, Who>,
  ): void {
    this.served.push(route);
    this.app.post(route.path, async (request) =>
      run(route, handler, request.body, await identify(request)),
    );
  }
}
