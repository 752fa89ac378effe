import type { KeyValue } from "@photo-vault/vault";

import { same, uniqueName } from "./check.ts";
import type { Contract } from "./check.ts";

/** For the settings and the secrets. */
export const keyValueContract: Contract<KeyValue> = {
  async "keeps the newest value of each key, an empty one too"(store) {
    const key = uniqueName();
    await store.set(`${key}.other`, "other");
    for (const value of ["first", "Größe 写真 🙂\n", "x".repeat(2000), ""]) {
      await store.set(key, value);
      same(await store.get(key), value);
    }
    same(await store.get(`${key}.other`), "other");
  },

  async "answers null for a key that is missing or removed"(store) {
    const key = uniqueName();
    same(await store.get(key), null);
    await store.set(key, "value");
    await store.remove(key);
    await store.remove(key);
    same(await store.get(key), null);
  },
};
