import { useState } from "react";
import { View } from "react-native";

import { radius, size } from "@photo-vault/design";
import type { Span } from "@photo-vault/studio";

import { makeStyles, Tap, Text, useTranslation } from "../../kit";
import { Handle } from "../../session/studio";

const HEIGHT = size.touch;
/** A start's handle is above the bar and an end's below it, so neither can hide the other. */
const edges = { start: 0, end: 1 };

/** Minutes, seconds and tenths. */
export function timeText(seconds: number): string {
  const tenths = Math.round(10 * seconds);
  return `${Math.floor(tenths / 600)}:${((tenths % 600) / 10).toFixed(1).padStart(4, "0")}`;
}

interface TrimBarProps {
  duration: number;
  spans: Span[];
  selected: number;
  time: number;
  onSelect: (index: number) => void;
  onEdge: (edge: keyof Span, seconds: number) => void;
}

/** The whole video as a bar, with the stretches that are kept, and handles on the selected one. */
export function TrimBar({ duration, spans, selected, time, onSelect, onEdge }: TrimBarProps) {
  const { t } = useTranslation("studio");
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const across = (seconds: number) => (seconds / duration) * width;
  const span = spans[selected];
  return (
    <View
      testID="trim-bar"
      style={styles.bar}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {spans.map(({ start, end }, index) => (
        <Tap
          key={index}
          testID="trim-part"
          aria-label={t("trim.part", { start: timeText(start), end: timeText(end) })}
          chosen={index === selected}
          onPress={() => onSelect(index)}
          style={[
            styles.span,
            index === selected && styles.selected,
            { left: across(start), width: across(end - start) },
          ]}
        >
          <Text variant="small" numberOfLines={1}>
            {timeText(end - start)}
          </Text>
        </Tap>
      ))}
      <View pointerEvents="none" style={[styles.playhead, { left: across(time) - 1 }]} />
      {span &&
        (["start", "end"] as const).map((edge) => (
          <Handle
            key={edge}
            testID={`trim-${edge}`}
            label={t(`trim.${edge}`, { time: timeText(span[edge]) })}
            box={{ width, height: HEIGHT }}
            at={{ x: span[edge] / duration, y: edges[edge] }}
            onMove={({ x }) => onEdge(edge, x * duration)}
          />
        ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    height: HEIGHT,
    margin: size.touch / 3,
    borderRadius: radius.badge,
    backgroundColor: colors.card,
  },
  span: {
    position: "absolute",
    height: HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.badge,
    borderWidth: 2,
    borderColor: colors.tertiary,
    backgroundColor: colors.outline,
  },
  selected: { borderColor: colors.text },
  playhead: { position: "absolute", width: 2, height: HEIGHT, backgroundColor: colors.warning },
}));
