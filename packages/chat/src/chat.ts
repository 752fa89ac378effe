import { createStore } from "zustand/vanilla";

import { AppError, reportRoutes } from "@photo-vault/core";
import type { ReportReason } from "@photo-vault/core";
import { migrate } from "@photo-vault/vault";
import type { OpenVault } from "@photo-vault/vault";

import { Attachments } from "./attachments.ts";
import { chatTables, readValue, writeValue } from "./base.ts";
import type { AccountVault } from "./base.ts";
import { Composer } from "./composer.ts";
import { Contacts } from "./contacts.ts";
import { Drafts } from "./drafts.ts";
import type { VoiceDraft } from "./drafts.ts";
import { Feed } from "./feed.ts";
import { History } from "./history.ts";
import type { Message } from "./model.ts";
import { OneTimePhotos } from "./one-time.ts";
import { Outbox } from "./outbox.ts";

export type Chat = Awaited<ReturnType<typeof openChat>>;

interface Report {
  reason: ReportReason;
  note: string;
  message?: Message;
  /** Hands the moderators that message decrypted, with its attachment's key. */
  attach?: boolean;
}

function evidenceOf({ text, attachment }: Message) {
  const key = attachment?.key;
  return { text, file: key ? { id: attachment.file.id, key, name: attachment.name } : null };
}

/** Call it once an unlock. It ends at the lock. The demo and the decoy have no chat. */
export async function openChat(opened: OpenVault, onArrival?: (message: Message) => void) {
  const { account, people, slot, signal } = opened;
  if (!account || !people) throw new AppError("unavailable");
  const vault: AccountVault = { ...opened, account, people };
  await migrate(slot.db, "chat", chatTables);

  const history = new History(vault);
  const contacts = new Contacts(vault, () => feed.rewind());
  const parts = { vault, history, contacts };
  const attachments = new Attachments(parts);
  const oneTime = new OneTimePhotos(parts, attachments);
  const outbox = new Outbox(parts, attachments);
  const composer = new Composer(parts, outbox);
  const drafts = new Drafts(vault);
  const feed: Feed = new Feed(parts, (messages) => {
    for (const peerId of new Set(messages.map((each) => each.peerId))) void outbox.flush(peerId);
    // The tap fetches what this does not.
    for (const message of messages) oneTime.prepare(message).catch(() => {});
    const newest = messages.at(-1);
    if (newest) onArrival?.(newest);
  });
  const previews = (await readValue<boolean>(vault, "previews")) ?? false;
  const preferences = createStore(() => ({ previews }));

  await Promise.all([contacts.load(), drafts.load(), history.inTurn(() => history.purge())]);
  await feed.start();
  const resume = () => {
    feed.keepUp();
    outbox.flushAll().catch(() => {});
  };
  account.live.status.subscribe(({ connected }) => connected && resume());
  resume();

  return {
    myId: account.userId,
    connection: account.live.status,
    history,
    contacts,
    composer,
    attachments,
    oneTime,
    drafts,
    preferences,
    retry: (peerId: string) => outbox.retry(peerId),

    /** Resolves once what waited has been tried, and this device has what the server has. */
    async sync(): Promise<void> {
      await outbox.flushAll();
      await feed.catchUp();
      await outbox.flushAll();
    },

    async markRead(peerId: string): Promise<void> {
      if (await history.markRead(peerId)) void outbox.flush(peerId);
    },

    async sendVoice(voice: VoiceDraft, replyToId: string | null = null): Promise<string> {
      const { peerId, durationMs } = voice.note;
      const id = await composer.sendEntry(peerId, voice, { voiceMs: durationMs, replyToId });
      await drafts.dropVoice(voice);
      return id;
    },

    async report(userId: string, { reason, note, message, attach }: Report): Promise<void> {
      const evidence = message && attach ? evidenceOf(message) : null;
      const input = { userId, reason, note, messageId: message?.id ?? null, evidence };
      await account.api.call(reportRoutes.file, input, signal);
    },

    /** Whether a notification may show the sender and text while the vault is open. */
    async setPreviews(on: boolean): Promise<void> {
      await slot.db.commit([await writeValue(vault, "previews", on)]);
      preferences.setState({ previews: on });
    },
  };
}
