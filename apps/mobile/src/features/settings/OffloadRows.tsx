import CloudDownload from "lucide-react-native/icons/cloud-download";
import { useStore } from "zustand";

import { codeOf } from "@photo-vault/core";
import type { Cloud } from "@photo-vault/vault";

import { formatBytes, Rows, showStatus, SwitchRow, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { useLibrary } from "../../session/library";

function OffloadSwitch({ cloud }: { cloud: Cloud }) {
  const { t } = useTranslation(["offload", "errors"]);
  const { offload, stalled } = useStore(cloud.status);
  const { data: bytes = 0 } = useLibrary("offloaded", () => cloud.offloadedBytes());
  const size = formatBytes(bytes);

  async function change(on: boolean) {
    await cloud.setOffload(on).catch((error: unknown) => {
      if (codeOf(error) !== "diskFull") throw error;
      showStatus(t("noRoom", { size }), { failed: true });
    });
  }

  function describe() {
    if (offload) return bytes > 0 ? t("freed", { size }) : t("about");
    if (bytes === 0) return t("about");
    if (!stalled) return t("downloading", { size });
    return t("stalled", { size, cause: t(`errors:${stalled}`) });
  }

  return (
    <SwitchRow
      testID="setting-offload"
      icon={CloudDownload}
      label={t("label")}
      detail={describe()}
      on={offload}
      onChange={change}
    />
  );
}

export function OffloadRows() {
  const { t } = useTranslation("offload");
  const { cloud } = useVault();
  if (!cloud) return null;
  return (
    <Rows title={t("title")}>
      <OffloadSwitch cloud={cloud} />
    </Rows>
  );
}
