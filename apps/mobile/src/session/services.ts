import { ChatHost, LocalPush } from "@photo-vault/chat";
import { Reminders, ShareIn } from "@photo-vault/vault";
import type { Engine } from "@photo-vault/vault";

import { createAlarms } from "../device/alarms";
import { listenForSharedFiles } from "../device/shared-files";
import { i18n, showError } from "../kit";
import { chatNotices } from "./chat-notices";
import { getEngine } from "./engine";

function start(engine: Engine) {
  const alarms = createAlarms(() =>
    i18n.t("notification", { ns: "documents", returnObjects: true }),
  );
  const shareIn = new ShareIn(engine);
  listenForSharedFiles((files) => void shareIn.receive(files).catch(showError)).catch(showError);
  const chat = new ChatHost(engine, new LocalPush(), chatNotices);
  return { alarms, chat, reminders: new Reminders(engine, alarms), shareIn };
}

let started: ReturnType<typeof start> | undefined;

/** What runs for the whole launch, locked or not. The first call starts it. */
export const services = () => (started ??= start(getEngine()));
