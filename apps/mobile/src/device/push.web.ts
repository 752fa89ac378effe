import type { MessageNotices } from "./types";

const tag = "messages";

let ofPage: Notification | undefined;

const isAllowed = () => "Notification" in globalThis && Notification.permission === "granted";

export const messageNotices: MessageNotices = {
  async show({ title, body }) {
    if (!isAllowed()) return;
    // Browsers on Android notify only through a service worker.
    const worker = await navigator.serviceWorker.getRegistration();
    if (worker?.active) await worker.showNotification(title, { body, tag });
    else ofPage = new Notification(title, { body, tag });
  },

  async clear() {
    if (!isAllowed()) return;
    ofPage?.close();
    const worker = await navigator.serviceWorker.getRegistration();
    for (const shown of (await worker?.getNotifications({ tag })) ?? []) shown.close();
  },
};
