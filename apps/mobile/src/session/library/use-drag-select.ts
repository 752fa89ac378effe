import type { FlashListRef } from "@shopify/flash-list";
import { selectionAsync } from "expo-haptics";
import { useEffect, useRef } from "react";
import type { RefObject } from "react";
import { usePanGesture } from "react-native-gesture-handler";

import { motion } from "@photo-vault/design";
import type { ItemRow } from "@photo-vault/vault";

import { rowIndexAt, withRange } from "./grid-model";
import type { GridLayout, Line } from "./grid-model";

const EDGE_ZONE = 64;
const MAX_SCROLL_STEP = 24;
/** A browser sends a click after the hold ends, which must not undo the hold's selection. */
const CLICK_AFTER_HOLD_MS = 150;

interface Drag {
  /** As they were at the start, so that a sync meanwhile cannot shift what is selected. */
  rows: readonly ItemRow[];
  layout: GridLayout;
  base: ReadonlySet<string>;
  anchor: number;
  reached: number;
  add: boolean;
  x: number;
  y: number;
  moved: boolean;
  scroller: ReturnType<typeof setInterval>;
}

interface Grid {
  list: RefObject<FlashListRef<Line> | null>;
  rows: readonly ItemRow[];
  layout: GridLayout;
  selected: ReadonlySet<string> | null;
  onSelect?: (ids: Set<string>) => void;
}

/** Hold a tile, then drag: all from it to the finger is selected, and the edges scroll. */
export function useDragSelect({ list, rows, layout, selected, onSelect }: Grid) {
  const drag = useRef<Drag | null>(null);
  const endedAt = useRef(-Infinity);
  useEffect(() => () => clearInterval(drag.current?.scroller), []);

  function hit(within: GridLayout, x: number, y: number) {
    const scrolled = list.current?.getAbsoluteLastScrollOffset() ?? 0;
    return rowIndexAt(within, x, y + scrolled - (list.current?.getFirstItemOffset() ?? 0));
  }

  function extend(now: Drag) {
    const { index } = hit(now.layout, now.x, now.y);
    if (index === now.reached) return;
    now.reached = index;
    onSelect?.(withRange(now.base, now.rows, [now.anchor, index], now.add));
  }

  function scrollNearEdge() {
    const now = drag.current;
    if (!now?.moved || !list.current) return;
    const below = now.y - (list.current.getWindowSize().height - EDGE_ZONE);
    const depth = below > 0 ? below : Math.min(0, now.y - EDGE_ZONE);
    if (depth === 0) return;
    const step = MAX_SCROLL_STEP * Math.max(-1, Math.min(1, depth / EDGE_ZONE));
    const offset = Math.max(0, list.current.getAbsoluteLastScrollOffset() + step);
    list.current.scrollToOffset({ offset, animated: false });
    extend(now);
  }

  const gesture = usePanGesture({
    enabled: onSelect !== undefined,
    disableReanimated: true,
    activateAfterLongPress: motion.holdMs,
    onActivate: ({ x, y }) => {
      const { index, exact } = hit(layout, x, y);
      const row = rows[index];
      if (!row || !exact) return;
      const base = selected ?? new Set<string>();
      const scroller = setInterval(scrollNearEdge, 16);
      const add = !base.has(row.id);
      drag.current = {
        rows,
        layout,
        base,
        anchor: index,
        reached: -1,
        add,
        x,
        y,
        moved: false,
        scroller,
      };
      extend(drag.current);
      void selectionAsync();
    },
    onUpdate: ({ x, y, translationY }) => {
      if (!drag.current) return;
      const moved = drag.current.moved || Math.abs(translationY) > 12;
      extend(Object.assign(drag.current, { x, y, moved }));
    },
    onFinalize: () => {
      if (!drag.current) return;
      clearInterval(drag.current.scroller);
      drag.current = null;
      endedAt.current = performance.now();
    },
  });

  const isHeld = () =>
    drag.current !== null || performance.now() - endedAt.current < CLICK_AFTER_HOLD_MS;

  return { gesture, isHeld };
}
