import { useRef } from "react";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { GestureResponderEvent, StyleProp, ViewStyle } from "react-native";

import { onPhoto, radius, size } from "@photo-vault/design";
import { within } from "@photo-vault/studio";
import type { Point, Size } from "@photo-vault/studio";

import { useTranslation } from "../../kit";

const NUDGE = 0.02;
const nudges = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const directions = Object.keys(nudges) as (keyof typeof nudges)[];

interface DraggableProps {
  label: string;
  /** The picture on screen. `at` and what is reported are shares of it. */
  box: Size;
  /** Left out, a drag reports where the finger is. The view must then fill the picture. */
  at?: Point;
  onStart?: (at: Point) => void;
  onMove: (to: Point) => void;
  onEnd?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  testID?: string;
}

/** Follows a finger. With `at` it also moves by arrow keys and by a screen reader's actions. */
export function Draggable({ label, box, at, onStart, onMove, onEnd, ...view }: DraggableProps) {
  const { t } = useTranslation("studio");
  const origin = useRef({ x: 0, y: 0 });
  const move = (x: number, y: number) => onMove({ x: within(x), y: within(y) });

  function start({ nativeEvent: touch }: GestureResponderEvent) {
    const from = at ?? { x: touch.locationX / box.width, y: touch.locationY / box.height };
    origin.current = { x: from.x - touch.pageX / box.width, y: from.y - touch.pageY / box.height };
    onStart?.(from);
  }

  function nudge(direction: string) {
    const [x = 0, y = 0] = nudges[direction as keyof typeof nudges] ?? [];
    if (at && (x || y)) move(at.x + x * NUDGE, at.y + y * NUDGE);
  }

  const keys = { onKeyDown: ({ key }: { key: string }) => nudge(key) } as object;
  return (
    <View
      accessible
      role={at ? "button" : "img"}
      aria-label={label}
      focusable={Boolean(at)}
      accessibilityActions={at && directions.map((name) => ({ name, label: t(`move.${name}`) }))}
      onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={start}
      onResponderMove={({ nativeEvent: { pageX, pageY } }) =>
        move(origin.current.x + pageX / box.width, origin.current.y + pageY / box.height)
      }
      onResponderRelease={onEnd}
      onResponderTerminate={onEnd}
      {...keys}
      {...view}
      style={[styles.draggable, view.style]}
    />
  );
}

/** A dot that marks a point of the picture. */
export function Handle(props: Omit<DraggableProps, "style" | "children"> & { at: Point }) {
  const { at, box } = props;
  const place = {
    left: at.x * box.width - size.touch / 2,
    top: at.y * box.height - size.touch / 2,
  };
  return (
    <Draggable {...props} style={[styles.handle, place]}>
      <View style={styles.dot} />
    </Draggable>
  );
}

/** Clockwise from the top left. */
export function useCornerNames(): string[] {
  const { t } = useTranslation("studio");
  return (["topLeft", "topRight", "bottomRight", "bottomLeft"] as const).map((name) =>
    t(`corner.${name}`),
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take the drag for scrolling.
  draggable: { position: "absolute", ...({ touchAction: "none" } as object) },
  handle: { width: size.touch, height: size.touch, alignItems: "center", justifyContent: "center" },
  dot: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: onPhoto.backing,
    backgroundColor: onPhoto.text,
  },
});
