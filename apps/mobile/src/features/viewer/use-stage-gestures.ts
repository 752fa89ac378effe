import { useEffect, useRef, useState } from "react";
import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { motion } from "@photo-vault/design";

import { bounded, MAX_ZOOM, swipeStep, TAP_ZOOM, zoomedAbout } from "./zoom-model";
import type { Size } from "./zoom-model";

const SETTLE = { duration: motion.enterMs };
const DECIDE_DISTANCE = 6;
const CLOSE_DISTANCE = 120;
/** A tap this soon is the second half of a double tap on the tile, and must not hide the bars. */
const OPENING_MS = 500;

export interface StageEvents {
  onStep: (step: -1 | 1) => void;
  onTap: () => void;
  onHold: (held: boolean) => void;
  onClose: () => void;
}

interface Stage extends StageEvents {
  frame: Size;
  picture: Size;
  /** Counts pages turned, so that pages keep their place while the list changes. */
  position: number;
  itemId: string;
  hasPrevious: boolean;
  hasNext: boolean;
}

/** Swipe to page, pull down to close, pinch or double tap to zoom, and hold. All on the UI thread. */
export function useStageGestures(stage: Stage) {
  const { frame, picture, position, itemId, hasPrevious, hasNext } = stage;
  const { onStep, onTap, onHold, onClose } = stage;
  const rest = -position * frame.width;
  const slide = useSharedValue(rest);
  const zoom = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const mode = useSharedValue<"undecided" | "page" | "close" | "move">("undecided");

  useEffect(() => slide.set(withTiming(rest, SETTLE)), [slide, rest]);
  useEffect(() => {
    zoom.set(1);
    x.set(0);
    y.set(0);
  }, [itemId, zoom, x, y]);

  const settleAt = (toZoom: number, toX: number, toY: number) => {
    "worklet";
    zoom.set(withTiming(toZoom, SETTLE));
    x.set(withTiming(bounded(toX, picture.width, toZoom, frame.width), SETTLE));
    y.set(withTiming(bounded(toY, picture.height, toZoom, frame.height), SETTLE));
  };

  const zoomAbout = (toZoom: number, focusX: number, focusY: number) => {
    "worklet";
    const factor = toZoom / zoom.get();
    settleAt(
      toZoom,
      zoomedAbout(x.get(), focusX, frame.width, factor),
      zoomedAbout(y.get(), focusY, frame.height, factor),
    );
  };

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      "worklet";
      mode.set(zoom.get() > 1 || numberOfPointers > 1 ? "move" : "undecided");
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      "worklet";
      if (mode.get() === "undecided") {
        if (Math.hypot(translationX, translationY) < DECIDE_DISTANCE) return;
        mode.set(Math.abs(translationY) > Math.abs(translationX) ? "close" : "page");
      }
      if (mode.get() === "move") {
        x.set(bounded(x.get() + changeX, picture.width, zoom.get(), frame.width));
        y.set(bounded(y.get() + changeY, picture.height, zoom.get(), frame.height));
      } else if (mode.get() === "close") {
        y.set(Math.max(0, translationY));
      } else {
        const atEnd = translationX > 0 ? !hasPrevious : !hasNext;
        slide.set(rest + (atEnd ? translationX / 4 : translationX));
      }
    },
    onDeactivate: ({ translationX, translationY, velocityX, velocityY, canceled }) => {
      "worklet";
      if (mode.get() === "move") {
        if (zoom.get() > 1) settleAt(zoom.get(), x.get() + velocityX / 8, y.get() + velocityY / 8);
      } else if (mode.get() === "close") {
        if (translationY > CLOSE_DISTANCE && !canceled) scheduleOnRN(onClose);
        else settleAt(1, 0, 0);
      } else {
        const step = canceled ? 0 : swipeStep(translationX, velocityX, frame.width);
        if (step !== 0 && (step > 0 ? hasNext : hasPrevious)) scheduleOnRN(onStep, step);
        else slide.set(withTiming(rest, SETTLE));
      }
    },
  });

  const pinch = usePinchGesture({
    onActivate: () => {
      "worklet";
      mode.set("move");
      slide.set(withTiming(rest, SETTLE));
    },
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      const next = Math.min(MAX_ZOOM, Math.max(0.7, zoom.get() * scaleChange));
      x.set(zoomedAbout(x.get(), focalX, frame.width, next / zoom.get()));
      y.set(zoomedAbout(y.get(), focalY, frame.height, next / zoom.get()));
      zoom.set(next);
    },
    onDeactivate: () => {
      "worklet";
      settleAt(Math.max(1, zoom.get()), x.get(), y.get());
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDelay: 250,
    maxDistance: 30,
    onActivate: (tap) => {
      "worklet";
      zoomAbout(zoom.get() > 1 ? 1 : TAP_ZOOM, tap.x, tap.y);
    },
  });

  const [openedAt] = useState(() => performance.now());
  const ignored = useRef(false);
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 10,
    onBegin: () => {
      ignored.current = performance.now() - openedAt < OPENING_MS;
    },
    onActivate: () => {
      if (!ignored.current) onTap();
    },
  });

  const hold = useLongPressGesture({
    disableReanimated: true,
    minDuration: 350,
    onActivate: () => onHold(true),
    onDeactivate: () => onHold(false),
  });

  return {
    gesture: useCompetingGestures(
      useSimultaneousGestures(pan, pinch),
      hold,
      useExclusiveGestures(doubleTap, tap),
    ),
    stripStyle: useAnimatedStyle(() => ({ transform: [{ translateX: slide.get() }] })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: zoom.get() }],
    })),
    skipTap: () => {
      ignored.current = true;
    },
    zoomBy: (factor: number) =>
      zoomAbout(
        Math.min(MAX_ZOOM, Math.max(1, zoom.get() * factor)),
        frame.width / 2,
        frame.height / 2,
      ),
  };
}
