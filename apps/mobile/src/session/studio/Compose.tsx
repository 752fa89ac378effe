import { useState } from "react";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

import { codeOf } from "@photo-vault/core";
import { space } from "@photo-vault/design";
import { compose, Draft, isMarked, renderItem, unmarked } from "@photo-vault/studio";
import type { Composed } from "@photo-vault/studio";
import type { Item, OpenVault, Rendering } from "@photo-vault/vault";

import { ask, Button, Dialog, Rows, SwitchRow, useTranslation } from "../../kit";
import { StagePage, Waiting } from "./StagePage";
import { useDraft } from "./use-draft";
import { useMarkTools } from "./use-mark-tools";
import { useLoaded, useStudio } from "./use-studio";

const SHOWN_EDGE = 1200;
/** Of the screen's height. Past it the switches scroll, so the photo keeps its room. */
const SWITCHES_SHARE = 0.22;

interface Request {
  /** The label of the button that finishes. */
  action: string;
  /** More choices, below the switch for location and camera data. */
  extras?: ReactNode;
}

type ComposeProps = Request & { answer: (composed: Composed | null) => void };
type Loaded = { item: Item; photo: Rendering | null; draft: Draft<"marks"> };

function Composer({ item, photo, draft, action, extras, answer }: ComposeProps & Loaded) {
  const { t } = useTranslation("studio");
  const studio = useStudio();
  const { value: marks, change, giveUp } = useDraft(draft, unmarked);
  const { picture, controls } = useMarkTools(photo, marks, change);
  const [clean, setClean] = useState(true);
  const maxHeight = useWindowDimensions().height * SWITCHES_SHARE;
  const close = async () => (await giveUp()) && answer(null);

  async function finish() {
    const composed = await compose(studio, item, marks, { clean });
    await draft.keep(null);
    answer(composed);
  }

  const footer = (
    <>
      {controls}
      <ScrollView style={{ maxHeight }} contentContainerStyle={{ gap: space.sm }}>
        <Rows>
          <SwitchRow
            testID="compose-clean"
            label={t("compose.clean")}
            on={clean || isMarked(marks)}
            disabled={isMarked(marks)}
            onChange={setClean}
          />
        </Rows>
        {extras}
      </ScrollView>
    </>
  );
  return (
    <Dialog label={t("compose.title")} onClose={close}>
      <StagePage
        testID="compose"
        title={t("compose.title")}
        onBack={close}
        actions={<Button kind="primary" testID="compose-send" label={action} onPress={finish} />}
        footer={footer}
      >
        {picture}
      </StagePage>
    </Dialog>
  );
}

function Compose({ vault, itemId, ...props }: ComposeProps & { vault: OpenVault; itemId: string }) {
  const { t } = useTranslation("studio");
  const { data, error } = useLoaded(itemId, async () => {
    const item = await vault.items.get(itemId);
    const photo = await renderItem(vault, item, SHOWN_EDGE).catch((cause: unknown) => {
      // A format that this device cannot draw can still be sent.
      if (codeOf(cause) === "cannotEdit") return null;
      throw cause;
    });
    return { item, photo, draft: await Draft.open(vault, "marks", itemId) };
  });
  if (data) return <Composer {...props} {...data} />;
  const close = () => props.answer(null);
  return (
    <Dialog label={t("compose.title")} onClose={close}>
      <Waiting title={t("compose.title")} error={error} onBack={close} />
    </Dialog>
  );
}

/** Lets the user pixelate and mark a photo, and answers with what to send. */
export const composePhoto = (vault: OpenVault, itemId: string, request: Request) =>
  ask<Composed>((answer) => <Compose {...request} vault={vault} itemId={itemId} answer={answer} />);
