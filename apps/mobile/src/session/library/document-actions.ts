import FileOutput from "lucide-react-native/icons/file-output";
import IdCard from "lucide-react-native/icons/id-card";
import Shield from "lucide-react-native/icons/shield";

import { builtInAlbums, isProtected, moveItems } from "@photo-vault/vault";
import type { ItemRow, OpenVault } from "@photo-vault/vault";

import { chooseOption, i18n, showStatus } from "../../kit";
import { authenticate } from "../authenticate";
import { exportAsPdf } from "../pdf";
import type { MenuEntry } from "./menu";

interface Context {
  vault: OpenVault;
  rows: readonly ItemRow[];
}

const t = i18n.getFixedT(null, "documents");

export const protectedPlaces = [
  { id: builtInAlbums.idWallet, icon: IdCard },
  { id: builtInAlbums.security, icon: Shield },
] as const;

async function protect({ vault, rows }: Context) {
  const albumId = await chooseOption({
    title: t("protect.title"),
    body: t("protect.note"),
    options: protectedPlaces.map(({ id, icon }) => ({ value: id, label: t(`places.${id}`), icon })),
  });
  if (!albumId || !(await authenticate())) return false;
  await moveItems(
    vault,
    rows.map(({ id }) => id),
    albumId,
  );
  showStatus(t("protect.done", { count: rows.length }));
  return true;
}

export const documentActions: MenuEntry<Context>[] = [
  {
    icon: FileOutput,
    testID: "action-pdf",
    label: () => t("pdf.action"),
    applies: ({ rows }) => rows.every(({ type }) => type === "photo" || type === "live"),
    // Lists run newest first, and pages are read from the oldest.
    run: ({ vault, rows }) => exportAsPdf(vault, rows.map(({ id }) => id).reverse()),
  },
  {
    icon: Shield,
    testID: "action-protect",
    label: () => t("protect.action"),
    applies: ({ rows }) => !rows.some(({ albumId }) => isProtected(albumId)),
    run: protect,
  },
];
