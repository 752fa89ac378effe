import type { z } from "zod";
import { createStore } from "zustand/vanilla";

import { AppError, parseInput, refusalSchema } from "@photo-vault/core";
import type { LiveCall, LiveEvent } from "@photo-vault/core";

import type { Ports } from "../ports/index.ts";
import type { ServerLink } from "./server-link.ts";
import { checkIn } from "./sign-in.ts";

const LONGEST_PAUSE_MS = 30_000;
const STEADY_MS = 10_000;

/** The socket of one unlocked account vault. It reconnects by itself, and ends at the lock. */
export class Live {
  /** Events sent while it was down are lost, so catch up each time `connected` turns true. */
  readonly status = createStore(() => ({ connected: false }));
  readonly #ports: Pick<Ports, "clock" | "network" | "sockets">;
  readonly #link: ServerLink;
  readonly #signal: AbortSignal;
  readonly #listeners = new Set<(event: string, payload: unknown) => void>();
  #close: (() => void) | undefined;
  #cancelRetry = () => {};
  #failures = 0;

  constructor(ports: Ports, link: ServerLink, signal: AbortSignal) {
    this.#ports = ports;
    this.#link = link;
    this.#signal = signal;
    if (signal.aborted) return;
    const stops = [
      ports.network.onReconnect(() => this.connect()),
      link.status.subscribe(() => this.connect()),
    ];
    signal.addEventListener("abort", () => {
      for (const stop of stops) stop();
      this.#cancelRetry();
      this.#close?.();
      this.status.setState({ connected: false });
    });
    this.connect();
  }

  /** Listens until the lock, or until the returned function is called. */
  on<Payload extends z.ZodType>(
    wanted: LiveEvent<Payload>,
    listener: (payload: z.output<Payload>) => void,
  ): () => void {
    const hear = (event: string, payload: unknown) => {
      const parsed = event === wanted.event ? wanted.payload.safeParse(payload) : undefined;
      if (parsed?.success) listener(parsed.data);
    };
    this.#listeners.add(hear);
    return () => void this.#listeners.delete(hear);
  }

  /** Throws as `Api.call` does. After `offline`, the server may still have acted. */
  async ask<Input extends z.ZodType, Reply extends z.ZodType>(
    call: LiveCall<Input, Reply>,
    input: z.input<Input>,
  ): Promise<z.output<Reply>> {
    const payload = parseInput(call.input, input);
    if (!this.status.getState().connected) throw new AppError("offline");
    const answer = await this.#ports.sockets.ask(call.event, payload);
    const refusal = refusalSchema.safeParse(answer);
    if (refusal.success) throw new AppError(refusal.data.error);
    const parsed = call.reply.safeParse((answer as { reply?: unknown } | null)?.reply);
    if (!parsed.success) throw new AppError("badReply", { cause: parsed.error });
    return parsed.data;
  }

  /** Tries now, without waiting out the pause. */
  connect(): void {
    const access = this.#link.access();
    if (this.#close || this.#signal.aborted || !access) return;
    this.#cancelRetry();
    const { clock, sockets } = this.#ports;
    let openedAt = Infinity;
    this.#close = sockets.open(access.address, access.accessToken, {
      onOpen: () => {
        openedAt = clock.monotonic();
        this.status.setState({ connected: true });
      },
      onEvent: (event, payload) => this.#listeners.forEach((hear) => hear(event, payload)),
      onClose: (reached) => {
        if (clock.monotonic() - openedAt > STEADY_MS) this.#failures = 0;
        void this.#recover(reached);
      },
    });
  }

  async #recover(reached: boolean): Promise<void> {
    this.status.setState({ connected: false });
    // This renews an expired token, and is how a revoked device learns of it.
    if (reached) await checkIn(this.#link);
    this.#close = undefined;
    if (this.#signal.aborted) return;
    const failures = this.#failures++;
    if (reached && failures === 0) return this.connect();
    const pause = Math.min(LONGEST_PAUSE_MS, 500 * 2 ** failures);
    this.#cancelRetry = this.#ports.clock.after(pause, () => this.connect());
  }
}
