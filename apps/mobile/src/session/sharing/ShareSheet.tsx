import { useEffect, useState } from "react";

import { AppError } from "@photo-vault/core";
import type { Sharing } from "@photo-vault/vault";

import {
  ask,
  Banner,
  Button,
  confirm,
  errorText,
  i18n,
  Rows,
  Sheet,
  SwitchRow,
  Text,
  useTranslation,
} from "../../kit";
import { useAlbums } from "../library";
import { GuestRows } from "./GuestRows";
import { InviteForm } from "./InviteForm";
import { MirrorBanner } from "./MirrorBanner";
import { useShares, useSharing } from "./use-sharing";

/** Asks first. True if the album is no longer shared. */
export async function stopSharing(sharing: Sharing, shareId: string): Promise<boolean> {
  const t = i18n.getFixedT(null, "sharing");
  const question = { title: t("stopTitle"), body: t("stopNote"), action: t("stop"), danger: true };
  if (!(await confirm(question))) return false;
  await sharing.stop(shareId);
  return true;
}

function ShareSheet({ albumId, onClose }: { albumId: string; onClose: () => void }) {
  const { t } = useTranslation("sharing");
  const sharing = useSharing();
  const { shares, error: listError } = useShares();
  const album = useAlbums().data?.find(({ id }) => id === albumId);
  const [cleanAtFirst, setCleanAtFirst] = useState(true);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void sharing.reloadList().catch(() => {}), [sharing]);

  const mark = album?.share;
  const share = shares?.find(({ id }) => id === mark?.id);
  const clean = mark?.clean ?? cleanAtFirst;
  const trouble = failure ?? (listError && new AppError(listError));

  // The status line lies under the sheet, so a failure is shown in it.
  async function attempt(change: () => Promise<unknown>) {
    setFailure(undefined);
    await change().catch(setFailure);
  }

  const stop = (shareId: string) =>
    attempt(async () => (await stopSharing(sharing, shareId)) && onClose());

  return (
    <Sheet sticky testID="share-sheet" title={t("shareAlbum")} onClose={onClose}>
      <Text tone="secondary">{t("shareNote", { name: album?.name ?? "" })}</Text>
      <InviteForm albumId={albumId} clean={clean} />
      {trouble ? <Banner tone="danger" text={errorText(trouble)} /> : null}
      {share && <MirrorBanner shareId={share.id} />}
      {share && <GuestRows albumId={albumId} share={share} attempt={attempt} />}
      <Rows>
        <SwitchRow
          testID="share-clean"
          label={t("clean")}
          detail={t(clean ? "cleanOn" : "cleanOff")}
          on={clean}
          onChange={(on) =>
            mark ? attempt(() => sharing.setClean(mark.id, on)) : setCleanAtFirst(on)
          }
        />
      </Rows>
      {mark && (
        <Button
          kind="danger"
          testID="stop-sharing"
          label={t("stop")}
          onPress={() => stop(mark.id)}
        />
      )}
    </Sheet>
  );
}

export const showShareSheet = (albumId: string) =>
  ask<never>((answer) => <ShareSheet albumId={albumId} onClose={() => answer(null)} />);
