import { useNavigation } from "@react-navigation/native";
import Cloud from "lucide-react-native/icons/cloud";
import MonitorSmartphone from "lucide-react-native/icons/monitor-smartphone";
import UserRound from "lucide-react-native/icons/user-round";

import { LinkRow, Rows, useTranslation } from "../../kit";
import { useSession } from "../../session/engine";

export function AccountRows() {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const { account } = useSession();
  if (!account) return null;
  return (
    <Rows>
      <LinkRow
        icon={UserRound}
        label={t("title")}
        value={account.username}
        testID="setting-account"
        onPress={() => navigation.navigate("Account")}
      />
      <LinkRow
        icon={Cloud}
        label={t("plan.title")}
        testID="setting-plan"
        onPress={() => navigation.navigate("Plan")}
      />
      <LinkRow
        icon={MonitorSmartphone}
        label={t("devices.title")}
        testID="setting-devices"
        onPress={() => navigation.navigate("Devices")}
      />
    </Rows>
  );
}
