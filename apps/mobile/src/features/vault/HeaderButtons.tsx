import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Plus from "lucide-react-native/icons/plus";

import { IconButton, useTranslation } from "../../kit";
import { getEngine, useVault } from "../../session/engine";
import { showMenu, useStealth } from "../../session/library";
import { addMenu } from "./menus";

export function StealthButton() {
  const { t } = useTranslation("vault");
  const stealth = useStealth();
  return (
    <IconButton
      icon={stealth ? EyeOff : Eye}
      testID="stealth"
      label={t(stealth ? "showPreviews" : "hidePreviews")}
      onPress={() => getEngine().setSecurity({ stealth: !stealth })}
    />
  );
}

export function AddButton({ albumId }: { albumId: string }) {
  const { t } = useTranslation("vault");
  const context = { vault: useVault(), navigation: useNavigation(), albumId };
  return (
    <IconButton
      icon={Plus}
      testID="add"
      label={t("add")}
      onPress={() => showMenu(t("add"), addMenu, context)}
    />
  );
}
