import type { VideoPlayer } from "expo-video";
import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import Scissors from "lucide-react-native/icons/scissors";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Draft, lengthOf, moveEdge, readTimeline, saveTrim, split } from "@photo-vault/studio";
import type { Span, Timeline } from "@photo-vault/studio";
import type { Item } from "@photo-vault/vault";

import { ActionBar, Empty, showStatus, Text, useFocused, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { Clip, loadClip, useMedia } from "../../session/library";
import { StagePage, useDraft, useLoaded, Waiting } from "../../session/studio";
import { PlanBanner, usePaidPlan } from "./PlanBanner";
import { SaveButton } from "./SaveButton";
import { timeText, TrimBar } from "./TrimBar";
import { useSpanPlayer } from "./use-span-player";

function Video({ item, onPlayer }: { item: Item; onPlayer: (player: VideoPlayer | null) => void }) {
  const { t } = useTranslation("studio");
  const vault = useVault();
  const [failed, setFailed] = useState(false);
  const { uri, error } = useMedia(useFocused() ? item.id : null, (signal) =>
    loadClip(vault, item, item.parts[0], signal),
  );
  if (failed || error) return <Empty inset title={t("trim.cannotPlay")} />;
  return (
    <View style={styles.video}>
      {uri ? <Clip uri={uri} onPlayer={onPlayer} onFail={() => setFailed(true)} /> : null}
    </View>
  );
}

interface TrimmerProps {
  item: Item;
  timeline: Timeline;
  draft: Draft<"trim">;
  close: () => void;
}

function Trimmer({ item, timeline, draft, close }: TrimmerProps) {
  const { t } = useTranslation("studio");
  const vault = useVault();
  const { duration } = timeline;
  const { value: spans, changed, change, giveUp } = useDraft(draft, [{ start: 0, end: duration }]);
  const [index, setIndex] = useState(0);
  const [player, setPlayer] = useState<VideoPlayer | null>(null);
  const [wantsCuts, setWantsCuts] = useState(false);
  const { playing, time, toggle, show } = useSpanPlayer(player, spans);
  const paid = usePaidPlan();

  function drag(edge: keyof Span, seconds: number) {
    const next = moveEdge(timeline, spans, { index, edge }, seconds);
    change(next);
    show(next[index]?.[edge] ?? 0);
  }

  function cut() {
    if (!paid) return setWantsCuts(true);
    const next = split(timeline, spans, index, time);
    if (next) change(next);
    else showStatus(t("trim.cannotSplit"));
  }

  function remove() {
    change(spans.filter((_, at) => at !== index));
    setIndex(0);
  }

  const footer = (
    <>
      <TrimBar
        duration={duration}
        spans={spans}
        selected={index}
        time={time}
        onSelect={setIndex}
        onEdge={drag}
      />
      {wantsCuts && !paid ? (
        <PlanBanner tool="cuts" />
      ) : (
        <Text variant="caption" tone="secondary">
          {t("trim.hint")}
        </Text>
      )}
      <ActionBar
        actions={[
          {
            icon: playing ? Pause : Play,
            label: t(playing ? "trim.pause" : "trim.play"),
            disabled: !player,
            onPress: toggle,
          },
          { icon: Scissors, label: t("trim.split"), testID: "trim-split", onPress: cut },
          {
            icon: Trash2,
            label: t("trim.removePart"),
            disabled: spans.length < 2,
            onPress: remove,
          },
        ]}
      />
    </>
  );
  return (
    <StagePage
      testID="trim"
      title={t("trim.title")}
      subtitle={t("trim.kept", { kept: timeText(lengthOf(spans)), whole: timeText(duration) })}
      onBack={async () => (await giveUp()) && close()}
      footer={footer}
      actions={
        <SaveButton
          draft={draft}
          disabled={!changed}
          saved={t("editor.saved")}
          save={() => saveTrim(vault, item, spans)}
        />
      }
    >
      <Video item={item} onPlayer={setPlayer} />
    </StagePage>
  );
}

export function TrimScreen({ route, navigation }: ScreenProps<"Trim">) {
  const { t } = useTranslation("studio");
  const { itemId } = route.params;
  const vault = useVault();
  const { data, error } = useLoaded(itemId, async () => {
    const item = await vault.items.get(itemId);
    const timeline = await readTimeline(vault, item);
    return { item, timeline, draft: await Draft.open(vault, "trim", itemId) };
  });
  const close = () => navigation.goBack();
  if (!data) return <Waiting title={t("trim.title")} error={error} onBack={close} />;
  return <Trimmer {...data} close={close} />;
}

const styles = StyleSheet.create({ video: { flex: 1 } });
