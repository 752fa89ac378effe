import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";

import { IconButton, useTranslation } from "../kit";
import { getEngine } from "./engine";
import { useStealth } from "./library";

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
