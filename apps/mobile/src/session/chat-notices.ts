import pLimit from "p-limit";

import type { Message, Notices } from "@photo-vault/chat";

import { messageNotices } from "../device/push";
import { i18n } from "../kit";

const t = i18n.getFixedT(null, "chat");

/** One line that stands for a message. */
export function summaryOf({ kind, text, oneTime }: Message): string {
  if (oneTime) return t("oneTime.title");
  return kind === "text" ? text.slice(0, 200).replace(/\s+/gu, " ") : t(`kinds.${kind}`);
}

/** In order, so that a lock's clearing comes after a preview that was on its way. */
const inTurn = pLimit(1);

// The unread count still tells of a message whose notification failed.
const quietly = (work: () => Promise<void>) => void inTurn(work).catch(() => {});

export const chatNotices: Notices = {
  show(preview) {
    const words = preview
      ? { title: preview.username, body: summaryOf(preview.message) }
      : { title: t("notifications.generic"), body: "" };
    quietly(() => messageNotices.show(words, t("notifications.channel")));
  },
  clear: () => quietly(messageNotices.clear),
};
