import { execFile } from "node:child_process";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

import { expect, onTestFinished, test } from "vitest";

import { openChat } from "@photo-vault/chat";
import { sourceOf } from "@photo-vault/core";
import { Device, makeJpeg, startServer } from "@photo-vault/test-kit";

import { tempFolder } from "../testing/process.ts";

const moderator =
  (dataDir) =>
  async (...args) => {
    const command = [join(import.meta.dirname, "../cli.ts"), "moderate", ...args];
    const options = { env: { VAULT_DATA_DIR: dataDir } };
    return (await promisify(execFile)(process.execPath, command, options)).stdout;
  };

test("a moderator sees what the reporter attached, resolves it and suspends", async () => {
  const dataDir = await tempFolder();
  await using server = await startServer({ dataDir });
  const moderate = moderator(dataDir);
  const devices = [await Device.signUp(server, "ada"), await Device.signUp(server, "eve")];
  onTestFinished(() => devices.forEach(({ engine }) => engine.lock()));
  const [ada, eve] = await Promise.all(devices.map(({ vault }) => openChat(vault)));
  const bytes = makeJpeg({ seed: 3 });
  await eve.contacts.add("ada");
  await eve.composer.sendText(ada.myId, "Kept private");
  await eve.composer.sendText(ada.myId, "Buy\u001B[2J\nnow");
  await eve.composer.sendFile(ada.myId, { name: "ad.jpg", open: async () => sourceOf(bytes) });
  for (const chat of [eve, ada]) await chat.sync();

  const [kept, text, photo] = (await ada.history.page(eve.myId, 3)).messages;
  await ada.report(eve.myId, { reason: "other", note: "Rude", message: kept });
  await ada.report(eve.myId, { reason: "spam", note: "", message: text, attach: true });
  await ada.report(eve.myId, { reason: "illegal", note: "", message: photo, attach: true });
  await eve.composer.delete(photo.id);
  await eve.sync();

  const listed = await moderate("reports");
  expect(listed).toContain('ada reports eve: other\n  note: "Rude"');
  expect(listed).toContain(String.raw`message: "Buy\u001b[2J\nnow"`);
  expect(listed).not.toContain("Kept private");
  const [, id] = /(\w+) .*\n.*illegal/u.exec(listed);
  await moderate("save", id, join(dataDir, "saved.jpg"));
  expect(Buffer.compare(await readFile(join(dataDir, "saved.jpg")), bytes)).toBe(0);

  await moderate("resolve", id, "actioned");
  expect(await moderate("reports")).not.toContain(id);
  expect(await server.db.selectFrom("blobs").selectAll().execute()).toEqual([]);

  await moderate("suspend", "eve");
  await expect(eve.contacts.add("ada")).rejects.toThrow("suspended");
  await moderate("restore", "eve");
  expect(await eve.contacts.add("ada")).toBe(ada.myId);
  await expect(moderate("suspend", "nobody")).rejects.toThrow("Nobody has the username");
});

test("a wrong data folder is named, not made", async () => {
  const moderate = moderator(join(await tempFolder(), "typo"));
  await expect(moderate("reports")).rejects.toThrow("Check VAULT_DATA_DIR");
});
