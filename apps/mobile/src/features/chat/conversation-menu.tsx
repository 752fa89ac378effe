import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import Palette from "lucide-react-native/icons/palette";
import Timer from "lucide-react-native/icons/timer";
import User from "lucide-react-native/icons/user";
import WallpaperIcon from "lucide-react-native/icons/wallpaper";

import { bubbleColours, wallpapers } from "@photo-vault/chat";
import type { Chat, Contact } from "@photo-vault/chat";
import { timerChoices } from "@photo-vault/core";

import { chooseOption, confirm, i18n } from "../../kit";
import type { MenuEntry } from "../../session/library";
import { Swatch } from "./look";
import { report } from "./report";

interface Context {
  chat: Chat;
  contact: Contact;
  openProfile(): void;
}

const t = i18n.getFixedT(null, "chat");

export async function chooseTimer({ chat, contact }: Omit<Context, "openProfile">) {
  const seconds = await chooseOption<Contact["timerSec"] | 0>({
    title: t("timer.title"),
    body: t("timer.note"),
    selected: contact.timerSec ?? 0,
    options: ([0, ...timerChoices] as const).map((value) => ({
      value,
      label: t(`timer.${value}`),
      testID: `timer-${value}`,
    })),
  });
  if (seconds !== null) await chat.contacts.configure(contact.id, { timerSec: seconds || null });
}

async function chooseWallpaper({ chat, contact }: Context) {
  const wallpaper = await chooseOption({
    title: t("wallpaper.title"),
    selected: contact.wallpaper,
    options: wallpapers.map((value) => ({
      value,
      label: t(`wallpaper.${value}`),
      leading: <Swatch wallpaper={value} />,
    })),
  });
  if (wallpaper) await chat.contacts.configure(contact.id, { wallpaper });
}

async function chooseColour({ chat, contact }: Context) {
  const bubbleColour = await chooseOption({
    title: t("colour.title"),
    selected: contact.bubbleColour,
    options: bubbleColours.map((value) => ({
      value,
      label: t(`colour.${value}`),
      leading: <Swatch bubbleColour={value} />,
    })),
  });
  if (bubbleColour) await chat.contacts.configure(contact.id, { bubbleColour });
}

export async function toggleBlock(chat: Chat, { id, username: name, blocked }: Contact) {
  const question = {
    title: t("blocked.question", { name }),
    body: t("blocked.note"),
    action: t("blocked.block"),
    danger: true,
  };
  if (blocked || (await confirm(question))) await chat.contacts.setBlocked(id, !blocked);
}

export async function acceptKeys(chat: Chat, contact: Contact) {
  const question = {
    title: t("keyChanged.question"),
    body: t("keyChanged.warning", { name: contact.username }),
    action: t("keyChanged.accept"),
  };
  if (await confirm(question)) await chat.contacts.accept(contact);
}

const isThere = ({ contact }: Context) => !contact.gone;
const isOther = ({ contact }: Context) => !contact.isSelf && !contact.gone;

export const conversationMenu: MenuEntry<Context>[] = [
  {
    icon: User,
    testID: "open-profile",
    label: () => t("profile.title"),
    run: ({ openProfile }) => openProfile(),
  },
  { icon: Timer, label: () => t("timer.title"), applies: isThere, run: chooseTimer },
  {
    icon: WallpaperIcon,
    label: () => t("wallpaper.title"),
    applies: isThere,
    run: chooseWallpaper,
  },
  { icon: Palette, label: () => t("colour.title"), applies: isThere, run: chooseColour },
  {
    icon: Ban,
    danger: true,
    testID: "block",
    label: ({ contact }) => t(contact.blocked ? "blocked.unblock" : "blocked.block"),
    applies: isOther,
    run: ({ chat, contact }) => toggleBlock(chat, contact),
  },
  {
    icon: Flag,
    danger: true,
    label: () => t("report.action"),
    applies: isOther,
    run: ({ chat, contact }) => report(chat, contact),
  },
];
