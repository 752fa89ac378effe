import { randomBytes } from "node:crypto";

import { sql } from "kysely";
import { onTestFinished } from "vitest";
import type { z } from "zod";

import {
  accountRoutes,
  blobRoutes,
  PASSWORD_COST,
  PIECE_BYTES,
  piecePath,
  recordRoutes,
} from "@photo-vault/core";
import type { Entry, Route } from "@photo-vault/core";

import { newId } from "../secrets.ts";
import { createServer } from "../server.ts";
import type { Server, ServerOptions } from "../server.ts";
import { clusterStorage } from "./backing.ts";

export const DAY = 24 * 3_600_000;

export const base64 = (length = 32) => randomBytes(length).toString("base64");

export const newPassword = () => ({
  proof: base64(),
  stretch: { salt: base64(16), cost: PASSWORD_COST },
  wrappedKey: base64(61),
});

export const newRecovery = () => ({ proof: base64(), wrappedKey: base64(61), unsaved: base64() });

export const phone = { name: "Phone", platform: "ios" } as const;

/** The server cannot tell real keys from random bytes, so its tests use random bytes. */
export const signUpInput = (username: string) => ({
  email: `${username}@example.com`,
  username,
  password: newPassword(),
  recovery: newRecovery(),
  identity: { boxKey: base64(), signingKey: base64() },
  device: phone,
});

/** Speaks to the server with one access token, or with none. */
export class Client {
  readonly #server: Server;
  token: string | undefined;

  constructor(server: Server, token?: string) {
    this.#server = server;
    this.token = token;
  }

  send(method: "GET" | "POST" | "PUT", url: string, payload?: object, more = {}) {
    const type = method === "PUT" ? { "content-type": "application/octet-stream" } : {};
    const authorization = this.token ? { authorization: `Bearer ${this.token}` } : {};
    const headers = { ...type, ...authorization, ...more };
    return this.#server.app.inject({ method, url, payload, headers });
  }

  /** A refusal throws as, for example, "413 overQuota". */
  async call<Input extends z.ZodType, Reply extends z.ZodType>(
    route: Route<Input, Reply>,
    input: z.input<Input>,
  ): Promise<z.output<Reply>> {
    const reply = await this.send("POST", route.path, input as object);
    if (reply.statusCode !== 200) throw new Error(`${reply.statusCode} ${reply.json().error}`);
    return reply.json();
  }

  reserve(size: number, id = newId(), video = false) {
    return this.call(blobRoutes.reserve, { blobs: [{ id, size, video }] });
  }

  async upload(bytes: Buffer, id = newId()): Promise<string> {
    const { blobs } = await this.reserve(bytes.length, id);
    for (const index of blobs[0]?.missing ?? []) {
      const piece = bytes.subarray(index * PIECE_BYTES, (index + 1) * PIECE_BYTES);
      const reply = await this.send("PUT", piecePath(id, index), piece);
      if (reply.statusCode !== 200) throw new Error(reply.body);
    }
    return id;
  }

  async push(id: string, baseVersion: number, sealed: string | null, blobIds: string[] = []) {
    const changes = [{ id, baseVersion, sealed, blobIds }];
    return (await this.call(recordRoutes.push, { changes })).results[0];
  }

  async usedBytes(): Promise<number> {
    return (await this.call(blobRoutes.usage, {})).usedBytes;
  }
}

/** The whole database as text, one sorted line a row. */
export async function everyRow({ db }: Server): Promise<string> {
  const lines = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    lines.push(...rows.map((row) => `${name} ${JSON.stringify(row)}`));
  }
  return lines.sort().join("\n");
}

export async function startServer(options: ServerOptions = {}) {
  const clock = { now: Date.UTC(2027, 0, 1) };
  const storage = options.dataDir ? {} : await clusterStorage();
  const server = await createServer({ now: () => clock.now, ...storage, ...options });
  onTestFinished(() => server.close());
  const anyone = new Client(server);

  type Account = ReturnType<typeof signUpInput>;
  const deviceOf = (account: Account, entry: Entry) =>
    Object.assign(new Client(server, entry.tokens.accessToken), {
      account,
      userId: entry.profile.id,
      deviceId: entry.deviceId,
      refreshToken: entry.tokens.refreshToken,
    });

  async function signUp(username: string) {
    const account = signUpInput(username);
    return deviceOf(account, await anyone.call(accountRoutes.signUp, account));
  }

  async function signIn({ account }: { account: Account }, formerToken?: string) {
    const input = {
      ...account,
      password: account.password.proof,
      device: { ...phone, formerToken },
    };
    return deviceOf(account, await anyone.call(accountRoutes.signIn, input));
  }

  return { server, clock, anyone, signUp, signIn };
}
