import { useState } from "react";

import {
  addPage,
  checkRoom,
  discardPages,
  Draft,
  saveScan,
  scanPages,
  timeStamp,
} from "@photo-vault/studio";
import type { ScanPage } from "@photo-vault/studio";

import type { Lens } from "../../device/types";
import { Button, confirm, prompt, showStatus, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { makePdf } from "../../session/pdf";
import {
  CameraStage,
  Shutter,
  StagePage,
  useDraft,
  useLoaded,
  useStudio,
  Waiting,
} from "../../session/studio";
import { PageReview } from "./PageReview";
import { PageStrip } from "./PageStrip";

const NAME_LENGTH = 100;

interface ScannerProps extends Pick<ScreenProps<"Scan">, "navigation"> {
  albumId: string;
  kept: ScanPage[];
  draft: Draft<"scan">;
}

function Scanner({ albumId, kept, draft, navigation }: ScannerProps) {
  const { t } = useTranslation(["studio", "common"]);
  const studio = useStudio();
  const { vault } = studio;
  const { value: corners, change } = useDraft(draft, {});
  const [pages, setPages] = useState(kept);
  const [open, setOpen] = useState<ScanPage | null>(null);
  const [lens, setLens] = useState<Lens | null>(null);
  const [saving, setSaving] = useState(false);

  async function shoot() {
    if (!lens) return;
    checkRoom(pages);
    const page = await addPage(vault, await lens.photograph("page"), albumId);
    setPages((earlier) => [...earlier, page]);
    setOpen(page);
  }

  async function discard(unwanted: ScanPage[]): Promise<boolean> {
    const title = t("scan.discard", { count: unwanted.length });
    if (!(await confirm({ title, action: t("discard.action"), danger: true }))) return false;
    await discardPages(vault, unwanted);
    setPages((all) => all.filter((page) => !unwanted.includes(page)));
    setOpen(null);
    return true;
  }

  async function leave() {
    if (saving || (pages.length > 0 && !(await discard(pages)))) return;
    await draft.keep(null);
    navigation.goBack();
  }

  async function save() {
    const initial = t("scan.name", { time: timeStamp(vault) });
    const name = await prompt({
      title: t("scan.saveAs"),
      label: t("scan.nameLabel"),
      action: t("common:save"),
      initial,
      maxLength: NAME_LENGTH,
    });
    if (name === null) return;
    const onProgress = (progress: number) => showStatus(t("scan.saving"), { progress });
    onProgress(0);
    setSaving(true);
    const scan = { name: name.trim() || initial, albumId, pages, corners };
    const itemId = await saveScan(studio, scan, (pictures) =>
      makePdf(pictures, { signal: vault.signal, onProgress }),
    ).finally(() => setSaving(false));
    await draft.keep(null);
    navigation.replace("Document", { itemId });
    showStatus(t("scan.saved"));
  }

  if (open) {
    return (
      <PageReview
        page={open}
        number={pages.indexOf(open) + 1}
        chosen={corners[open.id]}
        onChange={(chosen) => change({ ...corners, [open.id]: chosen })}
        onDelete={async () => void (await discard([open]))}
        onDone={() => setOpen(null)}
      />
    );
  }
  const footer = (
    <>
      <PageStrip pages={pages} corners={corners} onOpen={(page) => saving || setOpen(page)} />
      <Shutter label={t("scan.shutter")} disabled={!lens || saving} onPress={shoot} />
    </>
  );
  return (
    <StagePage
      testID="scan"
      title={t("scan.title")}
      subtitle={pages.length > 0 ? t("scan.pages", { count: pages.length }) : undefined}
      onBack={leave}
      footer={footer}
      actions={
        <Button
          kind="primary"
          testID="studio-save"
          label={t("common:save")}
          disabled={pages.length === 0}
          onPress={save}
        />
      }
    >
      {!saving && <CameraStage albumId={albumId} facing="back" mode="photo" onLens={setLens} />}
    </StagePage>
  );
}

export function ScanScreen({ route, navigation }: ScreenProps<"Scan">) {
  const { t } = useTranslation("studio");
  const { albumId } = route.params;
  const vault = useVault();
  const { data, error } = useLoaded(albumId, async () => ({
    kept: await scanPages(vault, albumId),
    draft: await Draft.open(vault, "scan", albumId),
  }));
  if (!data)
    return <Waiting title={t("scan.title")} error={error} onBack={() => navigation.goBack()} />;
  return <Scanner {...data} albumId={albumId} navigation={navigation} />;
}
