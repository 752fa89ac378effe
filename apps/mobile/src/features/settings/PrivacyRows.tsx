import { useNavigation } from "@react-navigation/native";
import EyeOff from "lucide-react-native/icons/eye-off";
import Lock from "lucide-react-native/icons/lock-keyhole";
import Shield from "lucide-react-native/icons/shield";
import Stethoscope from "lucide-react-native/icons/stethoscope";

import { LinkRow, Rows, SwitchRow, useTranslation } from "../../kit";
import { getEngine, useEngine } from "../../session/engine";

export function PrivacyRows() {
  const { t } = useTranslation("security");
  const navigation = useNavigation();
  const engine = getEngine();
  const stealth = useEngine((state) => state.security.stealth);
  // Demo items that were kept apart open without the keys that Security changes.
  const visiting = useEngine(({ owner, session }) => owner !== session?.kind);
  return (
    <Rows title={t("privacy")}>
      {!visiting && (
        <LinkRow
          icon={Shield}
          label={t("title")}
          detail={t("summary")}
          testID="setting-security"
          onPress={() => navigation.navigate("Security")}
        />
      )}
      <SwitchRow
        icon={EyeOff}
        label={t("stealth.title")}
        detail={t("stealth.detail")}
        on={stealth}
        testID="setting-stealth"
        onChange={(on) => engine.setSecurity({ stealth: on })}
      />
      <LinkRow
        icon={Stethoscope}
        label={t("selfCheck.title")}
        testID="setting-self-check"
        onPress={() => navigation.navigate("SelfCheck")}
      />
      <LinkRow
        icon={Lock}
        label={t("lockNow")}
        chevron={false}
        testID="lock-now"
        onPress={engine.lock}
      />
    </Rows>
  );
}
