// Keeps a copy of the app's own program files, so that the vault opens without its server.
import type { FetchEvent } from "./service-scope";

/** From the build: the workers and what they load, which a page may first need when offline. */
declare const WORKER_FILES: string[];

const CACHE = "app";
/** Never an answer of the API, and never a stream. */
const APP_FILE = /^\/(?:$|_expo\/|assets\/|workers\/)/u;

export function isAppFile(address: string): boolean {
  const { origin, pathname } = new URL(address, location.origin);
  return origin === location.origin && APP_FILE.test(pathname);
}

/** Called by the page with what it has loaded, some of it before this worker could see it. */
export async function keepAppFiles(loaded: readonly string[]): Promise<void> {
  const cache = await caches.open(CACHE);
  for (const address of ["/", ...WORKER_FILES, ...loaded.filter(isAppFile)]) {
    if (!(await cache.match(address, { ignoreVary: true }))) await cache.add(address);
  }
}

async function store(path: string, response: Response): Promise<void> {
  const kept = await caches.match(path, { ignoreVary: true });
  if (kept && path === "/" && (await kept.text()) !== (await response.clone().text())) {
    // A new release: none of the old files may be mixed with it.
    await caches.delete(CACHE);
  } else if (kept && kept.headers.get("ETag") === response.headers.get("ETag")) {
    return;
  }
  await (await caches.open(CACHE)).put(path, response);
}

/** The server's file while it answers, and the copy otherwise. */
export async function answerAppFile(event: FetchEvent): Promise<Response> {
  const { pathname } = new URL(event.request.url);
  const response = await fetch(event.request).catch(() => undefined);
  // A full disk costs only the copy.
  if (response?.status === 200) event.waitUntil(store(pathname, response.clone()).catch(() => {}));
  return response ?? (await caches.match(pathname, { ignoreVary: true })) ?? Response.error();
}
