import Download from "lucide-react-native/icons/download";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useState } from "react";

import { builtInAlbums } from "@photo-vault/vault";
import type { SharedItem } from "@photo-vault/vault";

import { ActionBar, confirm, formatDate, showStatus, useTranslation } from "../../kit";
import type { ScreenProps } from "../../navigation/routes";
import { useVault } from "../../session/engine";
import { ItemSourceScope } from "../../session/library";
import { rowOf, useSharedAlbum, useSharing } from "../../session/sharing";
import { ViewerFrame } from "./ViewerFrame";

function SharedActions({ item }: { item: SharedItem }) {
  const { t } = useTranslation("sharing");
  const { account } = useVault();
  const sharing = useSharing();
  const shareId = item.albumId;
  const isOwner = useSharedAlbum(shareId).share?.role === "owner";
  const isOwn = item.adderId === account?.userId;

  async function save() {
    await sharing.saveToVault(item, builtInAlbums.imported);
    showStatus(t("saved"));
  }

  async function remove() {
    const body = t(isOwner && isOwn ? "removeOwnNote" : "removeNote");
    if (await confirm({ title: t("removeTitle"), body, action: t("remove"), danger: true })) {
      await sharing.remove(shareId, item.id);
    }
  }

  const saving = { icon: Download, label: t("save"), testID: "shared-save", onPress: save };
  const removing = { icon: Trash2, label: t("remove"), testID: "shared-remove", onPress: remove };
  return <ActionBar actions={isOwner || isOwn ? [saving, removing] : [saving]} />;
}

/** The original is on the server, which is what "offloaded" tells the stage. */
const remoteRow = (item: SharedItem | undefined) => item && rowOf(item, "offloaded");

export function SharedViewerScreen({ route }: ScreenProps<"SharedViewer">) {
  const { t } = useTranslation("sharing");
  const { album, items } = useSharedAlbum(route.params.shareId);
  const [itemId, setItemId] = useState(route.params.itemId);
  const index = items?.findIndex(({ id }) => id === itemId) ?? -1;
  const item = items?.[index];
  return (
    <ItemSourceScope value={album}>
      <ViewerFrame
        row={remoteRow(item)}
        previous={remoteRow(items?.[index - 1])}
        next={remoteRow(items?.[index + 1])}
        isGone={!item}
        show={({ id }) => setItemId(id)}
        title={item && t("addedBy", { username: item.adderName })}
        subtitle={item && formatDate(item.addedAt, "dateTime")}
        footer={item && <SharedActions item={item} />}
      />
    </ItemSourceScope>
  );
}
