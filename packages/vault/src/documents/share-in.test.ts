import { expect, test, vi } from "vitest";

import { AppError, readAll } from "@photo-vault/core";
import { makeJpeg } from "@photo-vault/test-kit";

import { ShareIn } from "./share-in.ts";
import { decoyPin, fileOf, launch, pin } from "./testing/demo.ts";

const photo = makeJpeg({ seed: 1 });
const shared = (name, bytes = photo) => ({ ...fileOf(name, bytes), release: vi.fn<() => void>() });
const namesIn = ({ entries }) => entries.map(({ files }) => files[0].name).sort();

test("files shared while locked are sealed at once, outlast a kill, and import whole", async () => {
  const { engine, setUp, phone } = await launch();
  await setUp();
  engine.lock();
  const file = shared("Straße 東京.jpg");
  await new ShareIn(engine).receive([file]);
  expect(file.release).toHaveBeenCalledOnce();
  expect([phone.holds("Straße"), phone.holds(photo.subarray(-64))]).toEqual([false, false]);

  phone.restart();
  const again = await launch(phone);
  await again.engine.unlock(pin);
  const [shareIn, vault] = [new ShareIn(again.engine), again.vault()];
  const { entries } = await shareIn.list(vault);
  const [row] = await vault.imports.fromInbox(entries, { albumId: "imported" });
  await shareIn.discard(vault, entries);

  const item = await vault.items.get(row.itemId);
  expect(item.name).toBe("Straße 東京.jpg");
  expect(Buffer.from(await readAll(vault.items.open(item, item.parts[0]))).equals(photo)).toBe(
    true,
  );
  expect(namesIn(await shareIn.list(vault))).toEqual([]);
});

test("a bad file stops no other, and the decoy sees neither kind", async () => {
  const { engine, setUp, vault } = await launch();
  await setUp();
  engine.lock();
  const shareIn = new ShareIn(engine);
  const gone = { name: "gone.pdf", open: () => Promise.reject(new AppError("unreadable")) };
  await shareIn.receive([
    shared("empty.jpg", new Uint8Array()),
    gone,
    shared("a.jpg"),
    shared("b.jpg"),
  ]);

  await engine.unlock(decoyPin);
  expect(await shareIn.list(vault())).toEqual({ entries: [], arriving: 0, refused: [] });
  engine.lock();
  await engine.unlock(pin);

  const waiting = await shareIn.list(vault());
  expect(namesIn(waiting)).toEqual(["a.jpg", "b.jpg"]);
  expect(Object.fromEntries(waiting.refused.map(({ name, error }) => [name, error]))).toEqual({
    "empty.jpg": "emptyFile",
    "gone.pdf": "unreadable",
  });
});

test("on a new device, files wait for the first vault", async () => {
  const { engine, setUp, vault } = await launch();
  const shareIn = new ShareIn(engine);
  const receiving = shareIn.receive([shared("a.jpg")]);
  await setUp();
  await receiving;
  expect(namesIn(await shareIn.list(vault()))).toEqual(["a.jpg"]);
});

test("with a full disk the temporary copy is kept", async () => {
  const { engine, setUp, vault, phone } = await launch();
  await setUp();
  phone.disk.capacity = 0;
  const [shareIn, file] = [new ShareIn(engine), shared("a.jpg")];
  await shareIn.receive([file]);
  expect((await shareIn.list(vault())).refused).toEqual([{ name: "a.jpg", error: "diskFull" }]);
  expect(file.release).not.toHaveBeenCalled();
});
