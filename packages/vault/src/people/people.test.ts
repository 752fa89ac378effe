import { expect, test } from "vitest";

import { peopleRoutes } from "@photo-vault/core";
import { Device, startServer } from "@photo-vault/test-kit";

test("a person's keys are pinned at first use, and only their own code replaces them", async () => {
  await using server = await startServer();
  const ada = await Device.signUp(server, "ada");
  const bob = await (await Device.signUp(server, "bob_smith")).vault.people.me();
  const eve = await (await Device.signUp(server, "eve")).vault.people.me();
  expect(await ada.vault.people.find(" @Bob_Smith ")).toEqual({ ...bob, verified: false });
  await expect(ada.vault.people.find("nobody")).rejects.toThrow("noSuchUser");
  expect(ada.phone.holds("bob_smith")).toBe(false);

  await ada.relaunch();
  const { people } = await ada.unlock();
  for (const forged of [{ boxKey: eve.boxKey }, { id: eve.id }]) {
    ada.phone.network.rewrite(peopleRoutes.find.path, (person) => ({ ...person, ...forged }));
    await expect(people.find("bob_smith")).rejects.toThrow("keyChanged");
  }
  await expect(people.pin({ ...eve, id: ada.userId })).rejects.toThrow("keyChanged");

  await people.verify({ ...bob, id: eve.id });
  expect(await people.find("bob_smith")).toMatchObject({ id: eve.id, verified: true });
});
