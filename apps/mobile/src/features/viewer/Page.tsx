import type { VideoPlayer } from "expo-video";
import Play from "lucide-react-native/icons/play";
import { useState } from "react";
import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppError } from "@photo-vault/core";
import { onPhoto, radius } from "@photo-vault/design";
import type { Item, ItemRow } from "@photo-vault/vault";

import { Icon, Picture, Tap, useFocused, useTranslation } from "../../kit";
import {
  Clip,
  loadClip,
  loadPhoto,
  useItemSource,
  useLibrary,
  useMedia,
  usePreview,
} from "../../session/library";
import { Notice } from "./Notice";

interface PageProps {
  row: ItemRow;
  current: boolean;
  /** A finger rests on the page, which plays a Live Photo. */
  held: boolean;
  zoomStyle: ComponentProps<typeof Animated.View>["style"];
  onPlayer: (player: VideoPlayer | null) => void;
  /** A button on the page was pressed, so that touch was no tap on the picture. */
  onButton: () => void;
}

const unsupported = new AppError("unsupportedType");

/** The full picture. A neighbour's is loaded ahead, unless that would mean a download. */
function usePhoto(item: Item, { row, current }: PageProps, tries: number) {
  const vault = useItemSource();
  const [refusals, setRefusals] = useState(0);
  const wanted =
    item.type !== "video" && refusals < 2 && (current || row.syncState !== "offloaded");
  const photo = useMedia(wanted ? `${refusals}/${tries}` : null, (signal) =>
    loadPhoto(vault, item, refusals > 0, signal),
  );
  return {
    uri: photo.uri,
    error: refusals < 2 ? photo.error : unsupported,
    onError: () => setRefusals(refusals + 1),
  };
}

/** A video, or a Live Photo's clip. Nothing is decrypted for it before the user asks to play. */
function useClip(item: Item, playing: boolean, tries: number) {
  const vault = useItemSource();
  const [failed, setFailed] = useState(false);
  const part =
    item.type === "video" ? item.parts[0] : item.parts.find(({ role }) => role === "clip");
  const wanted = part && playing && !failed;
  const clip = useMedia(wanted ? String(tries) : null, (signal) =>
    loadClip(vault, item, part ?? item.parts[0], signal),
  );
  return {
    uri: clip.uri,
    error: failed && playing ? unsupported : clip.error,
    onFail: () => setFailed(true),
  };
}

function Content({
  item,
  previewUri,
  ...page
}: PageProps & { item: Item; previewUri: string | null }) {
  const { row, current, held, zoomStyle, onPlayer, onButton } = page;
  const { t } = useTranslation("viewer");
  const inView = useFocused() && current;
  const isVideo = item.type === "video";
  const [tries, setTries] = useState(0);
  const [started, setStarted] = useState(false);
  const [drawn, setDrawn] = useState<string>();
  if (started && !inView) setStarted(false);
  const photo = usePhoto(item, page, tries);
  const clip = useClip(item, inView && (isVideo ? started : held), tries);

  const error = photo.error ?? clip.error;
  const isSharp = photo.uri !== undefined && drawn === photo.uri;
  const waiting = isVideo
    ? started && !clip.uri
    : !photo.uri && (row.syncState === "offloaded" || !previewUri);
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, current && zoomStyle]}>
        {previewUri && !isSharp ? <Picture uri={previewUri} fit="contain" /> : null}
        {photo.uri ? (
          <View
            testID={current && isSharp ? "viewer-original" : undefined}
            style={StyleSheet.absoluteFill}
          >
            <Picture
              full={current}
              uri={photo.uri}
              fit="contain"
              onLoad={() => setDrawn(photo.uri)}
              onError={photo.onError}
            />
          </View>
        ) : null}
        {clip.uri ? (
          <Clip uri={clip.uri} onPlayer={isVideo ? onPlayer : undefined} onFail={clip.onFail} />
        ) : null}
      </Animated.View>
      {current && (error || waiting) ? (
        <Notice
          error={error}
          onRetry={() => {
            onButton();
            setTries(tries + 1);
          }}
        />
      ) : null}
      {isVideo && !started && (
        <Tap
          aria-label={t("play")}
          testID={current ? "viewer-play" : undefined}
          focusable={current}
          onPress={() => {
            onButton();
            setStarted(true);
          }}
          style={styles.play}
        >
          <Icon filled icon={Play} size={26} color={onPhoto.text} />
        </Tap>
      )}
    </>
  );
}

export function Page(props: PageProps) {
  const { id } = props.row;
  const preview = usePreview(id);
  // The preview may have to come from the cloud first, and it gives no reason when it fails.
  const { items } = useItemSource();
  const record = useLibrary(id, () => items.get(id));
  const item = preview?.item ?? record.data;
  if (!item) return record.error ? <Notice error={record.error} /> : null;
  return <Content {...props} item={item} previewUri={preview?.uri ?? null} />;
}

const styles = StyleSheet.create({
  play: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    paddingLeft: 3,
    borderRadius: radius.round,
    backgroundColor: onPhoto.backing,
  },
});
