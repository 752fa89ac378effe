import Blend from "lucide-react-native/icons/blend";
import Crop from "lucide-react-native/icons/crop";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import Spline from "lucide-react-native/icons/spline";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useMemo, useState } from "react";

import { sourceOf } from "@photo-vault/core";
import {
  asJpeg,
  checkEditable,
  Draft,
  renderItem,
  saveEdit,
  turned,
  unedited,
  whole,
} from "@photo-vault/studio";
import type { Edit } from "@photo-vault/studio";
import type { Item, Rendering } from "@photo-vault/vault";

import { IconButton, showStatus, ToolBar, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import {
  Fitted,
  Painted,
  Panel,
  StagePage,
  useDraft,
  useLoaded,
  usePainting,
  useStudio,
  Waiting,
} from "../../session/studio";
import { AdjustTool } from "./AdjustTool";
import { CropControls, CropFrame } from "./CropTool";
import { CurvesTool } from "./CurvesTool";
import { FilterTool } from "./FilterTool";
import { SaveButton } from "./SaveButton";

const SHOWN_EDGE = 1200;
const SWATCH_EDGE = 240;
const tools = { filters: Blend, crop: Crop, adjust: SlidersHorizontal, curves: Spline };

interface EditorProps {
  item: Item;
  photo: Rendering;
  swatch: Rendering;
  draft: Draft<"edit">;
  close: () => void;
}

/** While cropping it draws the whole photo, so that dragging the frame paints nothing anew. */
function useShown({ jpeg: picture }: Rendering, edit: Edit, cropping: boolean) {
  const { filter, adjustments, curves } = edit;
  const { turns, mirrored } = edit.shape;
  const crop = cropping ? whole : edit.shape.crop;
  return usePainting(
    useMemo(() => {
      const shown = { filter, adjustments, curves, shape: { turns, mirrored, crop } };
      return { kind: "edit" as const, picture, edit: shown };
    }, [picture, filter, adjustments, curves, turns, mirrored, crop]),
  );
}

function Editor({ item, photo, swatch, draft, close }: EditorProps) {
  const { t } = useTranslation("studio");
  const studio = useStudio();
  const { value: edit, changed, change, giveUp } = useDraft(draft, unedited);
  const [tool, setTool] = useState<keyof typeof tools>("filters");
  const [ratio, setRatio] = useState<number | null>(null);
  const untouched = draft.found ? undefined : { ...photo, bytes: photo.jpeg };
  const shown = useShown(photo, edit, tool === "crop") ?? untouched;
  const { shape } = edit;
  const set = (part: Partial<Edit>) => change({ ...edit, ...part });

  function reset() {
    change(unedited);
    setRatio(null);
    showStatus(t("editor.wasReset"), { undo: () => change(edit) });
  }

  const footer = (
    <>
      <Panel>
        {tool === "filters" && (
          <FilterTool photo={swatch} value={edit.filter} onChange={(filter) => set({ filter })} />
        )}
        {tool === "crop" && (
          <CropControls
            shape={shape}
            frame={turned(
              { width: item.width ?? photo.width, height: item.height ?? photo.height },
              shape.turns,
            )}
            ratio={ratio}
            onChange={(next, nextRatio) => {
              set({ shape: next });
              setRatio(nextRatio);
            }}
          />
        )}
        {tool === "adjust" && (
          <AdjustTool value={edit.adjustments} onChange={(adjustments) => set({ adjustments })} />
        )}
        {tool === "curves" && (
          <CurvesTool value={edit.curves} onChange={(curves) => set({ curves })} />
        )}
      </Panel>
      <ToolBar
        tools={tools}
        value={tool}
        onChange={setTool}
        labelOf={(name) => t(`editor.tool.${name}`)}
      />
    </>
  );
  return (
    <StagePage
      testID="editor"
      title={t("editor.title")}
      onBack={async () => (await giveUp()) && close()}
      footer={footer}
      actions={
        <>
          <IconButton icon={Undo2} label={t("editor.reset")} disabled={!changed} onPress={reset} />
          <SaveButton
            draft={draft}
            disabled={!changed}
            saved={t("editor.saved")}
            save={() => saveEdit(studio, item, edit)}
          />
        </>
      }
    >
      {shown && (
        <Fitted to={shown}>
          {(box) => (
            <>
              <Painted bytes={shown.bytes} />
              {tool === "crop" && (
                <CropFrame
                  box={box}
                  crop={shape.crop}
                  ratio={ratio}
                  onChange={(crop) => set({ shape: { ...shape, crop } })}
                />
              )}
            </>
          )}
        </Fitted>
      )}
    </StagePage>
  );
}

export function EditorScreen({ route, navigation }: ScreenProps<"Editor">) {
  const { t } = useTranslation("studio");
  const { itemId } = route.params;
  const vault = useVault();
  const { data, error } = useLoaded(itemId, async () => {
    const item = await vault.items.get(itemId);
    checkEditable(item);
    const photo = await renderItem(vault, item, SHOWN_EDGE);
    const swatch = await asJpeg(vault, sourceOf(photo.jpeg), "image/jpeg", SWATCH_EDGE);
    return { item, photo, swatch, draft: await Draft.open(vault, "edit", itemId) };
  });
  const close = () => navigation.goBack();
  if (!data) return <Waiting title={t("editor.title")} error={error} onBack={close} />;
  return <Editor {...data} close={close} />;
}
