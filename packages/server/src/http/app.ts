import type { IncomingHttpHeaders } from "node:http";

import helmet from "@fastify/helmet";
import Fastify from "fastify";
import type { FastifyError, FastifyInstance } from "fastify";

import { AppError, limits } from "@photo-vault/core";
import type { ErrorCode } from "@photo-vault/core";

import type { Context } from "../context.ts";

/** Only a refused token is a 401: clients answer that status by renewing theirs. */
const statuses: Partial<Record<ErrorCode, number>> = {
  accountDeleted: 401,
  deviceRevoked: 401,
  signInNeeded: 401,
  videoNeedsPlan: 402,
  forbidden: 403,
  notYourPassword: 403,
  suspended: 403,
  wrongPassword: 403,
  wrongRecoveryKey: 403,
  notFound: 404,
  emailTaken: 409,
  usernameTaken: 409,
  overQuota: 413,
  rateLimited: 429,
};

const self = "'self'";
const ownData = [self, "blob:", "data:"];
const directives = {
  defaultSrc: ["'none'"],
  scriptSrc: [self, "'wasm-unsafe-eval'"],
  // React Native for Web writes its styles into the page.
  styleSrc: [self, "'unsafe-inline'"],
  connectSrc: ownData,
  fontSrc: ownData,
  imgSrc: ownData,
  mediaSrc: ownData,
  workerSrc: [self],
  frameSrc: [self],
  manifestSrc: [self],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: [self],
};

/** Local mode refuses whatever came through a proxy, or from a page whose own name points at loopback. */
export function isAllowedIn(context: Context, headers: IncomingHttpHeaders): boolean {
  if (!context.local) return true;
  const proxied = Object.keys(headers).some((name) =>
    /^(?:forwarded|via|x-forwarded-.*|x-real-ip)$/u.test(name),
  );
  return !proxied && /^(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/iu.test(headers.host ?? "");
}

export async function createApp(context: Context, proxyHops: number): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: limits.jsonBytes,
    requestTimeout: 15 * 60_000,
    trustProxy: (_address, hop) => hop < proxyHops,
  });
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives },
    strictTransportSecurity: !context.local,
  });
  // Another site's page can post plain text here without asking first. It cannot post JSON.
  app.removeContentTypeParser("text/plain");

  app.addHook("onRequest", async (request, reply) => {
    if (!isAllowedIn(context, request.headers)) throw new AppError("forbidden");
    if (request.url.startsWith("/api/")) reply.header("cache-control", "no-store");
  });
  app.setNotFoundHandler(() => {
    throw new AppError("notFound");
  });
  app.setErrorHandler((error: FastifyError | AppError, request, reply) => {
    if (error instanceof AppError) {
      return reply.code(statuses[error.code] ?? 400).send({ error: error.code });
    }
    if ((error.statusCode ?? 500) < 500 || request.raw.readableAborted) {
      return reply.code(400).send({ error: "badRequest" });
    }
    context.logFault(error);
    return reply.code(500).send({ error: "serverFault" });
  });

  app.get("/health", async () => {
    await context.db.selectFrom("settings").select("name").limit(1).execute();
    return { ok: true };
  });
  return app;
}
