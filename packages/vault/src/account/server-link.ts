import type { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { StoreApi } from "zustand/vanilla";

import {
  accountRoutes,
  AppError,
  parseInput,
  piecePath,
  pieceReceiptSchema,
} from "@photo-vault/core";
import type { Route, Tokens } from "@photo-vault/core";

import type { HttpRequest, Ports } from "../ports/index.ts";
import { parseAddress } from "./address.ts";
import type { Api } from "./api.ts";
import { bodyOf, parseReply, refusalOf } from "./replies.ts";
import type { Reply } from "./replies.ts";

const ADDRESS_KEY = "server.address";
const TOKENS_KEY = "server.tokens";

export type LinkPorts = Pick<Ports, "crypto" | "device" | "network" | "secrets" | "settings">;

export interface LinkOptions {
  /** Used until the user sets another. Empty where the build names no server. */
  defaultAddress: string;
  /** Allows plain HTTP beyond loopback. */
  development?: boolean;
}

export interface LinkStatus {
  address: string;
  /** Only "revoked" may wipe the device. "signInNeeded" keeps all data. */
  standing: "signedOut" | "signedIn" | "signInNeeded" | "revoked";
}

/** Tokens go only to the server that issued them, so no other server can order a wipe. */
interface Held extends Tokens {
  address: string;
  deviceId: string;
}

type Request = Omit<HttpRequest, "url"> & { path: string };

/** This device's one connection to its server. It works while the vault is locked. */
export class ServerLink implements Api {
  readonly ports: LinkPorts;
  readonly status: StoreApi<LinkStatus>;
  readonly #development: boolean;
  #held: Held | null;
  #refreshing: Promise<Held> | undefined;

  /** Call once a launch. */
  static async open(ports: LinkPorts, options: LinkOptions): Promise<ServerLink> {
    const address = (await ports.settings.get(ADDRESS_KEY)) ?? options.defaultAddress;
    const stored = await ports.secrets.get(TOKENS_KEY);
    const held = stored === null ? null : (JSON.parse(stored) as Held);
    return new ServerLink(ports, address, held, options.development ?? false);
  }

  private constructor(ports: LinkPorts, address: string, held: Held | null, development: boolean) {
    this.ports = ports;
    this.#held = held;
    this.#development = development;
    this.status = createStore<LinkStatus>(() => ({
      address,
      standing: held ? "signedIn" : "signedOut",
    }));
  }

  /** Throws `badAddress` or `insecureAddress`. */
  async setAddress(text: string): Promise<void> {
    const address = parseAddress(text, this.#development);
    await this.ports.settings.set(ADDRESS_KEY, address);
    const standing = this.#held?.address === address ? "signedIn" : "signInNeeded";
    this.status.setState(this.#held ? { address, standing } : { address });
  }

  async call<Input extends z.ZodType, Output extends z.ZodType>(
    route: Route<Input, Output>,
    input: z.input<Input>,
    signal?: AbortSignal,
  ): Promise<z.output<Output>> {
    const request = jsonRequest(route.path, parseInput(route.input, input), signal);
    const reply = await (route.access === "public" ? this.#send(request) : this.#sendAs(request));
    return parseReply(route.reply, reply);
  }

  async putPiece(blobId: string, index: number, body: Uint8Array, signal?: AbortSignal) {
    const path = piecePath(blobId, index);
    const headers = { "content-type": "application/octet-stream" };
    const reply = await this.#sendAs({ method: "PUT", path, headers, body, signal });
    return parseReply(pieceReceiptSchema, reply).sha256;
  }

  async getPiece(blobId: string, index: number, signal?: AbortSignal) {
    const path = piecePath(blobId, index);
    return bodyOf(await this.#sendAs({ method: "GET", path, headers: {}, signal }));
  }

  /** What a socket's handshake needs, while signed in. Any account call renews an expired token. */
  access(): Omit<Held, "refreshToken"> | null {
    return this.status.getState().standing === "signedIn" ? this.#held : null;
  }

  /** Lets the server list a device that signs in again only once. */
  formerToken(): string | undefined {
    return this.#held?.address === this.#origin() ? this.#held.refreshToken : undefined;
  }

  async adopt(deviceId: string, tokens: Tokens): Promise<void> {
    await this.#keep({ ...tokens, deviceId, address: this.#origin() });
  }

  /** Drops the tokens without telling the server. */
  async forget(): Promise<void> {
    this.#held = null;
    this.status.setState({ standing: "signedOut" });
    await this.ports.secrets.remove(TOKENS_KEY);
  }

  #origin(): string {
    return parseAddress(this.status.getState().address, this.#development);
  }

  #current(): Held {
    if (this.#held?.address === this.#origin()) return this.#held;
    this.status.setState({ standing: "signInNeeded" });
    throw new AppError("signInNeeded");
  }

  async #keep(held: Held): Promise<Held> {
    // Stored before it is used: using it retires the token before it.
    await this.ports.secrets.set(TOKENS_KEY, JSON.stringify(held));
    this.#held = held;
    this.status.setState({ standing: "signedIn" });
    return held;
  }

  #send({ path, ...request }: Request, origin = this.#origin()): Promise<Reply> {
    return this.ports.network.send({ ...request, url: origin + path });
  }

  async #sendAs(request: Request): Promise<Reply> {
    const attempt = ({ accessToken, address }: Held) => {
      const headers = { ...request.headers, authorization: `Bearer ${accessToken}` };
      return this.#send({ ...request, headers }, address);
    };
    const held = this.#current();
    const reply = await attempt(held);
    if (reply.status !== 401) return reply;

    const renewed = await this.#renew(held);
    const second = await attempt(renewed);
    if (second.status === 401) throw this.#turnedAway(renewed, second);
    return second;
  }

  /** Calls that fail together share one refresh. */
  async #renew(failed: Held): Promise<Held> {
    if (this.#held?.deviceId !== failed.deviceId) throw new AppError("signInNeeded");
    if (this.#held !== failed) return this.#held;
    this.#refreshing ??= this.#refresh(failed).finally(() => (this.#refreshing = undefined));
    return this.#refreshing;
  }

  async #refresh(held: Held): Promise<Held> {
    const { path, reply: schema } = accountRoutes.refresh;
    const request = jsonRequest(path, { refreshToken: held.refreshToken });
    const reply = await this.#send(request, held.address);
    if (reply.status === 401) throw this.#turnedAway(held, reply);
    const tokens = parseReply(schema, reply);
    if (this.#held !== held) throw new AppError("signInNeeded");
    return this.#keep({ ...held, ...tokens });
  }

  #turnedAway(held: Held, reply: Reply): AppError {
    // A late answer about an earlier sign-in says nothing about this one.
    if (this.#held !== held) return new AppError("signInNeeded");
    const refusal = refusalOf(reply);
    const revoked = refusal.code === "deviceRevoked" || refusal.code === "accountDeleted";
    this.status.setState({ standing: revoked ? "revoked" : "signInNeeded" });
    return revoked ? refusal : new AppError("signInNeeded");
  }
}

function jsonRequest(path: string, input: unknown, signal?: AbortSignal): Request {
  const headers = { "content-type": "application/json" };
  return { method: "POST", path, headers, body: JSON.stringify(input), signal };
}
