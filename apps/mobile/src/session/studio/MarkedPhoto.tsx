import { useMemo, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { onPhoto, size } from "@photo-vault/design";
import { pathOf } from "@photo-vault/studio";
import type { Marks, Point, Size, Stamp, Stroke } from "@photo-vault/studio";
import type { Rendering } from "@photo-vault/vault";

import { useTranslation } from "../../kit";
import { Draggable } from "./Draggable";
import { Fitted } from "./Fitted";
import { Painted, usePainting } from "./Painted";

interface StampProps {
  stamp: Stamp;
  box: Size;
  selected: boolean;
  onSelect: () => void;
  onMove: (to: Point) => void;
}

/** Drawn by the code that flattens it, so it is sent as it shows. */
function PlacedStamp({ stamp, box, selected, onSelect, onMove }: StampProps) {
  const { t } = useTranslation("studio");
  const { face } = stamp;
  const painting = usePainting(useMemo(() => ({ kind: "stamp" as const, face }), [face]));
  if (!painting) return null;
  const height = stamp.size * Math.min(box.width, box.height);
  const width = (height * painting.width) / painting.height;
  const reach = { width: Math.max(size.touch, width), height: Math.max(size.touch, height) };
  const left = stamp.x * box.width - reach.width / 2;
  const top = stamp.y * box.height - reach.height / 2;
  return (
    <Draggable
      testID="stamp"
      label={"text" in face ? face.text : t(`compose.sticker.${face.sticker}`)}
      box={box}
      at={stamp}
      onStart={onSelect}
      onMove={onMove}
      style={[styles.stamp, reach, { left, top }]}
    >
      <View style={[{ width, height }, selected && styles.selected]}>
        <Painted {...painting} />
      </View>
    </Draggable>
  );
}

/** Shows the stroke under the finger. The mosaic takes its place when the finger lifts. */
function Brush(props: { box: Size; width: number; onStroke: (stroke: Stroke) => void }) {
  const { box, width, onStroke } = props;
  const { t } = useTranslation("studio");
  // Moves can come faster than renders, and a lost point would leave a gap in the cover.
  const drawn = useRef<Point[]>([]);
  const [points, setPoints] = useState<Point[]>([]);
  const show = (next: Point[]) => setPoints((drawn.current = next));
  function end() {
    onStroke({ points: drawn.current, size: width });
    show([]);
  }
  return (
    <Draggable
      testID="brush"
      label={t("compose.brushHint")}
      box={box}
      onStart={(point) => show([point])}
      onMove={(point) => show([...drawn.current, point])}
      onEnd={end}
      style={box}
    >
      {points.length > 0 && (
        <Svg {...box} pointerEvents="none">
          <Path
            d={pathOf({ points, size: width }, box)}
            fill="none"
            stroke={onPhoto.backing}
            strokeWidth={width * Math.min(box.width, box.height)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </Draggable>
  );
}

interface MarkedPhotoProps {
  photo: Rendering;
  marks: Marks;
  /** The brush's width while it is the tool in hand. */
  brush: number | null;
  selected: number | null;
  onSelect: (index: number) => void;
  onStroke: (stroke: Stroke) => void;
  onMove: (index: number, to: Point) => void;
}

function Mosaic({ picture, strokes }: { picture: Uint8Array; strokes: Stroke[] }) {
  const painting = usePainting(
    useMemo(
      () => ({ kind: "flatten" as const, picture, marks: { strokes, stamps: [] } }),
      [picture, strokes],
    ),
  );
  return painting ? <Painted {...painting} /> : null;
}

export function MarkedPhoto({ photo, marks, brush, selected, ...on }: MarkedPhotoProps) {
  return (
    <Fitted to={photo}>
      {(box) => (
        <View style={[box, styles.photo]}>
          <Painted bytes={photo.jpeg} />
          {marks.strokes.length > 0 && <Mosaic picture={photo.jpeg} strokes={marks.strokes} />}
          {marks.stamps.map((stamp, index) => (
            <PlacedStamp
              key={index}
              stamp={stamp}
              box={box}
              selected={index === selected}
              onSelect={() => on.onSelect(index)}
              onMove={(to) => on.onMove(index, to)}
            />
          ))}
          {brush !== null && <Brush box={box} width={brush} onStroke={on.onStroke} />}
        </View>
      )}
    </Fitted>
  );
}

const styles = StyleSheet.create({
  photo: { overflow: "hidden" },
  stamp: { alignItems: "center", justifyContent: "center" },
  selected: {
    outlineWidth: size.border,
    outlineOffset: 3,
    outlineStyle: "dashed",
    outlineColor: onPhoto.text,
  },
});
