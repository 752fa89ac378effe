import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useStore } from "zustand";

import { Banner, useTranslation } from "../../kit";
import { useSharing } from "./use-sharing";

/** Tells the owner of items that the guests cannot see yet, and why. */
export function MirrorBanner({ shareId }: { shareId: string }) {
  const { t } = useTranslation(["sharing", "errors", "common"]);
  const sharing = useSharing();
  const progress = useStore(sharing.progress, (all) => all[shareId]);
  if (!progress?.waiting) return null;
  const { waiting, problem } = progress;
  return (
    <Banner
      testID="mirror-banner"
      icon={CloudUpload}
      tone={problem ? "warning" : "secondary"}
      title={t("waiting", { count: waiting })}
      text={problem ? t(`errors:${problem}`) : t("waitingNote")}
      action={problem ? { label: t("common:retry"), onPress: sharing.refresh } : undefined}
    />
  );
}
