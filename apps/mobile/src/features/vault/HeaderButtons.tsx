import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";

import { IconButton, useTranslation } from "../../kit";
import { useVault } from "../../session/engine";
import { showMenu } from "../../session/library";
import { addMenu } from "./menus";

export { StealthButton } from "../../session/StealthButton";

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
