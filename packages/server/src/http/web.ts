import { sep } from "node:path";

import serveFolder from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** The app's browser build. It keeps no screen in the address, so every other path is a 404. */
export async function serveWebBuild(app: FastifyInstance, root: string): Promise<void> {
  await app.register(serveFolder, {
    root,
    cacheControl: false,
    setHeaders(reply, path) {
      const namedByHash = path.includes(`${sep}_expo${sep}static${sep}`);
      reply.header("cache-control", namedByHash ? "max-age=31536000, immutable" : "no-cache");
    },
  });
}
