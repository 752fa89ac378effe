import { expect, test } from "vitest";

import { flipBit, nodeCrypto } from "@photo-vault/test-kit";

import { fromText, toText } from "../bytes.ts";
import { openEnvelope, sealEnvelope } from "./envelope.ts";
import { publicIdentityOf } from "./identity.ts";
import { SecretKey } from "./secret-key.ts";

async function newAccount() {
  const key = new SecretKey(nodeCrypto, nodeCrypto.randomBytes(32));
  return { key, ...(await publicIdentityOf(key)) };
}

test("an envelope opens only for its recipient, from its sender, in its context", async () => {
  const [ada, bob, eve] = await Promise.all([newAccount(), newAccount(), newAccount()]);
  const envelope = await sealEnvelope(ada.key, bob, "here", fromText("hello"));
  expect(toText(await openEnvelope(bob.key, ada, "here", envelope))).toBe("hello");

  const altered = [0, 10, 70, envelope.length - 1].map((offset) => flipBit(envelope, offset));
  for (const [key, sender, context, bytes] of [
    [eve.key, ada, "here", envelope],
    [bob.key, eve, "here", envelope],
    [bob.key, ada, "there", envelope],
    [bob.key, ada, "here", envelope.subarray(0, 20)],
    ...altered.map((each) => [bob.key, ada, "here", each]),
  ]) {
    await expect(openEnvelope(key, sender, context, bytes)).rejects.toThrow("damaged");
  }
});
