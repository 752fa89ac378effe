import CircleCheck from "lucide-react-native/icons/circle-check";
import EyeOff from "lucide-react-native/icons/eye-off";
import FileIcon from "lucide-react-native/icons/file";
import Flame from "lucide-react-native/icons/flame";
import ImageIcon from "lucide-react-native/icons/image";
import Play from "lucide-react-native/icons/play";
import { View } from "react-native";

import type { Attachment, Chat, Message } from "@photo-vault/chat";
import { onPhoto, radius, size, space } from "@photo-vault/design";

import { formatBytes, Icon, makeStyles, Picture, Text, useTranslation } from "../../kit";
import type { Glyph } from "../../kit";
import { useVault } from "../../session/engine";
import { useMedia, useStealth } from "../../session/library";
import { pictureUrl } from "./media";

interface BodyProps {
  chat: Chat;
  message: Message;
}

const PICTURE_WIDTH = 216;

function Labelled({ icon, title, detail }: { icon: Glyph; title: string; detail?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.labelled}>
      <Icon icon={icon} size={22} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

function OneTime({ chat, message }: BodyProps) {
  const { t } = useTranslation("chat");
  if (message.opened) return <Labelled icon={CircleCheck} title={t("oneTime.opened")} />;
  const refusal = chat.oneTime.refusal(message);
  const hint = message.outgoing ? "waiting" : refusal === "phoneOnly" ? "phoneOnly" : "tap";
  return <Labelled icon={Flame} title={t("oneTime.title")} detail={t(`oneTime.${hint}`)} />;
}

function Preview({ chat, message, attachment }: BodyProps & { attachment: Attachment }) {
  const styles = useStyles();
  const { t } = useTranslation("chat");
  const vault = useVault();
  const stealth = useStealth();
  const { uri } = useMedia(stealth || !attachment.preview ? null : message.id, () =>
    pictureUrl(vault, chat.attachments.open(message, "preview"), { mime: "image/jpeg" }),
  );
  const ratio = (attachment.width || 1) / (attachment.height || 1);
  const isVideo = message.kind === "video";
  return (
    <View
      role="img"
      aria-label={t(`kinds.${message.kind}`)}
      testID="message-picture"
      style={[styles.picture, { aspectRatio: Math.min(1.8, Math.max(0.75, ratio)) }]}
    >
      {uri && <Picture uri={uri} fit="cover" recyclingKey={message.id} />}
      {(isVideo || !uri) && (
        <View style={styles.mark}>
          <Icon icon={stealth ? EyeOff : isVideo ? Play : ImageIcon} color={onPhoto.text} />
        </View>
      )}
    </View>
  );
}

/** Everything but a voice message, which has controls of its own. */
export function MessageBody({ chat, message }: BodyProps) {
  const { t } = useTranslation("chat");
  const { kind, attachment } = message;
  if (message.oneTime) return <OneTime chat={chat} message={message} />;
  if (kind === "text") return <Text>{message.text}</Text>;
  if (!attachment) return <Text tone="secondary">{t("unreadable")}</Text>;
  if (kind !== "file") return <Preview chat={chat} message={message} attachment={attachment} />;
  return (
    <Labelled icon={FileIcon} title={attachment.name} detail={formatBytes(attachment.file.size)} />
  );
}

const useStyles = makeStyles((colors) => ({
  labelled: { flexDirection: "row", alignItems: "center", gap: space.sm },
  words: { flexShrink: 1 },
  picture: {
    width: PICTURE_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -space.sm,
    marginTop: -space.xs,
    overflow: "hidden",
    borderRadius: radius.card - space.xs,
    backgroundColor: colors.tile,
  },
  mark: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
    backgroundColor: onPhoto.backing,
  },
}));
