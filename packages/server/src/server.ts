import { tierQuotas, vaultEvents } from "@photo-vault/core";
import type { Tier } from "@photo-vault/core";

import { serveAccountDeletion } from "./accounts/deletion.ts";
import { serveDevices } from "./accounts/devices.ts";
import { servePasswords } from "./accounts/passwords.ts";
import { servePeople } from "./accounts/people.ts";
import { serveAccounts } from "./accounts/routes.ts";
import { serveBilling } from "./billing/routes.ts";
import { localVerifier } from "./billing/verifier.ts";
import type { ReceiptVerifier } from "./billing/verifier.ts";
import { removeDoomed } from "./blobs/deletion.ts";
import { findBlob, pieceKey } from "./blobs/pieces.ts";
import { serveBlobs } from "./blobs/routes.ts";
import { serveChat } from "./chat/routes.ts";
import type { Context } from "./context.ts";
import { createApp } from "./http/app.ts";
import { Router } from "./http/router.ts";
import { forgetOldAttempts } from "./http/throttle.ts";
import { serveWebBuild } from "./http/web.ts";
import { Hub } from "./live/hub.ts";
import { connectInProcess, serveSockets } from "./live/sockets.ts";
import type { Listener } from "./live/sockets.ts";
import { logFault } from "./log.ts";
import { serveReports } from "./moderation/routes.ts";
import { loadSecret } from "./secrets.ts";
import { serveSharing } from "./sharing/routes.ts";
import { openStorage } from "./storage.ts";
import type { StorageOptions } from "./storage.ts";
import { serveSync } from "./sync/routes.ts";

const SWEEP_MS = 60_000;

const areas = [
  serveAccounts,
  serveAccountDeletion,
  serveDevices,
  servePasswords,
  servePeople,
  serveBilling,
  serveBlobs,
  serveSync,
  serveChat,
  serveReports,
  serveSharing,
  serveSockets,
];

export interface ServerOptions extends StorageOptions {
  /** The address that devices use. Setting it ends local mode. */
  publicUrl?: string;
  /** How many proxies stand in front, for telling callers' addresses apart. */
  proxyHops?: number;
  /** The app's browser build. It is served in local mode only. */
  webDir?: string;
  /** The link to an app store. Local mode has one that charges nothing. */
  verifier?: ReceiptVerifier;
  now?: () => number;
  freeQuotaBytes?: number;
}

export type Server = Awaited<ReturnType<typeof createServer>>;

export async function createServer(options: ServerOptions = {}) {
  const { db, pool, store, pieces } = await openStorage(options);
  const now = options.now ?? Date.now;
  const local = options.publicUrl === undefined;
  const context: Context = {
    db,
    store,
    hub: new Hub(pool),
    now,
    secret: await loadSecret(db),
    local,
    verifier: options.verifier ?? (local ? localVerifier(now) : undefined),
    freeQuotaBytes: options.freeQuotaBytes ?? tierQuotas.free,
    blobReaders: [],
    sweeps: [() => forgetOldAttempts(context)],
    farewells: [],
    logFault,
  };

  const app = await createApp(context, options.proxyHops ?? 0);
  const router = new Router(app, context);
  for (const serve of areas) serve(router, context);
  if (context.local && options.webDir) await serveWebBuild(app, options.webDir);
  await app.ready();

  let sweeping = Promise.resolve();
  const sweep = () =>
    (sweeping = sweeping.then(async () => {
      for (const clean of context.sweeps) await clean().catch(logFault);
      await removeDoomed(context, Infinity);
    }));
  const timer = setInterval(sweep, SWEEP_MS).unref();
  const updateUser = (id: string) => db.updateTable("users").where("id", "=", id);

  return {
    app,
    db,
    store,
    /** The in-memory store's pieces, by `pieceKey`. */
    pieces,
    /** Runs the clean-ups that otherwise run every minute. */
    sweep,
    /** Every JSON route and socket event that it answers. */
    served: router.served,
    connect: (token: string, listener: Listener) =>
      connectInProcess(router, context, token, listener),
    async pieceKey(blobId: string, index: number): Promise<string> {
      const blob = await findBlob(db, blobId);
      if (!blob) throw new Error(`No blob has the id ${blobId}`);
      return pieceKey(blob, index);
    },
    async setQuota(userId: string, bytes: number | null): Promise<void> {
      await updateUser(userId).set({ quota_bytes: bytes }).execute();
    },
    async setTier(userId: string, tier: Tier): Promise<void> {
      await updateUser(userId).set({ tier, tier_ends_at: null }).execute();
      context.hub.send([userId], vaultEvents.planChanged, {});
    },
    /** Returns the address. Local mode listens on loopback, whatever `host` says. */
    listen: (port = 0, host = "127.0.0.1") =>
      app.listen({ port, host: context.local ? "127.0.0.1" : host }),
    /** Lets requests that are under way finish. */
    async close(): Promise<void> {
      clearInterval(timer);
      await app.close();
      await sweeping;
      await db.destroy();
    },
  };
}
