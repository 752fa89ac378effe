import { useNavigation } from "@react-navigation/native";
import Download from "lucide-react-native/icons/download";
import Images from "lucide-react-native/icons/images";
import { View } from "react-native";
import { useStore } from "zustand";

import { space } from "@photo-vault/design";
import { isFinished } from "@photo-vault/vault";

import { Banner, ProgressBar, useTranslation } from "../kit";
import { useVault } from "./engine";
import { useLibrary } from "./library";

/** For the Vault screen: an import or removal that is under way, and originals that were kept. */
export function ImportBanner() {
  const { t } = useTranslation("import");
  const navigation = useNavigation();
  const { imports, removal } = useVault();
  const rows = useStore(imports.state, (state) => state.rows);
  const { phase, error } = useStore(removal.state);
  const kept = useLibrary("kept", () => removal.ledger.keptCount()).data ?? 0;

  const done = rows.filter(isFinished).length;
  const failed = rows.filter(({ state }) => state === "failed").length;
  const running = done < rows.length;
  const showImport = {
    label: t("banner.show"),
    onPress: () => navigation.navigate("ImportProgress"),
  };
  const review = {
    label: t("banner.review"),
    onPress: () => navigation.navigate("Originals"),
    testID: "review-originals",
  };

  if (!running && failed + kept === 0 && phase === "idle" && !error) return null;
  return (
    <View style={{ gap: space.md, paddingBottom: space.md }}>
      {running && (
        <Banner
          icon={Download}
          testID="import-banner"
          action={showImport}
          text={t("banner.importing", { done, total: rows.length })}
        >
          <ProgressBar value={done / rows.length} label={t("progress.label")} />
        </Banner>
      )}
      {!running && failed > 0 && (
        <Banner
          tone="danger"
          testID="import-banner"
          action={showImport}
          text={t("progress.failed", { count: failed })}
        />
      )}
      {phase !== "idle" && <Banner icon={Images} action={review} text={t(`removal.${phase}`)} />}
      {phase === "idle" && error && (
        <Banner icon={Images} tone="warning" action={review} text={t("removal.stopped")} />
      )}
      {phase === "idle" && !error && !running && kept > 0 && (
        <Banner
          icon={Images}
          testID="kept-originals"
          action={review}
          text={t("banner.kept", { count: kept })}
        />
      )}
    </View>
  );
}
