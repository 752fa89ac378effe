import { useStore } from "zustand";

import { Empty, Screen, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { useLibrary } from "../../session/library";
import { RemovalSummary } from "./RemovalSummary";

/** Every imported item's original that is still in the gallery. */
export function OriginalsScreen() {
  const { t } = useTranslation("import");
  const { removal } = useVault();
  const groups = useLibrary("kept", () => removal.ledger.kept()).data;
  const idle = useStore(removal.state, ({ phase, error }) => phase === "idle" && !error);
  return (
    <Screen title={t("kept.title")} testID="originals-screen">
      {groups && <RemovalSummary groups={groups} />}
      {idle && groups?.length === 0 && (
        <Empty title={t("kept.emptyTitle")} body={t("kept.emptyBody")} />
      )}
    </Screen>
  );
}
