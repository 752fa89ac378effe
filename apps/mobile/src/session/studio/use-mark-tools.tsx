import Grid3x3 from "lucide-react-native/icons/grid-3x3";
import StickerIcon from "lucide-react-native/icons/sticker";
import Trash2 from "lucide-react-native/icons/trash-2";
import Type from "lucide-react-native/icons/type";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { size } from "@photo-vault/design";
import { linesOf } from "@photo-vault/studio";
import type { Face, Marks, Stamp } from "@photo-vault/studio";
import type { Rendering } from "@photo-vault/vault";

import { Button, Empty, IconButton, prompt, Text, ToolBar, useTranslation } from "../../kit";
import { Dial } from "./Dial";
import { MarkedPhoto } from "./MarkedPhoto";
import { Panel } from "./StagePage";
import { StickerTray } from "./StickerTray";

const tools = { pixelate: Grid3x3, stickers: StickerIcon, text: Type };
const TEXT_LENGTH = 120;
const STICKER_SIZE = 0.25;
const LINE_SIZE = 0.08;

/** The photo with its marks, and the controls that change them, for a page to place. */
export function useMarkTools(
  photo: Rendering | null,
  marks: Marks,
  change: (marks: Marks) => void,
) {
  const { t } = useTranslation(["studio", "common"]);
  const [tool, setTool] = useState<keyof typeof tools>("pixelate");
  const [brush, setBrush] = useState(0.14);
  const [selected, setSelected] = useState<number | null>(null);
  const { strokes, stamps } = marks;
  const inHand = tool === "pixelate" ? null : selected;
  const stamp = stamps[inHand ?? -1];

  function changeStamp(index: number | null, part: Partial<Stamp>) {
    change({
      strokes,
      stamps: stamps.map((each, at) => (at === index ? { ...each, ...part } : each)),
    });
  }

  function add(face: Face, height: number) {
    change({ strokes, stamps: [...stamps, { face, size: height, x: 0.5, y: 0.5 }] });
    setSelected(stamps.length);
  }

  function remove() {
    change({ strokes, stamps: stamps.filter((each) => each !== stamp) });
    setSelected(null);
  }

  async function write() {
    const label = t("compose.tool.text");
    const action = t("common:done");
    const text = await prompt({
      title: t("compose.addText"),
      label,
      action,
      maxLength: TEXT_LENGTH,
    });
    const lines = linesOf(text ?? "").length;
    if (text && lines > 0) add({ text }, LINE_SIZE * lines);
  }

  if (!photo)
    return {
      picture: <Empty inset title={t("compose.cannotShow")} body={t("compose.cannotShowHelp")} />,
    };

  const sizeRow = (
    <View style={styles.row}>
      <View style={styles.fill}>
        {tool === "pixelate" && (
          <Dial label={t("compose.size")} value={brush} min={0.05} max={0.4} onChange={setBrush} />
        )}
        {stamp && (
          <Dial
            key={inHand}
            label={t("compose.size")}
            value={stamp.size}
            min={0.04}
            max={0.9}
            onChange={(height) => changeStamp(inHand, { size: height })}
          />
        )}
      </View>
      {stamp && <IconButton icon={Trash2} label={t("compose.remove")} onPress={remove} />}
      {tool === "pixelate" && (
        <IconButton
          icon={Undo2}
          label={t("common:undo")}
          disabled={strokes.length === 0}
          onPress={() => change({ stamps, strokes: strokes.slice(0, -1) })}
        />
      )}
    </View>
  );

  return {
    picture: (
      <MarkedPhoto
        photo={photo}
        marks={marks}
        brush={tool === "pixelate" ? brush : null}
        selected={inHand}
        onSelect={setSelected}
        onMove={changeStamp}
        onStroke={(stroke) => change({ stamps, strokes: [...strokes, stroke] })}
      />
    ),
    controls: (
      <>
        <Panel>
          {tool === "pixelate" && <Text tone="secondary">{t("compose.brushHint")}</Text>}
          {tool === "stickers" && (
            <StickerTray onPick={(sticker) => add({ sticker }, STICKER_SIZE)} />
          )}
          {tool === "text" && (
            <Button testID="add-text" label={t("compose.addText")} onPress={write} />
          )}
          {sizeRow}
        </Panel>
        <ToolBar
          tools={tools}
          value={tool}
          onChange={setTool}
          labelOf={(name) => t(`compose.tool.${name}`)}
        />
      </>
    ),
  };
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
});
