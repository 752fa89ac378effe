import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { Cloud } from "@photo-vault/vault";

import { formatBytes, ProgressBar, Text, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";

const NEARLY_FULL = 0.9;

function CloudUsage({ cloud }: { cloud: Cloud }) {
  const { t } = useTranslation("vault");
  const { usage, reachable } = useStore(cloud.status);
  const share = usage ? usage.usedBytes / usage.quotaBytes : 0;
  const used =
    usage &&
    t("storage.used", { used: formatBytes(usage.usedBytes), quota: formatBytes(usage.quotaBytes) });
  return (
    <>
      <Text variant="caption" tone="secondary">
        {[used ?? t("storage.label"), !reachable && t("storage.offline")]
          .filter(Boolean)
          .join(" · ")}
      </Text>
      <ProgressBar
        value={share}
        label={t("storage.label")}
        tone={share >= NEARLY_FULL ? "pending" : "fill"}
      />
    </>
  );
}

export function StorageBar() {
  const { t } = useTranslation("vault");
  const { cloud } = useVault();
  return (
    <View testID="storage-bar" style={styles.bar}>
      {cloud ? (
        <CloudUsage cloud={cloud} />
      ) : (
        <Text variant="caption" tone="secondary">
          {t("storage.local")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1, gap: 6 } });
