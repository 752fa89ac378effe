import { expect, onTestFinished, test, vi } from "vitest";

import { accountRoutes, limits, piecePath } from "@photo-vault/core";

import { startServer } from "../testing/harness.ts";

test.each([
  { host: "vault.example.com" },
  { host: "localhost.example.com" },
  { "x-forwarded-for": "203.0.113.7" },
  { forwarded: "for=203.0.113.7" },
])("local mode refuses a request with %o, and a public server takes it", async (headers) => {
  const statusOf = async (options) =>
    (await (await startServer(options)).anyone.send("GET", "/health", undefined, headers))
      .statusCode;
  expect(await statusOf({})).toBe(403);
  expect(await statusOf({ publicUrl: "https://vault.example.com" })).toBe(200);
});

test("a public server does not serve the browser build", async () => {
  const webDir = import.meta.dirname;
  const statusOf = async (options) =>
    (await (await startServer({ webDir, ...options })).anyone.send("GET", "/app.ts")).statusCode;
  expect(await statusOf({})).toBe(200);
  expect(await statusOf({ publicUrl: "https://vault.example.com" })).toBe(404);
});

test.each([
  ["application/json", "{"],
  ["application/json", "null"],
  ["application/json", ""],
  ["application/json", JSON.stringify({ username: "ada", more: "x".repeat(limits.jsonBytes) })],
  ["text/plain", JSON.stringify({ username: "ada" })],
  ["application/octet-stream", JSON.stringify({ username: "ada" })],
])("a bad %s body is refused by name (%#)", async (type, body) => {
  const { anyone } = await startServer();
  const { path } = accountRoutes.checkUsername;
  const reply = await anyone.send("POST", path, body, { "content-type": type });
  expect([reply.statusCode, reply.json()]).toEqual([400, { error: "badRequest" }]);
});

test("a fault is logged without what its message quotes, and the piece is not acknowledged", async () => {
  const log = vi.spyOn(console, "error").mockImplementation(() => {});
  onTestFinished(() => log.mockRestore());
  const { server, signUp } = await startServer();
  const ada = await signUp("ada");
  const { id } = (await ada.reserve(3)).blobs[0];
  server.store.put = async () => {
    throw Object.assign(new Error("no room for\nada@example.com"), { code: "ENOSPC" });
  };

  const reply = await ada.send("PUT", piecePath(id, 0), Buffer.from("abc"));
  expect([reply.statusCode, reply.json()]).toEqual([500, { error: "serverFault" }]);
  expect((await ada.reserve(3, id)).blobs[0].missing).toEqual([0]);
  expect(log.mock.calls.join()).toContain("ENOSPC");
  expect(log.mock.calls.join()).not.toMatch(/ada@|Bearer/u);
});
