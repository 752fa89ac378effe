import { expect, test } from "vitest";

import { accountRoutes, publicIdentityOf, toBase64 } from "@photo-vault/core";

import { isUsernameFree, signIn, signOut, signUp } from "./sign-in.ts";
import { ada, startAccounts } from "./testing/accounts.ts";

test("another device gets the same key, however its keyboard spells the e-mail and password", async () => {
  const { server, newDevice } = await startAccounts();
  const [first, second] = [await newDevice(), await newDevice()];
  const sent = [];
  first.phone.network.intercept = (request, forward) => (sent.push(request.body), forward());
  const made = await signUp(first.link, ada);
  const typed = { email: " ADA@example.com", password: ada.password.normalize("NFD") };
  const got = await signIn(second.link, typed);

  expect(got.profile).toEqual(made.profile);
  expect(got.key.reveal()).toEqual(made.key.reveal());
  expect(await isUsernameFree(second.link, "Ada")).toBe(false);
  const user = await server.db.selectFrom("users").selectAll().executeTakeFirst();
  expect(await publicIdentityOf(got.key)).toEqual({
    boxKey: user.box_key,
    signingKey: user.signing_key,
  });
  for (const secret of [ada.password, toBase64(made.key.reveal())]) {
    expect(sent.join()).not.toContain(secret);
    expect(first.phone.holds(secret)).toBe(false);
  }
});

test.each([
  [{ email: "ada@example" }, "badEmail"],
  [{ password: "123456789" }, "shortPassword"],
  [{ password: "🔑🔑🔑🔑🔑" }, "shortPassword"],
  [{ username: "ädä" }, "badUsername"],
])("sign-up refuses %o before it asks the server", async (change, code) => {
  const { phone, link } = await (await startAccounts()).newDevice();
  await expect(signUp(link, { ...ada, ...change })).rejects.toThrow(code);
  expect(phone.network.log).toEqual([]);
});

test("a wrong password or another account leaves the device as it was", async () => {
  const { newDevice } = await startAccounts();
  const bo = { ...ada, email: "bo@example.com", username: "bob" };
  await signUp((await newDevice()).link, bo);
  const { link } = await newDevice();
  const { profile } = await signUp(link, ada);

  await expect(signIn(link, { ...ada, password: "wrong" })).rejects.toThrow("wrongPassword");
  await expect(signIn(link, bo, profile.id)).rejects.toThrow("wrongAccount");
  expect((await link.call(accountRoutes.me, {})).profile).toEqual(profile);
});

test("a server cannot make the password cheaper to guess", async () => {
  const { phone, link } = await (await startAccounts()).newDevice();
  phone.network.rewrite(accountRoutes.stretch.path, ({ salt, cost }) => ({
    salt,
    cost: { ...cost, memoryKiB: 8 },
  }));
  await expect(signIn(link, ada)).rejects.toThrow("badReply");
  expect(phone.network.log).toEqual([`POST ${accountRoutes.stretch.path}`]);
});

test("offline, sign-in names the cause and sign-out still drops the tokens", async () => {
  const { newDevice, relaunch } = await startAccounts();
  const { phone, link } = await newDevice();
  await signUp(link, ada);
  phone.network.goOffline();
  await expect(signIn(link, ada)).rejects.toThrow("offline");
  await signOut(link);
  expect((await relaunch(phone)).status.getState().standing).toBe("signedOut");
});
