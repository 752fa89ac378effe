import FlipHorizontal2 from "lucide-react-native/icons/flip-horizontal-2";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { onPhoto, size, space } from "@photo-vault/design";
import { dragCorner, largestCrop, mirror, moveCrop, turn, wholePhoto } from "@photo-vault/studio";
import type { Rect, Shape, Size } from "@photo-vault/studio";

import { Button, Chips, useTranslation } from "../../kit";
import { Draggable, Handle, useCornerNames } from "../../session/studio";

const ratios = { "1:1": 1, "4:3": 4 / 3, "3:4": 3 / 4, "16:9": 16 / 9, "9:16": 9 / 16 };

/** A ratio of pixels as a ratio of shares of the frame. */
const inShares = (ratio: number, frame: Size) => (ratio * frame.height) / frame.width;

interface CropFrameProps {
  box: Size;
  crop: Rect;
  ratio: number | null;
  onChange: (crop: Rect) => void;
}

export function CropFrame({ box, crop, ratio, onChange }: CropFrameProps) {
  const { t } = useTranslation("studio");
  const names = useCornerNames();
  const [left, top] = [crop.x * box.width, crop.y * box.height];
  const [width, height] = [crop.width * box.width, crop.height * box.height];
  const outside = `M0 0H${box.width}V${box.height}H0zM${left} ${top}v${height}h${width}v${-height}z`;
  return (
    <>
      <Svg {...box} pointerEvents="none" style={StyleSheet.absoluteFill}>
        <Path d={outside} fill={onPhoto.backing} />
      </Svg>
      <Draggable
        label={t("editor.cropArea")}
        box={box}
        at={crop}
        onMove={(to) => onChange(moveCrop(crop, to))}
        style={[styles.frame, { left, top, width, height }]}
      />
      {wholePhoto.map((corner, index) => (
        <Handle
          key={index}
          testID={`corner-${index}`}
          label={names[index] ?? ""}
          box={box}
          at={{ x: crop.x + corner.x * crop.width, y: crop.y + corner.y * crop.height }}
          onMove={(to) => onChange(dragCorner(crop, corner, to, ratio && inShares(ratio, box)))}
        />
      ))}
    </>
  );
}

interface CropControlsProps {
  shape: Shape;
  /** The photo as it is turned now. */
  frame: Size;
  ratio: number | null;
  onChange: (shape: Shape, ratio: number | null) => void;
}

export function CropControls({ shape, frame, ratio, onChange }: CropControlsProps) {
  const { t } = useTranslation("studio");
  const options = Object.entries(ratios).map(([label, value]) => ({ label, value }));
  const choose = (chosen: number | null) =>
    onChange(chosen ? { ...shape, crop: largestCrop(inShares(chosen, frame)) } : shape, chosen);
  const turnedRatio = options.find(({ value }) => Math.abs(value * (ratio ?? 0) - 1) < 0.01);
  return (
    <>
      <Chips
        options={[{ label: t("editor.free"), value: null }, ...options]}
        value={ratio}
        onChange={choose}
      />
      <View style={styles.buttons}>
        <Button
          icon={RotateCw}
          label={t("editor.rotate")}
          onPress={() => onChange(turn(shape), turnedRatio?.value ?? null)}
          style={styles.button}
        />
        <Button
          icon={FlipHorizontal2}
          label={t("editor.mirror")}
          onPress={() => onChange(mirror(shape), ratio)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: size.border, borderColor: onPhoto.text },
  buttons: { flexDirection: "row", gap: space.sm },
  button: { flex: 1 },
});
