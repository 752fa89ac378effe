import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";

/**
 * The other end of the network contract, on loopback. /echo returns the body with the status in
 * `x-status`, /cut breaks off its answer, and /silent never answers.
 */
export async function startEchoServer() {
  const server = createServer(async (request, response) => {
    const body = await buffer(request).catch(() => "");
    for (const what of ["origin", "headers", "methods"]) {
      response.setHeader(`access-control-allow-${what}`, "*");
    }
    if (request.method === "OPTIONS") response.end();
    else if (request.url === "/echo") {
      response.writeHead(Number(request.headers["x-status"] ?? 200)).end(body);
    } else if (request.url === "/cut") {
      response.writeHead(200, { "content-length": 100 }).write("half", () => response.destroy());
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
