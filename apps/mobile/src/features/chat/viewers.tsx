import type { VideoPlayer } from "expo-video";
import Download from "lucide-react-native/icons/download";
import { useEffect, useState } from "react";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppError, sourceOf } from "@photo-vault/core";
import { space, stage } from "@photo-vault/design";

import {
  ask,
  Dialog,
  errorText,
  IconButton,
  Picture,
  Screen,
  Spinner,
  Text,
  ThemeScope,
  useTranslation,
} from "../../kit";
import { useMedia } from "../../session/library";
import { Clip } from "../../session/library/Clip";
import { Transport } from "../../session/library/Transport";
import { useCaptureBlock } from "../../session/use-capture-block";
import { useChatData } from "../../session/use-chat";
import { pictureUrl, playerUrl } from "./media";
import { saveToVault } from "./message-menu";
import type { MessageContext } from "./message-menu";

type ViewerProps = MessageContext & { onClose: () => void };

type FrameProps = Pick<ComponentProps<typeof Screen>, "title" | "actions" | "footer"> & {
  viewer: ViewerProps;
  problem: string | undefined;
  children: ReactNode;
};

const unshowable = new AppError("unsupportedType");

/** Closes by itself when the message is deleted or its time is up. */
function Frame({ viewer: { chat, message, onClose }, problem, children, ...screen }: FrameProps) {
  const { data: gone } = useChatData(chat, message.id, async ({ history }) => {
    return !(await history.get(message.id));
  });
  useEffect(() => void (gone && onClose()), [gone, onClose]);
  return (
    <Dialog label={screen.title} onClose={onClose}>
      <ThemeScope value={stage}>
        <Screen wide testID="attachment-viewer" scroll={false} onBack={onClose} {...screen}>
          <View style={styles.stage}>
            {problem ? <Text role="alert">{problem}</Text> : children || <Spinner />}
          </View>
        </Screen>
      </ThemeScope>
    </Dialog>
  );
}

function AttachmentViewer(props: ViewerProps) {
  const { vault, chat, message } = props;
  const { t } = useTranslation("chat");
  const [player, setPlayer] = useState<VideoPlayer | null>(null);
  const [fault, setFault] = useState<unknown>();
  const isVideo = message.kind === "video";
  const mime = message.attachment?.mime ?? "";
  const { uri, error = fault } = useMedia(message.id, async (signal) => {
    const source = await chat.attachments.open(message);
    return isVideo ? playerUrl(source, mime, signal) : pictureUrl(vault, source, { mime });
  });
  const fail = () => setFault(unshowable);
  const save = { icon: Download, label: t("saved.action"), onPress: () => saveToVault(props) };

  return (
    <Frame
      viewer={props}
      title={t(`kinds.${message.kind}`)}
      actions={<IconButton testID="save-to-vault" {...save} />}
      footer={player && <Transport player={player} />}
      problem={error ? errorText(error) : undefined}
    >
      {uri &&
        (isVideo ? (
          <Clip uri={uri} onPlayer={setPlayer} onFail={fail} />
        ) : (
          <Picture uri={uri} fit="contain" onError={fail} />
        ))}
    </Frame>
  );
}

/** Nothing is fetched or claimed until capture is blocked. It offers nothing but closing. */
function OneTimeViewer(props: ViewerProps) {
  const { vault, chat, message, onClose } = props;
  const { t } = useTranslation("chat");
  const [shown, setShown] = useState(false);
  const [fault, setFault] = useState<unknown>();
  const capture = useCaptureBlock(() => shown && onClose());
  // Only a browser is "unavailable", and there the engine asks whether the sender allowed it.
  const safe = capture === "blocked" || capture === "unavailable";
  const { uri, error = fault } = useMedia(safe ? message.id : null, async (signal) => {
    const { bytes, mime } = await chat.oneTime.open(message.id, signal);
    setShown(true);
    return pictureUrl(vault, sourceOf(bytes), { mime, oneTime: true });
  });
  const unsafe = capture === "failed" || capture === "recorded";

  return (
    <Frame
      viewer={props}
      title={t("oneTime.title")}
      footer={uri && <Text tone="secondary">{t("oneTime.viewing")}</Text>}
      problem={unsafe ? t(`oneTime.${capture}`) : error ? errorText(error) : undefined}
    >
      {uri && (
        <View testID="one-time-photo" style={StyleSheet.absoluteFill}>
          <Picture uri={uri} fit="contain" onError={() => setFault(unshowable)} />
        </View>
      )}
    </Frame>
  );
}

export function openAttachment(context: MessageContext) {
  const Viewer = context.message.oneTime ? OneTimeViewer : AttachmentViewer;
  return ask((close) => <Viewer {...context} onClose={() => close(null)} />);
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "center", padding: space.page },
});
