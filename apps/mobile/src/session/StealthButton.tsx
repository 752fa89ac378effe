import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";

import { IconButton, useTranslation } from "../kit";
import { getEngine, useEngine } from "./engine";

export function StealthButton() {
  const { t } = useTranslation("security");
  const on = useEngine((state) => state.security.stealth);
  return (
    <IconButton
      icon={on ? EyeOff : Eye}
      label={t(on ? "stealth.show" : "stealth.hide")}
      testID="stealth"
      onPress={() => getEngine().setSecurity({ stealth: !on })}
    />
  );
}
