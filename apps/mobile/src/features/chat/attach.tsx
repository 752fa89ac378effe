import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";

import type { Chat, Contact } from "@photo-vault/chat";
import { AppError, limits, withOpen } from "@photo-vault/core";
import { openOriginal, outgoingFiles } from "@photo-vault/vault";
import type { OpenVault, Section } from "@photo-vault/vault";

import { chooseOption, i18n } from "../../kit";
import { pickItems } from "../../session/library";
import { nameOf } from "./Avatar";
import { askAndSend } from "./SendSheet";

interface Sending {
  vault: OpenVault;
  chat: Chat;
  contact: Contact;
  replyToId?: string | null;
}

const MOST_AT_ONCE = 30;
const t = i18n.getFixedT(null, "chat");

/** Answers whether everything was queued. */
export async function sendItems(sending: Sending, itemIds: readonly string[]): Promise<boolean> {
  const { vault, chat, contact, replyToId } = sending;
  const sender = (id: string) => async (clean: boolean) => {
    const item = await vault.items.get(id);
    const [shown] = item.parts;
    if (shown.size > limits.attachmentBytes) throw new AppError("attachmentTooLarge");
    // This downloads an offloaded item.
    await withOpen(openOriginal(vault, item, shown), async () => {});
    const [file] = await outgoingFiles(vault, { ...item, parts: [shown] }, { clean });
    await chat.composer.sendFile(contact.id, file, { replyToId });
  };
  return askAndSend(nameOf(contact), itemIds.map(sender));
}

async function choose(vault: OpenVault, source: Section): Promise<string[] | null> {
  const question = { title: t(`attach.${source}`), action: i18n.t("continue") };
  return pickItems({ ...question, section: source, max: MOST_AT_ONCE });
}

export async function attach(sending: Sending): Promise<boolean> {
  const source = await chooseOption({
    title: t("attach.title"),
    options: [
      { value: "photos", icon: Images, label: t("attach.photos"), testID: "attach-photos" },
      {
        value: "documents",
        icon: FileText,
        label: t("attach.documents"),
        testID: "attach-documents",
      },
    ] as const,
  });
  const itemIds = source && (await choose(sending.vault, source));
  return itemIds ? sendItems(sending, itemIds) : false;
}
