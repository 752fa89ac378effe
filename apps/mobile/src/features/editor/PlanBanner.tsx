import { useNavigation } from "@react-navigation/native";

import { hasPaidPlan } from "@photo-vault/studio";

import { Banner, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { useLibrary } from "../../session/library";

/** Undefined until it is known. Asked again on coming back from the plans. */
export const usePaidPlan = () => useLibrary("plan", hasPaidPlan).data;

export function PlanBanner({ tool }: { tool: "curves" | "cuts" }) {
  const { t } = useTranslation("studio");
  const navigation = useNavigation();
  const { account } = useVault();
  const action = account && { label: t("plan.open"), onPress: () => navigation.navigate("Plan") };
  return <Banner testID="needs-plan" text={t(`plan.${tool}`)} action={action} />;
}
