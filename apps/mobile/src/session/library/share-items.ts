import MapPin from "lucide-react-native/icons/map-pin";
import MapPinOff from "lucide-react-native/icons/map-pin-off";

import { withOpen } from "@photo-vault/core";
import { openOriginal, outgoingFiles } from "@photo-vault/vault";
import type { OpenVault } from "@photo-vault/vault";

import { saveOut } from "../../device/save-out";
import { chooseOption, i18n } from "../../kit";
import { withSystemDialog } from "../engine";
import { exportWithStatus } from "./export-status";

const t = i18n.getFixedT(null, "vault");

/** Hands items to another app. What cannot be cleaned is never sent as it is unless asked for. */
export async function shareItems(vault: OpenVault, ids: readonly string[]) {
  const clean = await chooseOption({
    title: t("share.title", { count: ids.length }),
    options: [
      {
        value: true,
        label: t("share.clean"),
        detail: t("share.cleanNote"),
        icon: MapPinOff,
        testID: "share-clean",
      },
      {
        value: false,
        label: t("share.asItIs"),
        detail: t("share.asItIsNote"),
        icon: MapPin,
        testID: "share-original",
      },
    ],
  });
  return clean === null ? false : shareFiles(vault, ids, { clean });
}

/** The same, for a caller that has already asked. */
export async function shareFiles(
  vault: OpenVault,
  ids: readonly string[],
  { clean }: { clean: boolean },
) {
  await exportWithStatus(vault, ids, {
    kind: "share",
    destination: (files, signal) => withSystemDialog(() => saveOut.share(files, signal)),
    filesOf: async (item) => {
      // Opening it brings an offloaded original here, which cleaning needs.
      await withOpen(openOriginal(vault, item, item.parts[0]), async () => {});
      // A share sheet takes one file, so a Live Photo goes as its still.
      return outgoingFiles(vault, { ...item, parts: [item.parts[0]] }, { clean });
    },
  });
}
