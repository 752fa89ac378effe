import type { AlarmAccess } from "@photo-vault/vault";

import type { AlarmWords, DeviceAlarms } from "./types";

const STORAGE_KEY = "alarms";
/** A long timer would stand still while the computer sleeps. */
const CHECK_MS = 20_000;

const accessNames = { default: "notAsked", denied: "denied", granted: "granted" } as const;

const access = async (): Promise<AlarmAccess> =>
  "Notification" in globalThis ? accessNames[Notification.permission] : "unavailable";

const pending = () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "[]") as number[];

function store(times: readonly number[]): void {
  if (times.length === 0) localStorage.removeItem(STORAGE_KEY);
  else localStorage.setItem(STORAGE_KEY, JSON.stringify(times));
}

async function show({ title, body }: AlarmWords) {
  // Browsers on Android notify only through a service worker.
  const worker = await navigator.serviceWorker.getRegistration();
  const options = { body, tag: STORAGE_KEY };
  return worker?.active
    ? worker.showNotification(title, options)
    : new Notification(title, options);
}

/** A browser has no alarms of its own: one rings while the app is open, or else when it next opens. */
export function createAlarms(words: () => AlarmWords): DeviceAlarms {
  function ringIfDue(): void {
    const later = pending().filter((time) => time > Date.now());
    if (later.length === pending().length) return;
    store(later);
    // With the permission gone, the banner in Documents is all that is left to say.
    show(words()).catch(() => {});
  }

  setInterval(ringIfDue, CHECK_MS);

  return {
    access,

    async request() {
      if ("Notification" in globalThis) await Notification.requestPermission();
      return access();
    },

    async replace(times) {
      ringIfDue();
      store(times);
    },
  };
}
