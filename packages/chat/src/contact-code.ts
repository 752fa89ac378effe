import { AppError, deriveKey, fromText, personSchema } from "@photo-vault/core";
import type { Person } from "@photo-vault/core";

const PREFIX = "photo-vault/contact/1";

/** The text of a QR code. It is no link, so that no other app sends it anywhere. */
export const contactCode = ({ id, username, boxKey, signingKey }: Person) =>
  [PREFIX, username, id, boxKey, signingKey].join(" ");

export function parseContactCode(code: string): Person {
  const [prefix, username, id, boxKey, signingKey] = code.split(" ");
  const { data } = personSchema.safeParse({ id, username, boxKey, signingKey });
  if (prefix !== PREFIX || !data) throw new AppError("notAContactCode");
  return data;
}

/** Forty digits that two people can read to each other in place of a scan. */
export function safetyCode(person: Person): string {
  const digest = new DataView(deriveKey(fromText(contactCode(person)), "safety-code/1").buffer);
  const group = (index: number) => String(digest.getUint32(index * 4) % 100_000).padStart(5, "0");
  return [0, 4].map((first) => [0, 1, 2, 3].map((n) => group(first + n)).join(" ")).join("\n");
}
