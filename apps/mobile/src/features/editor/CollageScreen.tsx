import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppError } from "@photo-vault/core";
import { onPhoto } from "@photo-vault/design";
import {
  cellsOf,
  collageSizes,
  Draft,
  layoutsFor,
  saveCollage,
  timeStamp,
} from "@photo-vault/studio";
import type { Collage, Rect, Size } from "@photo-vault/studio";

import { Chips, Tap, useTheme, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { Thumbnail } from "../../session/library";
import {
  Fitted,
  Panel,
  StagePage,
  useDraft,
  useLoaded,
  useStudio,
  Waiting,
} from "../../session/studio";
import { SaveButton } from "./SaveButton";

const formats = Object.keys(collageSizes) as Collage["format"][];

const placed = ({ x, y, width, height }: Rect, box: Size) => ({
  left: x * box.width,
  top: y * box.height,
  width: width * box.width,
  height: height * box.height,
});

function Cells(props: { collage: Collage; box: Size; onOrder: (itemIds: string[]) => void }) {
  const { collage, box, onOrder } = props;
  const { t } = useTranslation("studio");
  const { colors } = useTheme();
  const [held, setHeld] = useState<string | null>(null);

  function tap(id: string) {
    setHeld(held ? null : id);
    if (held) onOrder(collage.itemIds.map((each) => ({ [held]: id, [id]: held })[each] ?? each));
  }

  return (
    <View style={[box, styles.paper]}>
      {cellsOf(collage).map((cell, index) => {
        const id = collage.itemIds[index] ?? "";
        return (
          <Tap
            key={id}
            testID="collage-cell"
            aria-label={t("collage.photo", { number: index + 1 })}
            chosen={id === held}
            onPress={() => tap(id)}
            style={[styles.cell, placed(cell, box)]}
          >
            <Thumbnail id={id} />
            {id === held && <View style={[styles.held, { borderColor: colors.link }]} />}
          </Tap>
        );
      })}
    </View>
  );
}

interface ArrangerProps {
  albumId: string;
  fresh: Collage;
  draft: Draft<"collage">;
  close: () => void;
}

function Arranger({ albumId, fresh, draft, close }: ArrangerProps) {
  const { t } = useTranslation("studio");
  const studio = useStudio();
  const { value: collage, change, giveUp } = useDraft(draft, fresh, { keepFresh: true });
  const save = () => {
    const name = t("collage.name", { time: timeStamp(studio.vault) });
    return saveCollage(studio, collage, { name, albumId });
  };
  const footer = (
    <Panel>
      <Chips
        options={layoutsFor(collage.itemIds.length).map((value) => ({
          value,
          label: t(`collage.layout.${value}`),
        }))}
        value={collage.layout}
        onChange={(layout) => change({ ...collage, layout })}
      />
      <Chips
        options={formats.map((value) => ({ value, label: t(`collage.format.${value}`) }))}
        value={collage.format}
        onChange={(format) => change({ ...collage, format })}
      />
    </Panel>
  );
  return (
    <StagePage
      testID="collage"
      title={t("collage.title")}
      subtitle={t("collage.hint")}
      onBack={async () => (await giveUp()) && close()}
      actions={<SaveButton draft={draft} saved={t("collage.saved")} save={save} />}
      footer={footer}
    >
      <Fitted to={collageSizes[collage.format]}>
        {(box) => (
          <Cells
            collage={collage}
            box={box}
            onOrder={(itemIds) => change({ ...collage, itemIds })}
          />
        )}
      </Fitted>
    </StagePage>
  );
}

export function CollageScreen({ route, navigation }: ScreenProps<"Collage">) {
  const { t } = useTranslation("studio");
  const { albumId, itemIds } = route.params;
  const vault = useVault();
  const { data, error } = useLoaded(albumId, async () => {
    if (itemIds) {
      const [layout = "grid"] = layoutsFor(itemIds.length);
      await (
        await Draft.open(vault, "collage", albumId)
      ).keep({ itemIds, layout, format: "square" });
    }
    const draft = await Draft.open(vault, "collage", albumId);
    if (!draft.found) throw new AppError("notFound");
    return { draft, fresh: draft.found };
  });
  const close = () => navigation.goBack();
  if (!data) return <Waiting title={t("collage.title")} error={error} onBack={close} />;
  return <Arranger {...data} albumId={albumId} close={close} />;
}

const styles = StyleSheet.create({
  paper: { backgroundColor: onPhoto.text },
  cell: { position: "absolute" },
  held: { flex: 1, borderWidth: 4 },
});
