import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expect, test } from "vitest";

import { runCli, tempFolder } from "./testing/process.ts";

test("serves health and the web build, names a busy port, and stops cleanly", async () => {
  const folder = await tempFolder();
  const settings = { VAULT_DATA_DIR: join(folder, "my däta"), VAULT_WEB_DIR: join(folder, "web") };
  await mkdir(settings.VAULT_WEB_DIR);
  await writeFile(join(settings.VAULT_WEB_DIR, "index.html"), "<title>Vault</title>");
  await writeFile(join(settings.VAULT_WEB_DIR, "codec.wasm"), "");
  const server = runCli(settings);
  const url = await server.url();

  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:/u);
  expect(await (await fetch(`${url}/health`)).json()).toEqual({ ok: true });
  const page = await fetch(url);
  expect(await page.text()).toContain("Vault");
  expect(page.headers.get("content-security-policy")).toContain("default-src 'none'");
  expect((await fetch(`${url}/codec.wasm`)).headers.get("content-type")).toBe("application/wasm");
  expect((await fetch(`${url}/stream/1`)).status).toBe(404);

  const { port } = new URL(url);
  expect(await runCli({ VAULT_DATA_DIR: join(folder, "other"), PORT: port }).ended()).toEqual({
    status: 1,
    errors: `Port ${port} is in use. Set PORT to another, or to 0 for any.\n`,
  });
  server.child.kill("SIGTERM");
  expect(await server.ended()).toEqual({ status: 0, errors: "" });
});

test("names the setting or folder that it cannot use", async () => {
  const file = join(await tempFolder(), "file");
  await writeFile(file, "");
  const errorsOf = async (...run) => (await runCli(...run).ended()).errors;

  expect(await errorsOf({ VAULT_DATA_DIR: file })).toContain(`Cannot use the data folder ${file}`);
  expect(await errorsOf({ PORT: "eighty", PUBLIC_URL: "http://vault.example.com" })).toBe(
    "PORT must be a whole number from 0 to 65535.\nPUBLIC_URL must be an https:// address.\n",
  );
  expect(await errorsOf({ S3_BUCKET: "vault" })).toContain("S3_ACCESS_KEY_ID is needed");
  expect(await errorsOf({}, "--nonsense")).toContain("--nonsense");
});

test("prints its help and version", async () => {
  expect(await runCli({}, "--help").printed).toContain("VAULT_DATA_DIR");
  expect(await runCli({}, "--version").printed).toMatch(/^\d+\.\d+\.\d+\n$/u);
});
