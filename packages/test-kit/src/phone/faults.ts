import { AppError } from "@photo-vault/core";
import type { Ports } from "@photo-vault/vault";

/** Sees each port call before it happens. It may throw to fail it, wait to hold it, or kill. */
export type CallHook = (name: string, args: unknown[]) => unknown;

/** These return at once and change nothing that outlives the process, so they are not counted. */
const immediate = new Set([
  "clock.now",
  "clock.monotonic",
  "crypto.randomBytes",
  "crypto.createSha256",
]);
const subscribing = new Set([
  "clock.after",
  "motion.listen",
  "network.onReconnect",
  "sockets.open",
]);
/** The calls that return a handle, and the name under which its own calls are counted. */
const handles: Record<string, string> = {
  "databases.open": "db",
  "files.create": "sink",
  "files.open": "source",
  "gallery.open": "gallerySource",
};

const never = () => new Promise<never>(() => {});

/** One run of the app. Once killed, its port calls never return and change nothing. */
export class AppProcess {
  /** The names of the counted calls so far, as "files.create", "sink.write" or "db.commit". */
  readonly calls: string[] = [];
  readonly ports: Ports;
  alive = true;
  readonly #hooks = new Set<CallHook>();
  readonly #onKill = new Set<() => void>();

  constructor(ports: Ports) {
    this.ports = this.#watch(ports, "");
  }

  /** Returns a function that removes the hook. */
  onCall(hook: CallHook): () => void {
    this.#hooks.add(hook);
    return () => void this.#hooks.delete(hook);
  }

  /** Runs `act` just before the nth matching call from now, counted from 1. */
  at(nth: number, act: CallHook, only = /./u): () => void {
    let seen = 0;
    return this.onCall((name, args) => only.test(name) && ++seen === nth && act(name, args));
  }

  failAt(nth: number, only?: RegExp, error: Error = new AppError("unknown")): () => void {
    return this.at(nth, () => Promise.reject(error), only);
  }

  killAt(nth: number, only?: RegExp): () => void {
    return this.at(nth, () => this.kill(), only);
  }

  kill(): void {
    this.alive = false;
    for (const listener of this.#onKill) listener();
    this.#onKill.clear();
  }

  /** Waits for `work`, which a kill would leave hanging. True if it finished. */
  async survives(work: Promise<unknown>): Promise<boolean> {
    const killed = new Promise<void>((resolve) => this.#onKill.add(resolve));
    if (this.alive) await Promise.race([work, killed]);
    return this.alive;
  }

  #watch<Target extends object>(target: Target, prefix: string): Target {
    const entries = Object.entries(target).map(([key, value]: [string, unknown]) => {
      const name = prefix + key;
      if (typeof value === "function") return [key, this.#guard(name, value.bind(target))];
      const isPort = typeof value === "object" && value !== null && !(value instanceof Blob);
      return [key, isPort ? this.#watch(value, `${name}.`) : value];
    });
    return Object.fromEntries(entries);
  }

  #guard(name: string, call: (...args: unknown[]) => unknown) {
    if (immediate.has(name)) return call;
    if (subscribing.has(name)) return (...args: unknown[]) => this.#subscribe(() => call(...args));
    return async (...args: unknown[]) => {
      if (!this.alive) return never();
      this.calls.push(name);
      try {
        for (const hook of Array.from(this.#hooks)) await hook(name, args);
        if (!this.alive) return undefined;
        const result = await call(...args);
        const handle = handles[name];
        return handle ? this.#watch(result as object, `${handle}.`) : result;
      } finally {
        if (!this.alive) await never();
      }
    };
  }

  #subscribe(start: () => unknown): () => void {
    if (!this.alive) return () => {};
    const stop = start() as () => void;
    this.#onKill.add(stop);
    return () => {
      this.#onKill.delete(stop);
      stop();
    };
  }
}
