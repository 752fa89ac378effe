import { AppError } from "@photo-vault/core";

const LOOPBACK = /^(?:localhost|127(?:\.\d{1,3}){3}|\[::1\])$/u;

/** The origin of a typed server address. A bare host means HTTPS. */
export function parseAddress(text: string, development: boolean): string {
  const typed = text.trim();
  let url: URL;
  try {
    url = new URL(typed.includes("://") ? typed : `https://${typed}`);
  } catch (cause) {
    throw new AppError("badAddress", { cause });
  }
  if (!/^https?:$/u.test(url.protocol) || url.username || url.pathname !== "/") {
    throw new AppError("badAddress");
  }
  if (url.protocol === "http:" && !development && !LOOPBACK.test(url.hostname)) {
    throw new AppError("insecureAddress");
  }
  return url.origin;
}
