import Pin from "lucide-react-native/icons/pin";
import { View } from "react-native";

import { radius, space } from "@photo-vault/design";

import { formatDate, Icon, makeStyles, Tap, Text, useTranslation } from "../../kit";
import { summaryOf } from "../../session/chat-notices";
import { useStealth } from "../../session/library";
import { Avatar, nameOf } from "./Avatar";
import { isSameDay } from "./days";
import type { Entry } from "./use-conversations";

interface ChatRowProps {
  entry: Entry;
  hasDraft: boolean;
  now: number;
  onPress: () => void;
}

export function ChatRow({
  entry: { contact, last, unread },
  hasDraft,
  now,
  onPress,
}: ChatRowProps) {
  const styles = useStyles();
  const { t } = useTranslation("chat");
  const stealth = useStealth();

  function line(): { text: string; tone?: "warning" | "danger" } {
    if (contact.keyChanged) return { text: t("keyChanged.title"), tone: "warning" };
    if (contact.blocked) return { text: t("blocked.label") };
    if (last?.state === "failed") return { text: t("notSent"), tone: "danger" };
    if (hasDraft) return { text: t("draft"), tone: "warning" };
    if (!last) return { text: t(contact.isSelf ? "notesHint" : "noMessages") };
    return { text: stealth ? t("hidden") : summaryOf(last) };
  }
  const { text, tone = "secondary" } = line();

  return (
    <Tap testID="chat-row" onPress={onPress} style={styles.row}>
      <Avatar contact={contact} />
      <View style={styles.words}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.words}>
            {nameOf(contact)}
          </Text>
          {last && (
            <Text variant="caption" tone="tertiary">
              {formatDate(last.sentAt, isSameDay(last.sentAt, now) ? "time" : "date")}
            </Text>
          )}
        </View>
        <View style={styles.line}>
          <Text tone={tone} numberOfLines={1} style={styles.words}>
            {text}
          </Text>
          {contact.isSelf && <Icon icon={Pin} size={14} tone="tertiary" />}
          {unread > 0 && (
            <View testID="unread" aria-label={t("unread", { count: unread })} style={styles.badge}>
              <Text variant="small" tone="onFill">
                {unread}
              </Text>
            </View>
          )}
        </View>
      </View>
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.page,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
  },
}));
