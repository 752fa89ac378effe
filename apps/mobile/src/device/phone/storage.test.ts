import { describe, expect, test } from "vitest";

import { withOpen } from "@photo-vault/core";
import { platforms, seededBytes } from "@photo-vault/test-kit";

import { launch, newHandset } from "../testing/launch";

const write = (files, path) => withOpen(files.create(path), (sink) => sink.write(seededBytes(9)));

describe.each(platforms)("storage on %s", (platform) => {
  test("flushes a file with every folder above it", async () => {
    const { handset, ports } = await launch(newHandset(platform));
    await write(ports.files, "slot/a");
    await ports.files.flush(["slot/a"]);
    expect([...handset.flushed].sort()).toEqual([
      "Documents",
      "Documents/vault",
      "Documents/vault/files",
      "Documents/vault/files/slot",
      "Documents/vault/files/slot/a",
    ]);
  });

  test.each(["absent", "failing"])("cannot flush with the module %s", async (nativeModule) => {
    const { ports } = await launch(newHandset(platform, { nativeModule }));
    await write(ports.files, "a");
    await expect(ports.files.flush(["a"])).rejects.toMatchObject({ code: "unavailable" });
  });

  test("names a full disk, in whatever language the system does", async () => {
    const { handset, ports } = await launch(newHandset(platform));
    const db = await ports.databases.open("a");
    const sink = await ports.files.create("early");
    handset.diskFull = true;
    const full = { code: "diskFull" };
    await expect(sink.write(seededBytes(9))).rejects.toMatchObject(full);
    await expect(write(ports.files, "late")).rejects.toMatchObject(full);
    await expect(db.commit([["CREATE TABLE t (a)"]])).rejects.toMatchObject(full);
    await Promise.all([sink.close(), db.close()]);
  });

  test("commits with a full flush", async () => {
    const { ports } = await launch(newHandset(platform));
    await withOpen(ports.databases.open("a"), async (db) => {
      expect(await db.query("PRAGMA synchronous")).toEqual([{ synchronous: 2 }]);
      expect(await db.query("PRAGMA fullfsync")).toEqual([{ fullfsync: 1 }]);
    });
  });

  test("releases the guarded secret only to a user who agrees", async () => {
    const { handset, ports } = await launch(newHandset(platform));
    const { biometric } = ports.secrets;
    await biometric.set("wrap", "Unlock");
    expect(await biometric.get("Unlock")).toBe("wrap");
    handset.userAgrees = false;
    await expect(biometric.get("Unlock")).rejects.toMatchObject({ code: "cancelled" });
    await biometric.remove();
    expect(await biometric.get("Unlock")).toBeNull();
  });
});

test("iOS keeps the folder of files and databases out of backups", async () => {
  const { handset } = await launch(newHandset("ios"));
  expect([...handset.notBackedUp]).toEqual(["Documents/vault"]);
});

test("hashing a long file lets timers run between its chunks", async () => {
  const { ports } = await launch(newHandset("ios"));
  const chunk = new Uint8Array(1024 ** 2);
  const hasher = ports.crypto.createSha256(Infinity);
  let fired = false;
  setTimeout(() => (fired = true), 0);
  for (let chunks = 0; chunks < 1000 && !fired; chunks++) await hasher.update(chunk);
  expect(fired).toBe(true);
});
