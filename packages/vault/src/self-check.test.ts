import { expect, test } from "vitest";

import { flipBit, nodeCrypto, Phone } from "@photo-vault/test-kit";

import { runCheck } from "./self-check.ts";

const run = (phone, name) => runCheck(phone.ports, name, new AbortController().signal);
const withCrypto = (faults) => new Phone({ ports: { crypto: { ...nodeCrypto, ...faults } } });

test.each(["encryption", "hashing", "stretching", "publicKeys", "flushing"])(
  "%s passes on a sound device",
  async (name) => {
    const phone = withCrypto({});
    expect(await run(phone, name)).toBe("passed");
    expect(phone.disk.paths()).toEqual([]);
  },
);

test("wrong bytes, an accepted short tag and a missing flush are each found", async () => {
  const encrypt = async (...input) => flipBit(await nodeCrypto.encrypt(...input), 0);
  expect(await run(withCrypto({ encrypt }), "encryption")).toBe("failed");
  expect(await run(withCrypto({ decrypt: async () => new Uint8Array(16) }), "encryption")).toBe(
    "failed",
  );
  expect(await run(withCrypto({ argon2id: async () => new Uint8Array(32) }), "stretching")).toBe(
    "failed",
  );
  const phone = new Phone();
  phone.disk.canFlush = false;
  expect(await run(phone, "flushing")).toBe("unavailable");
});

test.each([
  [1, "passed"],
  [-1, "failed"],
  [0.2, "notFlat"],
  [NaN, "unavailable"],
])("a phone lying screen up that reads z = %d: %s", async (z, result) => {
  const phone = new Phone();
  const checking = run(phone, "sensor");
  phone.motion.hold({ z }, 100);
  await phone.clock.advance(2000);
  expect(await checking).toBe(result);
  expect(phone.motion.listeners.size).toBe(0);
});
