import { getAppIconName, setAlternateAppIcon } from "expo-alternate-app-icons";
import { Platform } from "react-native";

import type { AppIcon } from "./types";

type IconName = Parameters<typeof setAlternateAppIcon>[0];

/** On Android, the launcher entry that this run has turned off. */
let left: IconName | undefined;

export const appIcon: AppIcon = {
  async show(variant) {
    const name =
      variant === "default" ? null : variant.replace(/^./u, (first) => first.toUpperCase());
    const current = getAppIconName();
    // The library always turns off the entry that started the activity, so a second change before
    // the app is opened anew would leave two icons. The next launch makes that change instead.
    if (current === name || current === left) return;
    await setAlternateAppIcon(name as IconName);
    if (Platform.OS === "android") left = current;
  },
};
