import {
  accountRoutes,
  AppError,
  deviceRoutes,
  KEY_BYTES,
  parseInput,
  passwordCredential,
  publicIdentityOf,
  SecretKey,
  signInForm,
  signUpForm,
} from "@photo-vault/core";
import type { NewDevice, Profile, SignInForm, SignUpForm } from "@photo-vault/core";

import { makePassword, makeRecovery } from "./credentials.ts";
import type { ServerLink } from "./server-link.ts";

export interface SignedIn {
  profile: Profile;
  /** The account key. The caller wraps it with the PIN, and destroys it. */
  key: SecretKey;
}

function thisDevice(link: ServerLink): NewDevice {
  const { name, platform } = link.ports.device;
  const shortName = Array.from(name.replace(/\p{Cc}/gu, " ")).slice(0, 100);
  return { name: shortName.join(""), platform, formerToken: link.formerToken() };
}

export async function isUsernameFree(link: ServerLink, username: string): Promise<boolean> {
  return (await link.call(accountRoutes.checkUsername, { username })).available;
}

export async function signUp(link: ServerLink, form: SignUpForm): Promise<SignedIn> {
  const { email, password, username } = parseInput(signUpForm, form);
  const { crypto } = link.ports;
  const key = new SecretKey(crypto, crypto.randomBytes(KEY_BYTES));
  const entry = await link.call(accountRoutes.signUp, {
    email,
    username,
    password: await makePassword(crypto, key, password),
    recovery: await makeRecovery(crypto, key),
    identity: await publicIdentityOf(key),
    device: thisDevice(link),
  });
  await link.adopt(entry.deviceId, entry.tokens);
  return { profile: entry.profile, key };
}

/** With `ownerId` (a device that holds an account's data), any other account gets `wrongAccount`. */
export async function signIn(
  link: ServerLink,
  form: SignInForm,
  ownerId?: string,
): Promise<SignedIn> {
  const { email, password } = parseInput(signInForm, form);
  const stretch = await link.call(accountRoutes.stretch, { email });
  const credential = await passwordCredential(link.ports.crypto, password, stretch);
  const entry = await link.call(accountRoutes.signIn, {
    email,
    password: credential.proof,
    device: thisDevice(link),
  });
  if (ownerId !== undefined && entry.profile.id !== ownerId) throw new AppError("wrongAccount");
  const key = await credential.unwrap(entry.wrappedKey);
  await link.adopt(entry.deviceId, entry.tokens);
  return { profile: entry.profile, key };
}

/** Whether the server still takes this device. A refusal's cause lands in `link.status`. */
export function checkIn(link: ServerLink): Promise<boolean> {
  return link.call(deviceRoutes.checkIn, {}).then(
    () => true,
    () => false,
  );
}

/** Works offline too. The server then lists this device until another one signs it out. */
export async function signOut(link: ServerLink): Promise<void> {
  await link.call(accountRoutes.signOut, {}).catch(() => {});
  await link.forget();
}
