import { describe, expect, it } from "vitest";

import { readAll, withOpen } from "@photo-vault/core";

import { makeJpeg, Phone } from "../index.ts";

const write = (ports, path, bytes = Uint8Array.of(1, 2, 3, 4)) =>
  withOpen(ports.files.create(path), (sink) => sink.write(bytes));

describe("the simulated phone", () => {
  it("keeps unflushed files through a restart and loses them in a power cut", async () => {
    const phone = new Phone();
    await write(phone.ports, "a/flushed");
    await write(phone.ports, "a/cached");
    await phone.ports.files.flush(["a/flushed"]);

    expect(await readAll(phone.restart().files.open("a/cached"))).toHaveLength(4);
    phone.powerCut();
    expect(phone.disk.paths()).toEqual(["a/flushed"]);
  });

  it("lets a killed process change nothing, through handles and timers too", async () => {
    const phone = new Phone();
    const { ports, process } = phone;
    const db = await ports.databases.open("main");
    await db.commit([["CREATE TABLE notes (text)"]]);
    let fired = false;
    ports.clock.after(10, () => (fired = true));

    process.killAt(2);
    const insert = (text) => db.commit([["INSERT INTO notes VALUES (?)", [text]]]);
    const work = insert("first").then(() => insert("second").finally(() => write(ports, "late")));
    expect(await process.survives(work)).toBe(false);
    await phone.clock.advance(20);

    const reopened = await phone.restart().databases.open("main");
    expect(await reopened.query("SELECT text FROM notes")).toEqual([{ text: "first" }]);
    expect([fired, phone.disk.paths()]).toEqual([false, []]);
    expect([phone.holds("first"), phone.holds("second")]).toEqual([true, false]);
  });

  it("fails one chosen call, and writes past the disk's capacity", async () => {
    const phone = new Phone();
    phone.process.failAt(1, /sink\.write/u);
    await expect(write(phone.ports, "a")).rejects.toThrow("unknown");
    await write(phone.ports, "a");
    phone.disk.capacity = 6;
    await expect(write(phone.ports, "b")).rejects.toThrow("diskFull");
  });

  it("refuses more than 2,000 deletes at once on Android", async () => {
    const { gallery, ports } = new Phone({ platform: "android" });
    const bytes = makeJpeg();
    const ids = Array.from({ length: 2001 }, () => gallery.add({ name: "a.jpg", bytes }));
    await expect(ports.gallery.remove(ids)).rejects.toThrow("unknown");
    await ports.gallery.remove(ids.slice(1));
    expect([...gallery.assets.keys()]).toEqual([ids[0]]);
  });
});
