import { useStore } from "zustand";

import { Empty, Screen, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { RemovalSummary } from "./RemovalSummary";
import { useKept } from "./use-kept";

/** Every imported item's original that is still in the gallery. */
export function OriginalsScreen() {
  const { t } = useTranslation("import");
  const { removal } = useVault();
  const groups = useKept();
  const idle = useStore(removal.state, ({ phase, error }) => phase === "idle" && !error);
  return (
    <Screen title={t("kept.title")} testID="originals-screen">
      <RemovalSummary groups={groups} />
      {idle && groups?.length === 0 && (
        <Empty title={t("kept.emptyTitle")} body={t("kept.emptyBody")} />
      )}
    </Screen>
  );
}
