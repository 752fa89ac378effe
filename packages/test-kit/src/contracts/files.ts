import { readAll, withOpen } from "@photo-vault/core";
import type { Files } from "@photo-vault/vault";

import { failsWith, holds, pattern, same, uniqueName } from "./check.ts";
import type { Contract } from "./check.ts";

async function write(files: Files, pieces: Uint8Array[], path = `${uniqueName()}/deep/file`) {
  await withOpen(files.create(path), async (sink) => {
    for (const piece of pieces) await sink.write(piece);
  });
  return path;
}

export const filesContract: Contract<Files> = {
  async "appends, and makes missing folders"(files) {
    const bytes = pattern(70_000);
    const path = await write(files, [bytes.slice(0, 5), new Uint8Array(), bytes.subarray(5)]);
    await files.flush([path]);
    same(await readAll(files.open(path)), pattern(70_000));
  },

  async "replaces a longer file, with nothing too"(files) {
    const path = await write(files, [pattern(100)]);
    same(await readAll(files.open(await write(files, [pattern(3)], path))), pattern(3));
    same(await readAll(files.open(await write(files, [], path))), new Uint8Array());
  },

  async "serves overlapping reads, short only at the end"(files) {
    const bytes = pattern(5000);
    await withOpen(files.open(await write(files, [bytes.slice()])), async (source) => {
      const starts = [4000, 0, 4990, 17, 5000, 6000];
      same(source.size, 5000);
      same(
        await Promise.all(starts.map((start) => source.read(start, 100))),
        starts.map((start) => bytes.slice(start, start + 100)),
      );
    });
  },

  async "lets two readers open one file"(files) {
    const path = await write(files, [pattern(50)]);
    await withOpen(files.open(path), async (first) => {
      same(await readAll(files.open(path)), pattern(50));
      same(await first.read(0, 50), pattern(50));
    });
  },

  async "names a missing file"(files) {
    await failsWith("notFound", files.open(`${uniqueName()}/file`));
  },

  async "removes a file or a folder, and nothing that is named alike"(files) {
    const folder = uniqueName();
    for (const path of ["/a", "/ab", "/inner/b", "2/a"]) {
      await write(files, [pattern(1)], folder + path);
    }
    await files.remove(`${folder}/a`);
    await failsWith("notFound", files.open(`${folder}/a`));
    same(await readAll(files.open(`${folder}/ab`)), pattern(1));
    await files.remove(folder);
    await files.remove(folder);
    await files.remove(`${folder}/inner/b`);
    await failsWith("notFound", files.open(`${folder}/inner/b`));
    same(await readAll(files.open(`${folder}2/a`)), pattern(1));
  },

  async "sweeps no stored file, and reports free space"(files) {
    const path = await write(files, [pattern(9)]);
    await files.sweepTemporary();
    same(await readAll(files.open(path)), pattern(9));
    holds((await files.freeBytes()) > 0, "some space is free");
  },
};
