// The service worker. It holds no key, and stores nothing but the app's own files.
import { STREAM_PATH } from "../browser/service-messages";
import type { PageMessage } from "../browser/service-messages";
import { answerAppFile, isAppFile, keepAppFiles } from "./service-app-files";
import { service } from "./service-scope";
import { answerStream, takePiece } from "./service-streams";

service.addEventListener("install", () => void service.skipWaiting());

service.addEventListener<PageMessage>("message", (event) => {
  const { data } = event;
  if (data === "claim") event.waitUntil(service.clients.claim());
  else if ("loaded" in data) event.waitUntil(keepAppFiles(data.loaded).catch(() => {}));
  else takePiece(data);
});

service.addEventListener("fetch", (event) => {
  const { method, url, headers } = event.request;
  const { pathname } = new URL(url);
  if (pathname.startsWith(STREAM_PATH)) {
    event.respondWith(answerStream(pathname.slice(STREAM_PATH.length), headers.get("Range")));
  } else if (method === "GET" && isAppFile(url)) {
    event.respondWith(answerAppFile(event));
  }
});
