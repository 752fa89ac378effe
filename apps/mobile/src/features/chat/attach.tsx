import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Images from "lucide-react-native/icons/images";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import type { StoreApi } from "zustand/vanilla";

import type { Chat, Contact } from "@photo-vault/chat";
import { AppError, limits, withOpen } from "@photo-vault/core";
import { openOriginal, outgoingFiles } from "@photo-vault/vault";
import type { OpenVault, Section } from "@photo-vault/vault";

import { chooseOption, i18n, Rows, SwitchRow, useTranslation } from "../../kit";
import { pickItems } from "../../session/library";
import { composePhoto, takeCapture } from "../../session/studio";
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

const offByDefault = { oneTime: false, moreSecure: false, inBrowser: false };

function OneTimeSwitches({ store }: { store: StoreApi<typeof offByDefault> }) {
  const { t } = useTranslation("chat");
  const choices = useStore(store);
  const names = choices.oneTime
    ? (["oneTime", "moreSecure", "inBrowser"] as const)
    : (["oneTime"] as const);
  return (
    <Rows>
      {names.map((name) => (
        <SwitchRow
          key={name}
          testID={`send-${name}`}
          label={t(`switches.${name}`)}
          detail={name === "oneTime" ? undefined : t(`switches.${name}Note`)}
          on={choices[name]}
          onChange={(on) => store.setState({ [name]: on })}
        />
      ))}
    </Rows>
  );
}

async function sendComposed({ vault, chat, contact, replyToId }: Sending, itemId: string) {
  const store = createStore(() => offByDefault);
  const extras = contact.isSelf ? undefined : <OneTimeSwitches store={store} />;
  const composed = await composePhoto(vault, itemId, { action: t("send"), extras });
  if (!composed) return false;
  const { oneTime, ...choices } = store.getState();
  const options = { replyToId, oneTime: oneTime ? choices : undefined };
  await chat.composer.sendFile(contact.id, composed.files[0], options);
  return true;
}

/** One photo goes through Photo Compose. Answers whether everything was queued. */
export async function sendItems(sending: Sending, itemIds: readonly string[]): Promise<boolean> {
  const { vault, chat, contact, replyToId } = sending;
  const [first, second] = await vault.items.rows(itemIds);
  const isPhoto = first?.type === "photo" || first?.type === "live";
  if (isPhoto && !second) return sendComposed(sending, first.id);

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

async function choose(vault: OpenVault, source: Section | "camera"): Promise<string[] | null> {
  if (source === "camera") return takeCapture({ video: true }).then((id) => (id ? [id] : null));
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
      { value: "camera", icon: Camera, label: t("attach.camera"), testID: "attach-camera" },
    ] as const,
  });
  const itemIds = source && (await choose(sending.vault, source));
  return itemIds ? sendItems(sending, itemIds) : false;
}
