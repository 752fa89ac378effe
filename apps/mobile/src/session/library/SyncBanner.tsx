import { useNavigation } from "@react-navigation/native";

import type { ItemRow, SyncTrouble } from "@photo-vault/vault";

import { Banner, useTranslation } from "../../kit";
import { useVault } from "../engine";
import { syncIcons } from "./sync-marks";

export const troubleOf = (row: Pick<ItemRow, "syncState" | "syncHold">): SyncTrouble | null =>
  row.syncState === "error" ? "error" : row.syncState === "localOnly" ? row.syncHold : null;

/** Says why items are not backed up, and offers the way to change that. */
export function SyncBanner({ trouble, count }: { trouble: SyncTrouble; count: number }) {
  const { t } = useTranslation(["vault", "common"]);
  const { cloud } = useVault();
  const navigation = useNavigation();
  if (!cloud) return null;
  const failed = trouble === "error";
  return (
    <Banner
      testID={`sync-trouble-${trouble}`}
      icon={syncIcons[failed ? "error" : "localOnly"]}
      tone="warning"
      title={t(`trouble.${trouble}`)}
      text={t(`troubleNote.${trouble}`, { count })}
      action={
        failed
          ? { label: t("common:retry"), onPress: () => cloud.sync() }
          : {
              label: t("upgrade"),
              onPress: () => navigation.navigate("Plan"),
            }
      }
    />
  );
}
