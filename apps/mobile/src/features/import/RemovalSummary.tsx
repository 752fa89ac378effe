import ShieldCheck from "lucide-react-native/icons/shield-check";
import { View } from "react-native";
import { useStore } from "zustand";

import { space } from "@photo-vault/design";
import type { KeptGroup } from "@photo-vault/vault";

import { Banner, formatBytes, ProgressBar, Text, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { Card } from "./Card";
import { KeptCard } from "./KeptCard";

interface RemovalSummaryProps {
  groups: readonly KeptGroup[] | undefined;
  /** Limits what is counted as removed to one import's items. */
  itemIds?: readonly string[];
  /** How many items came in as copies, with no original that we can reach. */
  copies?: number;
}

/** A removal while it runs, and afterwards what went and what stayed. */
export function RemovalSummary({ groups, itemIds, copies = 0 }: RemovalSummaryProps) {
  const { t } = useTranslation(["import", "errors"]);
  const { removal } = useVault();
  const { phase, done, total, error, removed: all } = useStore(removal.state);

  if (phase !== "idle") {
    return (
      <Card testID="removal-progress">
        <Text variant="strong" role="status">
          {t(`removal.${phase}`)}
        </Text>
        <ProgressBar value={done / total} label={t(`removal.${phase}`)} />
      </Card>
    );
  }
  if (!groups) return null;
  const scope = itemIds && new Set(itemIds);
  const removed = all.filter(({ itemId }) => scope?.has(itemId) ?? true);
  if (!error && removed.length + groups.length + copies === 0) return null;
  return (
    <View testID="removal-summary" style={{ gap: space.md }}>
      {error && (
        <Banner
          tone="danger"
          text={t(`errors:${error}`)}
          action={{ label: t("next.retry"), onPress: () => removal.resume() }}
        />
      )}
      {removed.length > 0 && (
        <Banner
          icon={ShieldCheck}
          tone="success"
          title={t("removal.removed", { count: removed.length })}
          text={t("removal.freed", {
            size: formatBytes(removed.reduce((sum, { size }) => sum + size, 0)),
          })}
        />
      )}
      {groups.map((group) => (
        <KeptCard key={group.reason} group={group} />
      ))}
      {copies > 0 && (
        <Banner title={t("copied.title")} text={t("copied.body", { count: copies })} />
      )}
    </View>
  );
}
