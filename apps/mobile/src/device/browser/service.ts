import { AppError } from "@photo-vault/core";

import type { PageMessage } from "./service-messages";

let connecting: Promise<void> | undefined;

const tell = (worker: ServiceWorker | null, message: PageMessage) => worker?.postMessage(message);

async function connect(): Promise<void> {
  const { serviceWorker } = navigator;
  if (serviceWorker.controller) return;
  await serviceWorker.register("/service-worker.js");
  const { active } = await serviceWorker.ready;
  // On the first visit, and after a forced reload, the page starts without its service worker.
  await new Promise((resolve) => {
    serviceWorker.addEventListener("controllerchange", resolve, { once: true });
    tell(active, "claim");
  });
}

/** Resolves once this page's requests go through the service worker. Throws `unavailable`. */
export function serviceReady(): Promise<void> {
  return (connecting ??= connect().catch((cause: unknown) => {
    connecting = undefined;
    throw new AppError("unavailable", { cause });
  }));
}

/** Has the app's files kept for a start without the server. */
export async function keepForOffline(): Promise<void> {
  await serviceReady();
  const loads = new PerformanceObserver((entries) => {
    // A file that came through the service worker is kept already.
    const missed = (entries.getEntries() as PerformanceResourceTiming[]).filter(
      ({ workerStart }) => workerStart === 0,
    );
    const loaded = missed.map(({ name }) => name).filter((name) => !name.startsWith("blob:"));
    if (loaded.length > 0) tell(navigator.serviceWorker.controller, { loaded });
  });
  loads.observe({ type: "resource", buffered: true });
  tell(navigator.serviceWorker.controller, { loaded: [] });
}
