import BellOff from "lucide-react-native/icons/bell-off";
import { useStore } from "zustand";

import { Banner, useTranslation } from "../../kit";
import { useVault, withSystemDialog } from "../../session/engine";
import { services } from "../../session/services";

/** Asks for notifications, unless the user has answered before. */
export async function allowReminders(): Promise<void> {
  const { alarms, reminders } = services();
  if ((await alarms.access()) === "notAsked") await withSystemDialog(() => alarms.request());
  await reminders.refresh();
}

/** Says so while reminders cannot show. */
export function ReminderBanner() {
  const { t } = useTranslation("documents");
  const { alarms, reminders } = services();
  const access = useStore(reminders.status, (status) => status.access);
  if (useVault().kind === "decoy" || access === "granted") return null;

  const { openSettings } = alarms;
  const action = {
    notAsked: { label: t("off.allow"), onPress: allowReminders },
    denied: openSettings && {
      label: t("off.settings"),
      onPress: () => withSystemDialog(openSettings),
    },
    unavailable: undefined,
  }[access];
  return (
    <Banner
      testID="reminders-off"
      icon={BellOff}
      tone="warning"
      title={t("off.title")}
      text={t(`off.${access}`)}
      action={action}
    />
  );
}
