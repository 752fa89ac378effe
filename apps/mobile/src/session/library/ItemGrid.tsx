import { FlashList } from "@shopify/flash-list";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useLayoutEffect, useMemo, useRef } from "react";
import type { ComponentRef, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { size, space } from "@photo-vault/design";
import type { ItemRow } from "@photo-vault/vault";

import { chooseOption, useContentWidth, useTranslation } from "../../kit";
import { layOut, withRange } from "./grid-model";
import type { Line, Stretch } from "./grid-model";
import { ItemTile } from "./ItemTile";
import { MonthHeadings, monthName } from "./MonthHeadings";
import { useDragSelect } from "./use-drag-select";
import { useTouchHold } from "./use-touch-hold";

const JUMP_FROM_ITEMS = 60;
/** Two lines. Each more is three previews to decrypt after every jump. */
const DRAW_AHEAD = 250;
const NO_ANCHORING = { disabled: true };

interface ItemGridProps {
  rows: readonly ItemRow[];
  /** Null outside selection, where a tap opens. */
  selected?: ReadonlySet<string> | null;
  onSelect?: (ids: Set<string>) => void;
  onOpen?: (row: ItemRow) => void;
  byMonth?: boolean;
  noteOf?: (row: ItemRow) => string | undefined;
  header?: ReactElement | null;
  empty?: ReactElement | null;
}

/** The grid of every list of items. It fills the width of a `wide` Screen. */
export function ItemGrid(props: ItemGridProps) {
  const { rows, selected = null, onSelect, onOpen, byMonth = true, noteOf } = props;
  const { t } = useTranslation("vault");
  const width = useContentWidth();
  const list = useRef<FlashListRef<Line>>(null);
  const area = useRef<ComponentRef<typeof View>>(null);
  const layout = useMemo(() => layOut(rows, width, byMonth), [rows, width, byMonth]);
  const headings = useMemo(
    () => layout.lines.flatMap((line, index) => (line.months ? index : [])),
    [layout],
  );
  const { gesture, isHeld } = useDragSelect({ list, rows, layout, selected, onSelect });
  useTouchHold(area, isHeld);

  // One unchanging handler, so that selecting a tile draws that tile alone again.
  const press = useRef<(row: ItemRow) => void>(null);
  useLayoutEffect(() => {
    press.current = (row) => {
      if (isHeld()) return;
      if (selected) onSelect?.(withRange(selected, [row], [0, 0], !selected.has(row.id)));
      else onOpen?.(row);
    };
  });
  const onPress = useCallback((row: ItemRow) => press.current?.(row), []);

  async function jump() {
    const options = layout.lines.flatMap(({ months = [] }, value) =>
      months.map(({ start }) => ({ value, label: monthName(rows[start]) })),
    );
    const index = await chooseOption({ title: t("goToMonth"), options });
    if (index !== null) await list.current?.scrollToIndex({ index, animated: false });
  }

  const canJump = headings.length > 1 && rows.length >= JUMP_FROM_ITEMS;
  const renderHeadings = (months: Stretch[]) => (
    <MonthHeadings
      rows={rows}
      months={months}
      edge={layout.edge}
      selected={selected}
      onSelect={onSelect}
      onJump={canJump ? () => void jump() : undefined}
    />
  );

  const renderTiles = ({ start, end }: Line) => (
    <View style={styles.line}>
      {rows.slice(start, end).map((row, column) => (
        <ItemTile
          key={column}
          row={row}
          edge={layout.edge}
          selected={selected?.has(row.id)}
          note={noteOf?.(row)}
          onPress={onPress}
        />
      ))}
    </View>
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View ref={area} collapsable={false} style={styles.area}>
        <FlashList
          ref={list}
          data={layout.lines}
          getItemType={(line) => (line.months ? "headings" : "tiles")}
          renderItem={({ item }) => (item.months ? renderHeadings(item.months) : renderTiles(item))}
          drawDistance={DRAW_AHEAD}
          stickyHeaderIndices={headings}
          maintainVisibleContentPosition={NO_ANCHORING}
          ListHeaderComponent={props.header}
          ListEmptyComponent={props.empty}
          contentContainerStyle={styles.content}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { paddingBottom: space.lg },
  line: { flexDirection: "row", gap: size.gutter, paddingBottom: size.gutter },
});
