import type { VideoPlayer } from "expo-video";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import type { ItemRow } from "@photo-vault/vault";

import { useKeys, useTranslation } from "../../kit";
import { usePreview } from "../../session/library";
import { Page } from "./Page";
import { useStageGestures } from "./use-stage-gestures";
import type { StageEvents } from "./use-stage-gestures";
import { fitted } from "./zoom-model";

interface StageProps extends Omit<StageEvents, "onStep"> {
  previous?: ItemRow;
  row: ItemRow;
  next?: ItemRow;
  held: boolean;
  onShow: (row: ItemRow) => void;
  onPlayer: (player: VideoPlayer | null) => void;
}

const KEY_ZOOM = 1.6;

/** The item and its two neighbours side by side, which is all that is ever loaded. */
export function Stage({ previous, row, next, held, onShow, onPlayer, ...events }: StageProps) {
  const { t } = useTranslation(["viewer", "vault"]);
  const { width, height } = useWindowDimensions();
  const frame = { width, height };
  const [position, setPosition] = useState(0);

  function onStep(step: -1 | 1) {
    const target = step > 0 ? next : previous;
    if (!target) return;
    setPosition(position + step);
    onShow(target);
  }

  const { gesture, stripStyle, zoomStyle, zoomBy, skipTap } = useStageGestures({
    ...events,
    onStep,
    frame,
    picture: fitted(usePreview(row.id)?.item, frame),
    position,
    itemId: row.id,
    hasPrevious: previous !== undefined,
    hasNext: next !== undefined,
  });

  useKeys({
    ArrowLeft: () => onStep(-1),
    ArrowRight: () => onStep(1),
    Escape: events.onClose,
    "+": () => zoomBy(KEY_ZOOM),
    "=": () => zoomBy(KEY_ZOOM),
    "-": () => zoomBy(1 / KEY_ZOOM),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID="viewer-stage"
        style={[StyleSheet.absoluteFill, styles.clip]}
      >
        {/* A screen reader pages by swiping up and down on this. */}
        <View
          accessible
          accessibilityRole="adjustable"
          role="img"
          aria-label={t(`vault:type.${row.type}`)}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onStep(nativeEvent.actionName === "increment" ? 1 : -1)
          }
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[StyleSheet.absoluteFill, stripStyle]}>
          {[previous, row, next].map(
            (shown, slot) =>
              shown && (
                <View
                  key={shown.id}
                  aria-hidden={shown !== row}
                  style={[styles.page, frame, { left: (position + slot - 1) * width }]}
                >
                  <Page
                    row={shown}
                    current={shown === row}
                    held={held}
                    zoomStyle={zoomStyle}
                    onPlayer={onPlayer}
                    onButton={skipTap}
                  />
                </View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: "hidden" },
  page: {
    position: "absolute",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
  },
});
