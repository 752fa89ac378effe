import { sql } from "kysely";

import { AppError } from "@photo-vault/core";
import { createServer } from "@photo-vault/server";
import type { Server, ServerOptions } from "@photo-vault/server";

import { plainBytes } from "./node/bytes.ts";
import type { HttpHandler } from "./phone/network.ts";

/** Copies an in-memory server's database and blobs. Returns a function that puts the copy back. */
async function backUp({ db, pieces }: Server): Promise<() => Promise<void>> {
  const keptPieces = new Map(pieces);
  const tables = await Promise.all(
    (await db.introspection.getTables()).map(async ({ name }) => {
      const { rows } = await sql<object>`SELECT * FROM ${sql.table(name)}`.execute(db);
      return { table: sql.table(name), rows };
    }),
  );
  return () =>
    db.transaction().execute(async (transaction) => {
      await sql`PRAGMA defer_foreign_keys = ON`.execute(transaction);
      for (const { table } of tables) await sql`DELETE FROM ${table}`.execute(transaction);
      for (const { table, rows } of tables) {
        for (const row of rows) {
          const values = sql.join(Object.values(row));
          await sql`INSERT INTO ${table} VALUES (${values})`.execute(transaction);
        }
      }
      pieces.clear();
      for (const [key, bytes] of keptPieces) pieces.set(key, bytes);
    });
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server, in memory by default, reached by simulated phones with no socket. */
export async function startServer(options: ServerOptions = {}) {
  const server = await createServer(options);
  const underWay = new Set<Promise<unknown>>();
  let closed = false;

  const handle: HttpHandler = async ({ method, url, headers, body }) => {
    if (closed) throw new AppError("offline");
    const payload = body === undefined ? undefined : Buffer.from(body);
    const replying = server.app.inject({ method, url: new URL(url).pathname, headers, payload });
    const tracked = Promise.resolve(replying).finally(() => underWay.delete(tracked));
    underWay.add(tracked);
    const reply = await tracked;
    return { status: reply.statusCode, body: plainBytes(reply.rawPayload) };
  };

  async function close(): Promise<void> {
    closed = true;
    await Promise.allSettled(underWay);
    await server.close();
  }

  return {
    ...server,
    handle,
    close,
    backUp: () => backUp(server),
    /** Changes a stored piece behind the server's back. Null loses it. */
    async tamper(blobId: string, change: (bytes: Uint8Array) => Uint8Array | null, index = 0) {
      const key = await server.pieceKey(blobId, index);
      const bytes = change(new Uint8Array(server.pieces.get(key) ?? []));
      if (bytes) server.pieces.set(key, bytes);
      else server.pieces.delete(key);
    },
    [Symbol.asyncDispose]: close,
  };
}
